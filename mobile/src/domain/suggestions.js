// Proposes dinners. A household is {listings, diet, season, today, lastCooked, favoriteIds}, where
// `lastCooked` maps a recipe id to the day it was last cooked.
import { daysApart } from "./calendar";
import { groupBy, oncePerObject, sortedBy, unique } from "./collections";
import { fitsDiet } from "./diet";
import { isInSeason } from "./filters";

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

export const dinnersAmong = (listings, { diet }) =>
  listings.filter((listing) => isMain(listing) && fitsDiet(listing, diet));

/** What the dinner is built on, such as "beef" or "fish". */
const centerpieceOf = oncePerObject(({ foods }) => {
  const food = foods.find(
    ({ aisle, name }) => aisle === PROTEIN_AISLE && !NOT_A_CENTERPIECE.test(name),
  );
  return food ? (food.allergens?.[0] ?? food.families?.[0] ?? food.name) : "vegetables";
});

const perishablesOf = oncePerObject(({ foods }) =>
  unique(
    foods
      .filter(({ perishable, aisle }) => perishable && aisle !== PROTEIN_AISLE)
      .map(({ name, plural }) => plural ?? name),
  ),
);

/** From 0 up to 2, fixed for a recipe and a day: next Sunday's proposal is not this Sunday's. */
function whim(recipeId, today) {
  const hash = [...`${today}${recipeId}`].reduce(
    (sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16777619),
    0,
  );
  return (hash >>> 0) / 2 ** 31;
}

function ownTraits(listing, household) {
  const lastCooked = household.lastCooked.get(listing.id);
  return {
    cookedLately: Boolean(lastCooked) && daysApart(lastCooked, household.today) <= LATELY_DAYS,
    outOfSeason: !isInSeason(listing, household.season),
    favorite: household.favoriteIds.has(listing.id),
    peakSeason: listing.seasons.includes(household.season),
  };
}

const traitsBeside = (listing, { centerpieces, perishables, weekday }) => ({
  sameCenterpiece: centerpieces.get(centerpieceOf(listing))?.length ?? 0,
  slowOnAWeeknight: listing.totalMin > WEEKNIGHT_MINUTES && !WEEKEND.includes(weekday),
  sharesPerishable: perishablesOf(listing).some((name) => perishables.has(name)),
});

const weigh = (traits) =>
  Object.keys(traits).reduce((sum, trait) => sum + WEIGHTS[trait] * traits[trait], 0);

export function reasonFor(listing, household, plan) {
  const traits = { ...ownTraits(listing, household), ...traitsBeside(listing, plan) };
  if (plan.listings.includes(listing)) return "Already in your queue";
  if (traits.cookedLately) return "Cooked lately, but fits your diet";
  if (traits.outOfSeason) return "Out of season, but fits your diet";
  if (traits.sharesPerishable) {
    return `Uses the rest of the ${perishablesOf(listing).find((name) => plan.perishables.has(name))}`;
  }
  if (traits.favorite) return "One of your favorites";
  if (traits.peakSeason) return `At its best in ${household.season}`;
  if (listing.totalMin <= QUICK_MINUTES) return "Quick enough for a busy evening";
  return household.lastCooked.has(listing.id) ? "Not cooked in a while" : "New to your table";
}

/** A bunch that two dinners already share has no rest. */
function leftoverPerishables(planned) {
  const used = unique(planned).flatMap(perishablesOf);
  return new Set(used.filter((name) => used.indexOf(name) === used.lastIndexOf(name)));
}

export const planBeside = (planned, weekday) => ({
  listings: planned,
  centerpieces: groupBy(planned.filter(isMain), centerpieceOf),
  perishables: leftoverPerishables(planned),
  weekday,
});

const candidatesOf = oncePerObject((household) =>
  dinnersAmong(household.listings, household).map((listing) => ({
    listing,
    merit: weigh(ownTraits(listing, household)) + whim(listing.id, household.today),
  })),
);

/** The best `count` mains for `weekday` beside the `planned` listings, as `{listing, reason}`. */
export function suggestMains(household, { planned, weekday, passedOver = [], count }) {
  const plan = planBeside(planned, weekday);
  const takenIds = new Set([...planned, ...passedOver].map(({ id }) => id));
  const open = candidatesOf(household).filter(({ listing }) => !takenIds.has(listing.id));
  return sortedBy(open, ({ listing, merit }) => -merit - weigh(traitsBeside(listing, plan)))
    .slice(0, count)
    .map(({ listing }) => ({ weekday, listing, reason: reasonFor(listing, household, plan) }));
}
