import * as v from "valibot";
import { relistedSince } from "../../shopping/listItems";
import { aboutRecipe, day, fat, maybeText, moment, quantity, servings, text } from "../fields";
import { keepOurs, listMerger } from "../merge";
import { listKind } from "./listKind";

const anyItem = {
  id: text,
  name: text,
  aisle: text,
  checked: v.boolean(),
  checkedOn: v.nullable(day),
  addedAt: moment,
};

const recipeItem = v.object({
  ...anyItem,
  ...aboutRecipe,
  ingredientId: text,
  plural: maybeText,
  qty: quantity,
  unit: maybeText,
  qtyMetric: quantity,
  unitMetric: maybeText,
  note: maybeText,
  buyingNote: maybeText,
  insteadOf: maybeText,
  servings,
  fat,
  ingredientsHash: v.number(),
});

const typedItem = v.object({
  ...anyItem,
  ...v.entriesFromList(["recipeId", "ingredientId", "qty", "unit"], v.null()),
});

// A row is taken whole, since its check belongs to its amount.
const mergeItems = listMerger("id", keepOurs);

function mergeLists([base, ours, theirs]) {
  const isListedByUs = relistedSince(base, ours);
  const knownIds = new Set([...base, ...ours].map(({ id }) => id));
  return mergeItems([
    base,
    ours,
    theirs.filter((item) => knownIds.has(item.id) || !isListedByUs(item)),
  ]);
}

export const shopping = listKind({
  label: "shopping list",
  noun: "list item",
  key: "id",
  record: v.union([recipeItem, typedItem]),
  merge: mergeLists,
});
