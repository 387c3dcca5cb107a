import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parse, stringify } from "yaml";
import { readFoodTable } from "../../src/publish/foods/foodTable.js";
import { parseIngredientLine } from "../../src/publish/lines/ingredientLine.js";
import { realTables } from "./realContent.js";

export const realFoods = realTables.foods;

/** The text of a food file. Each entry gains an aisle and a rating if it has none. */
export const foodsText = (...entries) =>
  stringify(entries.map((entry) => ({ aisle: "Other", fodmap: "low", ...entry })));

/** Reads a table of only these entries. */
export function readFoods(...entries) {
  const folder = mkdtempSync(path.join(tmpdir(), "arrowroot-"));
  writeFileSync(path.join(folder, "foods.yaml"), foodsText(...entries));
  const problems = [];
  const foods = readFoodTable(folder, problems);
  rmSync(folder, { recursive: true });
  return { foods, messages: problems.map(({ message }) => message).join("\n") };
}

/** Our own table, with every food renamed as the manual says. */
export function readRenamedFoods(newNameOf) {
  const files = new Set(realFoods.all.map(({ place }) => place.file));
  const renamed = [...files]
    .flatMap((file) => parse(readFileSync(file, "utf8")))
    .map(({ name, spellings = [], ...entry }, index) => ({
      ...entry,
      name: newNameOf(name, index),
      spellings: [name, ...spellings],
    }));
  return readFoods(...renamed).foods;
}

/** Reads one ingredient line against our own table. */
export function readRealLine(typed, foods = realFoods) {
  const messages = [];
  const place = { report: (message) => messages.push(message) };
  const line = parseIngredientLine(typed, foods, place);
  return { line: line.isUnclear ? null : line, messages: messages.join("\n") };
}
