import path from "node:path";
import { checkAmounts } from "../amounts/checkAmounts.js";
import { checkPurchase } from "../amounts/checkPurchase.js";
import { idFrom, readFields } from "../files/fields.js";
import { parseYaml } from "../files/yamlFile.js";
import { readIngredientList } from "../lines/ingredientList.js";
import { createUnreadTest } from "../lines/unreadLines.js";
import { estimateNutrition } from "../nutrition/estimate.js";
import { checkLeftBehind } from "../nutrition/leftBehind.js";
import * as prose from "../prose/checkProse.js";
import { createMentionReader } from "../prose/mentions.js";
import { withoutMarks } from "../prose/notEaten.js";
import { readSteps } from "../steps/readSteps.js";
import { checkSwaps, fatsOf } from "../swaps/fats.js";
import { withStandIns } from "../swaps/standIns.js";
import { checkSweetener } from "../swaps/sweetenerField.js";
import { obstaclesToFlags } from "./flags.js";
import { publishedRecipe } from "./publishedRecipe.js";
import { checkFacts, RECIPE_FIELDS } from "./recipeFields.js";
import { checkServing } from "./servingNote.js";
import { checkTags } from "./tags.js";

function checkProse(typed, { reader, fats, headings, unread }, place) {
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
  for (const each of unread) check(each.note, prose.titleProblems, reader, each.place);
  for (const each of headings) check(each.text, prose.noteProblems, reader, each.place);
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
 * Reads and checks one recipe file. Gives the `recipe` to publish, less its picture and date; its
 * `typed` fields, `lines` and `place`; the `obstacles` that deny each flag, and the `doubts` that deny
 * its nutrition. Null if too little was read.
 */
export function readRecipe(source, { foods, nutrients, authors, findFoodsInTag }, problems) {
  const read = parseYaml(source, problems);
  if (!read) return null;
  const { place } = read;
  const typed = readFields(read, RECIPE_FIELDS);
  checkFacts(typed, authors, place);
  checkServing(typed, place.at("serving"));

  const { lines, headings, unread } = readIngredientList(typed, foods, place.at("ingredients"));
  for (const line of lines.flatMap((each) => [each, ...each.alternatives])) {
    checkAmounts(line, typed);
    checkPurchase(line, foods);
  }
  if (typed.serves) checkSwaps(lines, typed);

  const hasEveryFood = lines.length > 0 && unread.length === 0;
  const hasEveryLine = hasEveryFood && !lines.some(({ isUnclear }) => isUnclear);
  const mayBeListed = typed.ingredients ? createUnreadTest(unread, foods) : ({ kind }) => !kind;
  const { title, makes } = typed;
  const readerOf = (listed) =>
    createMentionReader({ lines: listed, mayBeListed, title, makes, foods });
  const readers = {
    reader: readerOf(lines),
    fats: fatsOf(lines).map((fat) => ({ ...fat, reader: readerOf(fat.lines) })),
    hasEveryLine,
  };
  checkProse(typed, { ...readers, headings, unread }, place);
  checkTags(typed, { lines, findFoodsInTag, mayBeListed }, place.at("tags"));
  if (hasEveryFood) checkSweetener(typed, lines, place.at("sweetener"));
  if (hasEveryFood) checkLeftBehind(typed, lines, place.at("leftBehind"));
  const steps = typed.steps && readSteps(typed.steps, readers, place.at("steps"));

  if (!hasEveryLine || Object.keys(RECIPE_FIELDS).some((name) => !(name in typed))) return null;
  const obstacles = obstaclesToFlags(lines, typed);
  const recipe = publishedRecipe(recipeIdOf(source.file), typed, {
    lines: withStandIns(lines, typed, foods),
    steps,
    obstacles,
  });
  const { fields, doubts } = estimateNutrition(typed, lines, steps, nutrients);
  return { recipe: { ...withoutMarks(recipe), ...fields }, typed, lines, obstacles, doubts, place };
}
