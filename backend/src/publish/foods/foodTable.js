import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import path from "node:path";
import { NO_CACHE, readThrough } from "../cache/cache.js";
import { readEntries } from "../files/records.js";
import { isYaml, listFiles } from "../files/sourceFiles.js";
import { createFoodFinder, groupByPhrase } from "../prose/foodWords.js";
import { memoByText } from "../text/memoByText.js";
import { cautionsOfFood } from "./cautions.js";
import { checkFood } from "./checkFood.js";
import { withAllFamilies } from "./families.js";
import { completeEntry, FOOD_FIELDS } from "./foodEntry.js";
import { anyOrderKey, nameKey } from "./nameKeys.js";

const whereIs = ({ name, place }) => `${name} (in ${path.basename(place.file)})`;

/** The foods by each of their names and by id. Of two that claim one, the later is reported. */
function indexFoods(foods) {
  const byKey = new Map();
  const byId = new Map();
  for (const food of foods) {
    const taken = food.names.find((name) => byKey.has(nameKey(name)));
    if (taken) {
      const owner = whereIs(byKey.get(nameKey(taken)));
      food.place.report(`'${taken}' already means ${owner}. Keep one of them.`);
    } else if (byId.has(food.id)) {
      const owner = whereIs(byId.get(food.id));
      food.place.report(`The id '${food.id}' belongs to ${owner}. Give the newer food another.`);
    }
    for (const key of food.names.map(nameKey)) byKey.set(key, byKey.get(key) ?? food);
    byId.set(food.id, byId.get(food.id) ?? food);
  }
  return { byKey, byId };
}

const indexInAnyOrder = (foods) =>
  new Map(foods.flatMap(({ names }) => names.map((name) => [anyOrderKey(name), name])));

/** The entries as TableFoods, each checked by itself. A `place` cannot be kept on the shelf. */
function foodsOf(entries, problems, shelf) {
  function complete() {
    const foods = withAllFamilies(entries.map(completeEntry));
    foods.forEach(checkFood);
    return foods.map((food) => ({ ...food, cautions: cautionsOfFood(food), place: null }));
  }
  // As pairs, since JSON would lose the difference between a field left out and one refused.
  const kept = shelf.entryFor(JSON.stringify(entries.map(Object.entries)));
  return readThrough(kept, problems, complete).map((food, index) => ({
    ...food,
    place: entries[index].place,
  }));
}

/** Every file of the folder as one table, or null if part of it cannot be read. */
export function readFoodTable(folder, problems, shelf = NO_CACHE.shelfFor()) {
  const entries = listFiles(folder)
    .filter(isYaml)
    .flatMap((file) => readEntries(file, FOOD_FIELDS, problems, shelf));

  if (entries.length === 0) problems.push({ file: folder, message: "There are no foods here." });
  if (entries.length === 0 || entries.includes(null)) return null;
  const foods = foodsOf(
    entries.filter(({ name }) => name),
    problems,
    shelf,
  );

  const { byKey, byId } = indexFoods(foods);
  const withId = (id) => byId.get(id);
  const named = memoByText((name) => byKey.get(nameKey(name)));
  const byLooseName = groupByPhrase(foods, ({ short, otherNames }) => [...short, ...otherNames]);
  /** The foods that people call by these words, which do not settle which one is meant. */
  const goingBy = (words) => byLooseName.get(phraseKey(words))?.[1] ?? [];
  // Built on first use, since a run that finds every recipe in the cache reads no text.
  const finderOf = weakMemo(createFoodFinder);
  const anyOrderIndexOf = weakMemo(indexInAnyOrder);
  return {
    all: foods,
    named,
    withId,
    goingBy,
    findIn: (text) => finderOf(foods)(text),
    /** The table's name that has these words, in whichever order they stand before the noun. */
    nameInAnyOrder: (words) => anyOrderIndexOf(foods).get(anyOrderKey(words)),
  };
}
