import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";

export const isFreeText = (item) => item.recipeId === null;

/** Two items are the same food when this is the same. */
export const foodKeyOf = weakMemo((item) => foldText(item.name));

/** An item's amount in the form that the amounts module takes. */
export const amountOf = ({ qty, unit, qtyMetric, unitMetric }) => ({
  qty,
  unitUS: unit,
  qtyMetric,
  unitMetric,
});

export const freeTextItem = ({ id, name, aisle, addedAt }) => ({
  id,
  recipeId: null,
  ingredientId: null,
  name,
  qty: null,
  unit: null,
  aisle,
  checked: false,
  checkedOn: null,
  addedAt,
});

/** Tells whether an item's recipe line got a new row between the lists `before` and `after`. */
export function relistedSince(before, after) {
  const lineOf = ({ recipeId, ingredientId }) => `${recipeId}|${ingredientId}`;
  const known = new Set(before.map(({ id }) => id));
  const newRows = after.filter(({ id, ingredientId }) => ingredientId && !known.has(id));
  const lines = new Set(newRows.map(lineOf));
  return (item) => lines.has(lineOf(item));
}
