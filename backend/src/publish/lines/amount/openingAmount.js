import { NUMBER, UNCLEAR_FRACTION } from "@arrowroot/recipe-rules/numbers";
import { firstRefusal } from "../../text/firstRefusal.js";
import { pattern } from "../../text/pattern.js";
import { COUNT_AND_GRAMS } from "../words/linePatterns.js";
import { isRange, limitMessage, rangeQuestion, takeQuantities } from "./quantities.js";

const BARE_T = /(?<=^[\d¼-¾⅐-⅞ /.]+)t\b(?![- ]bone)/i;

const HAS_TWO_AMOUNTS = "This line has two amounts. Give the one that should be scaled and bought.";

const COUNT_AND_SIZE =
  "may be a count and a size. Give the total, or put the size in brackets: '2 (8 oz) steaks'.";

const UNCLEAR_OPENINGS = [
  [
    /^\d+, ?\d+/,
    "has a comma, which can be read two ways. Write a point or a fraction (1.5, 1 ½).",
  ],
  [/^[1-9]\d*\.\d\d0(?!\d)/, "can be read two ways. Leave out the last zeros."],
  [new RegExp(`^[-–−]${NUMBER}`), "is below zero. Give an amount above zero."],
  [
    /^(?:[2-9]|\d\d) (?:[¼-¾]|\d\/\d)-\p{L}+(?= (?:piece|package|packet|can|jar|bag|envelope)s| [^,(]*s(?:$|,| \(| of ))/u,
    COUNT_AND_SIZE,
  ],
  [
    /^1 (?:[¼-¾]|\d\/\d)(?:-(?!in)\p{L}+(?=\.? (?:pack|can|tin|jar|bag|box|container|envelope|bunch|head))| (?:ounce|oz)(?=\.? (?:package|packet|envelope)))/u,
    COUNT_AND_SIZE,
  ],
  [
    /^\d+-(?:ounce|oz|pound|lb)(?=\.? [^,(]*\b(?:steak|fillet|chop|can|jar)s\b)/,
    "is the size of one. Say how many: '2 (8 oz) steaks'.",
  ],
  [pattern(COUNT_AND_GRAMS), "can be read two ways. Add 'each' or 'in total' to the weight."],
  // "1 2-pound cauliflower" has lost its space, but a turkey does weigh so much.
  [/^1[1-9]-(?:pound|lb)\b(?!.*\b(?:turkey|ham|goose)\b)/i, COUNT_AND_SIZE],
  // Nobody measures a long piece of ginger to the quarter inch.
  [/^\d [13]\/[48][- ]inch(?= (?:piece|cube))/, COUNT_AND_SIZE],
  [BARE_T, "could be a teaspoon or a tablespoon. Write tsp or tbsp."],
];

/** The same openings made readable, so that the rest of the line can still be judged. */
const legible = (line) =>
  line
    .replace(/^[-–−]/, "")
    .replace(/^(\d+), ?(?=\d)/, "$1.")
    .replace(BARE_T, "tsp");

const SECOND_AMOUNT = /^(?:to|[-–+/]|or|plus|and|minus|less)? ?(?=[\d¼-¾⅐-⅞])/i;

function faultOf(quantity) {
  if (isRange(quantity)) return rangeQuestion(quantity);
  if (Number.isNaN(quantity.qty)) return `'${quantity.figures[0]}' ${UNCLEAR_FRACTION}`;
  return limitMessage(quantity);
}

/** The `quantities` that a line opens with, the `rest` of it, and any `problem` with them. */
export function takeOpeningAmount(line) {
  const { quantities, rest } = takeQuantities(legible(line));
  if (quantities.length === 0) return { quantities, rest };
  const judged = quantities.find(({ qty }) => Number.isNaN(qty)) ?? quantities[0];
  const problem = firstRefusal(UNCLEAR_OPENINGS, line) ?? faultOf(judged);
  if (!SECOND_AMOUNT.test(rest)) return { quantities, rest, problem };
  return {
    quantities,
    rest: takeQuantities(rest.replace(SECOND_AMOUNT, "")).rest,
    problem: problem ?? HAS_TWO_AMOUNTS,
  };
}
