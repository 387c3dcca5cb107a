import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { productFor } from "@arrowroot/recipe-rules/shopping/product";
import { boughtFor } from "@arrowroot/recipe-rules/shopping/purchase";
import { sellingFactsOf } from "../foods/selling.js";
import { amountOf } from "./metricAmount.js";

const asInCatalog = (food) => food && { foodId: food.id, name: food.name, ...sellingFactsOf(food) };

function fixFor({ unit, food }, whole) {
  if (!kindOf(unit)) return "Give a weight or a volume.";
  const hasVolume = [{ unit }, food.sold, food.soldMetric, food.yield].some(
    (measure) => measure && kindOf(measure.unit) === "volume",
  );
  if (hasVolume && !food.cup) return `Add 'cup: … g' to ${food.name} in the food table.`;
  const { name } = whole && !whole.each ? whole : food;
  return `Add 'each: … g' to ${name} in the food table, or use another unit.`;
}

/**
 * Checks that the app can turn a line into a purchase, in both systems. A food that does not say
 * how it is sold is bought as its lines measure it, and so is any bunch.
 */
export function checkPurchase(line, foods) {
  const { food, place } = line;
  if (line.qty === null || line.unit === "bunch" || !(food.sold || food.partOf)) return;
  const joined = { ...asInCatalog(food), ...amountOf(line) };
  const need = { ...joined, ...productFor(joined, (id) => asInCatalog(foods.withId(id))) };
  if (boughtFor([need], "us") && boughtFor([need], "metric")) return;
  const fix = fixFor(line, foods.withId(food.partOf));
  place.report(`The shopping list cannot tell how much ${food.name} to buy for this. ${fix}`);
}
