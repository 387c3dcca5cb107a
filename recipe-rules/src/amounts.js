// An amount is {qty, unitUS, qtyMetric, unitMetric}, as on an ingredient. Amounts are scaled and
// summed unrounded; rounding happens once, in showAmount.
import BigNumber from "bignumber.js";
import { isCounted, placeOfUnit, unitFacts } from "./units.js";

const EIGHTHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"];
const EIGHTH = 0.125;
const PINCH = "a pinch";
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
function sumUS(amounts) {
  const [{ unitUS, unitMetric }] = amounts;
  const hasMetric = amounts.every(
    (amount) => amount.qtyMetric !== null && amount.unitMetric === unitMetric,
  );
  const metric = hasMetric ? sumMetric(amounts) : { qtyMetric: null, unitMetric: null };
  return { ...metric, qty: total(amounts.map((amount) => amount.qty)).toNumber(), unitUS };
}

function sumMetric(amounts) {
  const qtyMetric = total(amounts.map((amount) => amount.qtyMetric)).toNumber();
  return { qty: null, unitUS: null, qtyMetric, unitMetric: amounts[0].unitMetric };
}

function sumEachUnit(amounts, unitField, sum) {
  return [...new Set(amounts.map((amount) => amount[unitField]))]
    .map((unit) => amounts.filter((amount) => amount[unitField] === unit))
    .map((alike) => (alike.length === 1 ? alike[0] : sum(alike)));
}

/**
 * The totals of one food's amounts, one for each unit that `system` shows: larger units first, a
 * bare count last. Different units are never added or converted; "to taste" adds nothing.
 */
export function totalsByUnit(amounts, system) {
  const withUS = amounts.filter(({ qty }) => qty !== null);
  const metricOnly = amounts.filter(({ qty, qtyMetric }) => qty === null && qtyMetric !== null);
  const totals = sumEachUnit(withUS, "unitUS", sumUS).sort(
    (a, b) => placeOfUnit(a.unitUS) - placeOfUnit(b.unitUS),
  );
  const showsMetric = (amount) => system === "metric" && amount.qtyMetric !== null;
  return [
    ...sumEachUnit([...totals.filter(showsMetric), ...metricOnly], "unitMetric", sumMetric),
    ...totals.filter((amount) => !showsMetric(amount)),
  ];
}

/**
 * Sets the amounts in `had` against `needed`, all of one unit: what is still `missing` (null for
 * nothing), and the amounts `left` over.
 */
export function shortfall(needed, had) {
  const field = needed.qty === null ? "qtyMetric" : "qty";
  if (needed[field] === null) return { missing: had.length > 0 ? null : needed, left: had };

  const gap = exact(needed[field]).minus(total([0, ...had.map((amount) => amount[field] ?? 0)]));
  if (trusted(gap).isZero()) return { missing: null, left: [] };
  const rest = scaleAmount(needed, gap.abs().toNumber(), needed[field]);
  return gap.gt(0) ? { missing: rest, left: [] } : { missing: null, left: [rest] };
}

/** A whole number of eighths as a cook writes it: "1 ½". */
export function fractionText(number) {
  const whole = Math.floor(number);
  return [whole, EIGHTHS[(number - whole) / EIGHTH]].filter(Boolean).join(" ");
}

function measureText(number, unit) {
  const word = number >= 2 ? (unitFacts(unit).plural ?? unit) : unit;
  return [fractionText(number), word].filter(Boolean).join(" ");
}

function equivalentText(number, unit) {
  const fits = ({ per, from, step }) => number >= from && number % (per * step) === 0;
  const tidier = unitFacts(unit).tidier?.find(fits);
  return tidier ? ` (${measureText(number / tidier.per, tidier.unit)})` : "";
}

function showMeasure(value, unit) {
  const { metric, smaller } = unitFacts(unit);
  const isTiny = trusted(value).lt(metric ? 0.5 : EIGHTH);
  if (smaller && (metric || isTiny)) return showMeasure(value.times(smaller.per), smaller.unit);
  if (isTiny) {
    const text = unit === "tsp" ? PINCH : `less than ${measureText(metric ? 1 : EIGHTH, unit)}`;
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
  const isUSMeasure = !isCounted(unitUS) && shown.text !== PINCH;
  return system === "metric" && isUSMeasure ? { ...shown, text: `${shown.text} (US)` } : shown;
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
