import { createSelector } from "@reduxjs/toolkit";
import { changeText, lostClaimsIn, seenOf } from "../domain/recipeChanges";
import { RECORD_LISTS } from "../domain/records";
import { selectCatalog, selectListing } from "./catalog";
import { changeAcknowledged } from "./events";
import { commit } from "./saving";

const KINDS = Object.keys(RECORD_LISTS);

// One for each list, so that checking a shopping row does not reread the whole history.
const lostClaimSelectors = KINDS.map((kind) =>
  createSelector([(state) => state[kind], selectCatalog], lostClaimsIn),
);

/** "Changed: no longer nut-free" while any record remembers the recipe otherwise, else null. */
export const selectChangeText = (state, recipeId) =>
  changeText(lostClaimSelectors.flatMap((select) => select(state).get(recipeId) ?? []));

/** The recipe as it is or, once it is removed, as a record remembers it. */
export function selectSeen(state, recipeId) {
  const listing = selectListing(state, recipeId);
  if (listing) return seenOf(listing);
  return KINDS.flatMap((kind) => state[kind]).find((each) => each.recipeId === recipeId)?.seen;
}

export const acknowledgeChange = (listing) =>
  commit(changeAcknowledged({ recipeId: listing.id, seen: seenOf(listing) }));
