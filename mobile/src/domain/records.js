// The shapes of the user's records, as they are stored and backed up.
import { AISLES, FREE_OF_FLAGS, OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import * as v from "valibot";
import { isDay, isMoment, WEEKDAYS } from "./calendar";
import { NO_DIET } from "./diet";
import { CLAIMS } from "./recipeChanges";

export const RECORDS_FORMAT = 1;

export const DEFAULT_SETTINGS = {
  units: "us",
  appearance: "system",
  hemisphere: "north",
  diet: NO_DIET,
  pantry: [],
  aisleOrder: AISLES,
  shoppingView: "aisle",
  catalogVersion: 0,
  lastCheckedAt: null,
};

const text = v.string();
const maybeText = v.nullable(text);
const moment = v.custom(isMoment);
const day = v.custom((value) => typeof value === "string" && isDay(value));
const servings = v.custom((value) => Number.isInteger(value) && value > 0);
const quantity = v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0)));
const aboutRecipe = {
  recipeId: text,
  seen: v.object({ title: text, claims: v.array(v.picklist(CLAIMS)) }),
};

const listItem = {
  id: text,
  name: text,
  aisle: text,
  checked: v.boolean(),
  checkedOn: v.nullable(day),
  addedAt: moment,
};

/** Each list of records: the shape of one record, and the field that tells records apart. */
export const RECORD_LISTS = {
  favorites: { key: "recipeId", shape: v.object({ ...aboutRecipe, createdAt: moment }) },
  notes: { key: "recipeId", shape: v.object({ ...aboutRecipe, text, updatedAt: moment }) },
  queue: {
    key: "recipeId",
    shape: v.object({
      id: text,
      ...aboutRecipe,
      servings,
      swapped: v.boolean(),
      days: v.array(v.picklist(WEEKDAYS)),
      position: v.number(),
      addedAt: moment,
    }),
  },
  history: {
    key: "id",
    shape: v.object({
      id: text,
      ...aboutRecipe,
      cookedOn: day,
      servings,
      comment: text,
      createdAt: moment,
    }),
  },
  shopping: {
    key: "id",
    shape: v.union([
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
  },
};

const settingsShape = v.object({
  units: v.picklist(["us", "metric"]),
  appearance: v.picklist(["system", "light", "dark"]),
  hemisphere: v.picklist(["north", "south"]),
  diet: v.object({
    freeOf: v.array(v.picklist(FREE_OF_FLAGS)),
    includeSwaps: v.boolean(),
    avoid: v.array(text),
  }),
  pantry: v.array(text),
  aisleOrder: v.pipe(v.array(text), v.includes(OTHER_AISLE)),
  shoppingView: v.picklist(["aisle", "recipe"]),
  catalogVersion: v.number(),
  lastCheckedAt: v.nullable(moment),
});

/** Every kind of record, and what the cook calls it. */
export const KIND_LABELS = {
  favorites: "favorites",
  notes: "notes",
  queue: "queue",
  history: "history",
  shopping: "shopping list",
  settings: "settings and household diet",
};

export const RECORD_KINDS = Object.keys(KIND_LABELS);

export const changedKinds = (before, after) =>
  RECORD_KINDS.filter((kind) => before[kind] !== after[kind]);

export const emptyValueOf = (kind) => (kind === "settings" ? DEFAULT_SETTINGS : []);

/** The value without its unsound items, and with `fallback`'s in place of its unsound fields. */
function salvage(shape, value, fallback) {
  if (shape.entries) {
    const fieldOf = ([name, field]) => [name, salvage(field, value?.[name], fallback[name])];
    return Object.fromEntries(Object.entries(shape.entries).map(fieldOf));
  }
  const isList = shape.item && Array.isArray(value);
  const sound = isList ? value.filter((item) => v.is(shape.item, item)) : value;
  return v.is(shape, sound) ? sound : fallback;
}

const siftSettings = (data) => ({
  value: salvage(settingsShape, data, DEFAULT_SETTINGS),
  isWhole: v.is(settingsShape, data),
});

function siftList({ key, shape }, data) {
  if (!Array.isArray(data)) return { value: [], isWhole: false };
  const sound = data.filter((record) => v.is(shape, record));
  const value = [...new Map(sound.map((record) => [record[key], record])).values()];
  return { value, isWhole: value.length === data.length };
}

/** The sound part of `data` as `value`, and whether that was all of it. */
export const siftRecords = (kind, data) =>
  kind === "settings" ? siftSettings(data) : siftList(RECORD_LISTS[kind], data);
