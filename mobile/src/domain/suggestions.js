// Proposes dinners. A household is {listings, diet, season, today, lastCooked, favoriteIds}, where
// `lastCooked` maps a recipe id to the day it was last cooked.
import { daysBetween } from "./calendar";
import { oncePerObject, sortedBy, unique } from "./collections";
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

function traitsOf(listing, household, { centerpieces, perishables, weekday }) {
  const lastCooked = household.lastCooked.get(listing.id);
  return {
    cookedLately: Boolean(lastCooked) && daysBetween(lastCooked, household.today) <= LATELY_DAYS,
    outOfSeason: !isInSeason(listing, household.season),
    sameCenterpiece: centerpieces.filter((each) => each === centerpieceOf(listing)).length,
    slowOnAWeeknight: listing.totalMin > WEEKNIGHT_MINUTES && !WEEKEND.includes(weekday),
    sharesPerishable: perishablesOf(listing).some((name) => perishables.has(name)),
    favorite: household.favoriteIds.has(listing.id),
    peakSeason: listing.seasons.includes(household.season),
  };
}

function reasonFor(listing, household, plan) {
  const traits = traitsOf(listing, household, plan);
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
  const used = planned.flatMap(perishablesOf);
  return new Set(used.filter((name) => used.indexOf(name) === used.lastIndexOf(name)));
}

const planBeside = (planned, weekday) => ({
  centerpieces: planned.filter(({ courses }) => courses.includes("main")).map(centerpieceOf),
  perishables: leftoverPerishables(planned),
  weekday,
});

const candidatesOf = oncePerObject(({ listings, diet, today }) =>
  listings
    .filter((listing) => listing.courses.includes("main") && fitsDiet(listing, diet))
    .map((listing) => ({ listing, luck: whim(listing.id, today) })),
);

/** The best `count` mains for `weekday` beside the `planned` listings, as `{listing, reason}`. */
export function suggestMains(household, { planned, weekday, passedOver = [], count }) {
  const plan = planBeside(planned, weekday);
  function scoreOf({ listing, luck }) {
    const traits = traitsOf(listing, household, plan);
    return Object.keys(WEIGHTS).reduce((sum, trait) => sum + WEIGHTS[trait] * traits[trait], luck);
  }
  const takenIds = new Set([...planned, ...passedOver].map(({ id }) => id));
  const open = candidatesOf(household).filter(({ listing }) => !takenIds.has(listing.id));
  return sortedBy(open, (candidate) => -scoreOf(candidate))
    .slice(0, count)
    .map(({ listing }) => ({ weekday, listing, reason: reasonFor(listing, household, plan) }));
}

const listingsOf = (proposals) => proposals.map(({ listing }) => listing);

/** One `{weekday, listing, reason}` for each of `weekdays`, or fewer if the mains run out. */
export function proposeWeek(household, { planned, weekdays }) {
  const proposals = [];
  for (const weekday of weekdays) {
    const beside = [...planned, ...listingsOf(proposals)];
    proposals.push(...suggestMains(household, { planned: beside, weekday, count: 1 }));
  }
  return proposals;
}

/** A dinner that leaves the week may have been another one's reason. */
const withFreshReasons = (household, planned, proposals) =>
  proposals.map((proposal, index) => {
    const plan = planBeside(
      [...planned, ...listingsOf(proposals.slice(0, index))],
      proposal.weekday,
    );
    return { ...proposal, reason: reasonFor(proposal.listing, household, plan) };
  });

const otherDays = (proposals, weekday) => proposals.filter((each) => each.weekday !== weekday);

export const skipProposal = (household, { planned, proposals, weekday }) =>
  withFreshReasons(household, planned, otherDays(proposals, weekday));

/** The proposals with another dinner on `weekday`, or null if there is no other. */
export function replaceProposal(household, { planned, proposals, weekday, passedOver }) {
  const beside = [...planned, ...listingsOf(otherDays(proposals, weekday))];
  const [next] = suggestMains(household, { planned: beside, weekday, passedOver, count: 1 });
  if (!next) return null;
  const week = proposals.map((proposal) => (proposal.weekday === weekday ? next : proposal));
  return withFreshReasons(household, planned, week);
}
