// Clauses that say a line's amount again. As part of a note, most would be wrong at other sizes.
import { convert, kindOf } from "@arrowroot/recipe-rules/conversion";
import { NUMBER_WORD } from "@arrowroot/recipe-rules/numbers";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { canHaveForm } from "../../foods/forms.js";
import { sellingFactsOf } from "../../foods/selling.js";
import { pattern } from "../../text/pattern.js";
import { AUTHOR_USES } from "../words/clauseKinds.js";
import { LENGTHS, SIZE } from "../words/linePatterns.js";
import { measureOf } from "./ownMeasures.js";
import { takeQuantities } from "./quantities.js";
import { LEAD, oneAmountIn } from "./restatedAmount.js";

/**
 * @typedef {object} Restatement
 * @property {string} clause
 * @property {import("./quantities.js").Quantity[]} quantities Only weights and volumes of the food.
 * @property {{qty: number, word?: string}} [pieces] What it counts instead: "10 spears".
 * @property {boolean} [pieces.isLine] It could be another line of the same food.
 * @property {boolean} [pieces.isUnnamed] It does not say what it counts: "about 6 large".
 * @property {boolean} isEach It says that it is of one piece.
 * @property {boolean} isTotal It says that it is of all of them.
 * @property {boolean} [isYield] It is what is left once they are trimmed.
 */

const RATE = / (?:yields?|equals?|makes?|=) /i;
const BETWEEN_AMOUNTS = pattern(String.raw`(?: or |${RATE.source})(?=(?:~ ?|about )?[\d¼-¾⅐-⅞])`);
const TURNS_TO_ANOTHER = pattern(String.raw`\bor$|^(?:or|${AUTHOR_USES}) .*[\d¼-¾]|^and for `);
const GOES_ON = /^(?:if|for|depending|[\d¼-¾])/i;
const PART_OF_A_PACK = pattern(
  String.raw`^(?:(?:about )?(?:half|[¼-¾⅓⅔]|\d/\d)|(?:about|from) (?:an?|${NUMBER_WORD})) (?:of )?(?:an? )?${SIZE} (?:can|tin|jar|bag|box|package|chicken)s?$`,
);

const PIECE_OF_ROOT = pattern(
  `^(?:about |from |~ ?)*(?:an? )?${LENGTHS} (?:piece|knob|nub)(?: of ginger)?$`,
);

/** In "1 lemon yields 2 tbsp", the figures are the line's only if one of them is its own amount. */
function severalAmountsIn(clause, line) {
  const texts = clause.split(BETWEEN_AMOUNTS);
  const parts = texts.length > 1 ? texts.map((text) => oneAmountIn(text, line)) : [null];
  if (parts.includes(null)) return null;
  const isOwn = ({ qty, unit }) => qty === line.qty && unit === line.unit;
  const isRate = RATE.test(clause);
  const isOfLine =
    !isRate || texts.some((text) => takeQuantities(text.replace(LEAD, "")).quantities.some(isOwn));
  return {
    clause,
    quantities: isOfLine ? parts.flatMap((part) => part.quantities) : [],
    isYield: isRate,
    isEach: parts.some(({ isEach }) => isEach),
    isTotal: isRate || parts.some(({ isTotal }) => isTotal),
  };
}

/** What the amount was taken from. */
const sourceIn = (clause, { unit, food }) =>
  (PART_OF_A_PACK.test(clause) &&
    (!/(can|tin|jar)s?$/i.test(clause) || canHaveForm(food, "canned"))) ||
  (unit && measureOf(food, "inch") && PIECE_OF_ROOT.test(clause))
    ? { clause, quantities: [], isEach: false, isTotal: false }
    : null;

/** A clause of a line of `{food, typedName, qty, unit}` as a Restatement, or null. */
export const restatementIn = (clause, line) =>
  oneAmountIn(clause, line) ?? severalAmountsIn(clause, line) ?? sourceIn(clause, line);

/** Clauses after "or 2 leeks" are about the leeks, and "or 2, if small" runs past a comma. */
function ownClauses(clauses, { idWords }) {
  const other = clauses.findIndex((clause) => TURNS_TO_ANOTHER.test(clause));
  if (other < 0) return clauses;
  const rest = clauses.slice(other + 1).join();
  const runsOn = GOES_ON.test(rest) || hasPhrase(rest, lastWordOf(idWords));
  return clauses.slice(0, runsOn ? other : other + 1);
}

export function restatementsIn(clauses, line) {
  const found = ownClauses(clauses, line.food).flatMap((each) => restatementIn(each, line) ?? []);
  // After "juice of 2 lemons", a weight is that of the juice.
  const isOfPart = (each) =>
    clauses
      .slice(0, clauses.indexOf(each.clause))
      .some((clause) => /^(juiced|zested|seeds only|reserve)\b/.test(clause));
  return found.map((each) => (isOfPart(each) ? { ...each, quantities: [] } : each));
}

/** The Quantities that are of the whole line, and not of one piece. */
export const totalsIn = (restatements) =>
  restatements.filter(({ isEach }) => !isEach).flatMap(({ quantities }) => quantities);

/** The grams of the author's second amount, if it is of a kind that the line does not keep. */
export function restatedGrams(restatements, { unit, metric, food }) {
  if (kindOf(unit) === "weight" || metric?.unit === "g") return 0;
  const grams = totalsIn(restatements)
    .filter((each) => (kindOf(each.unit) === "volume") !== (kindOf(unit) === "volume"))
    .map((each) => convert(each, "g", sellingFactsOf(food)) ?? 0);
  return Math.max(0, ...grams);
}
