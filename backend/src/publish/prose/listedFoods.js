// Which lines of a recipe a phrase in its text stands for.
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { createPhraseFinder, hasPhrase, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { nameKey } from "../foods/nameKeys.js";
import { isMeat, isSpice } from "../lines/words/foodTests.js";
import { groupByPhrase } from "./foodWords.js";

export const OPENS_CLAUSE = /(^|[.,;:!?] |\b(and|or|then|to) )(\w+ly )?$/i;

const AFTER_SALT = /\bsalt(,? (and|&|\+)|,) $/i;

const WORKED =
  /^(cooked|roast|roasted|grilled|poached|shredded|riced|leftover) | (pieces|florets|segments)$/i;

const PART_OF_BIRD = /\b(breast|thigh|leg|wing|drumstick|back|neck)s?$/i;

const PART_OF_FOOD = /\b(juice|zest|peel|yolk|white|fat|dripping|frond|top|green|lea(f|ve))s?$/i;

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

/** The lines that these words name once they are cooked or cut: "roast beef", "the broccoli florets". */
export function linesWorkedTo(words, lines) {
  const raw = WORKED.test(words) && phraseKey(words.replace(WORKED, ""));
  return raw ? lines.filter((line) => goesBy(line, raw)) : [];
}

/** The lines that a food in a text is short for: "turkey breast" for a bone-in one, or of a whole bird. */
export function linesShortenedTo({ words, foods }, lines) {
  const isCutOf = ({ food, typedName }) =>
    foods.some((each) => isMeat(each) && each.families[0] === food.families[0]) &&
    (hasPhrase(typedName, words) || (food.short.includes("bird") && PART_OF_BIRD.test(words)));
  // "Fresh coriander" goes on as "coriander".
  const isPlainly = ({ typedName }) =>
    nameKey(typedName.replace(/^fresh /i, "")) === nameKey(words);
  return lines.filter((line) => (isMeat(line.food) ? isCutOf(line) : isPlainly(line)));
}

/** The lines that pass each test in turn. A test that none passes is skipped. */
export function narrow(lines, ...tests) {
  return tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), lines);
}

/** "Salt and pepper" is never a bell pepper. */
export const possibleLines = (lines, text, { start, end }) =>
  /^pepper$/i.test(text.slice(start, end)) && AFTER_SALT.test(text.slice(0, start))
    ? lines.filter(({ food }) => isSpice(food))
    : lines;

/** Of the lines that share a name ("pepper"), those that this mention most likely means. */
export function likeliestLines(named, text, { start, end }) {
  const lines = possibleLines(named, text, { start, end });
  if (lines.length <= 1) return lines;
  const words = foldText(text.slice(start, end));
  const isSeveral = ({ food, qty, unit }) => Boolean(food.plural) && (qty > 1 || unit !== null);
  const isBesideSalt = /\bsalt\b[^.;]*$/i.test(text.slice(0, start));
  return narrow(
    lines,
    ({ unit }) => unit && text.startsWith(` ${unit}`, end),
    (line) => (isSeveral(line) || line.food.name.endsWith("s")) === words.endsWith("s"),
    ({ food }) => isBesideSalt && isSpice(food),
    ({ food }) => phraseKey(food.name) === phraseKey(words),
    (line) => purposeOf(line) && foldText(text).includes(purposeOf(line)),
    (line) => purposeOf(line) && purposeOf(line) === purposeOf({ note: text.slice(end) }),
  );
}
