// The foods that the pantry page shows and offers.
import { groupBy, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { foodIn } from "../catalog/catalog";

/** A–Z, under the names that they have today. */
export const pantryFoods = (pantry, catalog) =>
  sortedBy(
    pantry.map((kept) => foodIn(catalog, kept.foodId) ?? kept),
    ({ name }) => foldText(name),
  );

/** Staples first, and among them those that most recipes use. */
export const foodsToKeep = weakMemo(({ foods, summaries }) => {
  const lines = summaries.flatMap((summary) => summary.foods);
  const uses = groupBy(lines, ({ foodId }) => foodId);
  const bought = foods.filter(({ neverBought }) => !neverBought);
  const byUse = sortedBy(bought, ({ foodId }) => -(uses.get(foodId)?.length ?? 0));
  return sortedBy(byUse, ({ staple }) => !staple);
});
