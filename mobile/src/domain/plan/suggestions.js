// Proposes dinners. A household is {summaries, diets, season, today, lastCooked, favoriteIds}, where
// `lastCooked` maps a recipe id to the day it was last cooked.
import { groupBy, weakMemo, sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { daysApart } from "../calendar";
import { isInSeason } from "../finding/filters";
import { fits } from "../household/fit";

const LATELY_DAYS = 14;
const QUICK_MINUTES = 30;
const WEEKNIGHT_MINUTES = 75;
const WEEKEND = ["Saturday", "Sunday"];
const PROTEIN_AISLE = "Meat & Seafood";
const NOT_A_CENTERPIECE = /\b(fat|lard|tallow|broth|stock|bacon)\b/i;

// Each weight outranks all those below it, so season and recency give way only when nothing else
// is left. The diet never gives way.
const WEIGHTS = {
  cookedLately: -2000,
  outOfSeason: -1000,
  sameCenterpiece: -20,
  slowOnAWeeknight: -8,
  sharesPerishable: 4,
  favorite: 1,
  peakSeason: 1,
};

const isMain = ({ courses }) => courses.includes("main");

export const dinnersAmong = (summaries, { diets }) =>
  summaries.filter((summary) => isMain(summary) && fits(summary, diets));

/** What the dinner is built on, such as "beef" or "fish". */
const centerpieceOf = weakMemo(({ foods }) => {
  const food = foods.find(
    ({ aisle, name }) => aisle === PROTEIN_AISLE && !NOT_A_CENTERPIECE.test(name),
  );
  return food ? (food.allergens?.[0] ?? food.families?.[0] ?? food.name) : "vegetables";
});

const perishablesOf = weakMemo(({ foods }) =>
  unique(
    foods
      .filter(({ perishable, aisle }) => perishable && aisle !== PROTEIN_AISLE)
      .map(({ name, plural }) => plural ?? name),
  ),
);

/** From 0 up to 2, fixed for a recipe and a day: next Sunday's proposal is not this Sunday's. */
function dailyJitter(recipeId, today) {
  const hash = [...`${today}${recipeId}`].reduce(
    (sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16777619),
    0,
  );
  return (hash >>> 0) / 2 ** 31;
}

function ownTraits(summary, household) {
  const lastCooked = household.lastCooked.get(summary.id);
  return {
    cookedLately: Boolean(lastCooked) && daysApart(lastCooked, household.today) <= LATELY_DAYS,
    outOfSeason: !isInSeason(summary, household.season),
    favorite: household.favoriteIds.has(summary.id),
    peakSeason: summary.seasons.includes(household.season),
  };
}

const traitsBeside = (summary, { centerpieces, perishables, weekday }) => ({
  sameCenterpiece: centerpieces.get(centerpieceOf(summary))?.length ?? 0,
  slowOnAWeeknight: summary.totalMin > WEEKNIGHT_MINUTES && !WEEKEND.includes(weekday),
  sharesPerishable: perishablesOf(summary).some((name) => perishables.has(name)),
});

const weigh = (traits) =>
  Object.keys(traits).reduce((sum, trait) => sum + WEIGHTS[trait] * traits[trait], 0);

export function reasonFor(summary, household, plan) {
  const traits = { ...ownTraits(summary, household), ...traitsBeside(summary, plan) };
  if (plan.summaries.includes(summary)) return "Already in your queue";
  if (traits.cookedLately) return "Cooked lately, but fits your diet";
  if (traits.outOfSeason) return "Out of season, but fits your diet";
  if (traits.sharesPerishable) {
    return `Uses the rest of the ${perishablesOf(summary).find((name) => plan.perishables.has(name))}`;
  }
  if (traits.favorite) return "One of your favorites";
  if (traits.peakSeason) return `At its best in ${household.season}`;
  if (summary.totalMin <= QUICK_MINUTES) return "Quick enough for a busy evening";
  return household.lastCooked.has(summary.id) ? "Not cooked in a while" : "New to your table";
}

/** A bunch that two dinners already share has no rest. */
function leftoverPerishables(planned) {
  const used = unique(planned).flatMap(perishablesOf);
  return new Set(used.filter((name) => used.indexOf(name) === used.lastIndexOf(name)));
}

export const planBeside = (planned, weekday) => ({
  summaries: planned,
  centerpieces: groupBy(planned.filter(isMain), centerpieceOf),
  perishables: leftoverPerishables(planned),
  weekday,
});

const candidatesOf = weakMemo((household) =>
  dinnersAmong(household.summaries, household).map((summary) => ({
    summary,
    merit: weigh(ownTraits(summary, household)) + dailyJitter(summary.id, household.today),
  })),
);

/** The best `count` mains for `weekday` beside the `planned` summaries, as `{summary, reason}`. */
export function suggestMains(household, { planned, weekday, passedOver = [], count }) {
  const plan = planBeside(planned, weekday);
  const takenIds = new Set([...planned, ...passedOver].map(({ id }) => id));
  const open = candidatesOf(household).filter(({ summary }) => !takenIds.has(summary.id));
  return sortedBy(open, ({ summary, merit }) => -merit - weigh(traitsBeside(summary, plan)))
    .slice(0, count)
    .map(({ summary }) => ({ weekday, summary, reason: reasonFor(summary, household, plan) }));
}
