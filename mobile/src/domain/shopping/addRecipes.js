import { shortfall } from "@arrowroot/recipe-rules/amounts";
import { groupBy, sortedBy } from "../collections";
import { seenAgain, seenOf } from "../recipeChanges";
import { ingredientsFor } from "../recipeView";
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

function rowsFor({ recipe, choice }, oldRows, { buyAgain, today, addedAt, newId }) {
  const source = { servings: choice.servings, swapped: choice.swapped, edition: recipe.edition };
  const renewed = (item, fields) =>
    withFields(item, { ...source, seen: seenAgain(item.seen, seenOf(recipe)), ...fields });
  const checked = oldRows
    .filter((item) => item.checked && !(buyAgain && isEarlierCheck(item, today)))
    .map((item) => renewed(item, { checkedOn: today }));
  const newRow = () => ({
    id: newId(),
    recipeId: recipe.id,
    seen: oldRows[0]?.seen ?? seenOf(recipe),
    checked: false,
    checkedOn: null,
    addedAt,
  });

  const lines = ingredientsFor(recipe, choice).filter((line) => !line.neverBought);
  const unchecked = stillNeeded(lines, checked).map((line) => {
    const old = oldRows.find((item) => !item.checked && item.ingredientId === line.id);
    return renewed(old ?? newRow(), contentOf(line));
  });
  return [...unchecked, ...checked];
}

/**
 * Puts each `{recipe, choice}` on the list, replacing its unchecked rows with what is still needed.
 * Gives the new `items` and a `tally` of recipes added, updated and unchanged.
 */
export function addRecipes(items, additions, context) {
  const rowsByRecipe = groupBy(items, ({ recipeId }) => recipeId);
  const tally = { added: 0, updated: 0, unchanged: 0 };
  for (const addition of additions) {
    const oldRows = rowsByRecipe.get(addition.recipe.id) ?? [];
    const rows = rowsFor(addition, oldRows, context);
    if (rows.length === oldRows.length && rows.every((row) => oldRows.includes(row))) {
      tally.unchanged += 1;
    } else {
      tally[oldRows.length === 0 ? "added" : "updated"] += 1;
      rowsByRecipe.set(addition.recipe.id, rows);
    }
  }
  const isUnchanged = tally.unchanged === additions.length;
  return { items: isUnchanged ? items : [...rowsByRecipe.values()].flat(), tally };
}

export function tallyText({ added, updated, unchanged }) {
  if (added + updated === 0) return "Already on your list. Nothing changed.";
  if (updated + unchanged === 0) return `Added ${countOf(added, "recipe")} to your list`;
  if (added + unchanged === 0) return `Updated ${countOf(updated, "recipe")} on your list`;
  const parts = Object.entries({ added, updated, "already on your list": unchanged });
  return listOf(parts.filter(([, count]) => count > 0).map(([what, count]) => `${count} ${what}`));
}
