// An amount is {qty, unitUS, qtyMetric, unitMetric}, as on an ingredient. Amounts are scaled and
// summed unrounded; rounding happens once, in showAmount.
import BigNumber from "bignumber.js";
import { isCounted, unitFacts } from "./units.js";

const EIGHTHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"];
const EIGHTH = 0.125;
// JSON cannot hold a third. Cutting the stray digits off lets thirds add up to wholes and ties.
const TRUSTED_DECIMALS = 9;

const exact = (number) => new BigNumber(String(number));
const trusted = (value) => value.decimalPlaces(TRUSTED_DECIMALS, BigNumber.ROUND_HALF_UP);
const roundTo = (value, step) =>
  trusted(value).div(step).integerValue(BigNumber.ROUND_HALF_UP).times(step).toNumber();
const total = (numbers) => BigNumber.sum(...numbers.map(exact));

/** The amount times `servings / baseServings`. */
export function scaleAmount({ qty, unitUS, qtyMetric, unitMetric }, servings, baseServings) {
  const scale = (number) =>
    number === null || servings === baseServings
      ? number
      : exact(number).times(exact(servings)).div(exact(baseServings)).toNumber();
  return { qty: scale(qty), unitUS, qtyMetric: scale(qtyMetric), unitMetric };
}

/** Sums amounts of one US unit. The sum has a metric value only if every part has a like one. */
export function sumAmounts(amounts) {
  const [{ qty, unitUS, qtyMetric, unitMetric }] = amounts;
  if (amounts.length === 1) return { qty, unitUS, qtyMetric, unitMetric };
  const hasMetric = amounts.every(
    (amount) => amount.qtyMetric !== null && amount.unitMetric === unitMetric,
  );
  return {
    qty: total(amounts.map((amount) => amount.qty)).toNumber(),
    unitUS,
    qtyMetric: hasMetric ? total(amounts.map((amount) => amount.qtyMetric)).toNumber() : null,
    unitMetric: hasMetric ? unitMetric : null,
  };
}

/** What is left of `needed` after the amounts in `had` (all of its unit), or null for nothing. */
export function shortfall(needed, had) {
  if (had.length === 0) return needed;
  if (needed.qty === null) return null;
  const missing = exact(needed.qty).minus(total(had.map((amount) => amount.qty)));
  return trusted(missing).gt(0) ? scaleAmount(needed, missing.toNumber(), needed.qty) : null;
}

function fractionText(number) {
  const whole = Math.floor(number);
  return [whole, EIGHTHS[(number - whole) / EIGHTH]].filter(Boolean).join(" ");
}

function measureText(number, unit) {
  const word = number >= 2 ? (unitFacts(unit).plural ?? unit) : unit;
  return [fractionText(number), word].filter(Boolean).join(" ");
}

function equivalentText(number, unit) {
  const isQuarters = ({ per }) => Number.isInteger((number * 4) / per);
  const tidier = unitFacts(unit).tidier?.find((each) => number >= each.from && isQuarters(each));
  return tidier ? ` (${measureText(number / tidier.per, tidier.unit)})` : "";
}

function showMeasure(value, unit) {
  const { metric, smaller } = unitFacts(unit);
  const isTiny = trusted(value).lt(metric ? 0.5 : EIGHTH);
  if (smaller && (metric || isTiny)) return showMeasure(value.times(smaller.per), smaller.unit);
  if (isTiny) {
    const text = unit === "tsp" ? "a pinch" : `less than ${measureText(metric ? 1 : EIGHTH, unit)}`;
    return { text, qty: null, unit };
  }
  const metricStep = trusted(value).lt(100) ? 1 : 5;
  const qty = roundTo(value, metric ? metricStep : EIGHTH);
  return { text: measureText(qty, unit) + equivalentText(qty, unit), qty, unit };
}

/**
 * The amount as a cook reads it in `system` ("us" or "metric"): its `text`, and the rounded `qty`
 * and `unit` that the text states. `qty` is null where the text states no number.
 */
export function showAmount({ qty, unitUS, qtyMetric, unitMetric }, system) {
  if (qtyMetric !== null && (system === "metric" || qty === null)) {
    return showMeasure(exact(qtyMetric), unitMetric);
  }
  if (qty === null) return { text: "", qty: null, unit: null };
  const shown = showMeasure(exact(qty), unitUS);
  return system === "metric" && unitUS !== null ? { ...shown, text: `${shown.text} (US)` } : shown;
}

/** The food's name as it follows the amount: "1 onion", "1 ½ onions", "1 lb carrots". */
export function nameAfterAmount({ name, plural }, { qty, unitUS }) {
  const isOneOrLess = qty !== null && unitUS === null && roundTo(exact(qty), EIGHTH) <= 1;
  return isOneOrLess ? name : (plural ?? name);
}

/** How many whole pieces cover a fractional count, or null when the amount can be bought as is. */
export function piecesToBuy({ qty, unitUS }) {
  if (qty === null || !isCounted(unitUS)) return null;
  const count = trusted(exact(qty));
  return count.isInteger() ? null : count.integerValue(BigNumber.ROUND_CEIL).toNumber();
}
