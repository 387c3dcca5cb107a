// An amount where the list has room for one wording only: "1 ⅓ cup", not "64 tsp".
import { scaleAmount, showAmount, US_MARK } from "../amounts.js";

// How to measure ⅜ tsp is for the stove, not the shop.
const isFewTeaspoons = ({ qty, unit }) => unit === "tsp" && qty < 6;

/** The kitchen measure of a line, or of a sum from sumOf. Null where a shopper needs none. */
export function tidierMeasure(amount, system) {
  const shown = showAmount(amount, system);
  if (!shown.measure || isFewTeaspoons(shown)) return null;
  // A cup and 16 tsp are summed to 21 ½ tbsp, and are still 1 ⅓ cup.
  const exact = amount.exactQty ? scaleAmount(amount, amount.exactQty, amount.qty) : amount;
  return showAmount(exact, system).measure ?? shown.measure;
}

/** The amount's tidier measure in place of its text, if it has one. */
export function kitchenText(amount, system) {
  const { text } = showAmount(amount, system);
  const measure = tidierMeasure(amount, system);
  if (!measure) return text;
  return text.endsWith(US_MARK) ? `${measure} ${US_MARK}` : measure;
}
