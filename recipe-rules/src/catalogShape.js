// The published catalog. Every `optional` field may be absent, and unknown fields are ignored, so
// an old install still takes a newer catalog.
import * as v from "valibot";
import { standardUnit } from "./units.js";
import { COURSES, FREE_OF_FLAGS, INTEGRITY_FLAGS, SEASONS } from "./vocabulary.js";

const text = v.pipe(v.string(), v.regex(/\S/, "Must not be empty"));
const wholeNumber = (least) => v.pipe(v.number(), v.safeInteger(), v.minValue(least));
const quantity = v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0)));
const unit = v.nullable(v.pipe(text, v.transform(standardUnit)));
const moment = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value)), "Must be an ISO date and time"),
);
const someOf = (item) => v.pipe(v.array(item), v.nonEmpty("Must not be empty"));
const optional = v.nullish;

const measuredFood = {
  name: text,
  qty: quantity,
  unitUS: unit,
  qtyMetric: quantity,
  unitMetric: unit,
  aisle: text,
  plural: optional(text),
  buyingNote: optional(text),
  allergens: optional(v.array(text)),
  // What a household avoids to avoid this food: coconut milk is of the family "coconut".
  families: optional(v.array(text)),
  // Sold in larger amounts than a recipe uses, and soon spoils: herbs, celery, an opened can.
  perishable: optional(v.boolean()),
  neverBought: optional(v.boolean()),
};

const ingredientShape = v.object({
  id: text,
  ...measuredFood,
  scalable: v.boolean(),
  note: v.nullable(v.string()),
  dairySwap: v.nullable(text),
  swap: optional(v.object({ ...measuredFood, note: optional(v.string()) })),
});

const stepShape = v.object({
  order: wholeNumber(0),
  textUS: text,
  textMetric: text,
  swapTextUS: optional(text),
  swapTextMetric: optional(text),
  ingredientIds: optional(v.array(text)),
});

const recipeShape = v.object({
  id: text,
  title: text,
  authorId: text,
  courses: someOf(v.picklist(COURSES)),
  seasons: someOf(v.picklist(SEASONS)),
  prepMin: wholeNumber(0),
  cookMin: wholeNumber(0),
  totalMin: wholeNumber(0),
  servingOptions: someOf(wholeNumber(1)),
  baseServings: wholeNumber(1),
  freeOf: v.object(v.entriesFromList(FREE_OF_FLAGS, v.boolean())),
  contains: v.object(v.entriesFromList(INTEGRITY_FLAGS, v.literal(false))),
  freezable: v.boolean(),
  portable: v.boolean(),
  imageUrl: v.string(),
  ingredients: someOf(ingredientShape),
  steps: someOf(stepShape),
  updatedAt: moment,
  description: optional(text),
  servingNote: optional(text),
  keeping: optional(text),
  allergens: optional(v.array(text)),
  cautions: optional(v.array(text)),
  thumbnailUrl: optional(text),
});

const authorShape = v.object({
  id: text,
  displayName: text,
  siteName: v.string(),
  siteUrl: v.string(),
  introduction: optional(text),
});

const resourceShape = v.object({
  id: text,
  category: text,
  name: text,
  description: v.string(),
  whereToFind: v.string(),
  url: v.nullable(v.string()),
});

export const catalogShape = v.object({
  recipes: someOf(recipeShape),
  authors: v.array(authorShape),
  resources: v.array(resourceShape),
});

export const manifestShape = v.object({
  version: wholeNumber(1),
  publishedAt: moment,
  recipeCount: wholeNumber(0),
});
