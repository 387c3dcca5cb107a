import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { amountOf } from "./lineAmounts.js";
import { showsTruly } from "./shownAmount.js";

function faultAt(size, serves, amount, food) {
  const scaled = scaleAmount(amount, size, serves);
  const exact = Number(scaled.qty.toFixed(2));
  if (food.whole && !scaled.unitUS) {
    return `${size} servings would need ${exact} ${food.plural ?? food.name}, which cannot be split. Change the count or the sizes.`;
  }
  const needed = [exact, scaled.unitUS, food.name].filter(Boolean).join(" ");
  return `${size} servings need ${needed}, which would show as ${showAmount(scaled, "us").text}, over 5% off. Change the amount or the sizes.`;
}

/** Checks that a line has a metric value, and shows truly at every offered size. */
export function checkAmounts(line, { serves, sizes = [] }) {
  const { food, place } = line;
  const amount = amountOf(line);
  if (amount.unitUS !== null && amount.qtyMetric === null) {
    place.report(`The food table has no cup weight for ${food.name}. Add 'cup: … g', or use oz.`);
  }
  if (amount.qty === null || !serves) return;
  const size = sizes.find((each) => !showsTruly(line, each, serves));
  if (size) place.report(faultAt(size, serves, amount, food));
}
