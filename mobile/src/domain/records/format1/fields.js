import { ANY_SWAP } from "@arrowroot/recipe-rules/dish/swaps";

// Format 1 did not note allergens. completeRecords.js fills them in.
export const withSnapshot = ({ seen, ...record }) => ({
  ...record,
  recipeSnapshot: { ...seen, allergens: null },
});

export const fatOf = (swapped) => (swapped ? ANY_SWAP : null);

/** The queue and the list are upgraded apart, and must give a recipe's meal the same id. */
export const mealIdOf = (recipeId) => `format1/${recipeId}`;
