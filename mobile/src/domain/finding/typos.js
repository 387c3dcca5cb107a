// Corrects one typo a word, with the words that the catalog's recipes use.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { termsOf } from "./terms";
import { splitWords, wordsOfName } from "./words";

// One letter away from a shorter word lies another word, not a typo.
const SHORTEST_CORRECTED = 4;

// Doubling the wrong letters does not count as an edit: "brocolli", "fritatta".
const undoubled = (text) => text.replace(/(.)\1/g, "$1");

/** Whether one letter added, dropped or changed, or two swapped, would make them equal. */
function isWithinOneEdit(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const restIsEqual = (inA, inB) => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restIsEqual(2, 2);
  return isSwap || restIsEqual(1, 1) || restIsEqual(1, 0) || restIsEqual(0, 1);
}

/** The commonest first. */
const vocabularyOf = weakMemo((summaries) => {
  const entries = new Map();
  for (const { names, uses } of termsOf(summaries)) {
    for (const word of [names.name, ...(names.otherNames ?? [])].flatMap(wordsOfName)) {
      if (!entries.has(word.text)) {
        entries.set(word.text, { ...word, plain: undoubled(word.text), uses: 0 });
      }
      entries.get(word.text).uses += uses.length;
    }
  }
  return [...entries.values()].sort((a, b) => b.uses - a.uses);
});

function meantBy({ text, stem }, vocabulary) {
  const plain = undoubled(text);
  const near = vocabulary.filter(
    (word) =>
      isWithinOneEdit(text, word.text) ||
      (plain.length > SHORTEST_CORRECTED && isWithinOneEdit(plain, word.plain)) ||
      (stem.length > SHORTEST_CORRECTED && isWithinOneEdit(stem, word.stem)),
  );
  const likeliest =
    near.find((word) => word.plain === plain) ??
    near.find((word) => word.text[0] === text[0]) ??
    near[0];
  return likeliest?.text;
}

/** The text of a Search, with each word that it found nowhere respelled, or null if none can be. */
export function correctTypos({ text, summaries, words, matches }) {
  const all = [...matches.values()];
  const corrections = new Map();
  words.forEach((word, at) => {
    if (word.text.length < SHORTEST_CORRECTED || all.some(({ hits }) => hits[at])) return;
    const meant = meantBy(word, vocabularyOf(summaries));
    if (meant && meant !== word.text) corrections.set(word.text, meant);
  });
  if (corrections.size === 0) return null;
  return splitWords(text)
    .map((word) => corrections.get(word.text) ?? word.text)
    .join(" ");
}
