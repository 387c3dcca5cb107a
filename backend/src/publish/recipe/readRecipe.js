import {
  ANY_SEASON,
  COURSES,
  FREE_OF_FLAGS,
  INTEGRITY_FLAGS,
  SEASONS,
} from "@arrowroot/recipe-rules/vocabulary";
import path from "node:path";
import * as v from "valibot";
import * as field from "../files/fields.js";
import { suggestAmong } from "../files/suggest.js";
import { parseYaml } from "../files/yamlFile.js";
import { cautionsOfLine } from "../foods/cautions.js";
import * as prose from "../prose/checkProse.js";
import { createMentionReader } from "../prose/mentions.js";
import { bothWordings } from "../prose/metricWording.js";
import { withoutMarks } from "../prose/notEaten.js";
import { checkAmounts } from "./checkAmounts.js";
import { allergensOf, flagCausesOf, obstaclesToFlags, WITHHOLDABLE_FLAGS } from "./flags.js";
import { publishedIngredient, readLines } from "./ingredients.js";
import { checkServing, servingNoteOf } from "./servingNote.js";
import { withStandIns } from "./standIns.js";
import { readSteps } from "./steps.js";
import { checkSwaps, fatsOf } from "./swaps.js";
import { checkSweetener } from "./sweetenerField.js";
import { ROLES } from "./sweeteners.js";
import { checkTags, publishedTags } from "./tags.js";

const AT_RISK = "young children, older adults, and anyone pregnant or with a weak immune system";
const CAUTIONS = {
  "raw egg": "Contains raw or undercooked egg. Use pasteurized eggs.",
  "raw fish": `Contains raw or undercooked fish. Cook it through for ${AT_RISK}.`,
};

const minutes = field.wholeNumber(0, "whole minutes, such as 90");
const servings = field.wholeNumber(1, "one whole number of servings");

const RECIPE_FIELDS = {
  title: field.text,
  author: v.pipe(field.textLike(/^[^#]+$/, "an author's id"), v.transform(field.idFrom)),
  description: field.text,
  courses: field.atLeast(1, field.setOf(field.oneOf(COURSES))),
  seasons: field.atLeast(1, field.setOf(field.oneOf(SEASONS))),
  tags: v.optional(field.setOf(field.shortText(40))),
  prep: minutes,
  cook: minutes,
  wait: v.optional(minutes),
  serves: servings,
  sizes: field.atLeast(3, field.setOf(servings)),
  pansForEverySize: v.optional(field.yesOrNo),
  serving: v.optional(field.text),
  freezable: field.yesOrNo,
  portable: field.yesOrNo,
  sweetener: v.optional(field.oneOrEachOf(Object.keys(ROLES))),
  cautions: v.optional(field.setOf(field.oneOf(Object.keys(CAUTIONS)))),
  withhold: v.optional(field.reasonsFor(WITHHOLDABLE_FLAGS)),
  makes: v.optional(field.setOf(field.text)),
  ingredients: field.atLeast(1, field.linesOf(field.text)),
  steps: field.atLeast(1, field.linesOf(field.text)),
  keeping: v.optional(field.text),
};

function checkFacts({ author, seasons, serves, sizes, freezable, keeping }, authors, place) {
  const authorIds = authors.map(({ id }) => id);
  if (author !== undefined && !authorIds.includes(author)) {
    place.at("author").report(`Unknown author '${author}'. ${suggestAmong(author, authorIds)}`);
  }
  if (seasons?.length > 1 && seasons.includes(ANY_SEASON)) {
    place.at("seasons").report("'any' covers every season. Give it alone, or name the seasons.");
  }
  if (serves && sizes && !sizes.includes(serves)) {
    place.at("sizes").report(`The recipe serves ${serves}. Add ${serves} to its sizes.`);
  }
  if (freezable && !keeping) {
    place.at("freezable").report("Add a 'keeping' line that says how to freeze this.");
  }
}

function checkProse(typed, { reader, fats }, place) {
  const check = (text, findProblems, textReader, textPlace) => {
    if (!text) return;
    if (/\{.*\|.*\}/.test(text)) textPlace.report("{…|…} works only in steps. Choose one wording.");
    new Set(findProblems(text, textReader)).forEach((message) => textPlace.report(message));
  };
  check(typed.title, prose.titleProblems, reader, place.at("title"));
  check(typed.description, prose.adviceProblems, reader, place.at("description"));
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

function publishedRecipe(id, typed, { lines, steps, obstacles }) {
  const { prep, cook, wait = 0, serving, keeping } = typed;
  const cautions = new Set([
    ...(typed.cautions ?? []).map((caution) => CAUTIONS[caution]),
    ...lines.flatMap(cautionsOfLine),
  ]);
  return {
    id,
    title: typed.title,
    authorId: typed.author,
    description: bothWordings(typed.description),
    courses: typed.courses,
    seasons: SEASONS.filter((season) => typed.seasons.includes(season)),
    tags: publishedTags(typed, prep + cook + wait),
    prepMin: prep,
    cookMin: cook,
    totalMin: prep + cook + wait,
    servingOptions: typed.sizes.toSorted((a, b) => a - b),
    baseServings: typed.serves,
    ...((typed.pansForEverySize ?? cook === 0) && { fitsEverySize: true }),
    ...(serving && { servingNote: servingNoteOf(serving) }),
    freeOf: Object.fromEntries(FREE_OF_FLAGS.map((flag) => [flag, obstacles[flag].length === 0])),
    flagCauses: flagCausesOf(obstacles),
    contains: Object.fromEntries(INTEGRITY_FLAGS.map((flag) => [flag, false])),
    allergens: allergensOf(lines),
    ...(cautions.size > 0 && { cautions: [...cautions] }),
    freezable: typed.freezable,
    portable: typed.portable,
    ingredients: lines.map(publishedIngredient),
    steps,
    ...(keeping && { keeping: bothWordings(keeping) }),
  };
}

export const recipeIdOf = (file) => field.idFrom(path.parse(file).name);

/**
 * Reads and checks one recipe file. Gives `{recipe, lines, obstacles}`: the record to publish, less
 * its picture and date, its lines as read, and what denies each flag. Null if too little was read.
 */
export function readRecipe(source, { foods, authors, findFoodsInTag }, problems) {
  const read = parseYaml(source, problems);
  if (!read) return null;
  const { place } = read;
  const typed = field.readFields(read, RECIPE_FIELDS);
  checkFacts(typed, authors, place);
  checkServing(typed, place.at("serving"));

  const lines = readLines(typed.ingredients ?? [], foods, place.at("ingredients"));
  lines
    .flatMap((line) => [line, ...line.alternatives])
    .forEach((line) => checkAmounts(line, typed));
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
  const obstacles = obstaclesToFlags(lines, typed);
  const recipe = publishedRecipe(recipeIdOf(source.file), typed, {
    lines: withStandIns(lines, typed, foods),
    steps,
    obstacles,
  });
  return { recipe: withoutMarks(recipe), lines, obstacles };
}
