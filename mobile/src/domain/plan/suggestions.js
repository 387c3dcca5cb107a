// Ranks the candidates for one day, beside the `dishes` of the days around it: `{day, summary}`.
import { groupBy, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { daysApart } from "../calendar";
import { recipeSummaryIn } from "../catalog/catalog";
import { dailyLuck } from "../dailyLuck";
import { isInSeason } from "../finding/filters";
import { candidatesOf, isQueued, timeCheckFor } from "./candidates";
import {
  centerpieceOf,
  freshDaysOf,
  hasTag,
  isMain,
  isVegetableDish,
  perishablesOf,
  stylesOf,
} from "./dishTraits";
import { isMeal, isUpcoming } from "./entries";

const LATELY_DAYS = 14;
const FORGOTTEN_DAYS = 56;
const QUICK_MINUTES = 30;
const SLOW_MINUTES = 75;

const WEIGHTS = {
  // Each of these outranks all below it, so it is accepted only when nothing else is left.
  tooSmall: -4000,
  slowForToday: -2000,
  cookedLately: -1000,
  notAVegetable: -500,
  toTry: 200,
  outOfSeason: -100,
  // These are weighed against each other.
  pastItsBest: -30,
  recentness: -30,
  sameCenterpiece: -20,
  sameAsNextDoor: -20,
  favorite: 25,
  sameStyle: 10,
  needsTheWeekend: 6,
  sharesPerishable: 4,
  forFamilies: 4,
  peakSeason: 1,
};

const weigh = (traits) =>
  Object.keys(traits).reduce((sum, trait) => sum + WEIGHTS[trait] * traits[trait], 0);

function ownTraits(summary, planner) {
  const lastCooked = planner.lastCooked.get(summary.id);
  const daysSince = lastCooked ? daysApart(lastCooked, planner.today) : Infinity;
  return {
    tooSmall: summary.servingOptions.at(-1) < planner.servings,
    cookedLately: daysSince <= LATELY_DAYS,
    recentness: Math.max(0, 1 - daysSince / FORGOTTEN_DAYS),
    outOfSeason: daysSince > LATELY_DAYS && !isInSeason(summary, planner.season),
    toTry: daysSince > LATELY_DAYS && isQueued(summary, planner),
    favorite: planner.favoriteIds.has(summary.id),
    notAVegetable: !isMain(summary) && !isVegetableDish(summary),
    forFamilies: planner.hasChildren && (hasTag(summary, "kids") || hasTag(summary, "family")),
    peakSeason: summary.seasons.includes(planner.season),
  };
}

const meritsOf = weakMemo((planner) =>
  weakMemo(
    (summary) => weigh(ownTraits(summary, planner)) + 2 * dailyLuck(summary.id, planner.today),
  ),
);

/** The queue's meals from today on, as dishes. */
export const plannedDishes = ({ queue, catalog, today }) =>
  queue
    .filter((entry) => isMeal(entry) && isUpcoming(entry, today))
    .map(({ day, recipeId }) => ({ day, summary: recipeSummaryIn(catalog, recipeId) }))
    .filter(({ summary }) => summary);

function surroundingsOf({ day, dishes, shopDay = day }, { today, weeknightMinutes }) {
  const within = (days) =>
    dishes.filter((dish) => Math.abs(daysApart(dish.day, day)) <= days).map((dish) => dish.summary);
  const week = within(6);
  const perishables = groupBy(week.flatMap(perishablesOf), (name) => name);
  return {
    centerpieces: groupBy(week.filter(isMain), centerpieceOf),
    nextDoor: within(1).filter(isMain).map(centerpieceOf),
    styles: within(0).flatMap(stylesOf),
    // If two dishes use a bunch of herbs already, none of it is left for a third.
    hasRest: (name) => perishables.get(name)?.length === 1,
    isToday: day === today,
    weeknightMinutes: weeknightMinutes ?? Infinity,
    daysAfterShop: daysApart(shopDay, day),
  };
}

const traitsAmid = (summary, around) => ({
  slowForToday: around.isToday && summary.totalMin > SLOW_MINUTES,
  needsTheWeekend: summary.totalMin > around.weeknightMinutes,
  pastItsBest: around.daysAfterShop > freshDaysOf(summary),
  sameCenterpiece:
    isMain(summary) && (around.centerpieces.get(centerpieceOf(summary))?.length ?? 0),
  sameAsNextDoor: isMain(summary) && around.nextDoor.includes(centerpieceOf(summary)),
  sameStyle: stylesOf(summary).some((style) => around.styles.includes(style)),
  sharesPerishable: perishablesOf(summary).some(around.hasRest),
});

/** The summaries that could fill `role` ("main" or "side") on `day`, best first. */
export function suggest(planner, { role, passedOver = [], ...slot }) {
  const around = surroundingsOf(slot, planner);
  const hasTime = timeCheckFor(slot.day, planner);
  const taken = new Set([...slot.dishes.map(({ summary }) => summary.id), ...passedOver]);
  const open = candidatesOf(planner)[role].filter((each) => !taken.has(each.id) && hasTime(each));
  const meritOf = meritsOf(planner);
  return sortedBy(open, (summary) => -meritOf(summary) - weigh(traitsAmid(summary, around)));
}

/** Why a dish is proposed. A compromise says that it is one. */
export function reasonFor(summary, planner, slot) {
  const around = surroundingsOf(slot, planner);
  const traits = { ...ownTraits(summary, planner), ...traitsAmid(summary, around) };
  if (traits.tooSmall) return `Its largest size is short of ${planner.servings}`;
  if (traits.cookedLately) return "Cooked lately, but little else fits";
  if (traits.toTry) return "You wanted to try it";
  if (traits.favorite) return "One of your favorites";
  if (traits.outOfSeason) return "Out of season, for a change";
  if (traits.sharesPerishable) {
    return `Uses the rest of the ${perishablesOf(summary).find(around.hasRest)}`;
  }
  if (traits.forFamilies) return "Good with children";
  if (traits.peakSeason) return `At its best in ${planner.season}`;
  if (summary.totalMin <= QUICK_MINUTES) return "Quick enough for a busy evening";
  return planner.lastCooked.has(summary.id) ? "Not cooked in a while" : "New to your table";
}
