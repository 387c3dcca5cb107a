// Which lines of a recipe a phrase in its text stands for.
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { nameKey } from "../foods/nameKeys.js";
import { groupByPhrase } from "./foodWords.js";

export const OPENS_CLAUSE = /(^|[.,;:!?] |\b(and|or|then|to) )(\w+ly )?$/i;

const PART_OF_FOOD = /\b(juice|zest|peel|yolk|white|fat|dripping|frond|top|green|lea(f|ve))s?$/i;

const WORKED = /^(cooked|roast|roasted|grilled|poached|shredded|leftover) | pieces$/i;

/** An author who lists a "green chilli" goes on to write "the chilli". */
function ownShortName({ food, typedName }) {
  const noun = lastWordOf(typedName);
  return food.short.some((name) => nameKey(name) === nameKey(noun)) ? [noun] : [];
}

const phrasesOf = (line) => [
  ...line.food.names,
  ...line.food.short,
  line.typedName,
  ...ownShortName(line),
];
const goesBy = (line, key) => phrasesOf(line).some((name) => phraseKey(name) === key);

/** The words that tell a food's two lines apart: "for the glaze". */
export const purposeOf = ({ note }) => foldText(note ?? "").match(/\bfor (the )?[\p{L}-]+/u)?.[0];

/** Finds the recipe's foods in a text. Each match's value is the lines that it could mean. */
export function createListedFinder(lines) {
  return createPhraseFinder(groupByPhrase(lines, phrasesOf).values());
}

/** The lines that yield an unlisted food as the cook works: juice from lemons, fat from bacon. */
export function linesYielding(part, lines) {
  if (!PART_OF_FOOD.test(part.idWords)) return [];
  const whole = phraseKey(part.idWords.replace(PART_OF_FOOD, ""));

  return lines.filter((line) => !PART_OF_FOOD.test(line.food.idWords) && goesBy(line, whole));
}

/** The lines that these words name once they are cooked or cut: "roast beef", "the chicken pieces". */
export function linesWorkedTo(words, lines) {
  const raw = WORKED.test(words) && phraseKey(words.replace(WORKED, ""));
  return raw ? lines.filter((line) => goesBy(line, raw)) : [];
}

/** The lines that pass each test in turn. A test that none passes is skipped. */
export function narrow(lines, ...tests) {
  return tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), lines);
}

/** Of the lines that share a name ("pepper"), those that this mention most likely means. */
export function likeliestLines(lines, text, { start, end }) {
  if (lines.length === 1) return lines;
  const words = foldText(text.slice(start, end));
  const isSeveral = ({ food, qty, unit }) => Boolean(food.plural) && (qty > 1 || unit !== null);
  const isBesideSalt = /\bsalt\b[^.;]*$/i.test(text.slice(0, start));
  return narrow(
    lines,
    ({ unit }) => unit && text.startsWith(` ${unit}`, end),
    (line) => (isSeveral(line) || line.food.name.endsWith("s")) === words.endsWith("s"),
    ({ food }) => isBesideSalt && food.aisle === "Spices",
    ({ food }) => phraseKey(food.name) === phraseKey(words),
    (line) => purposeOf(line) && foldText(text).includes(purposeOf(line)),
    (line) => purposeOf(line) && purposeOf(line) === purposeOf({ note: text.slice(end) }),
  );
}
