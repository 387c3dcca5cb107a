// An author may give one amount in several ways: "1 cup (8 oz/225 g)".
import { amountText } from "@arrowroot/recipe-rules/amountText";
import { unitFacts } from "@arrowroot/recipe-rules/units";
import { BASE_SIZES, isWeight, ML_PER_CUP } from "../../amounts/metricAmount.js";
import { isRange, limitMessage, rangeQuestion } from "./quantities.js";

// Authors round: 25 g is "1 oz". And a cup of anything chopped can weigh much or little.
const LEEWAY = { ratio: 1.25, byCup: 4, byCupAlone: 2, byCupOfFat: 1.5, gramsOrMl: 10 };
// A scale or jug cannot show less, so a spoon serves better.
const LEAST_METRIC = 5;

const isMetric = ({ unit }) => unitFacts(unit).metric;
const differsInBritain = ({ word }) => /^(pint|pt|floz|fl(uid)?ounce)$/.test(word);
const textOf = ({ figures, word, qty, unit }) =>
  word ? `${figures[0]} ${word}` : amountText(qty, unit);

function leewayByCup([first, second], aisle) {
  if (aisle === "Eggs & Dairy" || aisle === "Oils & Vinegars") return LEEWAY.byCupOfFat;
  // Of "4 cups spinach (1 lb)" only the cups are kept, so they alone decide what is bought.
  return isWeight(first.unit) || isMetric(second) ? LEEWAY.byCup : LEEWAY.byCupAlone;
}

function disagree(pair, { cup, aisle }) {
  const isMixed = isWeight(pair[0].unit) !== isWeight(pair[1].unit);
  if (isMixed && !cup) return false;
  const [less, more] = pair
    .map(
      ({ qty, unit }) =>
        qty * BASE_SIZES[unit] * (isMixed && !isWeight(unit) ? cup / ML_PER_CUP : 1),
    )
    .sort((a, b) => a - b);

  return (
    more - less >= LEEWAY.gramsOrMl &&
    more / less > (isMixed ? leewayByCup(pair, aisle) : LEEWAY.ratio)
  );
}

/**
 * Of these Quantities, the author's US amount as `{qty, unit}` and their own `metric` figure. One of
 * the two may be missing. Gives `{problem}` if they are not the same amount.
 */
export function bothSystems(quantities, food) {
  const single = quantities.filter((each) => !isRange(each));
  if (single.length === 0) return { problem: rangeQuestion(quantities[0]) };
  if (limitMessage(single[0])) return { problem: limitMessage(single[0]) };
  const metric = single.find(isMetric);
  const hasOther = (each) => single.some((other) => other !== each && !differsInBritain(other));
  const isLoose = (each) =>
    differsInBritain(each) ? hasOther(each) : metric && each.isRough && each.unit === "cup";
  const us = single.find((each) => !isMetric(each) && !isLoose(each));
  const other = single.find((each) => each !== single[0] && disagree([single[0], each], food));
  if (other) {
    return {
      problem: `'${textOf(single[0])}' and '${textOf(other)}' are not the same amount. Which is right?`,
    };
  }
  if (!metric && food.liquid && /^(pint|pt)$/.test(us.word)) {
    return { problem: "A pint is 2 cups in the US and 570 ml in Britain. Which is meant?" };
  }
  const isWorthKeeping = metric && !(us && metric.qty < LEAST_METRIC);
  return {
    qty: us?.qty,
    unit: us?.unit,
    metric: isWorthKeeping ? { qty: metric.qty, unit: metric.unit } : undefined,
  };
}
