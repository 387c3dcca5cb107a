// The fields of a recipe file.
import { ANY_SEASON, COURSES, SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import * as v from "valibot";
import * as field from "../files/fields.js";
import { INGREDIENT_ITEM } from "../lines/ingredientList.js";
import { LEFT_BEHIND } from "../nutrition/leftBehind.js";
import { ROLES } from "../swaps/sweeteners.js";
import { suggestAmong } from "../text/suggest.js";
import { WITHHOLDABLE_FLAGS } from "./flags.js";
import { SERVE_WITH } from "./serveWith.js";

const AT_RISK = "young children, older adults, and anyone pregnant or with a weak immune system";
export const CAUTIONS = {
  "raw egg": "Contains raw or undercooked egg. Use pasteurized eggs.",
  "raw fish": `Contains raw or undercooked fish. Cook it through for ${AT_RISK}.`,
  "live ferment": `This is an unpasteurized home ferment. It is best avoided by ${AT_RISK}.`,
};

const minutes = field.wholeNumber(0, "whole minutes, such as 90");
const servings = field.wholeNumber(1, "one whole number of servings");

export const RECIPE_FIELDS = {
  title: field.text,
  author: v.pipe(field.textLike(/^[^#]+$/, "an author's id"), v.transform(field.idFrom)),
  source: v.optional(
    v.strictObject(
      { name: field.shortText(80), url: v.optional(field.webAddress) },
      "Give a 'name', and a 'url' if it has one.",
    ),
  ),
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
  ingredients: field.atLeast(1, field.linesOf(INGREDIENT_ITEM)),
  steps: field.atLeast(1, field.linesOf(field.text)),
  keeping: v.optional(field.text),
  cooker: v.optional(field.text),
  serveWith: v.optional(SERVE_WITH),
  leftBehind: v.optional(LEFT_BEHIND),
};

/** Checks the fields against each other. */
export function checkFacts({ author, seasons, serves, sizes, freezable, keeping }, authors, place) {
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
