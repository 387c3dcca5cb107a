import { unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { recipeSummaryIn } from "../catalog/catalog";
import { isSwappable } from "../catalog/swaps";
import { freeOfWord } from "../household/diet";
import { listOf } from "../wording";

/**
 * @typedef {object} RecipeSnapshot The recipe as it was when a record about it was made. Comparing
 * it with today's catalog shows what an update changed, so an update rewrites no record.
 * @property {string} title
 * @property {string[]} claims Its free-of flags, and "swap" if it had a non-dairy swap.
 * @property {?string[]} allergens Those that no flag covers. Null until a catalog has told them.
 */

export const REMOVED_TITLE = "Recipe no longer available";

const SWAP_CLAIM = "swap";
const CLAIMS = [...FREE_OF_FLAGS, SWAP_CLAIM];

export const snapshotOf = weakMemo((summary) => ({
  title: summary.title,
  claims: CLAIMS.filter((claim) =>
    claim === SWAP_CLAIM ? isSwappable(summary) : summary.freeOf[claim],
  ),
  allergens: unique([summary, ...summary.foods].flatMap((each) => each.allergens ?? [])).filter(
    (allergen) => !FREE_OF_FLAGS.includes(allergen),
  ),
}));

/** A record that is renewed relies on today's claims too, and still misses those it has lost. */
export function renewedSnapshot(earlier, current) {
  const claims = unique([...earlier.claims, ...current.claims]);
  return claims.length === earlier.claims.length ? earlier : { ...earlier, claims };
}

/** The records, with the allergens of this catalog in each snapshot that does not know its own. */
export function withKnownAllergens(records, catalog) {
  const completed = records.map((record) => {
    const isUnknown = record.recipeSnapshot?.allergens === null;
    const summary = isUnknown && recipeSummaryIn(catalog, record.recipeId);
    if (!summary) return record;
    const { allergens } = snapshotOf(summary);
    return { ...record, recipeSnapshot: { ...record.recipeSnapshot, allergens } };
  });
  return completed.some((record, index) => record !== records[index]) ? completed : records;
}

/** The claims that the recipe has lost since the snapshot, and the allergens that it has gained. */
function changesSince({ claims, allergens }, summary) {
  const current = snapshotOf(summary);
  const stillHolds = (claim) =>
    current.claims.includes(claim) || (claim === SWAP_CLAIM && summary.freeOf.dairy);
  return [
    ...claims.filter((claim) => !stillHolds(claim)),
    ...current.allergens.filter((allergen) => allergens && !allergens.includes(allergen)),
  ];
}

/** A Map from recipe id to what has changed since any of `records` was made. */
export function changesIn(records, catalog) {
  const changes = new Map();
  for (const { recipeId, recipeSnapshot } of records) {
    const summary = recipeSummaryIn(catalog, recipeId);
    const own = summary ? changesSince(recipeSnapshot, summary) : [];
    if (own.length > 0) changes.set(recipeId, unique([...(changes.get(recipeId) ?? []), ...own]));
  }
  return changes;
}

/** "Changed: no longer nut-free; now contains fish", or null when nothing has. */
export function changeText(changes) {
  const flags = FREE_OF_FLAGS.filter((flag) => changes.includes(flag));
  const allergens = unique(changes).filter((change) => !CLAIMS.includes(change));
  const parts = [
    flags.length > 0 && `no longer ${listOf(flags.map(freeOfWord), "or")}`,
    changes.includes(SWAP_CLAIM) && "no longer has a non-dairy swap",
    allergens.length > 0 && `now contains ${listOf(allergens)}`,
  ].filter(Boolean);
  return parts.length > 0 ? `Changed: ${parts.join("; ")}` : null;
}

/** The heading for a record: today's title, or what the recipe was before it was removed. */
export function titleOf({ recipeId, recipeSnapshot }, catalog) {
  const known = catalog.isMissing ? recipeSnapshot : recipeSummaryIn(catalog, recipeId);
  return known
    ? { title: known.title, was: null }
    : { title: REMOVED_TITLE, was: `Was: ${recipeSnapshot.title}` };
}
