// After its amount, a line is a phrase that names the food, and clauses that make its note.
import { takeWords } from "./lineWords.js";

const BRACKETS = String.raw`\(((?:[^()]|\([^()]*\))*)\)`;
const ANY_BRACKETS = new RegExp(BRACKETS, "g");
const CLOSING_BRACKETS = new RegExp(String.raw`${BRACKETS}(?=[ .]*(?:$|[,;(]))`, "g");
const BREAK =
  /(?:,(?!\d)|(?<!\d),|;| [-–] (?![\d¼-¾])|—|--|(?<=[a-z]{4})-(?=(?:peeled|cored|stemmed|seeded),))(?![^()]*\))/;

// The page that these point to does not come along.
const REFERENCE =
  /^\[?(?:affiliate link|I use this|(?:please )?(?:see|read|refer(?: to)?) (?:the )?(?:recipe |blog |cook['’]s |test kitchen )?(?:(?:foot|head)?note|tip|page|post|photo|video|FAQ|below|above)s?|(?:subs? |foot)?notes?|below|above)(?: #?\d+[a-z]?| below| above| and video| (?:for )?sub\w*| for (?:others|more|tips|details))*\]?$/i;

function split(text) {
  const opened = text.replace(CLOSING_BRACKETS, ", $1, ");
  return opened === text ? text.split(BREAK) : split(opened);
}

const tidy = (text) => text.replace(/ +/g, " ").replace(/^[ -]+(?!\d)|^ |[ .]+$/g, "");

export const withoutBrackets = (text) => tidy(text.replace(ANY_BRACKETS, " "));

/** Commas, brackets and dashes all set a clause apart, but "boneless, skinless" is not one yet. */
export function splitClauses(text, isFood) {
  const parts = split(text);
  const namesFood = (words) => takeWords(words).rest !== "" || isFood(words);
  const length = Math.max(1, parts.map(withoutBrackets).findIndex(namesFood) + 1);

  const opening = parts.slice(0, length).join(" ");
  const asides = [...opening.matchAll(ANY_BRACKETS)].flatMap(([, aside]) => split(aside));
  const clauses = [...asides, ...parts.slice(length)].map(tidy);
  return {
    phrase: withoutBrackets(opening),
    clauses: clauses.filter((clause) => clause && !REFERENCE.test(clause)),
  };
}
