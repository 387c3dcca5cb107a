// "1 head cabbage (3 cups)": a cook who took a usual head would have four times too much.
import { convert } from "@arrowroot/recipe-rules/conversion";
import { sellingFactsOf } from "../../foods/selling.js";
import { isMeat } from "../words/foodTests.js";
import { measureOf } from "./ownMeasures.js";
import { isFar, ratioOf, usualGrams } from "./pieceWeights.js";

export const HOLD_PIECES = ["bunch", "head"];
// Pieces vary, and some are only partly used.
const MOST_COUNT_RATIO = 3.5;

/** Its cups, or the spears or cloves that it counts in a bunch or head. */
function statedMeasure({ quantities, pieces }, unit, food) {
  const own = pieces && HOLD_PIECES.includes(unit) && measureOf(food, pieces.word);
  return own && !HOLD_PIECES.includes(own.unit)
    ? { qty: pieces.qty * own.times, unit: own.unit }
    : quantities[0];
}

const whichIsRight = ({ clause }, food) =>
  `'${clause}' is far from the line's amount of ${food.name}. Which is right: the count or the measure? Keep that one.`;

export function measureQuestion({ qty, unit, gramsEach }, { restatements, food }) {
  const grams = gramsEach ?? usualGrams(unit, food);
  const far = restatements.find((each) => {
    const measure = statedMeasure(each, unit, food);
    const stated = measure && convert(measure, "g", sellingFactsOf(food));
    return stated && isFar(stated / (each.isEach ? 1 : qty), grams, qty);
  });
  return far && whichIsRight(far, food);
}

/** "4 oz lobster tails (6)" gives the size of one, and "2 lb eggplants (about 12)" are no usual ones. */
export function countQuestion(measure, { restatements, food }) {
  const counts = restatements.filter(({ pieces }) => pieces?.isUnnamed);
  const piece = counts.length > 0 && measureOf(food);
  if (!piece) return undefined;
  const grams = convert(measure, "g", sellingFactsOf(food));
  const one = usualGrams(piece.unit, food);
  function disagrees({ pieces, clause }) {
    const all = pieces.qty * one;
    const mayBeOfOne =
      isMeat(food) && /^\d/.test(clause) && ratioOf(one, grams) < ratioOf(all, grams);
    return mayBeOfOne || (isFar(all, grams, 1) && ratioOf(all, grams) > MOST_COUNT_RATIO);
  }
  const far = grams && one && counts.find(disagrees);
  return far ? whichIsRight(far, food) : undefined;
}
