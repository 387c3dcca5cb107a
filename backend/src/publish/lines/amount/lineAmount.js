// How much of its food a line asks for, from its figures, its words and what restates them.
import { NUMBER_WORD, roundTo } from "@arrowroot/recipe-rules/numbers";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { baseOf, isWeight } from "../../amounts/metricAmount.js";
import { pattern } from "../../text/pattern.js";
import { isMeat } from "../words/foodTests.js";
import { LENGTH, LENGTHS, SPOON } from "../words/linePatterns.js";
import { isPlural, ofKind } from "../words/lineWords.js";
import { bothSystems } from "./bothSystems.js";
import { countQuestion, HOLD_PIECES, measureQuestion } from "./measureQuestion.js";
import { measureOf } from "./ownMeasures.js";
import { pieceSize } from "./pieceSize.js";
import { eachOrTotalQuestion, isOfOne, statedWeight } from "./pieceWeights.js";
import { totalsIn } from "./restatements.js";

const NO_AMOUNT = { qty: null, unit: null };
const AMOUNT_COMES_FIRST = "Start the line with its amount: '2 large onions'.";
const LEAST_PIECES_IN_A_PACK = 12;
const LEAST_GRAMS_WORTH_A_COUNT = 25;
const KITCHEN_UNITS = ["cup", "tbsp", "tsp"];
const AMOUNTS_IN_WORDS = [
  // "Half a bunch", "two or three", "a large one", "about 2 inches"
  `(?:(?:half|quarter|${NUMBER_WORD}|of|an?|small|large) )*(?:bunch|head|cup|pound)(?:e?s)?(?: or so)?`,
  String.raw`${NUMBER_WORD}(?: or \w+)?`,
  String.raw`(?:a couple of|a|${NUMBER_WORD}) (?:\w+ )?ones?`,
  `(?:about |approximately |cut into an? )${LENGTHS}(?: cube| piece)?`,
];
const IS_AN_AMOUNT = pattern(`^(?:${AMOUNTS_IN_WORDS.join("|")})$`);
const IS_OF_ONE_SHARE =
  /^(per (?!recipe|package|instructions|directions|your|the|taste)|for (each|every) |\w+ and \w+ each$)/i;
const GIVES_ONE_SHARE = /[\d¼-¾].* (per|for each) /i;
const ADDS_AN_AMOUNT = pattern(
  String.raw`^(?:plus|minus) (?:half an|[\d¼-¾](?!.*\b(?:each|per)\b)|an? (?:extra |small |large )?(?:${LENGTH}|${SPOON}|(?:bunch|head|can|yolk|white)\b))`,
);
const IS_SLICED = /^(thick|slice|round|coin|disc)$/;

const isOtherPackSize = ({ word }) => /^(small|mini|miniature|tiny|large|big)$/.test(word);

const twoAmounts = (clause) => ({
  problem: `'${clause}' makes two amounts. Give their total, or a line for each.`,
});

const times = (count, quantities) => quantities.map((each) => ({ ...each, qty: each.qty * count }));

/** "2 cans (14 oz)" hold that each. "2 cans (about 4 cups)" and "½ can (7 oz)" may mean either. */
function isOfOnePack(restatement, count, ownMeasure) {
  const usual = ownMeasure?.unit && baseOf({ qty: ownMeasure.times, unit: ownMeasure.unit });
  const [{ isRough, word }] = restatement.quantities;
  const isLabelSize = !usual && count > 1 && !isRough && !KITCHEN_UNITS.includes(word);
  return isOfOne(restatement, count, usual) ?? (isLabelSize || undefined);
}

/** "1 cup (1 stick) butter" must agree with itself too. */
const sticksIn = (restatements, food) =>
  restatements.flatMap(({ pieces }) => {
    const own = pieces?.word === "stick" && measureOf(food, "stick");
    return own?.unit === "tbsp"
      ? { qty: pieces.qty * own.times, unit: own.unit, figures: [pieces.qty], word: "stick" }
      : [];
  });

function questionAbout(word, food) {
  if (!word)
    return `Give a unit for ${food.name}. If it is counted, give it a 'plural' in the food table.`;
  if (word.kind === "pack") {
    return `'${word.typed}' comes in many sizes. Give one: '1 (14 oz) ${word.word}', or '1 (400 g) ${word.word}'.`;
  }
  return `'${word.typed}' cannot be scaled or bought. How much ${food.name} is it, in cups, tbsp, oz or g? Or give no amount, and a note such as 'to taste'.`;
}

/** Whether the size is of one of what is counted. Undefined if it can be read two ways. */
function isSizeOfOne(restatement, count, word, food) {
  if (word?.kind === "pack") return isOfOnePack(restatement, count, measureOf(food, word.word));
  // With no piece weight to go by, "4 steaks (1 lb)" may be either.
  const isWeighedMeat = isMeat(food) && isWeight(restatement.quantities[0].unit);
  return isWeighedMeat ? isOfOne(restatement, count) : restatement.isEach;
}

/** Cans, handfuls and joints of meat are as much as the size that the line gives for them. */
function bySize(count, word, restatements, food) {
  // "3 (14 oz) cans (42 oz)" gives both the size of one and the total.
  const ofEach = restatements.filter(({ isEach }) => isEach);
  const sized = (ofEach.length > 0 ? ofEach : restatements).filter((each) => each.quantities[0]);
  if (sized.length === 0) return { problem: questionAbout(word, food) };
  const isEach = isSizeOfOne(sized[0], count, word, food);
  if (isEach === undefined) return { problem: eachOrTotalQuestion(sized[0]) };
  const sizes = sized.flatMap(({ quantities }) => quantities);
  const total = bothSystems(times(isEach ? count : 1, sizes), food);
  const isInPieces = word?.kind !== "pack" && count > 1 && isMeat(food);
  return { ...total, note: isInPieces && statedWeight(restatements, { qty: count }, food).note };
}

