// The foods that the pantry page shows and offers.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { foodIn, foodsByUse } from "../catalog/catalog";

/** A–Z, under the names that they have today. */
export const pantryFoods = (pantry, catalog) =>
  sortedBy(
    pantry.map((kept) => foodIn(catalog, kept.foodId) ?? kept),
    ({ name }) => foldText(name),
  );

/** Staples first, and among them those that most recipes use. */
export const foodsToKeep = weakMemo((catalog) =>
  sortedBy(foodsByUse(catalog), ({ staple }) => !staple),
);
