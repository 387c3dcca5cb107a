// A word that nobody knows must not hide a food: "wallnuts", "al monds", "bulgogi sauce".
import { phraseKey } from "@arrowroot/recipe-rules/phrases";

const WORD = /[\p{L}\p{M}\d]+(?:['’]\p{L}+)?/gu;
const WORD_BREAK = /[-‐‑\p{Cf}]/u;
const MIXTURE_FOLLOWS = /^ (sauce|dressing|marinade|paste|dip|spread|seasoning)s?\b/i;

const joined = (first, second) => ({
  start: first.index,
  end: second.index + second[0].length,
  meant: first[0] + second[0],
});

function foodIfRespelled(text, { start, end, meant }, findFoods) {
  const food = findFoods(text.slice(0, start) + meant + text.slice(end)).find(
    (found) => found.start < start + meant.length && start < found.end,
  );
  return food ? { ...food, words: text.slice(start, end), start, end, meant } : [];
}

/** Text pasted from print breaks words in two: "pe-cans". */
function foodIfUnbroken(first, second, findFoods) {
  const text = first.input;
  if (!WORD_BREAK.test(text[first.index + first[0].length])) return [];
  const guess = joined(first, second);
  const isBroken =
    findFoods(guess.meant).length > 0 && findFoods(text.slice(guess.start, guess.end)).length === 0;
  return isBroken ? foodIfRespelled(text, guess, findFoods) : [];
}

function mixtureNamedBy({ 0: typed, index: start, input: text }) {
  const [mixture] = text.slice(start + typed.length).match(MIXTURE_FOLLOWS) ?? [];
  if (!mixture) return [];
  const words = typed + mixture;
  const meaning = { key: phraseKey(words), foods: [], classes: [], hides: "an allergen" };
  return { ...meaning, isMade: true, words, start, end: start + words.length };
}

/** The foods behind a text's unknown words. One that is misspelled has the words that were `meant`. */
export function findNearMisses(text, respell, findFoods) {
  if (!WORD_BREAK.test(text) && !text.match(WORD)?.some(respell)) return [];
  return [...text.matchAll(WORD)].flatMap((match, at, all) => {
    const { 0: typed, index: start } = match;
    const respellings = respell(typed);
    if (!respellings) return all[at + 1] ? foodIfUnbroken(match, all[at + 1], findFoods) : [];
    if (findFoods(typed).length > 0) return [];
    const guesses = [
      all[at - 1] && joined(all[at - 1], match),
      all[at + 1] && joined(match, all[at + 1]),
      ...respellings.map((meant) => ({ start, end: start + typed.length, meant })),
    ].filter(Boolean);
    const [food] = guesses.flatMap((guess) => foodIfRespelled(text, guess, findFoods));
    return food ?? mixtureNamedBy(match);
  });
}
