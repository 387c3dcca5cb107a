import {
  allergensInName,
  findBannedFoods,
  isButterOrGhee,
} from "@arrowroot/recipe-rules/dietRules";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { AISLES, ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import path from "node:path";
import * as v from "valibot";
import { createFoodFinder, groupByPhrase } from "../prose/foodWords.js";
import { oneOf, readEntries, setOf, text, textLike, yesOrNo } from "./fields.js";
import { nearestTo } from "./suggest.js";
import { isYaml, listFiles } from "./sourceFiles.js";

const EITHER = new Intl.ListFormat("en", { type: "disjunction" });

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

function withNames({ spellings = [], short = [], classes = [], families = [], ...food }) {
  const names = [food.name, food.plural, ...spellings].filter(Boolean);
  // Where coconut milk is listed, "the milk" is no banned food.
  const ending = findBannedFoods(food.name.split(" ").at(-1)).map(({ phrase }) => phrase);
  return { ...food, names, short: [...new Set([...short, ...ending])], classes, families };
}

function checkDiet(food) {
  const { name, names, classes, place } = food;
  for (const banned of names.filter((each) => findBannedFoods(each).length > 0)) {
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
    for (const name of food.names) {
      const owner = byKey.get(phraseKey(name)) ?? food;
      byKey.set(phraseKey(name), owner);
      if (owner === food) continue;
      const where = path.basename(owner.place.file);
      food.place.report(`'${name}' already means ${owner.name} (in ${where}). Keep one of them.`);
    }
  }
  return byKey;
}

/** Every file of the folder as one table, or null if part of it cannot be read. */
export function readFoodTable(folder, problems) {
  const entries = listFiles(folder)
    .filter(isYaml)
    .flatMap((file) => readEntries(file, FOOD_FIELDS, problems));
  if (entries.length === 0) problems.push({ file: folder, message: "There are no foods here." });
  if (entries.length === 0 || entries.includes(null)) return null;
  const foods = entries.filter((food) => food.name).map(withNames);
  foods.forEach(checkDiet);

  const byKey = indexByName(foods);
  const named = (name) => byKey.get(phraseKey(name));
  const byShortName = groupByPhrase(foods, ({ short }) => short);
  const shortFor = (words) => byShortName.get(phraseKey(words))?.[1] ?? [];
  const findIn = createFoodFinder(foods);
  const allNames = foods.flatMap(({ names }) => names);
  const nearest = (unknownName) => nearestTo(unknownName, allNames);

  function fixFor(unknownName) {
    const choices = shortFor(unknownName).map(({ name }) => name);
    if (choices.length > 0) return `Did you mean ${EITHER.format(choices)}?`;
    const meant = nearest(unknownName);
    if (meant) return `Did you mean ${meant}?`;
    const held = findIn(unknownName)
      .flatMap(({ start, end }) => named(unknownName.slice(start, end)) ?? [])
      .at(-1);
    return held
      ? `If it is ${held.name}, move the other words after a comma. If not, add it to the food table.`
      : "Add it to the food table.";
  }

  return { all: foods, named, findIn, shortFor, nearest, fixFor };
}
