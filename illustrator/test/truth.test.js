import assert from "node:assert/strict";
import { test } from "node:test";
import { loadScene, sceneIds } from "../src/scene/library.js";
import { ingredientLinesOf, isInUse, lineHolds, untruthsOf } from "./truth.js";

for (const id of sceneIds()) {
  const skip = !(await isInUse(id)) && "the catalog does not show this drawing";
  test(`${id} shows only foods that its recipe holds`, { skip }, async () => {
    assert.deepEqual(untruthsOf(await loadScene(id), await ingredientLinesOf(id)), []);
  });
}

const MATCHES = [
  { line: "1 cup frozen blueberries", name: "blueberry", holds: true },
  { line: "28 oz crushed tomatoes", name: "tomato", holds: true },
  { line: "2 bay leaves", name: "bay leaf", holds: true },
  { line: "2 red chilies, sliced", name: "chili", holds: true },
  { line: "12 Kalamata olives", name: "olive", holds: true },
  { line: "2 tsp lemon juice", name: "lemon", holds: true },
  { line: "sea salt, to taste", name: "salt", holds: true },
  { line: "2 lb sweet potatoes", name: "sweet potato", holds: true },
  { line: "2 lb sweet potatoes", name: "potato", holds: false },
  { line: "2 tbsp olive oil", name: "olive", holds: false },
  { line: "¼ cup sunflower seed butter", name: "butter", holds: false },
  { line: "2 cups beef bone broth", name: "beef broth", holds: true },
  { line: "2 cups chicken bone broth", name: "beef broth", holds: false },
  { line: "1 pineapple", name: "apple", holds: false },
  { line: "1 cup pecans, or walnuts", name: "walnut", holds: false },
  { line: "2 tbsp butter -> 2 tbsp coconut oil", name: "coconut oil", holds: false },
];

for (const { line, name, holds } of MATCHES) {
  test(`"${line}" ${holds ? "holds" : "lacks"} ${name}`, () => {
    assert.equal(lineHolds(line, name), holds);
  });
}

test("a stray food is found in a base, in a mix and among the props", () => {
  const scene = {
    layout: "bowl",
    surface: "marble",
    base: [{ food: "puree" }],
    pieces: [
      {
        mix: [
          { food: "dice", of: "carrot" },
          { food: "dice", of: ["carrot", "ham"] },
        ],
      },
    ],
    props: [{ food: "walnut", of: "carrot", in: "lower" }],
  };
  assert.deepEqual(untruthsOf(scene, ["1 lb carrots, peeled"]), [
    'puree needs "of" to say what it shows',
    "dice shows ham, which the recipe lacks",
    "walnut shows walnut, which the recipe lacks",
  ]);
});
