// How much of its food a line asks for, from its figures, its words and what restates them.
import { convert } from "@arrowroot/recipe-rules/conversion";
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { isWeight } from "../amounts/metricAmount.js";
import { bothSystems } from "./bothSystems.js";
import { isPlural, ofKind } from "./lineWords.js";
import { measureOf } from "./ownMeasures.js";
import { weightOfEach } from "./pieceNotes.js";

const NO_AMOUNT = { qty: null, unit: null };
const LEAST_PIECES_IN_A_PACK = 12;
const CLEARLY_NEARER = 1.5;
const IS_SLICED = /^(thick|slice|round|coin|disc)$/;
const READY_SIZE_NOTE = /^[^/]* (oz|lb) each$/;

/** In grams or milliliters, which are near enough for telling sizes apart. */
const baseOf = ({ qty, unit }) => convert({ qty, unit }, isWeight(unit) ? "g" : "ml", {});

const times = (count, quantities) => quantities.map((each) => ({ ...each, qty: each.qty * count }));

/** "4 fillets (6 oz)" weigh that each, and "4 fillets (1 ½ lb)" together. Undefined if unsure. */
function isOfOne({ isEach, isTotal, quantities: [size] }, count, usual) {
  if (isEach || isTotal || count === 1) return isEach;
  const oddness = (each) => Math.abs(Math.log(each / usual));
  const lead = oddness(baseOf(size) / count) - oddness(baseOf(size));
  return Math.abs(lead) > Math.log(CLEARLY_NEARER) ? lead > 0 : undefined;
}

/** The weight of one piece, which holds at every size. */
function sizeNote(restatements, { qty, unit }, food) {
  const weighed = restatements.find(({ quantities }) => isWeight(quantities[0]?.unit));
  if (!weighed) return undefined;
  if (READY_SIZE_NOTE.test(weighed.clause)) return weighed.clause;
  const isEach = isOfOne(weighed, qty, unit === "bunch" ? undefined : food.each);
  // Vegetables vary too much to guess that a weight is of one.
  const isGuess = isEach && !weighed.isEach && food.aisle === "Produce";
  if (isEach === undefined || isGuess) return undefined;
  return weightOfEach(baseOf(weighed.quantities[0]) / (isEach ? 1 : qty));
}

/** "2 cans (14 oz)" hold that each. "2 cans (about 4 cups)" and "½ can (7 oz)" may mean either. */
function isOfOnePack(restatement, count, ownMeasure) {
  const usual = ownMeasure?.unit && baseOf({ qty: ownMeasure.times, unit: ownMeasure.unit });
  const isLabelSize = !usual && count > 1 && !restatement.quantities[0].isRough;
  return isOfOne(restatement, count, usual) ?? (isLabelSize || undefined);
}

function questionAbout(word, food) {
  if (!word)
    return `Give a unit for ${food.name}. If it is counted, give it a 'plural' in the food table.`;
  if (word.kind === "pack") {
    return `'${word.typed}' comes in many sizes. Give one: '1 (14 oz) ${word.word}', or '1 (400 g) ${word.word}'.`;
  }
  return `'${word.typed}' cannot be scaled or bought. How much ${food.name} is it, in cups, tbsp, oz or g? Or give no amount, and a note such as 'to taste'.`;
}

/** Cans, handfuls and joints of meat are as much as the size that the line gives for them. */
function bySize(count, word, restatements, food) {
  // "3 (14 oz) cans (42 oz)" gives both the size of one and the total.
  const ofEach = restatements.filter(({ isEach }) => isEach);
  const sized = (ofEach.length > 0 ? ofEach : restatements).filter((each) => each.quantities[0]);
  if (sized.length === 0) return { problem: questionAbout(word, food) };
  const isEach =
    word?.kind === "pack"
      ? isOfOnePack(sized[0], count, measureOf(food, word.word))
      : sized[0].isEach;
  if (isEach === undefined) {
    return { problem: `'${sized[0].clause}' can be read two ways. Add 'each' or 'in total'.` };
  }
  const sizes = sized.flatMap(({ quantities }) => quantities);
  const total = bothSystems(times(isEach ? count : 1, sizes), food);
  const isInPieces = !word && count > 1 && food.aisle === "Meat & Seafood";
  return { ...total, note: isInPieces && sizeNote(restatements, { qty: count }, food) };
}

function counted(count, word, { restatements, totals, food }) {
  const measure = measureOf(food, word?.word);
  // "1 (½ pint) raspberries" counts a pack that it does not name.
  const isOfPack = ({ isEach, quantities: [size] }) =>
    isEach && size && baseOf(size) > LEAST_PIECES_IN_A_PACK * food.each;
  const hasOwnSize = word
    ? word.kind === "pack" && restatements.length > 0
    : restatements.some(isOfPack);
  // An inch is only a rough guide to an amount that the author also gives.
  if (word?.word === "inch" && totals.length > 0) return bothSystems(totals, food);
  if (!measure || hasOwnSize) return bySize(count, word, restatements, food);
  const amount = { qty: count * measure.times, unit: measure.unit };
  if (isCounted(amount.unit)) return { ...amount, note: sizeNote(restatements, amount, food) };
  const qty = roundTo(amount.qty, 0.25) || amount.qty;
  return bothSystems([{ ...amount, qty, figures: [] }, ...totals], food);
}

/**
 * Gives `{qty, unit, metric?, note?, unitWord?}`, or `{problem}`. `words` are the LineWords that are no part of
 * the food's name. With a `metric` figure, the US amount may be left to be worked out.
 */
export function lineAmount({ quantities, words, restatements, food }) {
  const [first] = quantities;
  const totals = restatements.filter(({ isEach }) => !isEach).flatMap((each) => each.quantities);
  if (first?.unit && first.unit !== "inch") {
    const sizes = restatements.filter(({ isEach }) => isEach);
    return { ...bothSystems([...quantities, ...totals], food), note: sizeNote(sizes, first, food) };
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
  const isTrace = !vague && ofKind(words, "trace").length > 0;
  // "Small bunch of chives" is one bunch.
  const count = first?.qty ?? (vague || (word && !isPlural(word)) ? 1 : null);
  if (isTrace || count === null) return totals.length > 0 ? bothSystems(totals, food) : NO_AMOUNT;
  return { ...counted(count, word, { restatements, totals, food }), unitWord: word };
}
