import { DEFAULT_CONTENT_DIR } from "../../src/folders.js";
import { readTables } from "../../src/publish/readTables.js";
import { readRecipe } from "../../src/publish/recipe/readRecipe.js";
import { recipeText } from "./content.js";

const tables = readTables(DEFAULT_CONTENT_DIR, []);

function read(fields) {
  const problems = [];
  const text = recipeText({ title: "Supper", author: tables.authors[0].id, ...fields });
  const reading = readRecipe({ file: "supper.yaml", text }, tables, problems);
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
