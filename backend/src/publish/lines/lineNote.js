// A line's note: the words around its food's name, and then its clauses.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { inPhrases, isPlural, ofKind } from "./lineWords.js";

const SHAPES = wordList(
  "slice, sprig, stick, strip, piece, chunk, cube, wedge, half, floret, ring, round, segment",
);
const GOES_WITHOUT_SAYING = /^(fresh|canned|tinned|lea(f|ves)|piece|chunk|meat)$/;
const CUT_INTO = /^cut into \d+ (\p{L}+ )?(pieces|wedges|slices|chunks)$/iu;
const IS_TO_TASTE = /salt$|^(black|white) pepper$/;
const COUNTS = { 1: "a", 2: "two", 3: "three" };

const textOf = (words) => words.map(({ word }) => word).join(" ");

/** "Large", "finely chopped": each phrase that says more than the food's name does. */
export const describingPhrases = ({ words, uses }) =>
  inPhrases(ofKind(words, "size", "quality", "variety", "work", "form", "manner"))
    .filter((phrase) => phrase.some((word) => !uses.includes(word)))
    .map(textOf);

/** "A tiny pinch", "a few sprigs", and how many of the line's words that took. */
function traceIn(words, count = 1) {
  const lead = words.slice(0, words.findLastIndex(({ kind }) => kind === "trace") + 1);
  if (lead.length === 0) return null;
  const said = [...ofKind(lead, "size", "trace"), ...ofKind(words, "piece").filter(isPlural)];
  return { lead, text: [COUNTS[count] ?? "a few", ...said.map(({ typed }) => typed)].join(" ") };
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
export function lineNote({ food, naming, clauses }, { count, amount, restatements }) {
  const isRestatement = (clause) => restatements.some((each) => each.clause === clause);
  const isOnePiece = amount.qty === 1 && isCounted(amount.unit);
  function atEverySize(clause) {
    if (isRestatement(clause)) return amount.note;
    return isOnePiece ? clause.replace(CUT_INTO, "$& each") : clause;
  }

  const isBare =
    amount.qty === null &&
    clauses.every(isRestatement) &&
    ofKind(naming.words, "trace", "work").length === 0;
  const isToTaste = isBare && IS_TO_TASTE.test(food.name);
  const parts = [
    ...wordsNote(naming, { count, unitWord: amount.unitWord }),
    ...clauses.map(atEverySize),
    isToTaste && "to taste",
  ];
  return {
    note: [...new Set(parts.filter(Boolean))].join(", ") || null,
    needsNote: isBare && !isToTaste,
  };
}
