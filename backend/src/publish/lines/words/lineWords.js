// Finds the words of the word table in a line, and tells them apart.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";
import { WORDS } from "./wordTable.js";

/**
 * @typedef {object} LineWord
 * @property {string} word As wordTable.js spells it.
 * @property {string} typed
 * @property {keyof WORDS} kind
 */

const findWords = createPhraseFinder(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    wordList(words).map((word) => [word, { word, kind }]),
  ),
);

/** The LineWords that the text opens with, for as long as `isWanted`, and the `rest` of it. */
export function takeWords(text, isWanted = () => true) {
  const words = [];
  let taken = 0;
  for (const { value, start, end } of findWords(text)) {
    if (!/^[ -]*$/.test(text.slice(taken, start)) || !isWanted(value)) break;
    const typed = text.slice(start, end).toLowerCase();
    // Rounds are pieces, but a round tomato is whole.
    words.push({
      ...value,
      ...(typed === "round" && end < text.length && { kind: "size" }),
      typed,
    });
    taken = end;
  }
  return { words, rest: text.slice(taken).replace(/^[ -]+/, "") };
}

export const ofKind = (words, ...kinds) => words.filter(({ kind }) => kinds.includes(kind));

export const isPlural = ({ word, typed }) => typed.endsWith("s") && !word.endsWith("s");

export const isCan = ({ word }) => ["can", "tin", "canned", "tinned"].includes(word);

/** The words in the groups that make sense alone: "large", "peeled and finely chopped". */
export const inPhrases = (words) =>
  words.reduce((phrases, word, index) => {
    const before = words[index - 1];
    // "Fresh ground pepper" is freshly ground.
    const isFreshly = before?.word === "fresh" && /^(ground|cracked|squeezed)$/.test(word.word);
    const isDegree =
      before?.word === "extra" && /^(ripe|light|fine|thick|firm|dry|hot)$/.test(word.word);
    const goesOn =
      before &&
      (before.kind === "manner" || isDegree || /^(and|but)$/.test(word.word) || isFreshly);
    return goesOn ? [...phrases.slice(0, -1), [...phrases.at(-1), word]] : [...phrases, [word]];
  }, []);
