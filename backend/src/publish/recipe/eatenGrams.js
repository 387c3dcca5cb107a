import { convert, kindOf } from "@arrowroot/recipe-rules/conversion";
import { sellingFactsOf } from "../foods/selling.js";

/**
 * The grams of a line that are eaten, or null when the food table cannot tell. A weighed line
 * counts in full, since it may have been weighed after peeling.
 */
export function eatenGramsOf({ qty, unit, metric, food }) {
  if (metric?.unit === "g") return metric.qty;
  const grams = qty === null ? null : convert({ qty, unit }, "g", sellingFactsOf(food));
  return grams === null || kindOf(unit) === "weight" ? grams : grams * (food.edible ?? 1);
}
