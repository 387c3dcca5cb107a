// The app rounds US amounts to ⅛. A line is published in a unit in which that keeps it true.
import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { unitFacts } from "@arrowroot/recipe-rules/units";
import { both, either, isHerb, isLeafy, isProduce, named, not } from "../lines/words/foodTests.js";
import { amountOf, BASE_SIZES, isWeight, ML_PER_CUP } from "./metricAmount.js";
import { faultAtSize, isNear, MOST_ROUNDING_ERROR } from "./sizeFaults.js";

// In a unit that the author did not choose: ⅓ cup is 16 tsp, and not quite 5 ⅜ tbsp.
const MOST_ERROR_AS_WRITTEN = 0.0025;
const MOST_SPOONED_GRAMS = 25;

/** The US amounts that a metric one may become, as `[unit, step, least]`, the roundest first. */
const US_STEPS = [
  ["lb", 1 / 4, 1],
  ["oz", 1, 1],
  ["oz", 1 / 4, 0],
  ["oz", 1 / 8, 0],
  ["cup", 1 / 4, 1 / 4],
  ["tbsp", 1, 1],
  ["tsp", 1, 1],
  ["tsp", 1 / 4, 0],
  ["tsp", 1 / 8, 0],
];

const isBulky = either(both(isProduce, isLeafy, not(isHerb)), named(/mushrooms?$|^dried .*chili$/));

const isLoose = (food) =>
  !isBulky(food) &&
  ((!food.plural && !food.forms.includes("cured")) ||
    ["Spices", "Nuts & Seeds"].includes(food.aisle));

/** A US cook spoons or pours what is liquid or slight, even where the author weighed it. */
function fromMetric({ metric, food }) {
  const isSpooned = food.cup && (food.liquid || (metric.qty < MOST_SPOONED_GRAMS && isLoose(food)));
  const isWeighed = isWeight(metric.unit) && !isSpooned;
  const base =
    isWeight(metric.unit) && isSpooned ? (metric.qty / food.cup) * ML_PER_CUP : metric.qty;
  const ways = US_STEPS.filter(([unit]) => isWeight(unit) === isWeighed).map(
    ([unit, step, least]) => {
      const exact = base / BASE_SIZES[unit];
      const qty = Math.max(step, roundTo(exact, step));
      return { qty, unit, isFit: qty >= least && isNear(qty, exact, MOST_ROUNDING_ERROR) };
    },
  );
  return ways.filter(({ isFit }, index) => isFit || index === ways.length - 1);
}

function inSmallerUnits({ qty, unit }) {
  const { smaller } = unitFacts(unit);
  if (!smaller) return [];
  const exact = qty * smaller.per;
  const next = { qty: Number(exact.toFixed(9)), unit: smaller.unit };
  const further = inSmallerUnits({ ...next, qty: exact });
  const isExact = isNear(roundTo(next.qty, 1 / 8), next.qty, MOST_ERROR_AS_WRITTEN);
  return isExact || further.length === 0 ? [next, ...further] : further;
}

/** "1 ⅓ cups" would show as 1 ⅜, so it is 64 tsp. What no unit shows exactly stays in its own. */
function inOwnUnits(line) {
  const ways = [line, ...inSmallerUnits(line)];
  return sortedBy(ways, ({ qty }) => Number(!Number.isInteger(qty * 8)));
}

/** The line with the first US amount that shows truly at every size, or else as it was typed. */
export function withShownAmount(line, { serves = 1, sizes = [serves] }) {
  if (line.qty === null && !line.metric) return line;
  const ways = [
    ...(line.qty === null ? [] : inOwnUnits(line)),
    ...(line.metric ? fromMetric(line) : []),
  ];
  const isTrue = (way) => sizes.every((size) => !faultAtSize({ ...line, ...way }, size, serves));
  const { qty, unit } = ways.find(isTrue) ?? ways[0];
  if (unit === line.unit && qty === line.qty) return line;
  if (line.metric) return { ...line, qty, unit };
  // A metric cook still measures ⅓ cup in a jug or on a scale, not as 16 teaspoons.
  const { qtyMetric, unitMetric } = amountOf(line);
  const isConverted = qtyMetric !== null && unitMetric !== line.unit;
  return {
    ...line,
    qty,
    unit,
    metric: isConverted ? { qty: Math.round(qtyMetric) || qtyMetric, unit: unitMetric } : undefined,
  };
}
