// Steps and notes read the same at every size, so a number in them must not depend on the size.
import { NUMBER, NUMBER_WORD, RANGE_JOINER } from "@arrowroot/recipe-rules/numbers";
import { pattern } from "../text/pattern.js";
import { withoutSizes } from "./metricWording.js";

const FIGURES = `${NUMBER}(?:${RANGE_JOINER}${NUMBER})?`;
const MEASURE = "(?:cup|tbsp|tablespoon|tsp|teaspoon|lb|pound|oz|ounce|quart|pint)s?";
const MANY = `(?:(?!one)${NUMBER_WORD}|(?:four|fif|six|eigh)teen|twenty(?:-\\w+)?|a dozen)`;
const PORTIONS =
  "(?:(?:meat)?balls|patties|portions|mounds|bars|squares|ramekins|glasses|bowls|plates|jars|molds)";
const TIME = "(?:sec(?:ond)?|min(?:ute)?|h(?:ou)?r|day|night|week|month|year)s?";

const COOKWARE = "(?:(?:baking |cookie )?sheets|(?:sheet )?pans|trays|skillets|mixing bowls)";

const FIXED_NUMBERS = [
  String.raw`${FIGURES}[- ]?(?:more |full |additional |extra |further )?(?:${TIME}|times|turns|pulses|strokes)\b`,
  String.raw`${FIGURES}[- ]?(?:degree|percent|[%°])`,
  String.raw`(?:\b(?:steps?|day|aged?|pH(?: [a-z]+){0,4}) |#)${FIGURES}`,
  String.raw`\b(?:(?:child|children|kids|toddlers|babies|those|anyone) (?:under|over)|(?:young|old)er than) \d+`,
  String.raw`(?:\d+/\d+|${FIGURES})[- ]count|\d+-(?:cup|hole) (?:\S+ )?muffin`,
  // Part of a name.
  String.raw`\bWhole ?30\b`,
  String.raw`(?<!/)\b\d(?:st|nd|rd|th)\b`,
  // A share of something, or of the way: "⅔ of the batter", "3/4 full".
  String.raw`(?<![\d] ?)(?:[¼-¾⅐-⅞]|\d/\d)(?:th|rd)?s? (?:of (?:the|it|them|this)|the|full|way|done|cooked|browned)\b`,
  String.raw`${FIGURES} (?:batches|additions|layers|sides|forks)\b|\bin \d parts\b|${FIGURES}[- ]${MEASURE}[- ]sized?\b|\b(?:gas(?: mark)?|speed|notes?) \d`,
  // What is set out to work in: "line 2 large baking sheets".
  String.raw`\b(?:line|grease|prepare|set (?:out|up)) ${FIGURES} (?:(?:large|medium|small|shallow|rimmed),? )*${COOKWARE}`,
  String.raw`\b(?:low|high) (?:for )?${FIGURES}(?=[.,;](?!\d))(?<=\b${TIME}\b.*)|${FIGURES} (?:and|or) up to ${FIGURES} ${TIME}`,
  // A time whose unit was given just before: "chill for 1 hour, or up to 4."
  String.raw`(?:${FIGURES} more|\b(?:another|up to) ${FIGURES})(?=[.,;](?!\d)| (?:until|if|for|in)\b)(?<=\b${TIME}\b.*)`,
];
const FIXED_NUMBER = pattern(FIXED_NUMBERS.join("|"), "gi");
const PER_PIECE =
  /\b(?:(?:per|each|every)\b(?! side| time| _| few| minute)|apiece|at a time|a serving)/i;
const EACH_AFTER_MEASURE = pattern(
  String.raw`(?<=${MEASURE}\.?) each (of (?:the )?)?(?=[\w -]+(?:,| and | & ))`,
  "gi",
);
const CLAUSE_BREAK =
  /(?<!\b(?:tb?sp|oz|lb))[.;:!?](?: |$)|,? (?:and|then) |, (?=\w+ing\b|plus |or [\d¼-¾/ ]+ [a-z]+s\b|about [\d¼-¾/ ]+ cups\b)/i;

const SCALING = [
  pattern(String.raw`${FIGURES}(?: ?(?!(?:to|for|of|or|on|with)\b)[a-z]+)?`),
  pattern(
    String.raw`\b(?:(?:${NUMBER_WORD}|a couple of) ${MEASURE}\b|(?:an?|another|additional|remaining) ${MEASURE}(?= (?:of|water|reserved)\b))`,
  ),
  pattern(
    String.raw`\bplus (?:the \w+ of )?(?:${NUMBER_WORD}|a second|another|an additional)\b(?: [a-z]+)?`,
  ),
  pattern(
    String.raw`(?<=^|, )or (?:(?:juice|zest) of ${NUMBER_WORD}|${NUMBER_WORD} (?:small|medium|large)|(?:use )?half an?)\b(?! ${COOKWARE})`,
  ),
  pattern(String.raw`\b(?:into|among|between|make|form|shape) ${MANY} (?:\w+ )?${PORTIONS}\b`),
];
const COUNT = pattern(String.raw`\b${MANY}\b`);
const COUNT_BEFORE_FOOD = pattern(String.raw`\b${MANY} (?:of the )?$`);

function scalingAmountIn(clause, findFoods) {
  const [amount] = SCALING.map((each) => clause.match(each)).find(Boolean) ?? [];
  if (amount || !COUNT.test(clause)) return amount;
  for (const { start, end } of findFoods(clause)) {
    const count = clause.slice(0, start).match(COUNT_BEFORE_FOOD);
    if (count) return clause.slice(count.index, end);
  }
  return undefined;
}

/** Whether an amount between these two texts is for each piece or serving, and so for any size. */
export const isPerPiece = (before, after) =>
  PER_PIECE.test(
    `${before.split(CLAUSE_BREAK).at(-1)} ${after.split(CLAUSE_BREAK)[0]}`.replace(
      FIXED_NUMBER,
      "_",
    ),
  );

/** In "1 tsp each cumin and salt", it is each food that takes so much, and no piece. */
const withoutEachFood = (text, findFoods) =>
  text.replace(EACH_AFTER_MEASURE, (words, of, at) =>
    of || findFoods(text.slice(at + words.length))[0]?.start === 0 ? " " : words,
  );

/** Problems with amounts that would be wrong at another size. `findFoods` finds listed foods. */
export function scalingAmounts(text, findFoods) {
  return withoutSizes(withoutEachFood(text, findFoods))
    .replace(FIXED_NUMBER, "_")
    .split(CLAUSE_BREAK)
    .filter((clause) => !PER_PIECE.test(clause))
    .flatMap((clause) => scalingAmountIn(clause, findFoods) ?? [])
    .map(
      (amount) =>
        `'${amount}' would be wrong at other sizes. Give a share ('half the oil') of an amount in the list, or say 'each' or 'per serving'.`,
    );
}
