import { shortfall } from "@arrowroot/recipe-rules/amounts";
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { ingredientsFor } from "../catalog/recipeView";
import { renewedSnapshot, snapshotOf } from "../records/recipeSnapshot";
import { countOf, listOf } from "../wording";
import { amountOf, foodKeyOf } from "./listItems";

export const isEarlierCheck = (item, today) => item.checked && item.checkedOn < today;

/** The lines that the `checked` rows do not cover, each cut down to what is still needed. */
function stillNeeded(lines, checked) {
  // A line with no amount, such as "lemon, to serve", is covered only by its own check.
  const keyOf = (food, { id, qty, unitUS, unitMetric }) =>
    [foodKeyOf(food), unitUS, qty === null && (unitMetric ?? id)].join("|");
  const basket = groupBy(checked, (item) =>
    keyOf(item, { ...amountOf(item), id: item.ingredientId }),
  );
  const spare = new Map([...basket].map(([key, items]) => [key, items.map(amountOf)]));
  const hasOwnCheck = (line) => checked.some(({ ingredientId }) => ingredientId === line.id);
  const needs = new Map();
  for (const line of sortedBy(lines, (each) => !hasOwnCheck(each))) {
    const key = keyOf(line, line);
    const { missing, left } = shortfall(line, spare.get(key) ?? []);
    spare.set(key, left);
    if (missing) needs.set(line, { ...line, ...missing });
  }
  return lines.flatMap((line) => needs.get(line) ?? []);
}

const contentOf = (line) => ({
  ingredientId: line.id,
  name: line.name,
  plural: line.plural ?? null,
  qty: line.qty,
  unit: line.unitUS,
  qtyMetric: line.qtyMetric,
  unitMetric: line.unitMetric,
  aisle: line.aisle,
  // "To taste" stands in for an amount. "Chopped" is no use in the shop.
  note: line.qty === null ? line.note || null : null,
  buyingNote: line.buyingNote ?? null,
  insteadOf: line.insteadOf?.name ?? null,
});

/** The item with these fields: the very same object if it has them already. */
const withFields = (item, fields) =>
  Object.keys(fields).every((field) => item[field] === fields[field])
    ? item
    : { ...item, ...fields };

function rowsFor({ id, recipe, choice }, oldRows, { buyAgain, today, addedAt }) {
  const source = {
    servings: choice.servings,
    fat: choice.fat,
    ingredientsHash: recipe.ingredientsHash,
  };
  const renewed = (item, fields) =>
    withFields(item, {
      ...source,
      recipeSnapshot: renewedSnapshot(item.recipeSnapshot, snapshotOf(recipe)),
      ...fields,
    });
  const checked = oldRows
    .filter((item) => item.checked && !(buyAgain && isEarlierCheck(item, today)))
    .map((item) => renewed(item, { checkedOn: today }));
  const newRow = (line) => ({
    id: `${id}/${line.id}`,
    recipeId: recipe.id,
    recipeSnapshot: oldRows[0]?.recipeSnapshot ?? snapshotOf(recipe),
    checked: false,
    checkedOn: null,
    addedAt,
  });

  const lines = ingredientsFor(recipe, choice).filter((line) => !line.neverBought);
  const unchecked = stillNeeded(lines, checked).map((line) => {
    const old = oldRows.find((item) => !item.checked && item.ingredientId === line.id);
    return renewed(old ?? newRow(line), contentOf(line));
  });
  return [...unchecked, ...checked];
}

const byRecipe = (items) => groupBy(items, ({ recipeId }) => recipeId);

const areSameRows = (rows = [], others = []) =>
  rows.length === others.length && rows.every((row) => others.includes(row));

/** Puts each `{id, recipe, choice}` on the list, replacing its unchecked rows with what is needed. */
export function addRecipes(items, { additions, ...context }) {
  const rowsByRecipe = byRecipe(items);
  let hasChanged = false;
  for (const addition of additions) {
    const oldRows = rowsByRecipe.get(addition.recipe.id) ?? [];
    const rows = rowsFor(addition, oldRows, context);
    if (areSameRows(rows, oldRows)) continue;
    rowsByRecipe.set(addition.recipe.id, rows);
    hasChanged = true;
  }
  return hasChanged ? [...rowsByRecipe.values()].flat() : items;
}

/** What adding these recipes did to the list, in words. */
export function additionText(recipeIds, itemsBefore, itemsAfter) {
  const [before, after] = [itemsBefore, itemsAfter].map(byRecipe);
  const unchanged = recipeIds.filter((id) => areSameRows(before.get(id), after.get(id))).length;
  const added = recipeIds.filter((id) => !before.has(id) && after.has(id)).length;
  const updated = recipeIds.length - unchanged - added;
  if (added + updated === 0) return "Already on your list. Nothing changed.";
  if (updated + unchanged === 0) return `Added ${countOf(added, "recipe")} to your list`;
  if (added + unchanged === 0) return `Updated ${countOf(updated, "recipe")} on your list`;
  const parts = Object.entries({ added, updated, "already on your list": unchanged });
  return listOf(parts.filter(([, count]) => count > 0).map(([what, count]) => `${count} ${what}`));
}
