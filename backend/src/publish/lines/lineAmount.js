// How much of its food a line asks for, from its figures, its words and what restates them.
import { amountText } from "@arrowroot/recipe-rules/amountText";
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { BASE_SIZES, isWeight } from "../amounts/metricAmount.js";
import { bothSystems } from "./bothSystems.js";
import { isPlural, ofKind } from "./lineWords.js";
import { measureOf } from "./ownMeasures.js";

const NO_AMOUNT = { qty: null, unit: null };
const READY_SIZE_NOTE = /^[^/]* (oz|lb) each$/;
const LEAST_OUNCES_WORTH_A_NOTE = 2;

const times = (count, quantities) => quantities.map((each) => ({ ...each, qty: each.qty * count }));

/** "4 fillets (6 oz)" weigh that each, and "4 fillets (1 ½ lb)" together. */
function gramsOfOne({ isEach, isTotal }, grams, count, usual) {
  if (isEach || isTotal || count === 1) return isEach ? grams : grams / count;
  const oddness = (each) => Math.abs(Math.log(each / usual));
  return usual && (oddness(grams) < oddness(grams / count) ? grams : grams / count);
}

/** The weight of one piece, which holds at every size. */
function sizeNote(restatements, { qty, unit }, food) {
  const weighed = restatements.find(({ quantities }) => isWeight(quantities[0]?.unit));
  if (!weighed) return undefined;
  if (READY_SIZE_NOTE.test(weighed.clause)) return weighed.clause;
  const [weight] = weighed.quantities;
  const usual = unit === "bunch" ? undefined : food.each;
  const ounces =
    gramsOfOne(weighed, weight.qty * BASE_SIZES[weight.unit], qty, usual) / BASE_SIZES.oz;
  if (!(ounces >= LEAST_OUNCES_WORTH_A_NOTE)) return undefined;
  const size = ounces < 15.5 ? [Math.round(ounces), "oz"] : [roundTo(ounces / 16, 0.25), "lb"];
  return `about ${amountText(...size)} each`;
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
  const isOfOne = ({ isEach, isTotal }) => isEach || (word?.kind === "pack" && !isTotal);
  // "3 (14 oz) cans (42 oz)" gives both the size of one and the total.
  const ofEach = restatements.filter(({ isEach }) => isEach);
  const sizes = (ofEach.length > 0 ? ofEach : restatements).flatMap(({ quantities }) => quantities);
  if (sizes.length === 0) return { problem: questionAbout(word, food) };
  const total = bothSystems(times(restatements.some(isOfOne) ? count : 1, sizes), food);
  const isInPieces = !word && count > 1 && food.aisle === "Meat & Seafood";
  return { ...total, note: isInPieces && sizeNote(restatements, { qty: count }, food) };
}

function counted(count, word, { restatements, totals, food }) {
  const measure = measureOf(food, word?.word);
  const hasOwnSize = word?.kind === "pack" && restatements.length > 0;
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