/** A 3 lb side of salmon is not the table's one fillet, so such a line goes by its own weight. */
function byPiece(amount, line) {
  const { restatements, food } = line;
  const sized = { ...amount, ...pieceSize(amount, line) };
  const { problem, quantities, isEach, isFarOff, gramsEach, note } = statedWeight(
    restatements,
    sized,
    food,
  );
  if (problem) return { problem };
  if (!gramsEach) return { ...sized, problem: sized.problem ?? measureQuestion(sized, line) };
  if (!isFarOff) return { ...amount, gramsEach, note };
  const total = bothSystems(times(isEach ? amount.qty : 1, quantities), food);
  return { ...total, note: amount.qty > 1 && amount.unit === null && note };
}

/** "2 (½ pint) raspberries" counts packs that it does not name, but "6 (1 kg) carrots" does not. */
const isOfPack = ({ isEach, quantities: [size] }, count, food) =>
  isEach &&
  size &&
  baseOf(size) / (isWeight(size.unit) ? count : 1) > LEAST_PIECES_IN_A_PACK * food.each;

function counted(count, word, line) {
  const { restatements, totals, food } = line;
  const measure = measureOf(food, word?.word);
  const hasOwnSize = word
    ? word.kind === "pack" && (restatements.length > 0 || line.words.some(isOtherPackSize))
    : restatements.some((each) => isOfPack(each, count, food));
  const rival = restatements.find(
    ({ pieces }) => pieces?.isLine && pieces.word === word?.word && pieces.qty !== count,
  );
  if (rival) return twoAmounts(rival.clause);
  // An inch is only a rough guide to an amount that the author also gives.
  if (word?.word === "inch" && totals.length > 0) return bothSystems(totals, food);
  if (!measure || hasOwnSize) return bySize(count, word, restatements, food);
  const amount = { qty: count * measure.times, unit: measure.unit };
  if (isCounted(amount.unit)) return byPiece(amount, line);
  const qty = roundTo(amount.qty, 0.25) || amount.qty;
  return bothSystems([{ ...amount, qty, figures: [] }, ...totals], food);
}

/**
 * Gives `{qty, unit, metric?, gramsEach?, note?, unitWord?}`, or a `problem`. `words` are the
 * LineWords that are no part of the food's name. With a `metric` figure, the US amount may be left
 * to be worked out.
 */
export function lineAmount(line) {
  const { quantities, words, restatements, food } = line;
  const [first] = quantities;
  const share = line.clauses.find((clause) =>
    (first ? IS_OF_ONE_SHARE : GIVES_ONE_SHARE).test(clause),
  );
  if (share) return { problem: `This amount is '${share}'. Give the amount for the whole recipe.` };
  const added = line.clauses.find((clause) => ADDS_AN_AMOUNT.test(clause));
  if (added) return twoAmounts(added);

  const totals = totalsIn(restatements);
  if (first?.unit && first.unit !== "inch") {
    const problem = countQuestion(first, line);
    if (problem) return { problem };
    const sizes = restatements.filter(({ isEach }) => isEach);
    const { note } = statedWeight(sizes, first, food);
    return {
      ...bothSystems([...quantities, ...totals, ...sticksIn(restatements, food)], food),
      note,
    };
  }

  if (first?.unit && words.some(({ word }) => IS_SLICED.test(word)) && totals.length === 0) {
    return {
      problem: "This may be a count and a thickness. Write '3 slices ginger (¼ inch thick)'.",
    };
  }

  const [vague] = ofKind(words, "vague");
  const word = first?.unit
    ? { word: "inch", typed: "inch" }
    : (vague ?? ofKind(words, "pack", "piece")[0]);
  const second = ofKind(words, "piece").find(
    (each) => each !== word && HOLD_PIECES.includes(each.word),
  );
  if (second && word.kind === "piece" && !HOLD_PIECES.includes(word.word))
    return { problem: `Is it ${word.typed} or ${second.typed}? Count by one of them.` };
  const isTrace = !vague && ofKind(words, "trace").length > 0;
  // "Small bunch of chives" is one bunch, but "coriander leaf" is the herb.
  const isOne = vague || (word && !isPlural(word) && word.word !== "leaf");
  const count = first?.qty ?? (isOne ? 1 : null);
  if (isTrace || count === null) {
    if (totals.length > 0) return bothSystems(totals, food);
    // "Medium onion, chopped" has lost its figure.
    const isSizedOne =
      food.plural && ofKind(words, "size")[0] && !/s$/i.test(line.typedName) && !word;
    const isInNote = restatements[0] || line.clauses.some((clause) => IS_AN_AMOUNT.test(clause));
    const hasAmount = isTrace
      ? food.each >= LEAST_GRAMS_WORTH_A_COUNT && restatements.some(({ pieces }) => pieces)
      : isInNote || isSizedOne;
    return hasAmount ? { problem: AMOUNT_COMES_FIRST } : NO_AMOUNT;
  }
  return { ...counted(count, word, { ...line, totals }), unitWord: word };
}
