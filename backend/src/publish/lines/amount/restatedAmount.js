// Reads one amount in a note: "240 ml", "about 2 medium carrots", "6 oz each".
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { canHaveForm, formsIn } from "../../foods/forms.js";
import { pattern } from "../../text/pattern.js";
import { AUTHOR_USES } from "../words/clauseKinds.js";
import { isCan, ofKind, takeWords } from "../words/lineWords.js";
import { takeQuantities } from "./quantities.js";

const LEADING_WORDS = anyOf(String.raw`
  or, this is, (?:the )?(?:juice|zest) (?:of|from), (?:freshly )?squeezed(?= from), each, from, for,
  (?:enough )?to (?:make|give|yield), makes,
  yield(?:s|ing), at least, minimum, totall?ing, weigh[a-z]*, total(?: weight)?, about, approximately,
  approx\.?, around, almost, nearly, just (?:over|under), roughly, (?:an? )?(?:scant|generous|good|heaping)`);
export const LEAD = pattern(`^(?:(?:${AUTHOR_USES}|${LEADING_WORDS}) |~ ?)*`);
const ENDING =
  /(?:^| )(?:each|apiece|per (?:portion|piece|fillet|steak)|(?:in )?(?:total(?: weight)?|weight)|in all|worth)$/i;
const EACH = /\b(each|apiece|per)\b|-(ounce|pound)$/i;
const TOTAL = /\b(total|in all)\b/i;
const NAMES_A_SOURCE = /from|of/i;
const ONCE_SOAKED = /\b(soaked|rehydrated|reconstituted)\b/i;
const PARTS = { half: 2, third: 3, quarter: 4, fourth: 4 };

/** "One-half pound", "two and three-quarter pounds" and "a pound", in figures. */
const IN_FIGURES = [
  [
    pattern(
      String.raw`\b(${NUMBER_WORD}|a)[- ](half|third|quarter|fourth)s?(?: of an?\b|(?= (?:pound|ounce|cup)))`,
    ),
    (_, some, part) => `${numberValue(some) || 1}/${PARTS[part.toLowerCase()]}`,
  ],
  [/(?<=[\d¼-¾] )(?:heap(?:ed|ing)|scant|packed|a) (?=cup|t[a-z]*sp)/i, ""],
  // A range counts by its upper end.
  [/^[\d.]+ (?:ounces?|oz\.?) to (?=[\d ¼-¾/]+ (?:pound|lb))/i, ""],
  [/^(?:a )?half (?:(?:of )?an? |(?=stick))/i, "1/2 "],
  [/^an? (?:whole|full|entire) /i, "1 "],
  [/^an? (?=pound|ounce|tablespoon|teaspoon|cup|stick)/i, "1 "],
  [pattern(String.raw`^${NUMBER_WORD}\b`), numberValue],
];

/** Whether the text after the figures speaks only of this food, in a form that it has. */
function isAbout(food, text) {
  const { words, rest } = takeWords(text);
  const own = phraseKey(["ones leaves", ...food.names, ...food.short].join(" ")).split(" ");
  const forms = [
    ...formsIn(text).map(({ form }) => form),
    ...(words.some(isCan) ? ["canned"] : []),
  ];
  return (
    (rest === "" ||
      phraseKey(rest)
        .split(" ")
        .every((stem) => own.includes(stem))) &&
    forms.every((form) => canHaveForm(food, form))
  );
}

/** "Or 2 small" only says the amount again. "Or 3 red radishes" and "1 tsp, or 2 tsp" are choices. */
function isChoice({ unit }, text, line) {
  const { rest } = takeWords(text, ({ kind }) => kind === "size" || kind === "piece");
  // Where pieces are counted, those of another name may be of another size.
  const names = line.unit ? line.food.names : [line.typedName];
  const isSameFood = ["", "ones", ...names].map(phraseKey).includes(phraseKey(rest));
  return !isSameFood || (unit ? unit === line.unit : text === "");
}

/** Of "8 cloves, 6 cloves sliced" and "5 eggs, 2 yolks", the second count is a share of the first. */
const isSomeOfThem = ({ qty, unit }, text, line) =>
  !unit && !line.unit && qty < line.qty && /(\w\wed|yolks?|whites?)$/i.test(text);

const isNamedAlike = (text, { typedName }) =>
  phraseKey(takeWords(text, ({ kind }) => kind === "piece").rest) === phraseKey(typedName);

/** "Tomato purée (2 tomatoes)" is not the table's can. */
const isMadeFromFresh = ({ unit }, text, { forms, plural, idWords }) =>
  !unit &&
  !plural &&
  forms.includes("canned") &&
  /(puree|sauce|paste)$/.test(idWords) &&
  phraseKey(takeWords(text).rest) === phraseKey(idWords.split(" ")[0]);

/** What is counted in "large cloves", "garlic cloves" or "cloves garlic". */
const pieceIn = (text) =>
  ofKind(
    [lastWordOf(text), text].flatMap((each) => takeWords(each).words),
    "piece",
  )[0]?.word;

const piecesIn = ({ qty }, { clause, lead, rest }, line) => ({
  qty,
  word: pieceIn(rest),
  isLine: !lead && !EACH.test(clause) && isNamedAlike(rest, line),
  isUnnamed:
    !NAMES_A_SOURCE.test(lead) && takeWords(rest, ({ kind }) => kind === "size").rest === "",
});

/** The clause as a Restatement, or null if it says more than an amount of the line's food. */
export function oneAmountIn(clause, line) {
  const { food } = line;
  const [lead] = clause.match(LEAD);
  const text = IN_FIGURES.reduce(
    (each, rule) => each.replace(...rule),
    clause.slice(lead.length),
  ).replace(/ (?:once|when)(?= \w+ed$)/, "");
  const { quantities, rest } = takeQuantities(text.replace(ENDING, ""));
  const [first] = quantities;
  if (
    !first ||
    first.unit === "inch" ||
    !quantities.every(({ qty }) => qty > 0) ||
    !isAbout(food, rest) ||
    (/^or /i.test(lead) && isChoice(first, rest, line)) ||
    isMadeFromFresh(first, rest, food) ||
    (!lead && isSomeOfThem(first, rest, line))
  )
    return null;
  // A bare count may be a grade or a part: "shrimp (16/20)", "10 sage leaves, 2 chopped".
  const afterWork = takeWords(rest, ({ kind }) => ["work", "manner"].includes(kind)).rest;
  const isBare = ["", "whole"].includes(afterWork);
  const isHowMany =
    line.unit &&
    food.each &&
    Number.isInteger(first.qty) &&
    !/shrimp|scallop/.test(food.idWords) &&
    ["", "whole"].includes(rest);
  if (!first.unit && !lead && isBare && !isHowMany) return null;
  const isOfOtherState =
    (/juice|zest/i.test(rest) && Boolean(food.plural)) || ONCE_SOAKED.test(rest);
  const isRough = lead.replace(EACH, "").trim() !== "";
  return {
    clause,
    quantities:
      first.unit && !NAMES_A_SOURCE.test(lead) && !isOfOtherState
        ? quantities.map((each) => ({ ...each, isRough }))
        : [],
    pieces: first.unit ? undefined : piecesIn(first, { clause, lead, rest }, line),
    isEach: EACH.test(clause),
    isTotal: TOTAL.test(clause),
  };
}
