import path from "node:path";
import { idFrom, readFields } from "../files/fields.js";
import { parseYaml } from "../files/yamlFile.js";
import { checkLeftBehind } from "../nutrition/leftBehind.js";
import * as prose from "../prose/checkProse.js";
import { createMentionReader } from "../prose/mentions.js";
import { withoutMarks } from "../prose/notEaten.js";
import { checkAmounts } from "./checkAmounts.js";
import { checkPurchase } from "./checkPurchase.js";
import { obstaclesToFlags } from "./flags.js";
import { readLines } from "./ingredients.js";
import { publishedRecipe } from "./publishedRecipe.js";
import { checkFacts, RECIPE_FIELDS } from "./recipeFields.js";
import { checkServing } from "./servingNote.js";
import { withStandIns } from "./standIns.js";
import { readSteps } from "./steps.js";
import { checkSwaps, fatsOf } from "./swaps.js";
import { checkSweetener } from "./sweetenerField.js";
import { checkTags } from "./tags.js";

function checkProse(typed, { reader, fats }, place) {
  const check = (text, findProblems, textReader, textPlace) => {
    if (!text) return;
    if (/\{.*\|.*\}/.test(text)) textPlace.report("{…|…} works only in steps. Choose one wording.");
    new Set(findProblems(text, textReader)).forEach((message) => textPlace.report(message));
  };
  check(typed.title, prose.titleProblems, reader, place.at("title"));
  check(typed.description, prose.adviceProblems, reader, place.at("description"));
  check(typed.cooker, prose.adviceProblems, reader, place.at("cooker"));
  check(typed.serving, prose.adviceProblems, reader, place.at("serving"));
  check(typed.keeping, prose.adviceProblems, reader, place.at("keeping"));
  for (const line of reader.lines) {
    check(line.note, prose.noteProblems, reader, line.place);
    for (const { food, note } of line.alternatives) {
      const fatReader = fats.find((fat) => fat.food === food)?.reader ?? reader;
      check(note, prose.noteProblems, fatReader, line.place);
    }
  }
}

export const recipeIdOf = (file) => idFrom(path.parse(file).name);

/**
 * Reads and checks one recipe file. Gives the `recipe` to publish, less its picture and date, its
 * `lines` as read, the `obstacles` that deny each flag, and its `place`. Null if too little was read.
 */
export function readRecipe(source, { foods, authors, findFoodsInTag }, problems) {
  const read = parseYaml(source, problems);
  if (!read) return null;
  const { place } = read;
  const typed = readFields(read, RECIPE_FIELDS);
  checkFacts(typed, authors, place);
  checkServing(typed, place.at("serving"));

  const lines = readLines(typed.ingredients ?? [], foods, place.at("ingredients"));
  for (const line of lines.flatMap((each) => [each, ...each.alternatives])) {
    checkAmounts(line, typed);
    checkPurchase(line, foods);
  }
  if (typed.serves) checkSwaps(lines, typed);

  const hasEveryLine = lines.length === typed.ingredients?.length;
  const { title, makes } = typed;
  const readerOf = (listed) =>
    createMentionReader({ lines: listed, hasEveryLine, title, makes, foods });
  const readers = {
    reader: readerOf(lines),
    fats: fatsOf(lines).map((fat) => ({ ...fat, reader: readerOf(fat.lines) })),
    hasEveryLine,
  };
  checkProse(typed, readers, place);
  if (hasEveryLine) checkTags(typed, lines, findFoodsInTag, place.at("tags"));
  if (hasEveryLine) checkSweetener(typed, lines, place.at("sweetener"));
  const steps = typed.steps && readSteps(typed.steps, readers, place.at("steps"));

  if (!hasEveryLine || Object.keys(RECIPE_FIELDS).some((name) => !(name in typed))) return null;
  checkLeftBehind(typed, lines, place.at("leftBehind"));
  const obstacles = obstaclesToFlags(lines, typed);
  const recipe = publishedRecipe(recipeIdOf(source.file), typed, {
    lines: withStandIns(lines, typed, foods),
    steps,
    obstacles,
  });
  return { recipe: withoutMarks(recipe), lines, obstacles, place };
}
