import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { gatherContent, readRecipeFiles } from "../src/publish/readContent.js";
import { countCoverage, coverageGaps } from "../src/publish/report/coverage.js";
import { createDesk, read } from "./support/content.js";

function deskWithSides(t, serveWith) {
  const desk = createDesk(t);
  desk.writeRecipe("parsnip-mash", { courses: ["side"], sizes: [3, 4, 5] });
  desk.writeRecipe("stew", { courses: ["main"], serveWith });
  return desk;
}

test("a main's sides are published as ids, however they are typed", async (t) => {
  const desk = deskWithSides(t, "Parsnip Mash, carrot-soup");
  await desk.publish();
  const stew = desk.catalog().recipes.find(({ id }) => id === "stew");
  assert.deepEqual(stew.serveWith, ["parsnip-mash", "carrot-soup"]);
});

for (const [serveWith, message] of [
  [["carrot-soup", "parsnip-mask"], /'parsnip-mask'\. Did you mean parsnip-mash\?/],
  [["carrot-soup", "slaw"], /'slaw'\. Give the name of a recipe's file/],
  [["carrot-soup", "stew"], /'stew' is this recipe/],
  [["carrot-soup"], /two or three recipes, or write 'nothing'/],
  [["carrot-soup", "Carrot Soup"], /two or three/],
]) {
  test(`publishing refuses serveWith: ${serveWith}`, async (t) => {
    await assert.rejects(deskWithSides(t, serveWith).publish(), ({ problems: [problem] }) => {
      assert.match(problem.message, message);
      return problem.file.endsWith("stew.yaml") && problem.line > 1;
    });
  });
}

test("one file can be checked while its side is still unfinished", (t) => {
  const desk = deskWithSides(t, ["carrot-soup", "slaw"]);
  const check = () =>
    readRecipeFiles(desk.contentDir, [path.join(desk.contentDir, "recipes/stew.yaml")]).problems;
  assert.match(check()[0].message, /No recipe has the id 'slaw'/);
  desk.write("recipes/slaw.yaml", "title: Slaw");
  assert.deepEqual(check(), []);
});

test("coverage names the mains that say nothing of sides, and braises with no cooker line", (t) => {
  const desk = deskWithSides(t, ["carrot-soup", "parsnip-mash"]);
  const braise = { courses: ["main"], tags: "braised", cook: 120 };
  desk.writeRecipe("hotpot", { ...braise, serveWith: "nothing" });
  desk.writeRecipe("daube", { ...braise, cooker: "Or give it 8 hours on low." });
  const { recipes } = gatherContent(desk.contentDir, []);
  assert.deepEqual(
    coverageGaps(recipes)
      .slice(0, 2)
      .map(({ names }) => names),
    [["daube"], ["hotpot"]],
  );
  assert.equal(countCoverage(recipes).Sizes["% of their sides for 3 and 5"], 50);
});

test("coverage does not ask a condiment for sizes of 3 and 5", (t) => {
  const desk = deskWithSides(t, ["carrot-soup", "parsnip-mash", "pickle"]);
  desk.writeRecipe("pickle", { courses: ["condiment"] });
  const { recipes } = gatherContent(desk.contentDir, []);
  assert.equal(countCoverage(recipes).Sizes["% of their sides for 3 and 5"], 50);
});

test("the cooker line is held to the rules of any other text", () => {
  assert.match(read({ cooker: "Hold at 200°F." }).recipe.cookerNote, /200°F.*°C/);
  assert.match(read({ cooker: "Add some cream." }).messages, /cream/);
});
