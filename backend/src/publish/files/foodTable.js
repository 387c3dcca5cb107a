import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import path from "node:path";
import { cautionsOfFood } from "../foods/cautions.js";
import { checkFood } from "../foods/checkFood.js";
import { withAllFamilies } from "../foods/families.js";
import { completeEntry, FOOD_FIELDS } from "../foods/foodEntry.js";
import { createFoodFinder, groupByPhrase } from "../prose/foodWords.js";
import { readEntries } from "./fields.js";
import { nearestTo } from "./suggest.js";
import { isYaml, listFiles } from "./sourceFiles.js";

const EITHER = new Intl.ListFormat("en", { type: "disjunction" });

const whereIs = ({ name, place }) => `${name} (in ${path.basename(place.file)})`;

/** The foods by each of their names and by id. Of two that claim one, the later is reported. */
function indexFoods(foods) {
  const byKey = new Map();
  const byId = new Map();
  for (const food of foods) {
    const taken = food.names.find((name) => byKey.has(phraseKey(name)));
    if (taken) {
      const owner = whereIs(byKey.get(phraseKey(taken)));
      food.place.report(`'${taken}' already means ${owner}. Keep one of them.`);
    } else if (byId.has(food.id)) {
      const owner = whereIs(byId.get(food.id));
      food.place.report(`The id '${food.id}' belongs to ${owner}. Give the newer food another.`);
    }
    for (const key of food.names.map(phraseKey)) byKey.set(key, byKey.get(key) ?? food);
    byId.set(food.id, byId.get(food.id) ?? food);
  }
  return { byKey, byId };
}

/** Every file of the folder as one table, or null if part of it cannot be read. */
export function readFoodTable(folder, problems) {
  const entries = listFiles(folder)
    .filter(isYaml)
    .flatMap((file) => readEntries(file, FOOD_FIELDS, problems));
  if (entries.length === 0) problems.push({ file: folder, message: "There are no foods here." });
  if (entries.length === 0 || entries.includes(null)) return null;
  const foods = withAllFamilies(entries.filter((food) => food.name).map(completeEntry)).map(
    (food) => ({ ...food, cautions: cautionsOfFood(food) }),
  );
  foods.forEach(checkFood);

  const { byKey, byId } = indexFoods(foods);
  const withId = (id) => byId.get(id);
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

  return { all: foods, named, withId, findIn, shortFor, nearest, fixFor };
}
