import * as v from "valibot";
import { itemsOf } from "../../shopping/listItems";
import { aboutRecipe, day, fat, maybeText, moment, quantity, servings, text } from "../fields";
import { fieldMerger, listMerger, withoutDuplicates } from "../merge";
import { listKind } from "./listKind";

const optionals = (fields, shape) => v.entriesFromList(fields, v.nullish(shape));

const selling = v.object({ as: text, qty: v.nullish(quantity), unit: v.nullish(text) });

const product = v.object({
  ...v.entriesFromList(["foodId", "name", "aisle"], text),
  plural: v.nullish(text),
  ...optionals(["sold", "soldMetric"], selling),
  ...optionals(["staple", "perishable"], v.boolean()),
  ...optionals(["gramsPerCup", "gramsEach", "edibleShare"], quantity),
});

const need = v.object({
  ...v.entriesFromList(["lineId", "foodId", "name", "aisle"], text),
  ...v.entriesFromList(["qty", "qtyMetric"], quantity),
  ...v.entriesFromList(["unitUS", "unitMetric", "plural", "insteadOf"], maybeText),
  ...v.entriesFromList(["note", "noteMetric", "buyingNote", "buyingNoteMetric"], maybeText),
  ...optionals(["shopWords", "shopWordsMetric"], v.array(text)),
  product,
  part: v.nullable(v.object({ name: text, perPiece: v.nonNullable(quantity) })),
});

const portion = v.object({
  id: text,
  foodId: text,
  lineId: maybeText,
  qty: v.nonNullable(quantity),
  unit: maybeText,
  ...optionals(["shops", "variety"], text),
  gotOn: day,
  isCleared: v.boolean(),
});

const listedMeal = v.object({
  id: text,
  ...aboutRecipe,
  servings,
  fat,
  got: v.array(portion),
  needs: v.array(need),
  needsKey: maybeText,
  isCorrected: v.boolean(),
  isDropped: v.boolean(),
  isReviewed: v.optional(v.boolean()),
  addedAt: moment,
  // On a meal from release 1.0, until it has met a catalog: see format1/shopping.js.
  format1Hash: v.optional(v.number()),
});

const typedItem = v.object({
  id: text,
  recipeId: v.null(),
  foodId: v.optional(text),
  name: text,
  aisle: text,
  checked: v.boolean(),
  addedAt: moment,
});

const mergeRecords = listMerger("id", fieldMerger({ got: listMerger("id") }));

const records = listKind({
  label: "shopping list",
  noun: "list item",
  key: "id",
  record: v.union([listedMeal, typedItem]),
  merge: (versions) => mergeRecords(withoutDuplicates(versions, ({ recipeId }) => recipeId)),
});

// The cook knows the list by its items, not by the meals that are stored.
export const shopping = {
  ...records,
  contents: (list) => records.contents(itemsOf(list)),
  losses: (ours, theirs) => records.losses(itemsOf(ours), itemsOf(theirs)),
};
