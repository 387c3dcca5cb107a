// Turns what meals need of one food into what to pick up in the shop.
import { showAmount } from "../amounts.js";
import { amountText } from "../amountText.js";
import { groupBy } from "../collections.js";
import { kindOf, totalIn, withTrimmings } from "../conversion.js";
import { isCounted, unitFacts } from "../units.js";
import { kitchenText, tidierMeasure } from "./kitchenText.js";
import { lastWordOf } from "./product.js";
import { measureIn, roundUp, sumOf } from "./oneAmount.js";
import { varietyOf } from "./shopWords.js";

/**
 * @typedef {object} Purchase
 * @property {string} text "2 cans", "1 ¼ lb", "6". Empty when no line has an amount.
 * @property {string} inline For a sentence, where nothing stands beneath: "1 cup" for "16 tbsp".
 * @property {?string} need What the meals use, or a tidier measure, where that says more.
 * @property {?{qty: number, unit: ?string, used: number}} bought Null if `text` is the need alone.
 */

export const SMALLEST_SHARE_OF_NEED = 0.95;
const WEIGHT_STEPS = { us: { unit: "lb", step: 1 / 4 }, metric: { unit: "g", step: 50 } };
// Nobody counts out almonds in a shop.
const LIGHTEST_COUNTED_GRAMS = 30;

const isMeasured = ({ qty, qtyMetric }) => qty !== null || qtyMetric !== null;
const isWhole = ({ foodId, product }) => foodId === product.foodId;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

export const soldIn = (product, system) =>
  (system === "metric" && product.soldMetric) || product.sold;

/** A carton is not the same size in both systems, so the shopper's own comes first. */
const productIn = (product, system) =>
  soldIn(product, system) === product.sold
    ? product
    : { ...product, sold: product.soldMetric, soldMetric: product.sold };

/** Within one meal, the same lemon gives both zest and juice. */
function piecesFor(parts) {
  const piecesOf = (alike) => sum(alike.map(({ qty, part }) => qty / part.perPiece));
  const mostOf = (own) => Math.max(...groupsOf(own, ({ part }) => part.name).map(piecesOf));
  return sum(groupsOf(parts, ({ mealId }) => mealId).map(mostOf));
}

function measureAsBought(need, system) {
  const { qty, unit } = measureIn(need, system);
  const isWeighedCup = kindOf(need.unitUS) === "volume" && kindOf(unit) === "weight";
  return { qty: isWeighedCup ? withTrimmings(qty, need.product) : qty, unit };
}

function measuresOf(needs, system) {
  const parts = needs.filter(({ part }) => part);
  const wholes = needs.filter(({ part }) => !part).map((need) => measureAsBought(need, system));
  return parts.length > 0 ? [...wholes, { qty: piecesFor(parts), unit: null }] : wholes;
}

/** How many of `unit` the needs use, as bought. Null if their product cannot tell. */
export const usedIn = (needs, unit, system) =>
  totalIn(measuresOf(needs.filter(isMeasured), system), unit, productIn(needs[0].product, system));

function byWeight(measures, product, system) {
  const { unit, step } = WEIGHT_STEPS[system];
  const used = totalIn(measures, unit, product);
  return used && { qty: roundUp(used, step), unit, used };
}

/** A pack may be a little short, but not of what the recipes count in that very unit. */
function byCount(measures, unit, product) {
  const used = totalIn(measures, unit, product);
  if (!used) return null;
  const counted = sum(measures.filter((each) => each.unit === unit).map(({ qty }) => qty));
  const isEnough = Math.floor(used) >= Math.max(counted, used * SMALLEST_SHARE_OF_NEED);
  return { qty: isEnough ? Math.floor(used) : roundUp(used), unit, used };
}

