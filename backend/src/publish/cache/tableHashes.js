// What a recipe's reading depends on in the tables, so that a new cup weight for carrots has only
// the recipes with carrots read again.
import { omit, unique } from "@arrowroot/recipe-rules/collections";
import { fullHashOf } from "../hashOf.js";
import { SWEETENERS } from "../swaps/sweeteners.js";
import { memoByText } from "../text/memoByText.js";

// Read only of the foods that a recipe uses. Any other field can change which food a text means:
// a note is read by comparing the `each` and `fodmap` of the foods that it could name.
const FACTS = [
  ...["cup", "edible", "weighed", "whole", "exact", "fodmapTypes", "yield"],
  ...["sold", "soldMetric", "staple", "perishable", "buy", "buyMetric", "caution", "cautions"],
];

const hashOfValue = (value) => fullHashOf(JSON.stringify(value));

/** The foods of these Lines, of their swaps, and those that they are bought as. */
export const foodIdsOf = (lines) =>
  unique(
    lines
      .flatMap((line) => [line, ...line.alternatives])
      .flatMap(({ food }) => [food.id, food.partOf ?? food.id]),
  );

/** Gives the hash that `everyRecipe` depends on, and `ofFoods(ids)` for the rest. */
export function tableHashes({ foods, nutrients, authors }) {
  const inFull = (id) => [foods.withId(id), nutrients.get(id)];
  // Any sweetener may be offered as a stand-in.
  const sharedPart = (food) => (SWEETENERS.has(food.id) ? inFull(food.id) : omit(food, FACTS));
  const hashOfFood = memoByText((id) => hashOfValue(inFull(id)));
  return {
    everyRecipe: hashOfValue([foods.all.map(sharedPart), authors]),
    ofFoods: (ids) => fullHashOf(ids.map(hashOfFood).join()),
  };
}
