import { readRecipe } from "../../src/publish/recipe/readRecipe.js";
import { recipeText } from "./content.js";
import { realTables } from "./realContent.js";

function read(fields) {
  const problems = [];
  const text = recipeText({ title: "Supper", author: realTables.authors[0].id, ...fields });
  const reading = readRecipe({ file: "supper.yaml", text }, realTables, problems);
  return { ...reading, messages: problems.map(({ message }) => message).join("\n") };
}

/** Reads these lines against the catalog's own tables. A last step names every ingredient. */
export function readWithRealFoods(ingredients, { steps = [], ...fields } = {}) {
  const names = read({ ingredients }).recipe?.ingredients.map(({ name }) => name) ?? ["rest"];
  return read({
    ingredients,
    steps: [...steps, `Set out the ${names.join("; the ")}.`],
    ...fields,
  });
}
