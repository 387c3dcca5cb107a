import { createSelector } from "@reduxjs/toolkit";
import { changesIn, changeText } from "../../domain/records/recipeChanges";
import { snapshotOf } from "../../domain/records/recipeSnapshot";
import { LIST_KINDS } from "../../domain/records/recordKinds";
import { selectCatalog, selectRecipeSummary } from "../catalog/catalog";
import { changeAcknowledged } from "../events";
import { selectDiners } from "../household/household";
import { ofRecipe } from "./recordSlice";
import { dispatchAndSave } from "./saving";

// One for each list, so that checking a shopping row does not reread the whole history.
const changeSelectors = LIST_KINDS.map((kind) =>
  createSelector([(state) => state[kind], selectCatalog, selectDiners], changesIn),
);

/** "Changed: no longer nut-free" while any record remembers the recipe otherwise, else null. */
export const selectChangeText = (state, recipeId) =>
  changeText(changeSelectors.flatMap((select) => select(state).get(recipeId) ?? []));

/** The recipe as it is or, once it is removed, as a record remembers it. */
export function selectRecipeSnapshot(state, recipeId) {
  const summary = selectRecipeSummary(state, recipeId);
  if (summary) return snapshotOf(summary);
  return LIST_KINDS.flatMap((kind) => state[kind]).find(ofRecipe(recipeId))?.recipeSnapshot;
}

export const acknowledgeChange = (summary) =>
  dispatchAndSave(
    changeAcknowledged({ recipeId: summary.id, recipeSnapshot: snapshotOf(summary) }),
  );
