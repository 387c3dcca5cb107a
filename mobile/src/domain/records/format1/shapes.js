// What release 1.0 stored. These shapes never change.
import * as v from "valibot";
import { WEEKDAYS } from "../../calendar";
import { day, maybeText, moment, quantity, servings, text } from "../fields";

const aboutRecipe = { recipeId: text, seen: v.object({ title: text, claims: v.array(text) }) };
const recordsOf = (fields) => v.array(v.object({ ...aboutRecipe, ...fields }));

const listItem = {
  id: text,
  name: text,
  aisle: text,
  checked: v.boolean(),
  checkedOn: v.nullable(day),
  addedAt: moment,
};

export const shapes = {
  favorites: recordsOf({ createdAt: moment }),
  notes: recordsOf({ text, updatedAt: moment }),
  queue: recordsOf({
    id: text,
    servings,
    swapped: v.boolean(),
    days: v.array(v.picklist(WEEKDAYS)),
    position: v.number(),
    addedAt: moment,
  }),
  history: recordsOf({ id: text, cookedOn: day, servings, comment: text, createdAt: moment }),
  shopping: v.array(
    v.union([
      v.object({
        ...listItem,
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
        swapped: v.boolean(),
        edition: v.number(),
      }),
      v.object({
        ...listItem,
        ...v.entriesFromList(["recipeId", "ingredientId", "qty", "unit"], v.null()),
      }),
    ]),
  ),
  // The other settings are carried over as they are, and checked in the next format.
  settings: v.looseObject({
    diet: v.optional(
      v.object({
        freeOf: v.optional(v.array(text), []),
        includeSwaps: v.optional(v.boolean(), false),
        avoid: v.optional(v.array(text), []),
      }),
      {},
    ),
    pantry: v.optional(v.array(text), []),
  }),
};
