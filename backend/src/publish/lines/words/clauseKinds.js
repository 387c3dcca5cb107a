// Tells the clauses of a note that say what to buy from those that say what to do with it.
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { pattern } from "../../text/pattern.js";
import { takeWords } from "./lineWords.js";

const OTHER_MATTER = anyOf(`
  or, for, to, as, plus, not, no, with, without, in, into, on, at, see, but, although, then, each,
  alternatively, otherwise, available, found, sold, including`);
const WORK = anyOf(`
  cut, torn, broken, ground, kept, left, only, parts?, portions?, sections?, tops?, can, may, could,
  not, instead, substitute, reserve, reserving, discard, remove, keep`);
// These end as a verb would, but tell of no work.
const NO_VERB = anyOf(
  "red, skinned, fleshed, sized, mixed, assorted, preferred, called, dried, smoked, seed",
);

const IS_NO_DESCRIPTION = pattern(
  String.raw`^${OTHER_MATTER}\b|\b(?:${WORK}|(?!${NO_VERB}\b)\w+ed)\b`,
);

export const AUTHOR_USES =
  "(?:I|we) (?:just |usually )?(?:used?|like|love|prefer|recommend|had|got)(?: to use| using)?";

export const GIVES_EXAMPLE = pattern(
  String.raw`\b(?:${AUTHOR_USES}|such as|like|preferably|ideally|e\.?g|i\.?e|also called|also known as)\b`,
);
const OPENS_DESCRIPTION = pattern(`^(?:such as|like|both|a mix of|${AUTHOR_USES}) `);

/** Whether a clause says what to buy, as "such as Fuji" and "very small" do. */
export const isDescription = (clause) =>
  OPENS_DESCRIPTION.test(clause) || !IS_NO_DESCRIPTION.test(clause);

export const itemsOf = (clause) =>
  clause.split(/(?:^| )(?:and\/or|or|and|&) |(?<!\d)\//i).filter(Boolean);

/** "Tomatoes, crushed" are fresh ones that the cook crushes, although a can has that name. */
export const isPreparation = (clause) =>
  takeWords(clause.replace(/["“”]/g, ""), ({ kind }) => kind === "work").rest === "";
