import {
  allergensInName,
  findBannedFoods,
  isButterOrGhee,
} from "@arrowroot/recipe-rules/dietRules";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { AISLES, ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import path from "node:path";
import * as v from "valibot";
import { oneOf, readEntries, setOf, text, textLike, yesOrNo } from "./fields.js";
import { nearestTo } from "./suggest.js";
import { isYaml, listFiles } from "./yamlFile.js";

// Two decimals at most, because "1.200 g" is over a kilogram to some readers.
const GRAMS = String.raw`(?=.*[1-9])\d+(\.\d\d?)? ?(g|grams?)`;

const weight = v.pipe(
  textLike(new RegExp(`^${GRAMS}$`, "i"), "a weight such as 160 g"),
  v.transform(parseFloat),
);

/** The grams a serving may hold and stay low-FODMAP. */
const fodmapCap = v.pipe(
  textLike(new RegExp(`^(high|low|${GRAMS})$`, "i"), "high, low or a cap such as 45 g"),
  v.transform((typed) => ({ high: 0, low: Infinity })[typed.toLowerCase()] ?? parseFloat(typed)),
);

const FOOD_FIELDS = {
  name: text,
  plural: v.optional(text),
  spellings: v.optional(setOf(text)),
  short: v.optional(setOf(text)),
  aisle: oneOf(AISLES),
  classes: v.optional(setOf(oneOf([...ALLERGENS, "nightshade", "sweetener"]))),
  families: v.optional(setOf(v.pipe(text, v.toLowerCase()))),
  fodmap: fodmapCap,
  cup: v.optional(weight),
  liquid: v.optional(yesOrNo),
  each: v.optional(weight),
  whole: v.optional(yesOrNo),
  perishable: v.optional(yesOrNo),
  neverBought: v.optional(yesOrNo),
  buy: v.optional(text),
  caution: v.optional(text),
};

export const namesOf = ({ name, plural, spellings }) =>
  [name, plural, ...spellings].filter(Boolean);

function withLists({ spellings = [], short = [], classes = [], families = [], ...food }) {
  return { ...food, spellings, short, classes, families };
}

function checkDiet(food) {
  const { name, classes, place } = food;
  for (const banned of namesOf(food).filter((each) => findBannedFoods(each).length > 0)) {
    place.report(`'${banned}' names a food that the diet leaves out. Remove or rename it.`);
  }
  for (const allergen of allergensInName(name).filter((each) => !classes.includes(each))) {
    place.report(`By its name, ${name} belongs to the class ${allergen}. Add it to 'classes'.`);
  }
  if (classes.includes("dairy") && !isButterOrGhee(name)) {
    place.report(`The only dairy allowed is butter or ghee. Remove ${name}.`);
  }
}

function indexByName(foods) {
  const byKey = new Map();
  for (const food of foods) {
    for (const name of namesOf(food)) {
      const owner = byKey.get(phraseKey(name)) ?? food;
      byKey.set(phraseKey(name), owner);
      if (owner === food) continue;
      const where = path.basename(owner.place.file);
      food.place.report(`'${name}' already means ${owner.name} (in ${where}). Keep one of them.`);
    }
  }
  return byKey;
}

/** Every file of the folder as one table. */
export function readFoodTable(folder, problems) {
  const foods = listFiles(folder)
    .filter(isYaml)
    .flatMap((file) => readEntries(file, FOOD_FIELDS, problems))
    .filter((food) => food.name)
    .map(withLists);
  if (foods.length === 0) problems.push({ file: folder, message: "There are no foods here." });
  foods.forEach(checkDiet);

  const byKey = indexByName(foods);
  const named = (name) => byKey.get(phraseKey(name));
  const findIn = createPhraseFinder(
    foods.flatMap((food) => namesOf(food).map((name) => [name, food])),
  );

  const shortKeys = new Set(foods.flatMap(({ short }) => short.map(phraseKey)));
  const isShortName = (words) => shortKeys.has(phraseKey(words));

  const nearest = (unknownName) => nearestTo(unknownName, foods.flatMap(namesOf));

  function fixFor(unknownName) {
    const meant = nearest(unknownName);
    if (meant) return `Did you mean ${meant}?`;
    const held = findIn(unknownName).at(-1)?.value;
    return held
      ? `If it is ${held.name}, move the other words after a comma. If not, add it to the food table.`
      : "Add it to the food table.";
  }

  return { size: foods.length, named, findIn, isShortName, nearest, fixFor };
}
