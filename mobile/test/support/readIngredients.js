import { ingredientLines } from "@arrowroot/recipe-rules/dish/recipeView";
import { opened } from "../fixtures/catalogs";

/** A recipe's ingredients as its page words them. */
export const readIngredients = (recipe, { servings, fat = null, units = "us" }) =>
  ingredientLines(opened(recipe), { servings, fat }, units).map(({ amount, name }) =>
    `${amount} ${name}`.trim(),
  );
