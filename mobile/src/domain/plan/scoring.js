// How well a dish suits a day: its traits, and what each is worth.
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { daysApart } from "../calendar";
import { isInSeason } from "../finding/filters";
import { PERISHABLE_DAYS } from "../shopping/spares";
import { isQueued, proposedChoice } from "./candidates";
import {
  centerpieceOf,
  freshDaysOf,
  hasTag,
  isMain,
  isVegetableDish,
  stylesOf,
  suitsChildren,
} from "./dishTraits";
import { basketOf } from "./unusedPacks";

const WEEK_DAYS = 7;
const LATELY_DAYS = 14;
const FORGOTTEN_DAYS = 56;
const SLOW_MINUTES = 75;

const WEIGHTS = {
  // Each of these outranks all below it.
  tooSmall: -16000,
  slowForToday: -8000,
  cookedLastWeek: -4000,
  cookedLately: -2000,
  namedByTheMain: 1000,
  notAVegetable: -500,
  toTry: 250,
  // These are weighed against each other.
  outOfSeason: -60,
  pastItsBest: -70,
  repeatsTheMain: -40,
  recentness: -30,
  sameCenterpiece: -20,
  sameAsNextDay: -20,
  acquiredTaste: -5,
  favorite: 25,
  sameStyle: 10,
  needsTheWeekend: 6,
  packsSaved: 10,
  packsWasted: -3,
  forFamilies: 4,
  peakSeason: 1,
};

export const weigh = (traits) =>
  Object.keys(traits).reduce((sum, trait) => sum + WEIGHTS[trait] * traits[trait], 0);

/** The traits that hold on any day. A side may come round sooner than a main. */
export function ownTraits(summary, planner) {
  const lastCooked = planner.lastCooked.get(summary.id);
  const daysSince = lastCooked ? daysApart(lastCooked, planner.today) : Infinity;
  return {
    tooSmall: summary.servingOptions.at(-1) < planner.servings,
    cookedLastWeek: isMain(summary) && daysSince <= WEEK_DAYS,
    cookedLately: isMain(summary) && daysSince <= LATELY_DAYS,
    recentness: Math.max(0, 1 - daysSince / FORGOTTEN_DAYS),
    outOfSeason: !isInSeason(summary, planner.season),
    toTry: daysSince > LATELY_DAYS && isQueued(summary, planner),
    favorite: planner.favoriteIds.has(summary.id),
    notAVegetable: !isMain(summary) && !isVegetableDish(summary),
    forFamilies: planner.hasChildren && (hasTag(summary, "kids") || hasTag(summary, "family")),
    acquiredTaste: !suitsChildren(summary),
    peakSeason: summary.seasons.includes(planner.season),
  };
}

/** A dish that is not yet planned is cooked as it would be proposed. */
export const withChoice = (dish, planner) => ({
  ...dish,
  choice: dish.choice ?? proposedChoice(dish.summary, planner),
});

/** What `dayTraits` needs to know of a day and of the `dishes` around it, worked out once. */
export function dayContextOf({ day, dishes, shopDay = day }, planner) {
  const { catalog, today, weeknightMinutes } = planner;
  const near = (days) => dishes.filter((dish) => Math.abs(daysApart(dish.day, day)) <= days);
  const within = (days) => near(days).map((dish) => dish.summary);
  const [sameDay, nextDays, week] = [0, 1, WEEK_DAYS - 1].map(within);
  return {
    centerpieces: groupBy(week.filter(isMain), centerpieceOf),
    nextCenterpieces: nextDays.filter(isMain).map(centerpieceOf),
    styles: sameDay.flatMap(stylesOf),
    namedSides: sameDay.flatMap(({ serveWith }) => serveWith ?? []),
    foodIds: sameDay.flatMap(({ foods }) => foods.map(({ foodId }) => foodId)),
    basket: basketOf(
      near(PERISHABLE_DAYS).map((dish) => withChoice(dish, planner)),
      catalog,
    ),
    isToday: day === today,
    weeknightMinutes: weeknightMinutes ?? Infinity,
    daysAfterShop: daysApart(shopDay, day),
  };
}

const mainTraits = (centerpiece, context) => ({
  sameCenterpiece: context.centerpieces.get(centerpiece)?.length ?? 0,
  sameAsNextDay: context.nextCenterpieces.includes(centerpiece),
});

const sideTraits = (summary, context) => ({
  namedByTheMain: context.namedSides.includes(summary.id),
  repeatsTheMain: context.foodIds.includes(summary.foods[0]?.foodId),
  sameStyle: stylesOf(summary).some((style) => context.styles.includes(style)),
});

export const dayTraits = (summary, context) => ({
  ...(isMain(summary) ? mainTraits(centerpieceOf(summary), context) : sideTraits(summary, context)),
  slowForToday: context.isToday && summary.totalMin > SLOW_MINUTES,
  needsTheWeekend: summary.totalMin > context.weeknightMinutes,
  pastItsBest: context.daysAfterShop > freshDaysOf(summary),
});
