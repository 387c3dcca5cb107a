// The published catalog. Every `optional` field may be absent, and unknown fields are ignored, so
// an old install still takes a newer catalog.
import crc32 from "crc-32";
import * as v from "valibot";
import { standardUnit } from "./units.js";
import { COURSES, FREE_OF_FLAGS, INTEGRITY_FLAGS, NUTRIENTS, SEASONS } from "./vocabulary.js";

// One check and not a pipe of two, since it runs for every text of every recipe.
const text = v.custom(
  (value) => typeof value === "string" && value.trim() !== "",
  ({ input }) => (typeof input === "string" ? "Must not be empty" : "Must be text"),
);
const wholeNumber = (least) => v.pipe(v.number(), v.safeInteger(), v.minValue(least));
const quantity = v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0)));
const unit = v.nullable(v.pipe(text, v.transform(standardUnit)));
const moment = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value)), "Must be an ISO date and time"),
);
const someOf = (item) => v.pipe(v.array(item), v.nonEmpty("Must not be empty"));
const optional = v.nullish;
const texts = optional(v.array(text));

/** A newer catalog may name a course or season that this release lacks; it is passed over. */
const someAmong = (known) =>
  v.pipe(
    someOf(text),
    v.filterItems((each) => known.includes(each)),
  );

const foodFacts = {
  name: text,
  aisle: text,
  plural: optional(text),
  buyingNote: optional(text),
  buyingNoteMetric: optional(text),
  allergens: texts,
  // What a household avoids to avoid this food: coconut milk is of the family "coconut".
  families: texts,
  // Sold in larger amounts than a recipe uses, and soon spoils: herbs, celery, an opened can.
  perishable: optional(v.boolean()),
  neverBought: optional(v.boolean()),
};

// As a "piece", by "weight", or as a pack such as a "can", with what that holds.
const selling = v.object({ as: text, qty: optional(quantity), unit: optional(unit) });

const foodShape = v.object({
  id: text,
  ...foodFacts,
  otherNames: texts,
  // "nightshade" and "sweetener", which cost a flag but are no allergens.
  classes: texts,
  // Those of its families that are only inside it, as onion is in broth.
  hides: texts,
  gramsPerCup: optional(quantity),
  // As bought. `edibleShare` of that is left once peel, core or bone is gone.
  gramsEach: optional(quantity),
  edibleShare: optional(quantity),
  sold: optional(selling),
  soldMetric: optional(selling),
  // It is bought as another food, one piece of which gives this much of it.
  partOf: optional(v.object({ foodId: text, qty: v.nonNullable(quantity), unit })),
  // It keeps, and is used a little at a time.
  staple: optional(v.boolean()),
  // The recipe of this catalog that makes it.
  madeBy: optional(text),
});

const measuredFood = {
  foodId: optional(text),
  ...foodFacts,
  qty: quantity,
  unitUS: unit,
  qtyMetric: quantity,
  unitMetric: unit,
  note: optional(v.string()),
  noteMetric: optional(text),
  // A badge or the eater's safety depends on following the buying note.
  isNoteVital: optional(v.boolean()),
};

const swapShape = v.object(measuredFood);

const ingredientShape = v.object({
  id: text,
  ...measuredFood,
  scalable: v.boolean(),
  note: v.nullable(v.string()),
  dairySwap: v.nullable(text),
  // The heading that it stands under: "For the sauce".
  group: optional(text),
  // The first of `swaps`, for the apps that know only one.
  swap: optional(swapShape),
  swaps: optional(someOf(swapShape)),
  otherDairy: optional(swapShape),
  // Other sweeteners that work here, each with the flags that it would cost.
  standIns: optional(v.array(v.object({ ...measuredFood, loses: texts }))),
  standInNote: optional(text),
});

const wording = { textUS: text, textMetric: text };

const stepShape = v.object({
  order: wholeNumber(0),
  ...wording,
  swapTextUS: optional(text),
  swapTextMetric: optional(text),
  // By the food id of a swap or of the other dairy, where the step then reads differently.
  fatTexts: optional(v.record(text, v.object(wording))),
  // The ids of `uses`, for the apps that know no shares.
  ingredientIds: texts,
  // What goes in, in order. A `share` of [1, 3] is a third of that ingredient; without one, all.
  uses: optional(
    v.array(v.object({ id: text, share: optional(v.tuple([wholeNumber(1), wholeNumber(1)])) })),
  ),
  // Ingredients that the step handles, but that went in before it.
  earlierIds: texts,
  timers: optional(v.array(v.object({ seconds: wholeNumber(1), action: optional(text) }))),
  // On the first step that sets the oven.
  oven: optional(v.object(wording)),
});

const figures = v.tuple(NUTRIENTS.map(() => wholeNumber(0)));

const recipeShape = v.object({
  id: text,
  title: text,
  authorId: text,
  courses: someAmong(COURSES),
  seasons: someAmong(SEASONS),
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
  // Where its author first published it.
  source: optional(v.object({ name: text, url: optional(text) })),
  allergens: texts,
  cautions: texts,
  thumbnailUrl: optional(text),
  tags: texts,
  // For each flag that the recipe lacks, the ids of the foods that cost it.
  flagCauses: optional(v.record(text, v.array(text))),
  // Its times and pans hold at every size. When absent, they do only if `cookMin` is 0.
  fitsEverySize: optional(v.boolean()),
  // How to make it in a slow cooker or pressure cooker.
  cookerNote: optional(text),
  // The ids of recipes that complete the meal, best first. Empty when it is a whole meal.
  serveWith: texts,
  // An estimate for one serving, in the order of NUTRIENTS.
  nutrition: optional(figures),
  // By the food id of a swap or of the other dairy, where the figures then differ.
  fatNutrition: optional(v.record(text, figures)),
});

const authorShape = v.object({
  id: text,
  displayName: text,
  siteName: v.string(),
  siteUrl: v.string(),
  introduction: optional(text),
  tagline: optional(text),
  color: optional(v.pipe(v.string(), v.hexColor())),
  imageUrl: optional(text),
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
  version: optional(wholeNumber(1)),
  foods: optional(v.array(foodShape)),
  // The address of any recipe's page, with "{id}" in the place of its id.
  recipePageUrl: optional(text),
});

function fieldNamesIn(shape) {
  const inner = shape.wrapped ?? shape.item ?? shape.value;
  if (inner) return fieldNamesIn(inner);
  return Object.entries(shape.entries ?? {}).map(([name, field]) => [name, fieldNamesIn(field)]);
}

/** Changes whenever a field is added above. A phone that stored fewer then downloads them. */
export const catalogFieldsHash = () => crc32.str(JSON.stringify(fieldNamesIn(catalogShape)));

export const manifestShape = v.object({
  version: wholeNumber(1),
  publishedAt: moment,
  recipeCount: wholeNumber(0),
});
