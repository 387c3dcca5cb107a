// What the importer may change in a page's lines without asking. The lines are model-written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { draftLines } from "../src/publish/importing/draftLines.js";
import { mendingsFor } from "../src/publish/importing/mendings.js";
import { realFoods } from "./support/foods.js";
import { assertOneQuestion } from "./support/lines.js";

for (const [typed, ...lines] of [
  ["¾ tsp each dried sage and thyme", "¾ tsp dried sage", "¾ tsp thyme"],
  ["¾ tsp each cumin and garlic powder", "¾ tsp cumin", "¾ tsp garlic powder"],
  ["3 eggs and 1 egg yolk", "3 eggs", "1 egg yolk"],
  ["Parsley and lime wedges, for serving", "Parsley, for serving", "lime wedges, for serving"],
  ["Zest of 3 lemons and 2 limes", "3 lemons, zested", "2 limes, zested"],
  ["ice cubes and lime slices", "ice cubes, as needed", "lime slices, as needed"],
]) {
  test(`'${typed}' is split`, () => assert.deepEqual(draftLines([typed], realFoods), lines));
}

for (const [shared, typed] of [
  ["a form", "¾ tsp each fresh sage, rosemary and thyme"],
  ["a form", "3 oz each dried pears and apricots"],
  ["knife work", "¾ tsp each minced tarragon and dill"],
  ["a noun", "¾ tsp each garlic and onion powder"],
  ["a noun", "lime and orange zest, for garnish"],
  ["a pack", "1 (12 oz) bag frozen broccoli and carrots"],
  ["a count", "7 lemon and lime slices"],
  ["a total", "3 chicken wings and 3 chicken drumsticks (2 lb total)"],
  ["a spoonful", "Salt and pepper to taste (I used ¾ tsp)"],
  ["a note", "Cucumber, berries of any type and a mint sprig"],
]) {
  test(`foods that may share ${shared} are left to the editor: ${typed}`, () => {
    assert.deepEqual(draftLines([typed], realFoods), [typed]);
    assertOneQuestion(typed, /its full name and its own amount/);
  });
}

for (const [typed, ...leftOut] of [
  ["3 sprigs thyme, or ¾ tsp dried", "or ¾ tsp dried"],
  ["¾ cup white wine (I used a cheap one)", "(I used a cheap one)"],
  ["3 lb chicken parts, such as backs and necks"],
  ["¾ cup coconut cream (such as Coco Lopez)"],
  ["3 tbsp fresh basil (I used dried)"],
  ["3 cups grapes, or to taste, frozen"],
  ["3 tbsp coconut aminos (or soy sauce)", "(or soy sauce)"],
  ["3 tbsp walnut, grapeseed, or olive oil"],
  ["3 tbsp avocado (or olive oil)"],
  ["7 oz smoked sausage (I used chicken sausage)"],
  ["3 cups torn butter, oak leaf, or romaine lettuce"],
  ["3 sprigs mint, or 1 tsp dried, plus 3 tbsp chopped for the top"],
]) {
  test(`of '${typed}', ${leftOut[0] ?? "nothing"} may be left out`, () => {
    const said = mendingsFor({ ingredients: [typed] }, realFoods).map((each) => each.said);
    assert.deepEqual(
      said.filter((each) => each.startsWith("Left out")),
      leftOut.map((each) => `Left out '${each}'.`),
    );
  });
}
