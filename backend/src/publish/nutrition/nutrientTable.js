// nutrients.yaml: what 100 g of each food holds.
import { NUTRIENTS } from "@arrowroot/recipe-rules/vocabulary";
import { existsSync } from "node:fs";
import { readThrough } from "../cache/cache.js";
import { isRecord } from "../files/fields.js";
import { readSource } from "../files/sourceFiles.js";
import { parseYaml } from "../files/yamlFile.js";

/** @typedef {Record<string, number>} Nutrients An amount for each of NUTRIENTS. */

const ROW = new RegExp(String.raw`^(\s*\d+(\.\d+)?\s*,){${NUTRIENTS.length}}\s*[a-z]`, "i");
const MOST_KCAL = 905;
// USDA's figures are rounded one by one, so they can add up to a little over 100 g.
const MOST_GRAMS = 101;

const isPossible = ({ energy, protein, carbohydrate, fiber, fat }) =>
  energy <= MOST_KCAL && protein + carbohydrate + fat <= MOST_GRAMS && fiber <= carbohydrate;

function readRow(row, place) {
  if (!ROW.test(row)) {
    place.report(
      `Give ${NUTRIENTS.join(", ")} and a source, such as 41, 0.9, 9.6, 2.8, 0.2, 69, SR 11124.`,
    );
    return null;
  }
  const figures = String(row).split(",").map(Number);
  const nutrients = Object.fromEntries(NUTRIENTS.map((name, index) => [name, figures[index]]));
  if (!isPossible(nutrients)) {
    place.report("No 100 g of food holds this. Check the order, and count fiber in carbohydrate.");
  }
  return nutrients;
}

function parseTable(source, ids, problems) {
  const { value, place } = parseYaml(source, problems) ?? {};
  if (value && !isRecord(value)) {
    place.report("Start each line with a food's id and a colon.");
    return new Map();
  }
  return new Map(
    Object.entries(value || {}).map(([id, row]) => {
      if (!ids.includes(id)) place.at(id).report(`No food has the id '${id}'. Mend or remove it.`);
      return [id, readRow(row, place.at(id))];
    }),
  );
}

/** Nutrients by food id. Content with no such file is published without nutrition. */
export function readNutrientTable(file, foods, problems, shelf) {
  const source = existsSync(file) && readSource(file, problems);
  if (!source) return new Map();
  const ids = foods.all.map(({ id }) => id);
  const entry = shelf.entryFor(file, source.text, ids.join());
  return readThrough(entry, problems, () => parseTable(source, ids, problems));
}
