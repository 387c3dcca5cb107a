// Clauses that say a line's amount again: "(240 ml)", "(about 2 medium carrots)", "6 oz each".
// As part of a note, most would be wrong at other sizes.
import { NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { canHaveForm, formsIn } from "../../foods/forms.js";
import { pattern } from "../words/linePatterns.js";
import { isCan, takeWords } from "../words/lineWords.js";
import { takeQuantities } from "./quantities.js";

const LEAD =
  /^(?:(?:this is|(?:juice|zest) (?:of|from)|each|from|for|(?:enough )?to (?:make|give|yield)|makes|yielding|at least|minimum|totall?ing|weigh[a-z]*|total(?: weight)?|about|approximately|approx\.?|around|roughly|(?:an? )?(?:scant|generous|good|heaping)) |~ ?)*/i;
const ENDING =
  /(?:^| )(?:each|apiece|per (?:portion|piece|fillet|steak)|(?:in )?(?:total(?: weight)?|weight)|in all|worth)$/i;
const EACH = /\b(each|apiece|per)\b|-(ounce|pound)$/i;
const TOTAL = /\b(total|in all)\b/i;
const PARTS = { half: 2, third: 3, quarter: 4, fourth: 4 };

/** "One-half pound", "two and three-quarter pounds" and "a pound", in figures. */
const IN_FIGURES = [
  [
    pattern(
      String.raw`\b(${NUMBER_WORD}|a)[- ](half|third|quarter|fourth)s?(?: of an?)?(?= (?:pound|ounce|cup))`,
    ),
    (_, some, part) => `${numberValue(some) || 1}/${PARTS[part.toLowerCase()]}`,
  ],
  [/^half an? (?=pound|ounce)/i, "1/2 "],
  [/^an? (?=pound|ounce)/i, "1 "],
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

/**
 * The clause as `{clause, quantities, isEach, isTotal}`, or null if it says more than an amount.
 * Only the weights and volumes of the food itself are among its Quantities.
 */
export function restatementIn(clause, food, isWeighed = false) {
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
    !isAbout(food, rest)
  )
    return null;
  // A bare count may be a grade or a part: "shrimp (16/20)", "10 sage leaves, 2 chopped".
  const afterWork = takeWords(rest, ({ kind }) => ["work", "manner"].includes(kind)).rest;
  const isBare = ["", "whole"].includes(afterWork);
  const isHowMany =
    isWeighed && !/shrimp|scallop/.test(food.idWords) && ["", "whole"].includes(rest);
  if (!first.unit && !lead && isBare && !isHowMany) return null;
  const isOfJuice = /juice|zest/i.test(rest) && Boolean(food.plural);
  const isRough = lead.replace(EACH, "").trim() !== "";
  return {
    clause,
    quantities:
      first.unit && !/from|of/i.test(lead) && !isOfJuice
        ? quantities.map((each) => ({ ...each, isRough }))
        : [],
    isEach: EACH.test(clause),
    isTotal: TOTAL.test(clause),
  };
}

/** The restatements among the clauses. Any after "or 2 leeks" are about the leeks. */
export function restatementsIn(clauses, food, isWeighed) {
  const other = clauses.findIndex((clause) => /\bor$|^or .*[\d¼-¾]|^and for /i.test(clause));
  const found = (other < 0 ? clauses : clauses.slice(0, other)).flatMap(
    (clause) => restatementIn(clause, food, isWeighed) ?? [],
  );
  // After "juice of 2 lemons", a weight is that of the juice.
  const isOfPart = (each) =>
    clauses
      .slice(0, clauses.indexOf(each.clause))
      .some((clause) => /^(juiced|zested)\b/.test(clause));
  return found.map((each) => (isOfPart(each) ? { ...each, quantities: [] } : each));
}
