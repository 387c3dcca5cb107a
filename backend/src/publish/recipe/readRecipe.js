import path from "node:path";
import { checkAmounts } from "../amounts/checkAmounts.js";
import { checkPurchase } from "../amounts/checkPurchase.js";
import { idFrom } from "../files/fields.js";
import { readFields } from "../files/records.js";
import { parseYaml } from "../files/yamlFile.js";
import { readIngredientList } from "../lines/ingredientList.js";
import { createUnreadTest } from "../lines/unreadLines.js";
import { estimateNutrition } from "../nutrition/estimate.js";
import { checkLeftBehind } from "../nutrition/leftBehind.js";
import { createMentionReader } from "../prose/mentions.js";
import { withoutMarks } from "../prose/notEaten.js";
import { checkOneMethod } from "../steps/otherMethods.js";
import { readSteps } from "../steps/readSteps.js";
import { checkUnreadInSteps } from "../steps/unreadInSteps.js";
import { checkSwaps, fatsOf } from "../swaps/fats.js";
import { withStandIns } from "../swaps/standIns.js";
import { checkSweetener } from "../swaps/sweetenerField.js";
import { checkClaims, checkFoodsNamed } from "./checkTexts.js";
import { obstaclesToFlags } from "./flags.js";
import { publishedRecipe } from "./publishedRecipe.js";
import { checkFacts, RECIPE_FIELDS } from "./recipeFields.js";
import { checkServing } from "./servingNote.js";
import { checkTags } from "./tags.js";

/**
 * @typedef {object} Reading All that was read from one recipe file.
 * @property {object} recipe As it is published, less its picture and date.
 * @property {object} typed The file's fields.
 * @property {import("../lines/ingredientLine.js").Line[]} lines
 * @property {object} obstacles For each free-of flag, what denies it.
 * @property {string[]} doubts Why the recipe has no nutrition.
 * @property {object} place Where to report a problem with the file.
 */

export const recipeIdOf = (file) => idFrom(path.parse(file).name);

/** Checks one recipe file, and gives its Reading. Null if too little could be read. */
export function readRecipe(source, { foods, nutrients, authors }, problems) {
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
  checkFoodsNamed(typed, { ...readers, headings, unread }, place);
  checkClaims(typed, { lines, headings }, place);
  checkTags(typed, { lines, foods, mayBeListed }, place.at("tags"));
  if (hasEveryFood) checkSweetener(typed, lines, place.at("sweetener"));
  if (hasEveryFood) checkLeftBehind(typed, lines, place.at("leftBehind"));
  if (typed.steps) checkUnreadInSteps(typed.steps, unread, { ...readers, foods });
  if (typed.steps) checkOneMethod(typed.steps, place.at("steps"));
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
