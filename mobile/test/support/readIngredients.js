import { ingredientLines } from "../../src/domain/catalog/recipeView";
import { opened } from "../fixtures/catalogs";

/** A recipe's ingredients as its page words them. */
export const readIngredients = (recipe, { servings, swapped = false, units = "us" }) =>
  ingredientLines(opened(recipe), { servings, swapped }, units).map(({ amount, name }) =>
    `${amount} ${name}`.trim(),
  );
