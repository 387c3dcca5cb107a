// Format 1 noted neither a recipe's allergens nor which swap was chosen. An upgraded record takes
// both from the first catalog that it meets, so that later updates are compared with those.
import { unlessSame } from "@arrowroot/recipe-rules/collections";
import { ANY_SWAP, fatsOf } from "@arrowroot/recipe-rules/dish/swaps";
import { recipeSummaryIn } from "../../catalog/catalog";
import { snapshotOf } from "../recipeSnapshot";

function completeRecord(record, summary) {
  const { title, claims } = record.recipeSnapshot;
  const { swaps } = fatsOf(summary);
  return {
    ...record,
    recipeSnapshot: { ...snapshotOf(summary), title, claims },
    ...(record.fat === ANY_SWAP && swaps.length === 1 && { fat: swaps[0].foodId }),
  };
}

export function completeRecords(records, catalog) {
  const completed = records.map((record) => {
    const isIncomplete = record.recipeSnapshot?.allergens === null;
    const summary = isIncomplete && recipeSummaryIn(catalog, record.recipeId);
    return summary ? completeRecord(record, summary) : record;
  });
  return unlessSame(completed, records);
}
