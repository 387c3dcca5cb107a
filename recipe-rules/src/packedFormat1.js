// Turns the parts of a catalog that release 1.0 stored into today's.
import { unique } from "./collections.js";
import { foodIdOf } from "./foodId.js";

// That release knew these only as families.
const LATER_ALLERGENS = ["mustard", "celery"];

const upgradeFood = (food) => ({
  ...food,
  foodId: foodIdOf(food.name),
  allergens: unique([
    ...food.allergens,
    ...LATER_ALLERGENS.filter((each) => food.families?.includes(each)),
  ]),
});

export const upgradeIndex = ({ authors, resources, foods, listings }) => ({
  pageSize: 8,
  fieldsHash: null,
  authors,
  resources,
  foodTable: [],
  lineFoods: foods.map(({ swap, ...food }) => ({
    ...upgradeFood(food),
    swaps: swap && [upgradeFood(swap)],
  })),
  summaries: listings.map(({ edition, ...summary }) => ({ ...summary, ingredientsHash: edition })),
});

export function upgradePageEntry({ lines, steps, ...details }, summary) {
  const swapId = summary.foods.find(({ swaps }) => swaps)?.swaps[0].foodId;
  const upgradeStep = ({ swapTextUS: textUS, swapTextMetric, ...step }) =>
    textUS
      ? { ...step, fatTexts: { [swapId]: { textUS, textMetric: swapTextMetric ?? textUS } } }
      : step;
  return {
    ...details,
    lines: lines.map(({ swap, ...line }) => ({ ...line, swaps: swap && [swap] })),
    steps: steps.map(upgradeStep),
  };
}
