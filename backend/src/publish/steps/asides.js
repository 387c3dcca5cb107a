// Words in square brackets are read with the step but not published: "Add [a third of] the oil".
import { covers, reword, spanOf } from "../text/spans.js";
import { claimIn } from "./claims.js";

const ASIDE = /\[[^[\]]*\] (?=[\p{L}\d])| ?\[[^[\]]*\]/gu;
const BETWEEN_FOODS = /,| and |\bfor the [\p{L}-]+/u;

const UNREAD =
  "Square brackets hold a share or ingredients, and are not published: '[half of] the oil', 'the vegetables [the carrots and celery]'. For other words, use round ones.";

/** Each takes one of the spaces around it along. */
export const findAsides = (text) => [...text.matchAll(ASIDE)].map(spanOf);

export const withoutBrackets = (text) => text.replace(/[[\]]/g, "");

/** Nothing else may stand in brackets, or words that were meant for the cook would be lost. */
export function asideProblems(text, mentions) {
  const isShare = (words) => ["", " the", " of the"].some((end) => claimIn(`${words}${end} `));
  function isRead(aside) {
    const foods = mentions.filter((mention) => covers(aside, mention));
    const inside = reword(text.slice(0, aside.end), foods, () => ",").slice(aside.start);
    return withoutBrackets(inside)
      .split(BETWEEN_FOODS)
      .every((words) => /^(the)?$/i.test(words.trim()) || isShare(words.trim()));
  }
  const isSound = findAsides(text).every(isRead) && !/[[\]]/.test(text.replace(ASIDE, ""));
  return isSound ? [] : [UNREAD];
}
