// A line's note: the words around its food's name, and then its clauses.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { shopWordsIn } from "@arrowroot/recipe-rules/shopping/shopWords";
import { nameKey, sortNamed } from "../foods/nameKeys.js";
import { inPhrases, isPlural, ofKind } from "./words/lineWords.js";
import { forEachPiece } from "./amount/pieceNotes.js";

const SHAPES = wordList(
  `slice, sprig, stick, strip, piece, chunk, cube, wedge, half, floret, ring, round, segment, steak,
  coin, disc, baton, sliver, shaving, shred, section, lardon`,
);
const GOES_WITHOUT_SAYING = /^(fresh|canned|tinned|lea(f|ves)|piece|chunk|cube|meat)$/;

const IS_TO_TASTE = /salt$|^(black|white) pepper$/;
const COUNTS = wordList("a, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve");

const textOf = (words) => words.map(({ word }) => word).join(" ");

/** "Large", "finely chopped": each phrase that says more than the food's name does. */
export const describingPhrases = ({ words, uses }) =>
  inPhrases(
    ofKind(words, "size", "quality", "origin", "brand", "variety", "work", "form", "manner"),
  )
    .filter((phrase) => phrase.some((word) => !uses.includes(word)))
    .map(textOf);

/** The table has one rum and one red wine, but the cook should know which the author used. */
function sortNote(names, food) {
  const sort = names.map((name) => sortNamed(name, food)).find(Boolean);
  if (!sort) return undefined;
  const [first, ...rest] = sort.split(" ");
  const isOneWordMore = nameKey(rest.join(" ")) === nameKey(food.name);
  return isOneWordMore && shopWordsIn(first).length > 0 ? first : `sold as ${sort}`;
}

/** "A tiny pinch", "a few sprigs", and how many of the line's words that took. */
function traceIn(words, count = 1) {
  const lead = words.slice(0, words.findLastIndex(({ kind }) => kind === "trace") + 1);
  if (lead.length === 0) return null;
  const said = [...ofKind(lead, "size", "trace"), ...ofKind(words, "piece").filter(isPlural)];
  const number =
    said[0].word === "several" ? [] : (COUNTS[count - 1] ?? (count > 1 ? "many" : "a"));
  return { lead, text: [number, said.map(({ typed }) => typed)].flat().join(" ") };
}

/** The opening clauses of the note. `count` is the line's first figure, and `unitWord` what it counts. */
function wordsNote({ words, uses, note }, { count, unitWord }) {
  const free = words.filter((word) => !uses.includes(word));
  const trace = traceIn(free, count);
  const phrases = describingPhrases({
    words: words.filter((word) => !trace?.lead.includes(word)),
    uses,
  });
  const pieces = ofKind(free, "piece")
    .filter((word) => word !== unitWord && !note.toLowerCase().includes(word.typed))
    .map((word) =>
      SHAPES.includes(word.word) && isPlural(word) ? `in ${word.typed}` : word.typed,
    );
  return [...phrases, ...(trace ? [trace.text] : pieces)].filter(
    (each) => !GOES_WITHOUT_SAYING.test(each),
  );
}

/** Gives the `note`, and `needsNote` if the line says neither how much it takes nor what for. */
export function lineNote({ food, fullName, naming, clauses }, { count, amount, restatements }) {
  const isRestatement = (clause) => restatements.some((each) => each.clause === clause);
  const atEverySize = (clause) =>
    isRestatement(clause) ? amount.note : forEachPiece(clause, { ...amount, food });

  const isBare =
    amount.qty === null &&
    clauses.every(isRestatement) &&
    ofKind(naming.words, "trace", "work").length === 0;
  const isToTaste = isBare && IS_TO_TASTE.test(food.name);
  const parts = [
    sortNote([naming.name, fullName], food),
    ...wordsNote(naming, { count, unitWord: amount.unitWord }),
    ...clauses.map(atEverySize),
    isToTaste && "to taste",
  ];
  return {
    note: [...new Set(parts.filter(Boolean))].join(", ") || null,
    needsNote: isBare && !isToTaste,
  };
}
