// Clauses that say a line's amount again: "(240 ml)", "(about 2 medium carrots)", "6 oz each".
// As part of a note, most would be wrong at other sizes.
import { NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { canHaveForm, formsIn } from "../foods/forms.js";
import { isCan, takeWords } from "./lineWords.js";
import { takeQuantities } from "./quantities.js";

const LEAD =
  /^(?:(?:this is|(?:juice|zest) (?:of|from)|each|from|for|(?:enough )?to (?:make|give|yield)|makes|yielding|at least|minimum|totall?ing|weighing|total(?: weight)?|about|approximately|approx\.?|around|roughly|(?:an? )?(?:scant|generous|good|heaping)) |~ ?)*/i;
const ENDING = /(?:^| )(?:each|apiece|(?:in )?(?:total(?: weight)?|weight)|in all|worth)$/i;
const EACH = /\b(each|apiece)\b/i;
const TOTAL = /\b(total|in all)\b/i;
const OPENING_WORD = new RegExp(`^${NUMBER_WORD}\\b`, "i");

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
  const text = clause
    .slice(lead.length)
    .replace(OPENING_WORD, numberValue)
    .replace(/ (?:once|when)(?= \w+ed$)/, "");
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
  const isHowMany = isWeighed && !/shrimp|scallop/.test(food.name) && ["", "whole"].includes(rest);
  if (!first.unit && !lead && isBare && !isHowMany) return null;
  const isRough = lead.replace(EACH, "").trim() !== "";
  return {
    clause,
    quantities:
      first.unit && !/from|of/i.test(lead) ? quantities.map((each) => ({ ...each, isRough })) : [],
    isEach: EACH.test(clause),
    isTotal: TOTAL.test(clause),
  };
}
