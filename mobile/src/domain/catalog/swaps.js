const isDairy = (food) => Boolean(food.swaps) || Boolean(food.allergens?.includes("dairy"));

/** Whether the recipe has dairy, and a swap for every line of it. */
export function isSwappable({ freeOf, foods }) {
  if (freeOf.dairy) return false;
  const dairy = foods.filter(isDairy);
  return dairy.length > 0 && dairy.every((food) => food.swaps);
}

/** The foods that go into the pot, with or without the swap. */
export const foodsOf = ({ foods }, swapped) =>
  swapped ? foods.map((food) => food.swaps?.[0] ?? food) : foods;
