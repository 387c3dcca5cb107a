import assert from "node:assert/strict";
import { test } from "node:test";
import { readWithRealFoods } from "./support/realFoods.js";

const claimsIn = (fields, lines) =>
  readWithRealFoods([lines, "2 carrots"].flat(), fields)
    .messages.split("\n")
    .filter((message) => message.includes("is untrue"));

for (const [claim, line, food] of [
  ["Dairy-Free Soup", "2 tbsp ghee", "ghee"],
  ["Dairy‑Free Soup", "2 tbsp butter -> 2 tbsp olive oil", "butter"],
  ["Non-dairy soup", "2 tbsp ghee", "ghee"],
  ["Lactose free", "2 tbsp butter", "butter"],
  ["Milk-free soup", "2 tbsp ghee", "ghee"],
  ["nut free", "1 cup almond flour", "almond flour"],
  ["Tree-nut-free", "2 tbsp walnut oil", "walnut oil"],
  ["Nut-allergy friendly", "1 cup almond flour", "almond flour"],
  ["Nut- and grain-free", "1 cup almond flour", "almond flour"],
  ["Egg, soy and gluten free", "4 eggs", "egg"],
  ["Soup (no eggs)", "4 egg yolks", "egg yolk"],
  ["No-Egg Soup", "4 eggs", "egg"],
  ["Eggless soup", "4 tbsp mayonnaise", "homemade mayonnaise"],
  ["Made with no ~flour, eggs or cream~", "4 eggs", "egg"],
  ["Made without any ~dairy~", "2 tbsp ghee", "ghee"],
  ["Free from nuts and nightshades", "2 tsp paprika", "paprika"],
  ["Coconut-free", "2 tbsp coconut aminos", "coconut aminos"],
  ["Onion-free soup", "2 cups chicken bone broth", "chicken bone broth"],
  ["Pork-free", "2 tbsp lard", "lard"],
  ["Sugar-free", "2 tbsp honey", "honey"],
  ["No added sugar", "2 tbsp maple syrup", "maple syrup"],
  ["Sweetener-free", "2 tbsp maple syrup", "maple syrup"],
  ["Low-FODMAP Soup", "2 yellow onions", "yellow onion"],
  ["FODMAP free", "2 lb sweet potatoes", "sweet potato"],
  ["Vegan Soup", "2 tbsp honey", "honey"],
  ["Plant-based", "2 tsp gelatin", "gelatin"],
  ["Meat-free", "2 cups beef bone broth", "beef bone broth"],
  ["Pescatarian", "4 slices bacon", "bacon"],
  ["AIP soup", "2 tsp paprika", "paprika"],
]) {
  test(`'${claim}' is refused with ${food}, and only then`, () => {
    for (const fields of [{ title: claim }, { description: `${claim}.` }, { tags: [claim] }]) {
      assert.match(claimsIn(fields, line).join(), new RegExp(`untrue with ${food}`));
      assert.deepEqual(claimsIn(fields, "2 parsnips"), []);
    }
  });
}

for (const [fields, line] of [
  [{ description: "It has no dairy-free swap." }, "2 tbsp butter"],
  [{ description: "Not vegan, but it has a dairy-free option." }, "2 tbsp butter"],
  [{ description: "A mash with no ~milk~ in it." }, "2 tbsp butter"],
  [{ description: "It has no coconut flavor." }, "2 tbsp refined coconut oil"],
  [{ description: "No oven, and eggs do the lifting." }, "4 eggs"],
  [{ description: "Topped with an egg, and grain-free." }, "4 eggs"],
  [{ description: "Refined sugar-free." }, "2 tbsp honey"],
  [{ description: "Sugar-free." }, "8 drops liquid stevia"],
  [{ steps: ["Serve without walnuts to small children."] }, "1 cup walnuts"],
  [{ steps: ["Shake the fish free, and pull the cod free of its skin."] }, "1 lb cod fillets"],
  [{}, ["2 yellow onions", "2 cups onion-free chicken broth"]],
  [{}, ["1 cup walnuts", "1 cup sunflower seeds, labeled nut-free"]],
]) {
  test(`${JSON.stringify(fields)} claims nothing untrue of ${line}`, () => {
    assert.deepEqual(claimsIn(fields, line), []);
  });
}

test("a step, a keeping note, a heading and a line's note cannot claim it either", () => {
  for (const [fields, lines] of [
    [{ steps: ["Serve this dairy-free soup hot."] }, "2 tbsp ghee"],
    [{ keeping: "It has no nuts, so it can go to school." }, "1 cup almond flour"],
    [{}, ["For the vegan topping", "2 tbsp ghee"]],
    [{}, "2 tbsp ghee, dairy-free"],
  ]) {
    assert.equal(claimsIn(fields, lines).length, 1, String(lines));
  }
});

test("a withheld flag cannot be claimed", () => {
  const fields = { title: "Low-FODMAP Soup", withhold: { fodmap: "It ferments." } };
  assert.match(claimsIn(fields, "2 parsnips").join(), /withheld/);
});
