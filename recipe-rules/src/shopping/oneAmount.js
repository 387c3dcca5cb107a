// Several lines of one food as a single amount: 1 tbsp and 6 tsp are 3 tbsp.
import { totalsByUnit } from "../amounts.js";
import { groupBy, sortedBy } from "../collections.js";
import { kindOf, totalIn } from "../conversion.js";
import { isCounted, placeOfUnit, unitFacts } from "../units.js";

// A converted sum takes the largest unit in which it comes close to a whole number of these steps.
const STEPS = new Map([
  ...Object.entries({ cup: 1 / 4, tbsp: 1 / 2, tsp: 1 / 8, lb: 1 / 4, oz: 1 / 4, bunch: 1 / 4 }),
  [null, 1 / 4],
]);
const CLOSE = 1.04;
// A bunch and two sprigs are still a bunch.
const SLIVER = 0.05;
// Thirds do not add up exactly in binary.
const NOISE = 1e-6;

export const roundUp = (qty, step = 1) => Math.max(1, Math.ceil(qty / step - NOISE)) * step;

/** The `{qty, unit}` that a cook of `system` reads in an amount. */
export const measureIn = ({ qty, unitUS, qtyMetric, unitMetric }, system) =>
  qtyMetric !== null && (system === "metric" || qty === null)
    ? { qty: qtyMetric, unit: unitMetric }
    : { qty, unit: unitUS };

const lacksMetric = ({ qty, unitUS, qtyMetric }) =>
  qty !== null && qtyMetric === null && !isCounted(unitUS);

function leadingUnit(measures) {
  const first = (matches) => measures.find(({ unit }) => matches(unit));
  const leader =
    first((unit) => kindOf(unit) === "weight") ??
    first(isCounted) ??
    first((unit) => unitFacts(unit).metric);
  return (leader ?? measures[0]).unit;
}

function tidySum(measures, unit, food) {
  const total = totalIn(measures, unit, food);
  if (total === null) return null;
  const { metric, smaller } = unitFacts(unit);
  const qty = metric
    ? total
    : roundUp(unit === "bunch" ? total * (1 - SLIVER) : total, STEPS.get(unit));
  if (smaller && qty > total * CLOSE) return tidySum(measures, smaller.unit, food);
  return { qty, unit, exactQty: total };
}

/** The totals as one amount, or null. It stays in US units if one of them has no metric value. */
function joined(totals, food, system) {
  const shownIn = totals.some(lacksMetric) ? "us" : system;
  const measures = totals.map((total) => measureIn(total, shownIn));
  const sum = tidySum(measures, leadingUnit(measures), food);
  if (!sum) return null;
  const [qtyMetric, unitMetric] = shownIn === "metric" ? [sum.qty, sum.unit] : [null, null];
  return { qty: sum.qty, unitUS: sum.unit, qtyMetric, unitMetric, exactQty: sum.exactQty };
}

/** With a cup weight at hand, spoons are converted by it, not by a line's rounded grams. */
function totalsOf(lines, food, system) {
  if (system === "us" || !food?.gramsPerCup) return totalsByUnit(lines, system);
  const byUnit = groupBy(lines, (line) => measureIn(line, system).unit);
  return sortedBy([...byUnit], ([unit]) => placeOfUnit(unit)).flatMap(([, alike]) =>
    totalsByUnit(alike, system),
  );
}

/**
 * The sum of a food's lines, as a list of one amount. Equal units are summed as they are. A
 * converted sum is rounded up from its `exactQty`. Parts that the food's weights cannot convert
 * stand side by side.
 */
export function sumOf(lines, food, system) {
  const sets = [];
  const staysUS = system === "metric" && lines.some(lacksMetric);
  for (const total of totalsOf(lines, food, staysUS ? "us" : system)) {
    const set = sets.find((others) => joined([...others, total], food, system));
    if (set) set.push(total);
    else sets.push([total]);
  }
  return sets.map((set) => (set.length === 1 ? set[0] : joined(set, food, system)));
}
