// A view of the list is a series of groups, `{key, title, rows}`.
import { groupBy, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { daysByEntryId } from "../plan/entries";
import { titleOf } from "../records/recipeSnapshot";
import { purchaseKeyOf } from "./listItems";
import { isKeptAtHome } from "./pantry";

/**
 * @typedef {object} ListRow One line on screen or in the e-mail. rowText.js words it.
 * @property {string} key
 * @property {ListItem[]} items In By Aisle, all the open or all the checked parts of one food.
 * @property {"purchase" | "line" | "kept"} shows What to pick up, a recipe's own line, or how much
 * to look for at home.
 */

export const VIEW_LABELS = { recipe: "By Recipe", aisle: "By Aisle" };

export const isRowChecked = (row) => row.items.every((item) => item.checked);

const foldedName = weakMemo(({ name }) => foldText(name));

const rowOf = (items, shows) => ({ key: items[0].id, items, shows });

/** One row for each food, A–Z. Its checked and unchecked parts make separate rows. */
function mergedRows(items, hasSunk, shows) {
  const [foodOf, keyOf] =
    shows === "kept"
      ? [(item) => item, (item) => item.foodId]
      : [(item) => item.product ?? item, purchaseKeyOf];
  const merged = groupBy(items, (item) => `${keyOf(item)}|${hasSunk(item)}`);
  return sortedBy([...merged.values()], ([first]) => foldedName(foodOf(first))).map((own) =>
    rowOf(own, shows),
  );
}

const separateRows = (items) => items.map((item) => rowOf([item], "line"));

function aisleGroups(rows, { aisleOrder }) {
  const placeOf = (aisle) =>
    aisleOrder.includes(aisle) ? aisleOrder.indexOf(aisle) : aisleOrder.indexOf(OTHER_AISLE) - 0.5;
  const knownAisles = new Map(aisleOrder.map((aisle) => [aisle.toLowerCase(), aisle]));
  function aisleOf({ items: [first] }) {
    const { aisle } = first.product ?? first;
    return knownAisles.get(aisle.toLowerCase()) ?? aisle;
  }
  const groups = [...groupBy(rows, aisleOf)].map(([aisle, aisleRows]) => ({
    key: `aisle ${aisle}`,
    title: aisle,
    rows: aisleRows,
  }));
  const byName = sortedBy(groups, ({ title }) => title);
  return sortedBy(byName, ({ title }) => placeOf(title));
}

/** A group for each meal, in the order of the plan. */
function mealGroups(rows, { catalog, queue }) {
  const days = daysByEntryId(queue);
  const groups = [...groupBy(rows, ({ items }) => items[0].mealId)].map(([mealId, ownRows]) => {
    if (!mealId) return { key: "other", title: "Other items", rows: ownRows };
    const [item] = ownRows[0].items;
    const meal = { mealId, recipeId: item.recipeId, day: days.get(mealId) };
    return { key: `meal ${mealId}`, ...meal, ...titleOf(item, catalog), rows: ownRows };
  });
  return sortedBy(groups, ({ mealId, day }) => day ?? (mealId ? "~" : "~~"));
}

/**
 * The list as `view` shows it, with the foods kept at home in a last group. `hasSunk` says which
 * items belong at the bottom of their group; a row just tapped waits a moment before it moves.
 */
export function groupList(items, { view, pantry, hasSunk = (item) => item.checked, ...layout }) {
  const rowsOf = view === "aisle" ? mergedRows : separateRows;
  const byPlace = groupBy(items, (item) => isKeptAtHome(item, pantry));
  const toBuy = rowsOf(byPlace.get(false) ?? [], hasSunk, "purchase");
  const atHome = rowsOf(byPlace.get(true) ?? [], hasSunk, "kept");
  const groups = view === "aisle" ? aisleGroups(toBuy, layout) : mealGroups(toBuy, layout);
  if (atHome.length > 0) {
    groups.push({ key: "pantry", title: "Check your pantry", isPantry: true, rows: atHome });
  }
  return groups.map((group) => ({
    ...group,
    rows: sortedBy(group.rows, (row) => hasSunk(row.items[0])),
  }));
}

/** The groups with only their open rows, and without those that have none. */
export const whatIsLeft = (groups) =>
  groups
    .map((group) => ({ ...group, rows: group.rows.filter((row) => !isRowChecked(row)) }))
    .filter(({ rows }) => rows.length > 0);

/** How many rows are in the basket, of how many. Foods kept at home do not count. */
export function progressOf(groups) {
  const rows = groups.filter(({ isPantry }) => !isPantry).flatMap((group) => group.rows);
  return { done: rows.filter(isRowChecked).length, total: rows.length };
}
