// What one piece of a food weighs, by its line and by the food table.
import { convert } from "@arrowroot/recipe-rules/conversion";
import { baseOf, isWeight } from "../../amounts/metricAmount.js";
import { sellingFactsOf } from "../../foods/selling.js";
import { isMeat, isProduce } from "../words/foodTests.js";
import { rangeOfEach, weightOfEach } from "./pieceNotes.js";

const CLEARLY_NEARER = 1.5;
const FAR_NEARER = 3;
const FAR_OFF = { ratio: 2, gramsInAll: 25 };
const READY_SIZE_NOTE = /^[^/]* (oz|lb) each$/;

// A head is bought for its good leaves, which are about half of its weight.
const shareUsed = (unit, food) => (unit === "leaf" && food.sold?.as === "head" ? 0.5 : 1);

/** The grams of one usual slice, head or piece of the food, if the table can tell. */
export const usualGrams = (unit, food) =>
  convert({ qty: shareUsed(unit, food), unit }, "g", sellingFactsOf(food)) ?? undefined;

export const ratioOf = (a, b) => Math.max(a / b, b / a);

export const isFarApart = (a, b) => ratioOf(a, b) > FAR_OFF.ratio;

export const isFar = (a, b, count) =>
  isFarApart(a, b) && Math.abs(a - b) * count > FAR_OFF.gramsInAll;

/** "4 fillets (6 oz)" weigh that each, and "4 fillets (1 ½ lb)" together. Undefined if unsure. */
export function isOfOne({ isEach, isTotal, quantities: [size] }, count, usual) {
  if (isEach || isTotal || count === 1) return isEach;
  const [asOne, asAll] = [baseOf(size), baseOf(size) / count].map((each) => ratioOf(each, usual));
  return ratioOf(asOne, asAll) > CLEARLY_NEARER ? asOne < asAll : undefined;
}

export const eachOrTotalQuestion = ({ clause }) =>
  `'${clause}' can be read two ways. Add 'each' or 'in total'.`;

/**
 * What a line's own weight says of its `qty` pieces: its `quantities`, whether it `isEach`, a `note`
 * that holds at every size, and whether it `isFarOff` the table's. Or a `problem`, or nothing.
 */
export function statedWeight(restatements, { qty, unit = null, gramsEach: likely }, food) {
  const [weighed, ...others] = restatements
    .map((each) => ({ ...each, quantities: each.quantities.filter(({ unit }) => isWeight(unit)) }))
    .filter(({ quantities, isYield }) => quantities.length > 0 && !isYield);
  if (!weighed) return {};
  const { clause, quantities } = weighed;
  const usual = usualGrams(unit, food);
  const stated = baseOf(quantities[0]);
  const rival = others.find(
    (each) => each.isEach === weighed.isEach && isFarApart(baseOf(each.quantities[0]), stated),
  );
  if (rival)
    return {
      problem: `'${clause}' and '${rival.clause}' are not the same weight. Which is right?`,
    };
  // "½ salmon (1 lb)" may weigh the half or the whole.
  const isEach = isOfOne(weighed, qty, qty < 1 ? undefined : usual);
  // Vegetables vary too much to guess that a weight is of one.
  if (isEach === undefined || (isEach && !weighed.isEach && isProduce(food))) {
    const readings = isMeat(food) ? [stated / qty, stated] : [stated / qty];
    const isWorthAsking = readings.some((each) => isFar(each, likely ?? usual, qty));
    return isWorthAsking ? { problem: eachOrTotalQuestion(weighed) } : { gramsEach: stated / qty };
  }
  const grams = stated / (isEach ? 1 : qty);
  // "6 (1 kg) carrots" has the weight where that of one would stand.
  const fitsTotal = ratioOf(grams, usual) > FAR_NEARER * ratioOf(grams / qty, usual);
  if (weighed.isEach && qty > 1 && fitsTotal) {
    return { problem: `'${clause}' is very heavy for one ${food.name}. Give the total weight.` };
  }
  const range = (isEach || qty === 1) && rangeOfEach(quantities[0]);
  const note = READY_SIZE_NOTE.test(clause) ? clause : range || weightOfEach(grams);
  return { quantities, isEach, note, gramsEach: grams, isFarOff: isFar(grams, usual, qty) };
}
