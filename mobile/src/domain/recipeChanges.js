// Each user record keeps `seen`: the recipe's title and diet claims when the record was made.
// Holding that against today's catalog shows what an update took away.
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { listingIn } from "./catalog";
import { oncePerObject, unique } from "./collections";
import { freeOfWord } from "./diet";
import { isSwappable } from "./swaps";
import { listOf } from "./wording";

export const REMOVED_TITLE = "Recipe no longer available";

const SWAP_CLAIM = "swap";
export const CLAIMS = [...FREE_OF_FLAGS, SWAP_CLAIM];

export const seenOf = oncePerObject((listing) => ({
  title: listing.title,
  claims: CLAIMS.filter((claim) =>
    claim === SWAP_CLAIM ? isSwappable(listing) : listing.freeOf[claim],
  ),
}));

/** A record that is renewed relies on today's claims too, and still misses those it has lost. */
export function seenAgain(earlier, seen) {
  const claims = unique([...earlier.claims, ...seen.claims]);
  return claims.length === earlier.claims.length ? earlier : { ...earlier, claims };
}

const stillHolds = (claim, listing) =>
  seenOf(listing).claims.includes(claim) || (claim === SWAP_CLAIM && listing.freeOf.dairy);

/** A Map from recipe id to the claims that any of `records` saw and the recipe has since lost. */
export function lostClaimsIn(records, catalog) {
  const lost = new Map();
  for (const { recipeId, seen } of records) {
    const listing = listingIn(catalog, recipeId);
    const claims = listing ? seen.claims.filter((claim) => !stillHolds(claim, listing)) : [];
    if (claims.length > 0) lost.set(recipeId, unique([...(lost.get(recipeId) ?? []), ...claims]));
  }
  return lost;
}

/** "Changed: no longer nut-free", or null when nothing was lost. */
export function changeText(lostClaims) {
  const flags = FREE_OF_FLAGS.filter((flag) => lostClaims.includes(flag));
  const losses = [];
  if (flags.length > 0) losses.push(`no longer ${listOf(flags.map(freeOfWord), "or")}`);
  if (lostClaims.includes(SWAP_CLAIM)) losses.push("no longer has a non-dairy swap");
  return losses.length > 0 ? `Changed: ${losses.join(", and ")}` : null;
}

/** The heading for a record: today's title, or what the recipe was before it was removed. */
export const titleOf = (listing, seen) =>
  listing
    ? { title: listing.title, was: null }
    : { title: REMOVED_TITLE, was: `Was: ${seen.title}` };