/** A function that rounds any of these needs up to what shops sell. Null if they are not rounded. */
function roundingFor(needs, system) {
  const [{ qty, unitUS }] = needs;
  const product = productIn(needs[0].product, system);
  const { sold } = product;
  if (!sold) {
    const isCount = qty !== null && needs.every((need) => isCounted(need.unitUS));
    return isCount && !product.staple
      ? (some) => byCount(measuresOf(some, "us"), unitUS, product)
      : null;
  }
  const countedIn = (unit) => (some) => byCount(measuresOf(some, system), unit, product);
  if (sold.as !== "weight") return countedIn(sold.as === "piece" ? null : sold.as);
  const isCountedOut =
    measuresOf(needs, system).every(({ unit }) => unit === null) &&
    (product.gramsEach ?? Infinity) >= LIGHTEST_COUNTED_GRAMS;
  return isCountedOut
    ? countedIn(null)
    : (some) => byWeight(measuresOf(some, system), product, system);
}

/** The `bought` of a Purchase alone, for those who need no words. */
export function boughtFor(allNeeds, system) {
  const needs = allNeeds.filter(isMeasured);
  const round = needs.length > 0 ? roundingFor(needs, system) : null;
  const together = round?.(needs);
  if (!together) return null;
  // One bottle cannot be both Merlot and Rioja. Needs that take any wine use up what is left.
  const apart = groupsOf(needs.filter(varietyOf), varietyOf).map((own) => round(own).qty);
  return { ...together, qty: Math.max(together.qty, sum(apart)) };
}

/** "2 cans", "1 ¼ lb", "2.6 kg". */
export function boughtText({ qty, unit }) {
  if (unit === "g" && qty >= 1000) return `${qty / 1000} kg`;
  const isPack = !kindOf(unit) && !unitFacts(unit).plural;
  return amountText(qty, isPack && qty > 1 ? `${unit}s` : unit);
}

const textOf = (amounts, system) =>
  amounts.map((amount) => showAmount(amount, system).text).join(" + ");

const kitchenTextOf = (amounts, system) =>
  amounts.map((amount) => kitchenText(amount, system)).join(" + ");

/** "6 tbsp juice", "2 yolks". */
function namedText(amounts, { name, plural }, system) {
  const noun = lastWordOf(amounts[0].qty > 1 ? (plural ?? name) : name);
  return `${kitchenTextOf(amounts, system)} ${noun}`;
}

function needText(needs, bought, system) {
  const [{ product }] = needs;
  const amounts = sumOf(needs.filter(isWhole), product, system);
  const text = kitchenTextOf(amounts, system);
  const parts = groupsOf(
    needs.filter((need) => !isWhole(need)),
    ({ foodId }) => foodId,
  ).map((lines) => namedText(sumOf(lines, {}, system), lines[0], system));
  if (parts.length > 0) {
    const whole = amounts.at(-1)?.unitUS === null ? `${text} whole` : text;
    return [whole, ...parts].filter(Boolean).join(" + ");
  }
  const measures = amounts.map((amount) => measureIn(amount, system));
  const isAllOfIt = Math.abs(totalIn(measures, bought.unit, {}) / bought.qty - 1) < 0.001;
  if (isAllOfIt || text === boughtText(bought)) return null;
  const { unit } = showAmount(amounts[0], system);
  return unit === null && bought.unit !== null ? namedText(amounts, product, system) : text;
}

function needAlone(needs, system) {
  const amounts = sumOf(needs, needs[0]?.product, system);
  const inWholes = (amount) =>
    amount.qty !== null && isCounted(amount.unitUS)
      ? { qty: roundUp(amount.qty), unitUS: amount.unitUS, qtyMetric: null }
      : amount;
  const wholes = amounts.map(inWholes);
  const text = textOf(wholes, system);
  const tidier = amounts
    .map((amount) => tidierMeasure(amount, system) ?? showAmount(amount, system).text)
    .join(" + ");
  const need = tidier === text ? null : tidier;
  return { text, inline: kitchenTextOf(wholes, system), need, bought: null };
}

/**
 * The Purchase that covers `needs` in the shops of `system`. Each need is an ingredient line with
 * the `product` and `part` that productFor gives, and a `mealId`. All have the same product.
 */
export function purchaseOf(allNeeds, system) {
  const needs = allNeeds.filter(isMeasured);
  const bought = boughtFor(needs, system);
  if (!bought) return needAlone(needs, system);
  const text = boughtText(bought);
  return { text, inline: text, need: needText(needs, bought, system), bought };
}
