import { foldText } from "@arrowroot/recipe-rules/foldText";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { distance } from "fastest-levenshtein";

const EITHER = new Intl.ListFormat("en", { type: "disjunction" });

export const eitherOf = (choices) => EITHER.format(choices);

export const quoted = (texts) => `'${texts.join("' and '")}'`;

/** The candidate that `typed` is most likely a slip for, if any is near enough. */
export function nearestTo(typed, candidates) {
  const folded = foldText(typed);
  const [nearest] = candidates
    .map((candidate) => ({ candidate, edits: distance(folded, foldText(candidate)) }))
    .filter(({ edits }) => edits <= Math.max(2, folded.length / 5) && edits < folded.length / 2)
    .sort((a, b) => a.edits - b.edits);
  return nearest?.candidate;
}

/** The fix for a word that is not among a few choices. */
export function suggestAmong(typed, choices) {
  if (choices.length === 0) return "There are none yet.";
  const nearest = nearestTo(typed, choices);
  return nearest ? `Did you mean ${nearest}?` : `Choose from: ${choices.join(", ")}.`;
}

const sortedLetters = (word) => [...word].sort().join("");

export const isAnagram = (a, b) => sortedLetters(a) === sortedLetters(b);

/** Whether a word is another with one letter wrong, missing, extra or out of turn; two if long. */
export function isSlip(typed, word) {
  if (typed[0] !== word[0] || Math.max(typed.length, word.length) < 5) return false;
  const mayBeTwo = word.length >= 8 || isAnagram(typed, word);
  return distance(typed, word) <= (mayBeTwo ? 2 : 1);
}

/** Among very many names, only one that differs by a slip in a single word is a safe guess. */
export function createSlipFinder(names) {
  const wordsOf = (text) => phraseKey(text).split(" ");
  const wordsOfNames = names.map(wordsOf);
  return (typed) => {
    const typedWords = wordsOf(typed);
    const isMeant = (words) => {
      if (words.length !== typedWords.length) return false;
      const differs = (word, index) => word !== typedWords[index];
      const at = words.findIndex(differs);
      return at >= 0 && at === words.findLastIndex(differs) && isSlip(typedWords[at], words[at]);
    };
    return names[wordsOfNames.findIndex(isMeant)];
  };
}
