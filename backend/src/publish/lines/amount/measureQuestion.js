// "1 head cabbage (3 cups)": a cook who took a usual head would have four times too much.
import { convert } from "@arrowroot/recipe-rules/conversion";
import { sellingFactsOf } from "../../foods/selling.js";
import { measureOf } from "./ownMeasures.js";
import { isFar, usualGrams } from "./pieceWeights.js";

export const HOLD_PIECES = ["bunch", "head"];

/** Its cups, or the spears or cloves that it counts in a bunch or head. */
function statedMeasure({ quantities, pieces }, unit, food) {
  const own = pieces && HOLD_PIECES.includes(unit) && measureOf(food, pieces.word);
  return own && !HOLD_PIECES.includes(own.unit)
    ? { qty: pieces.qty * own.times, unit: own.unit }
    : quantities[0];
}

export function measureQuestion({ qty, unit, gramsEach }, { restatements, food }) {
  const grams = gramsEach ?? usualGrams(unit, food);
  const far = restatements.find((each) => {
    const measure = statedMeasure(each, unit, food);
    const stated = measure && convert(measure, "g", sellingFactsOf(food));
    return stated && isFar(stated / (each.isEach ? 1 : qty), grams, qty);
  });
  return (
    far &&
    `'${far.clause}' is far from what this count of ${food.name} gives. Which is right: the count or the measure? Keep that one.`
  );
}
