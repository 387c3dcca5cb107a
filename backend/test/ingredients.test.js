import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { read, readIngredients } from "./support/content.js";

const SEEDED = { seed: 1, numRuns: 150 };

function ingredientOf(line) {
  const { recipe, messages } = readIngredients([line], { sizes: [4, 8, 12] });
  assert.equal(messages, "");
  return recipe.ingredients[0];
}

for (const [plain, ...others] of [
  [
    "1 ½ cups almond flour, sifted",
    "1½ cups almond flour, sifted",
    "1 1/2 Cups Almond Flour ,sifted",
    "1-1/2 c. almond flour, sifted",
    "1.5 CUP of ALMOND FLOUR, sifted",
    "1\u00a01⁄2  cups almond flour, sifted",
  ],
  ["2 tbsp butter", "2 Tbsp. butter", "2 tablespoons butter", "2tbsp butter", "2 TBS butter."],
  ["½ tsp sea salt", ".5 teaspoon salt", "0.50 tsp. Salt", "1/2 tsp salt"],
  ["2 cloves garlic", "2 garlic cloves", "2 cloves of garlic"],
  ["2 eggs, large, beaten", "2 Large eggs, beaten"],
  ["1 lb carrots", "1 pound carrot", "1 lbs. carrots"],
  ["1 tbsp butter -> 1 tbsp olive oil", "1 tbsp butter→1 tbsp olive oil"],
]) {
  test(`every way of typing '${plain}' reads the same`, () => {
    for (const other of others) assert.deepEqual(ingredientOf(other), ingredientOf(plain), other);
  });
}

for (const [line, ...expected] of [
  ["2 tbsp butter", 2, "tbsp", 30, "g"],
  ["8 tbsp butter", 8, "tbsp", 110, "g"],
  ["1 ½ cups almond flour", 1.5, "cup", 150, "g"],
  ["1 cup coconut milk", 1, "cup", 250, "ml"],
  ["2 tbsp lemon juice", 2, "tbsp", 2, "tbsp"],
  ["14 oz coconut milk", 14, "oz", 400, "g"],
  ["1 lb carrots", 1, "lb", 450, "g"],
  ["28 oz carrots", 28, "oz", 800, "g"],
  ["4 lb carrots", 4, "lb", 1800, "g"],
  ["1 tsp honey", 1, "tsp", 1, "tsp"],
  ["2 tbsp fresh mint", 2, "tbsp", 2, "tbsp"],
  ["1 tbsp dried mint", 1, "tbsp", 1, "tbsp"],
  ["1 tbsp sea salt", 1, "tbsp", 1, "tbsp"],
  ["3 cloves garlic", 3, "clove", 3, "clove"],
  ["4 whole cloves", 4, null, null, null],
  ["sea salt, to taste", null, null, null, null],
]) {
  test(`'${line}' has both of its amounts`, () => {
    const { qty, unitUS, qtyMetric, unitMetric, scalable } = ingredientOf(line);
    assert.deepEqual([qty, unitUS, qtyMetric, unitMetric], expected);
    assert.equal(scalable, qty !== null);
  });
}

for (const [line, message] of [
  ["1,5 tsp sea salt", /'1,5' has a comma/],
  ["1, 5 tsp sea salt", /'1, 5' has a comma/],
  ["1.500 lb carrots", /can be read two ways/],
  ["2-3 carrots", /'2-3' is a range/],
  ["½–1 tsp sea salt", /is a range/],
  ["1/4-1/2 tsp sea salt", /is a range/],
  ["1-1 1/2 cups water", /is a range/],
  ["2 to 3 tbsp honey", /is a range/],
  ["2 or 3 carrots", /is a range/],
  ["11/2 cups water", /'11\/2' is unclear/],
  ["1/0 cup water", /is unclear/],
  ["0 carrots", /above zero/],
  ["-2 carrots", /below zero/],
  ["5000 cups water", /at most 200/],
  ["50000 g carrots", /at most 20000 g/],
  ["1 cup minus 2 tbsp water", /two amounts/],
  ["¼ cup to ½ cup water", /two amounts/],
  ["1 can coconut milk", /'can' comes in many sizes/],
  ["1 T butter", /teaspoon or a tablespoon/],
  ["carrots 2 peeled", /in figures/],
  ["olive oil", /Give an amount, or a note/],
  ["2 olive oil", /Give a unit for olive oil/],
  ["2 garlic", /Give a unit for garlic/],
  ["2 cups", /names no food/],
  [
    "1 cup almond four",
    /^Unknown food 'almond four'\. Did you mean almond flour\?\nNo step seems to use this line\..*$/,
  ],
  ["1 cup almnd flour", /Did you mean almond flour\?/],
  ["1 tbsp mint", /Did you mean fresh mint or dried mint\?/],
  ["2 Sorrento lemons", /If it is lemon, move the other words after a comma/],
  ["2 kohlrabi", /Add it to the food table/],
  ["1 cup brown rice", /The diet rules out 'brown rice' \(grain\)/],
  ["1 cup carrots", /no cup weight for carrot/],
  ["1 tbsp butter ->", /names no food/],
  ["1 tbsp butter -> olive oil, to taste", /both have an amount, or neither/],
  ["1 tbsp honey, plus 1 tbsp for the top", /'1 tbsp' would be wrong at other sizes/],
  ["1 butternut squash, in 8 wedges", /'8 wedges' would be wrong/],
  ["1 cup coconut milk, or heavy cream", /rules out 'cream'/],
  ["1 cup coconut milk, or milk", /rules out 'milk'/],
  ["2 carrots, or walnuts", /'walnuts' is not among the ingredients, and adds nut/],
]) {
  test(`'${line}' is refused, with the cause`, () => {
    assert.match(readIngredients([line]).messages, message);
  });
}

