// The table weighs one usual piece of each food. A line's words may count smaller or larger ones.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { pattern } from "../../text/pattern.js";
import { isDescription } from "../words/clauseKinds.js";
import { isMeat, isProduce } from "../words/foodTests.js";
import { LENGTH } from "../words/linePatterns.js";
import { usualGrams } from "./pieceWeights.js";

/** Each as `[words, how many usual pieces such a one weighs]`. */
const NEAR_SIZES = [
  ["extra-large", 1.75],
  ["thick, thick-cut", 1.6],
  ["large, big, jumbo", 1.35],
  ["small, smallish", 0.65],
  ["thin, slender, paper-thin, fine", 0.6],
  ["tiny, inner", 0.45],
].map(([words, times]) => ({ words: wordList(words), times }));

const FAR_SIZES = wordList(`
  baby, mini, miniature, tiny, teeny, petite, very small, golf ball, ping-pong, walnut-size, walnut-sized,
  thin-cut, giant, huge, colossal, very large, very big`);
// A few cloves or berries are too little for their size to matter.
const LEAST_GRAMS_IN_ALL = 20;

const IS_CUT =
  /\b(cut|grated|shredded|diced?|slice[ds]|chopped|cube[ds]|(piece|chunk|round|wedge|strip|ring|stick|coin|length)s|trimmed)\b/i;
const ANY_LENGTH = pattern(LENGTH);
const HALF_AN_INCH_OR_MORE = /(?:[½¾]|1\/2|3\/4|(?<![\d/])\d)[- ]inch/i;
const UNLIKE_A_CHOP = /(?<!\d ?)(?:[¼⅓⅛]|1\/[348])[- ]inch|(?<![\d/])[23][- ]inch(?:es)?[- ]thick/i;

function farWordIn(said, food) {
  if (isMeat(food) && food.plural && /thin(ly)? sliced/.test(said)) return "thinly sliced";
  const isSmallByName = food.names.some((name) => /^(baby|mini) /.test(name));
  return !isSmallByName && FAR_SIZES.find((size) => hasPhrase(said, size));
}

/** The table knows no lengths. It weighs thin slices, and chops of about an inch. */
function farLengthIn(said, unit, food) {
  const lengths = isMeat(food)
    ? { slice: ANY_LENGTH, whole: UNLIKE_A_CHOP }
    : isProduce(food) && { slice: HALF_AN_INCH_OR_MORE, whole: ANY_LENGTH, head: ANY_LENGTH };
  return lengths[unit ?? "whole"]?.exec(said)?.[0];
}

/**
 * The `gramsEach` of the pieces in a count of `{qty, unit}`, by the words of their line. Or a
 * `problem`, if they are too far from the table's to be guessed.
 */
export function pieceSize(amount, { food, typedName, words, clauses }) {
  // An egg's size is a grade, and all grades are near enough.
  if (food.whole) return {};
  const usual = usualGrams(amount.unit, food);

  const before = words.map(({ word }) => word).join(" ");
  // After "sliced", a size is that of the slices. But it is the butcher who cuts a chop thick.
  const notes = clauses.map((clause) =>
    isMeat(food) ? clause.replace(/^cut (?=[\d¼-¾].* thick$)/i, "") : clause,
  );
  const cut = notes.findIndex((clause) => IS_CUT.test(clause));
  const uncut = cut < 0 ? notes : notes.slice(0, cut);
  const said = [before, ...uncut.filter(isDescription)].join();
  const inFull = [said, typedName, ...uncut.filter((clause) => /^with /i.test(clause))].join();
  const far =
    food.otherSizes.find((size) => hasPhrase(inFull, size)) ||
    (usual * amount.qty > LEAST_GRAMS_IN_ALL &&
      (farWordIn(said, food) || farLengthIn(said, amount.unit, food)));
  if (far)
    return {
      problem: `'${far}' is not the size of the food table's ${food.name}. Give its weight.`,
    };
  // In "thin-sliced" and "(¾ inch) thick", the word is no size.
  const sizes = ANY_LENGTH.test(said)
    ? []
    : [...before.replace(/\S+ sliced/, "").split(" "), ...uncut];
  const near = NEAR_SIZES.find((size) => size.words.some((word) => sizes.includes(word)));
  return { gramsEach: (near?.times ?? 1) * usual || undefined };
}
