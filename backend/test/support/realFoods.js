import { readRecipe } from "../../src/publish/recipe/readRecipe.js";
import { recipeText } from "./content.js";
import { realTables } from "./realContent.js";

export function readWithRealTables(fields) {
  const problems = [];
  const text = recipeText({ title: "Supper", author: realTables.authors[0].id, ...fields });
  const reading = readRecipe({ file: "supper.yaml", text }, realTables, problems);
  return { ...reading, messages: problems.map(({ message }) => message).join("\n") };
}

/** Reads these lines against the catalog's own tables. A last step names every ingredient. */
export function readWithRealFoods(ingredients, { steps = [], ...fields } = {}) {
  const names = readWithRealTables({ ingredients }).recipe?.ingredients.map(({ name }) => name) ?? [
    "rest",
  ];
  return readWithRealTables({
    ingredients,
    steps: [...steps, `Set out the ${names.join("; the ")}.`],
    ...fields,
  });
}
