// The part of a line's note that comes from the words around its food's name.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { inPhrases, isPlural, ofKind } from "./lineWords.js";

const SHAPES = wordList(
  "slice, sprig, stick, strip, piece, chunk, cube, wedge, half, floret, ring, round, segment",
);
const GOES_WITHOUT_SAYING = /^(fresh|canned|tinned|lea(f|ves)|piece|chunk|meat)$/;
const COUNTS = { 1: "a", 2: "two", 3: "three" };

const textOf = (words) => words.map(({ word }) => word).join(" ");

/** "Large", "finely chopped": each phrase that says more than the food's name does. */
export const describingPhrases = ({ words, uses }) =>
  inPhrases(ofKind(words, "size", "quality", "work", "form", "manner"))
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
export function wordsNote({ words, uses, note }, { count, unitWord }) {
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
