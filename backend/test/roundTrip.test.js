import { showAmount } from "@arrowroot/recipe-rules/amounts";
import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DEFAULT_CONTENT_DIR } from "../src/folders.js";
import { coursesOf, servingsOf } from "../src/publish/importing/draftFacts.js";
import { timesOf } from "../src/publish/importing/draftTimes.js";
import { readSavedPage } from "../src/publish/importing/savedPage.js";
import { readTables } from "../src/publish/readTables.js";
import { readRecipe } from "../src/publish/recipe/readRecipe.js";
import { createDesk, recipeText } from "./support/content.js";

const linesOf = ({ ingredients }) =>
  ingredients.map((line) => [line.group, showAmount(line, "us").text, line.foodId].join(" "));

test("the importer reads every real recipe back from its page", async (t) => {
  const desk = createDesk(t);
  desk.remove(".");
  const filter = (file) => path.basename(file) !== "pictures";
  cpSync(DEFAULT_CONTENT_DIR, desk.contentDir, { recursive: true, filter });
  await desk.publish({ origin: "https://recipes.test" });
  const tables = readTables(desk.contentDir, []);

  for (const recipe of desk.catalog().recipes) {
    await t.test(recipe.id, () => {
      const address = `/catalog/recipes/${recipe.id}.html`;
      const page = readSavedPage(path.join(desk.outDir, address), []);
      const { prep, cook, wait = 0 } = timesOf(page).fields;
      const { serves } = servingsOf(page).fields;
      const { courses } = coursesOf(page, tables.foods).fields;
      assert.deepEqual(
        [page.title, page.source.url, serves, courses, prep + cook + wait, page.steps],
        [
          recipe.title,
          `https://recipes.test${address}`,
          recipe.baseServings,
          recipe.courses,
          recipe.totalMin,
          recipe.steps.map(({ textUS }) => textUS),
        ],
      );

      const { authorId: author, servingOptions: sizes } = recipe;
      const text = recipeText({ author, courses, serves, sizes, ingredients: page.ingredients });
      const reading = readRecipe({ file: "draft.yaml", text }, tables, []);
      assert.deepEqual(linesOf(reading.recipe), linesOf(recipe));
    });
  }
});
