// A view of the list is a series of groups, `{key, title, rows}`. A row, `{key, items}`, is the
// stored items that it stands for.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { titleOf } from "../records/recipeSnapshot";
import { foodKeyOf, isFreeText } from "./listItems";

export const VIEW_LABELS = { recipe: "By Recipe", aisle: "By Aisle" };

export const isRowChecked = (row) => row.items.every((item) => item.checked);

function keptAtHomeIn(pantry) {
  const foods = new Set(pantry.map(foldText));
  return (item) => foods.has(foodKeyOf(item)) && !isFreeText(item);
}

const rowOf = (items) => ({ key: items[0].id, items });

/** One row for each food, A–Z. Its checked and unchecked parts make separate rows. */
function mergedRows(items, hasSunk) {
  const mergeKey = (item) => (isFreeText(item) ? item.id : `${foodKeyOf(item)}|${hasSunk(item)}`);
  return [...groupBy(sortedBy(items, foodKeyOf), mergeKey).values()].map(rowOf);
}

const separateRows = (items) => items.map((item) => rowOf([item]));

function aisleGroups(rows, { aisleOrder }) {
  const placeOf = (aisle) =>
    aisleOrder.includes(aisle) ? aisleOrder.indexOf(aisle) : aisleOrder.indexOf(OTHER_AISLE) - 0.5;
  const knownAisles = new Map(aisleOrder.map((aisle) => [aisle.toLowerCase(), aisle]));
  const aisleOf = ({ items: [{ aisle }] }) => knownAisles.get(aisle.toLowerCase()) ?? aisle;
  const groups = [...groupBy(rows, aisleOf)].map(([aisle, aisleRows]) => ({
    key: `aisle ${aisle}`,
    title: aisle,
    rows: aisleRows,
  }));
  const byName = sortedBy(groups, ({ title }) => title);
  return sortedBy(byName, ({ title }) => placeOf(title));
}

function recipeGroups(rows, { catalog }) {
  const groups = [...groupBy(rows, ({ items }) => items[0].recipeId)].map(([recipeId, ownRows]) => {
    if (recipeId === null) return { key: "other", title: "Other items", rows: ownRows };
    const heading = titleOf(ownRows[0].items[0], catalog);
    return { key: `recipe ${recipeId}`, recipeId, ...heading, rows: ownRows };
  });
  return sortedBy(groups, ({ recipeId }) => recipeId === undefined);
}

/**
 * The list as `view` shows it, with the foods kept at home in a last group. `hasSunk` says which
 * items belong at the bottom of their group; a row just tapped waits a moment before it moves.
 */
export function groupList(items, { view, pantry, hasSunk = (item) => item.checked, ...layout }) {
  const isKept = keptAtHomeIn(pantry);
  const isAtHome = (row) => isKept(row.items[0]);
  const allRows = view === "aisle" ? mergedRows(items, hasSunk) : separateRows(items);

  const toBuy = allRows.filter((row) => !isAtHome(row));
  const groups = view === "aisle" ? aisleGroups(toBuy, layout) : recipeGroups(toBuy, layout);
  const atHome = allRows.filter(isAtHome);
  if (atHome.length > 0) {
    groups.push({ key: "pantry", title: "Check your pantry", isPantry: true, rows: atHome });
  }
  return groups.map((group) => ({
    ...group,
    rows: sortedBy(group.rows, (row) => hasSunk(row.items[0])),
  }));
}

/** How many rows are in the basket, of how many. Foods kept at home do not count. */
export function progressOf(groups) {
  const rows = groups.filter(({ isPantry }) => !isPantry).flatMap((group) => group.rows);
  return { done: rows.filter(isRowChecked).length, total: rows.length };
}

/** How many different things are left to buy, whichever view is showing. */
export function countToBuy(items, pantry) {
  const isKept = keptAtHomeIn(pantry);
  const open = items.filter((item) => !item.checked && !isKept(item));
  return new Set(open.map((item) => (isFreeText(item) ? item.id : foodKeyOf(item)))).size;
}

/**
 * Tells whether an item is done with: checked, or kept at home for a recipe whose shopping is done.
 * Nobody checks those off, and they would pile up week after week.
 */
export function doneWithIn(items, pantry) {
  const isKept = keptAtHomeIn(pantry);
  const byRecipe = groupBy(items, ({ recipeId }) => recipeId);
  const isShopped = (own) =>
    own.some((item) => item.checked) && own.every((item) => item.checked || isKept(item));
  return (item) => item.checked || (isKept(item) && isShopped(byRecipe.get(item.recipeId)));
}
