// An amount is {qty, unitUS, qtyMetric, unitMetric}, as on an ingredient. Amounts are scaled and
// summed unrounded; rounding happens once, in showAmount.
import BigNumber from "bignumber.js";
import { amountText } from "./amountText.js";
import { kitchenMeasure } from "./kitchenMeasure.js";
import { isCounted, placeOfUnit, unitFacts } from "./units.js";

export const US_MARK = "(US)";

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

/**
 * Sums amounts of one US unit. The sum has a metric value only if every part has one. Parts that
 * stay spoons in metric join those given in g or ml at the same rate.
 */
function sumUS(amounts) {
  const totalUS = (parts) => total(parts.map((part) => part.qty)).toNumber();
  const [{ unitUS }] = amounts;
  const sum = { qty: totalUS(amounts), unitUS, qtyMetric: null, unitMetric: null };
  if (amounts.some(({ qtyMetric }) => qtyMetric === null)) return sum;

  const converted = amounts.filter(({ unitMetric }) => unitMetric !== unitUS);
  const known = converted.length > 0 ? converted : amounts;
  if (known.some(({ unitMetric }) => unitMetric !== known[0].unitMetric)) return sum;
  const { qtyMetric, unitMetric } = scaleAmount(sumMetric(known), sum.qty, totalUS(known));
  return { ...sum, qtyMetric, unitMetric };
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

function showIn(system, value, unit) {
  const { metric, smaller } = unitFacts(unit);
  const isTiny = trusted(value).lt(metric ? 0.5 : EIGHTH);
  if (smaller && (metric || isTiny)) return showIn(system, value.times(smaller.per), smaller.unit);
  if (isTiny) {
    const text = unit === "tsp" ? PINCH : `less than ${amountText(metric ? 1 : EIGHTH, unit)}`;
    return { text, measure: null, qty: null, unit };
  }
  const exactQty = trusted(value).toNumber();
  const metricStep = exactQty < 100 ? 1 : 5;
  const qty = roundTo(value, metric ? metricStep : EIGHTH);
  const measure = kitchenMeasure({ qty, exactQty, unit }, system);
  return { text: amountText(qty, unit), measure, qty, unit };
}

/**
 * The amount as a cook reads it in `system` ("us" or "metric"): its `text`, a kitchen `measure`
 * where that needs one, and the rounded `qty` and `unit` that the text states. `qty` is null where
 * the text states no number.
 */
export function showAmount({ qty, unitUS, qtyMetric, unitMetric }, system) {
  if (qtyMetric !== null && (system === "metric" || qty === null)) {
    return showIn("metric", exact(qtyMetric), unitMetric);
  }
  if (qty === null) return { text: "", measure: null, qty: null, unit: null };
  const shown = showIn("us", exact(qty), unitUS);
  const isUSMeasure = !isCounted(unitUS) && shown.text !== PINCH;
  return system === "metric" && isUSMeasure
    ? { ...shown, text: `${shown.text} ${US_MARK}` }
    : shown;
}

/** The food's name as it follows the amount: "1 onion", "1 ½ onions", "1 lb carrots". */
export function nameAfterAmount({ name, plural }, { qty, unitUS }) {
  const isOneOrLess = qty !== null && unitUS === null && roundTo(exact(qty), EIGHTH) <= 1;
  return isOneOrLess ? name : (plural ?? name);
}

/** A line's `note` or `buyingNote`, as it is worded for `system`. */
export const noteIn = (line, field, system) =>
  (system === "metric" && line[`${field}Metric`]) || line[field] || null;