for (const [line, sizes, message] of [
  ["3 eggs", [2, 4, 8], /^Size 2 would need 1.5 eggs/],
  ["2 eggs", [2, 4, 6], /^$/],
  ["⅓ cup honey", [2, 4, 6], /^$/],
  ["¼ cup honey", [3, 4, 8], /^$/],
  ["⅓ tsp honey", [4, 8, 12], /^Size 4 would need 0.33 tsp honey, which would show as ⅜ tsp/],
  ["¼ cup honey", [1, 2, 4], /^$/],
  ["⅛ tsp sea salt", [1, 4, 6], /^$/],
  ["4 tbsp butter -> ⅓ oz olive oil", [4, 8, 12], /olive oil, which would show as ⅜ oz/],
]) {
  test(`'${line}' is judged at sizes ${sizes}`, () => {
    assert.match(readIngredients([line], { sizes }).messages, message);
  });
}

test("an ingredient carries its food's facts, and leaves out those that it lacks", () => {
  assert.deepEqual(ingredientOf("1 cup coconut milk, stirred"), {
    id: "coconut-milk",
    foodId: "coconut-milk",
    name: "coconut milk",
    qty: 1,
    unitUS: "cup",
    qtyMetric: 250,
    unitMetric: "ml",
    scalable: true,
    aisle: "Canned & Jarred",
    note: "stirred",
    dairySwap: null,
    buyingNote: "No guar gum",
    allergens: ["coconut"],
    families: ["coconut"],
    perishable: true,
  });
  assert.equal(ingredientOf("1 cup water").neverBought, true);
  assert.equal(ingredientOf("1 onion").plural, "yellow onions");
});

test("a line that uses whole bunches leaves nothing to spoil", () => {
  const lines = ["1 bunch", "2 bunches", "½ bunch", "1 ½ bunches", "2 sprigs"];
  assert.deepEqual(
    lines.filter((amount) => ingredientOf(`${amount} fresh mint`).perishable),
    ["½ bunch", "1 ½ bunches", "2 sprigs"],
  );
});

test("a size in a note is given in both systems", () => {
  assert.equal(ingredientOf("2 zucchini, about 6 oz each").note, "about 6 oz (170 g) each");
  assert.equal(ingredientOf("2 carrots, in 1-inch cubes").note, "in 1-inch (2.5 cm) cubes");
  assert.equal(ingredientOf("2 carrots, ¼-inch-thick coins").note, "¼-inch-thick (5 mm) coins");
});

test("any amount that the app shows can be typed back in", () => {
  const property = fc.property(fc.integer({ min: 1, max: 80 }), (eighths) => {
    const { text } = showAmount({ qty: eighths / 8, unitUS: "cup", qtyMetric: null }, "us");
    assert.equal(ingredientOf(`${text} water`).qty, eighths / 8);
  });
  fc.assert(property, SEEDED);
});

test("a doubled recipe shows exactly double the metric value", () => {
  const line = fc.tuple(
    fc.integer({ min: 1, max: 30 }),
    fc.constantFrom("tbsp", "cups", "oz", "lb"),
    fc.constantFrom("butter", "honey", "almond flour", "olive oil"),
  );
  const property = fc.property(line, (words) => {
    const amount = ingredientOf(words.join(" "));
    assert.equal(showAmount(scaleAmount(amount, 8, 4), "metric").qty, amount.qtyMetric * 2);
  });
  fc.assert(property, SEEDED);
});

test("a jumbled line gives a positive amount or a problem, never a crash", () => {
  const piece = fc.constantFrom(..."1|0|½|/|,|.|-|->| | | |cup|large|egg|butter|(|é".split("|"));
  const property = fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
    const { recipe, problems } = read({ ingredients: [pieces.join("")] });
    const qty = recipe?.ingredients[0].qty;
    assert.ok(recipe ? qty === null || qty > 0 : problems.length > 0);
  });
  fc.assert(property, { ...SEEDED, numRuns: 400 });
});
