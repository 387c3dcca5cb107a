import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { ORIGINS, VARIETIES } from "./sortWords.js";
import { NEVER_OF, ONLY_OF } from "./wordLimits.js";

function testsByWord(rows) {
  const tests = new Map();
  for (const [words, test] of rows) {
    for (const word of wordList(words)) tests.set(word, [...(tests.get(word) ?? []), test]);
  }
  return (word) => tests.get(word) ?? [];
}

const onlyOf = testsByWord(ONLY_OF);
const neverOf = testsByWord(NEVER_OF);
const sortsOf = testsByWord([...ORIGINS, ...VARIETIES]);

export const isSortWord = ({ kind }) => kind === "origin" || kind === "variety";

/** Whether a LineWord can be said of the food, on a line in this unit. */
export function wordFits({ word, kind }, food, unit) {
  const holds = (test) => test(food, unit);
  // Where a label must be read, the brand that an author likes may not fit the diet.
  if (kind === "brand" && (food.buyVital || food.recipe)) return false;
  if (isSortWord({ kind }) && !sortsOf(word).some(holds) && !hasPhrase(food.idWords, word))
    return false;
  // "Uncured Spanish chorizo" is not the cured one.
  if (word.startsWith("un") && hasPhrase(food.idWords, word.slice(2))) return false;
  return onlyOf(word).every(holds) && !neverOf(word).some(holds);
}
