// One entry of the food table: its fields, and what follows from them.
import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { AISLES, ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import * as v from "valibot";
import { atLeast, identifier, oneOf, setOf, text, textLike, yesOrNo } from "../files/fields.js";
import { FODMAP_TYPES } from "../recipe/fodmap.js";
import { FORM_NAMES, formsOfFood } from "./forms.js";
import { isStaple, SELLING_FIELDS } from "./selling.js";

/**
 * @typedef {object} TableFood An entry's fields (see docs/food-table.md), of which these are filled in:
 * @property {string} id Outlasts a rename, so households' records point to it.
 * @property {string} idWords The id as words. Rules for certain foods match these, not the name.
 * @property {boolean} isIdWritten False when the id only follows from the name.
 * @property {string[]} names What an ingredient line may call it: name, plural, spellings and sorts.
 * @property {string[]} sorts Those of its names that ask for one sort of it.
 * @property {string[]} otherSizes Words for a piece that is far from the weight in `each`.
 * @property {string[]} forms How it is sold: "fresh", "canned", "boneless".
 * @property {boolean} staple It keeps, and is used a little at a time.
 * @property {string[]} classes Its allergens, and "nightshade" or "sweetener".
 * @property {string[]} families All that a household may avoid it as, hidden and wider ones too.
 * @property {string[]} hides Those of its families that are only inside it.
 * @property {number} fodmap The grams that a serving may hold: 0 if high, Infinity if low.
 * @property {{text: string, liftedBy?: RegExp}[]} cautions
 */

const NO_CLASS = "none";

// Two decimals at most, because "1.200 g" is over a kilogram to some readers.
const GRAMS = String.raw`(?=.*[1-9])\d+(\.\d\d?)? ?(g|grams?)`;

const weight = v.pipe(
  textLike(new RegExp(`^${GRAMS}$`, "i"), "a weight such as 160 g"),
  v.transform(parseFloat),
);

const fodmapCap = v.pipe(
  textLike(new RegExp(`^(high|low|${GRAMS})$`, "i"), "high, low or a cap such as 45 g"),
  v.transform((typed) => ({ high: 0, low: Infinity })[typed.toLowerCase()] ?? parseFloat(typed)),
);

const familyNames = setOf(v.pipe(text, v.toLowerCase()));

export const FOOD_CLASSES = [...ALLERGENS, "nightshade", "sweetener"];

export const FOOD_FIELDS = {
  name: text,
  id: v.optional(identifier),
  plural: v.optional(text),
  spellings: v.optional(setOf(text)),
  sorts: v.optional(setOf(text)),
  otherNames: v.optional(setOf(text)),
  short: v.optional(setOf(text)),
  aisle: oneOf(AISLES),
  forms: v.optional(setOf(oneOf(FORM_NAMES))),
  // Required, but by checkFood, which can say what to write.
  classes: v.optional(setOf(oneOf([...FOOD_CLASSES, NO_CLASS]))),
  families: v.optional(familyNames),
  hides: v.optional(familyNames),
  fodmap: fodmapCap,
  fodmapTypes: v.optional(atLeast(1, setOf(oneOf(FODMAP_TYPES)))),
  cup: v.optional(weight),
  liquid: v.optional(yesOrNo),
  weighed: v.optional(yesOrNo),
  each: v.optional(weight),
  otherSizes: v.optional(setOf(text)),
  ...SELLING_FIELDS,
  whole: v.optional(yesOrNo),
  exact: v.optional(yesOrNo),
  perishable: v.optional(yesOrNo),
  neverBought: v.optional(yesOrNo),
  recipe: v.optional(identifier),
  buy: v.optional(text),
  buyMetric: v.optional(text),
  buyVital: v.optional(yesOrNo),
  caution: v.optional(text),
};

/** The entry with nothing left undefined that has a default. Its families are still as typed. */
export function completeEntry(entry) {
  const { spellings = [], otherNames = [], short = [], classes = [], ...food } = entry;
  const { sorts = [], otherSizes = [] } = food;
  const id = food.id ?? foodIdOf(food.name);
  const names = [food.name, food.plural, ...spellings, ...sorts].filter(Boolean);
  // Where coconut milk is listed, "the milk" is no banned food.
  const ending = findBannedFoods(lastWordOf(food.name)).map(({ phrase }) => phrase);
  return {
    ...food,
    id,
    idWords: id.replaceAll("-", " "),
    isIdWritten: food.id !== undefined,
    names,
    sorts,
    otherSizes,
    otherNames,
    short: [...new Set([...short, ...ending])],
    staple: isStaple(food),
    forms: formsOfFood({ ...food, names }),
    classes: classes.filter((each) => each !== NO_CLASS),
    // A field that was refused is absent from the entry, and has had its message.
    omitsClasses: "classes" in entry && entry.classes === undefined,
    families: food.families ?? [],
    hides: food.hides ?? [],
  };
}
