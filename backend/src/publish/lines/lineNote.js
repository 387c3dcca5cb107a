// A line's note: the words around its food's name, and then its clauses.
import { sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { nameKey } from "../foods/nameKeys.js";
import { forEachPiece } from "./amount/pieceNotes.js";
import { splitName } from "./food/splitName.js";
import { isHerb, isMeat, isProduce, isSpice } from "./words/foodTests.js";
import { inPhrases, isPlural, ofKind, takeWords } from "./words/lineWords.js";

const SHAPES = wordList(
  `slice, sprig, stick, strip, piece, chunk, cube, wedge, half, floret, ring, round, segment, steak,
  coin, disc, baton, sliver, shaving, shred, section, lardon`,
);
const GOES_WITHOUT_SAYING = /^(lea(f|ves)|piece|chunk|cube|meat|bunch)$/;

const IS_TO_TASTE = /salt$|^(black|white) pepper$/;
const COUNTS = wordList("a, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve");

// A bay leaf is not fresh unless its line says so.
const isSoldSo = (word, food) =>
  word === "fresh"
    ? isProduce(food) || isMeat(food)
    : /^(canned|tinned)$/.test(word) && food.forms.includes("canned");

const textOf = (words) => words.map(({ word }) => word).join(" ");

/** "Large", "finely chopped": each phrase that says more than the food's name does. */
export const describingPhrases = ({ words, uses }) =>
  inPhrases(
    ofKind(words, "size", "quality", "origin", "brand", "variety", "work", "form", "manner"),
  )
    .filter((phrase) => phrase.some((word) => !uses.includes(word)))
    .map(textOf);

/** "A tiny pinch", "a few sprigs", and how many of the line's words that took. */
function traceIn(words, count = 1) {
  const lead = words.slice(0, words.findLastIndex(({ kind }) => kind === "trace") + 1);
  if (lead.length === 0) return null;
  const said = [...ofKind(lead, "size", "trace"), ...ofKind(words, "piece").filter(isPlural)];
  const [trace] = ofKind(lead, "trace");
  const isUncounted = trace.word === "several" || (count === 1 && isPlural(trace));
  const number = isUncounted ? [] : (COUNTS[count - 1] ?? (count > 1 ? "many" : "a"));
  return { lead, text: [number, said.map(({ typed }) => typed)].flat().join(" ") };
}

/** The opening clauses of the note. `count` is the line's first figure, and `unitWord` what it counts. */
function wordsNote({ words, uses, note }, { count, unitWord, food }) {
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
    (each) => !GOES_WITHOUT_SAYING.test(each) && !isSoldSo(each, food),
  );
}

/** "Coriander (cilantro)" */
const isOwnName = (clause, food) => nameKey(clause) === nameKey(food.name);

const onlyDescribes = (clause) =>
  takeWords(clause, ({ word, kind }) => kind !== "trace" && word !== "optional").rest === "";

/** "A pinch" says nothing before "a pinch to taste". */
const withoutRepeats = (parts) =>
  unique(parts).filter((part, index, all) => !all[index + 1]?.startsWith(`${part} to `));

/** After "cut into strips", the weight of a piece would seem to be that of a strip. */
function withSizeBeforeCutting(clauses, isSize) {
  const cut = clauses.findIndex((clause) => /\binto\b/i.test(clause));
  const goesLast = (clause) => cut >= 0 && clauses.indexOf(clause) >= cut && !isSize(clause);
  return sortedBy(clauses, (clause) => Number(goesLast(clause)));
}

/** Gives the `note`, and `needsNote` if the line says neither how much it takes nor what for. */
export function lineNote({ food, fullName, naming, clauses }, { count, amount, restatements }) {
  const isRestatement = (clause) => restatements.some((each) => each.clause === clause);
  const isTotal = (clause) => restatements.some((each) => each.clause === clause && !each.isEach);
  const atEverySize = (clause) =>
    isRestatement(clause) ? amount.note : forEachPiece(clause, { ...amount, food });

  // "Chopped parsley" can only be a garnish, but "chopped onion" may have lost its figure.
  const isSeasoning = isSpice(food) || isHerb(food) || food.neverBought;
  const saysNothing = (clause) => isRestatement(clause) || (!isSeasoning && onlyDescribes(clause));
  const telling = ofKind(naming.words, "trace", isSeasoning && "work");
  const isBare = amount.qty === null && clauses.every(saysNothing) && telling.length === 0;
  const isToTaste = isBare && IS_TO_TASTE.test(food.idWords);
  const { uses, sortNote } = splitName(naming, { food, fullName });
  const parts = [
    sortNote,
    ...wordsNote({ ...naming, uses }, { count, unitWord: amount.unitWord, food }),
    ...withSizeBeforeCutting(clauses, isTotal)
      .filter((clause) => !isOwnName(clause, food))
      .map(atEverySize),
    isToTaste && "to taste",
  ];
  return {
    note: withoutRepeats(parts.filter(Boolean)).join(", ") || null,
    needsNote: isBare && !isToTaste,
  };
}
