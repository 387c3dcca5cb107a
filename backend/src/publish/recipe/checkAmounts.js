import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { amountOf, countIn } from "./lineAmounts.js";

const MOST_ROUNDING_ERROR = 0.05;
const SEASONING_TSP = 0.25;

function faultAt(size, serves, amount, food) {
  // Whole eighths show exactly. Nearly every amount is one, which keeps a large catalog quick.
  if (Number.isInteger((amount.qty * size * (food.whole ? 1 : 8)) / serves)) return null;
  const scaled = scaleAmount(amount, size, serves);
  const exact = Number(scaled.qty.toFixed(2));
  if (food.whole) {
    return `${size} servings would need ${exact} ${food.plural ?? food.name}, which cannot be split. Change the count or the sizes.`;
  }

  const teaspoonsInUnit = countIn(scaled.unitUS, "tsp");
  if (teaspoonsInUnit && scaled.qty * teaspoonsInUnit < SEASONING_TSP) return null;
  const shown = showAmount(scaled, "us");
  const error = Math.abs(shown.qty / countIn(scaled.unitUS, shown.unit) / scaled.qty - 1);
  if (Number(error.toFixed(6)) <= MOST_ROUNDING_ERROR) return null;
  const needed = [exact, scaled.unitUS, food.name].filter(Boolean).join(" ");
  return `${size} servings need ${needed}, which would show as ${shown.text}, over 5% off. Use a smaller unit (⅓ cup is about 5 tbsp), or change the amount or the sizes.`;
}

/** Checks that a line has its unit and a metric value, and shows truly at every offered size. */
export function checkAmounts(line, { serves, sizes = [] }) {
  const { food, place } = line;
  const amount = amountOf(line);
  if (amount.unitUS !== null && amount.qtyMetric === null) {
    place.report(`The food table has no cup weight for ${food.name}. Add 'cup: … g', or use oz.`);
  }
  if (amount.qty !== null && amount.unitUS === null && !food.plural) {
    place.report(
      `Give a unit for ${food.name}. If it is counted, give it a 'plural' in the food table.`,
    );
  }
  if (amount.qty === null || !serves) return;
  const fault = sizes.map((size) => faultAt(size, serves, amount, food)).find(Boolean);
  if (fault) place.report(fault);
}
