import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import assert from "node:assert/strict";
import { test } from "node:test";
import { readRealContent } from "./support/realContent.js";
import { readWithRealFoods } from "./support/realFoods.js";

function linesOf(lines, sweetener, fields) {
  const { recipe, messages } = readWithRealFoods(lines, { sweetener, ...fields });
  assert.equal(messages, "");
  return recipe.ingredients;
}

const offerOf = ({ standIns = [] }) =>
  standIns.map(({ qty, unitUS, name }) => [qty, unitUS, name].filter(Boolean).join(" ")).join(", ");

const standInOf = ({ standIns }, id) => standIns.find(({ foodId }) => foodId === id);

for (const [typed, role, offer, note] of [
  [
    "¼ cup maple syrup",
    "taste",
    "3 tbsp honey, 4 tbsp coconut nectar, 5 tbsp coconut crystals, 24 drop liquid stevia",
    /^$/,
  ],
  [
    "2 tsp honey",
    "Body",
    "2.5 tsp maple syrup, 2.5 tsp coconut nectar, 3.5 tsp coconut crystals",
    /^Stevia would leave this thin/,
  ],
  [
    "3 oz honey",
    "body",
    "5 tbsp maple syrup, 5 tbsp coconut nectar, 7 tbsp coconut crystals",
    /Stevia/,
  ],
  [
    "½ cup maple syrup",
    "crumb",
    "0.5 cup honey, 0.5 cup coconut nectar",
    /^Stevia would ruin.*Honey browns/,
  ],
  ["1 cup coconut crystals", "crumb", "", /^Keep to the crystals.*Stevia would ruin[^H]*$/],
  ["½ cup maple syrup", "caramel", "", /no caramel/],
  ["honey, to taste", "topping", "maple syrup, coconut nectar", /Stevia/],
  ["2 tbsp honey", undefined, "2 tbsp maple syrup, 2 tbsp coconut nectar", /may ruin/],
  ["2 tbsp coconut crystals", undefined, "", /^Keep to the crystals/],
  ["¼ tsp liquid stevia", undefined, "", /^$/],
  [
    "¼ tsp liquid stevia",
    "taste",
    "4 tbsp maple syrup, 3 tbsp honey, 4 tbsp coconut nectar, 5 tbsp coconut crystals",
    /^$/,
  ],
  ["1 tbsp coconut aminos", undefined, "", /^$/],
]) {
  test(`'${typed}' for ${role ?? "no stated role"} offers ${offer || "nothing"}`, () => {
    const [line] = linesOf([typed], role);
    assert.equal(offerOf(line), offer);
    assert.match(line.standInNote ?? "", note);
  });
}

test("a stand-in shows its allergen, its caution and the flag that it costs", () => {
  const [line] = linesOf(["¼ cup maple syrup"], "taste");
  const [honey, nectar, stevia] = ["honey", "coconut-nectar", "liquid-stevia"].map((id) =>
    standInOf(line, id),
  );
  assert.match(honey.note, /under 12 months/);
  assert.deepEqual(nectar.allergens, ["coconut"]);
  assert.deepEqual([honey.loses, nectar.loses, stevia.loses], [["fodmap"], ["fodmap"], undefined]);
});

test("a flag is lost by the amount in a serving, summed over the lines, and only if it held", () => {
  const lostToNectar = (...lines) => standInOf(linesOf(lines, "taste")[0], "coconut-nectar").loses;
  const spoonful = "2 tsp maple syrup, for the base";
  assert.equal(lostToNectar(spoonful), undefined);
  assert.deepEqual(lostToNectar(spoonful, "2 tsp maple syrup, for the top"), ["fodmap"]);
  assert.equal(lostToNectar("¼ cup maple syrup", "1 onion"), undefined);
});

test("each sweetener can have its own role, and one left out has the cautious one", () => {
  const lines = [
    "1 tbsp honey, for the base",
    "1 tbsp honey, warm, for the top layer",
    "1 tbsp maple syrup",
  ];
  const takesStevia = (line) => offerOf(line).includes("stevia");
  const roles = { Honey: "taste", "honey for the top layer": "glaze" };
  assert.deepEqual(linesOf(lines, roles).map(takesStevia), [true, false, false]);
});

for (const [line, sweetener, message] of [
  ["1 tbsp honey", "glase", /Did you mean glaze/],
  ["1 tbsp honey", { honey: "bulk" }, /Choose from: taste, body/],
  ["1 tbsp honey", { "maple syrup": "taste" }, /'maple syrup' is not a sweetener of this recipe/],
  ["1 tbsp honey", { "honey for the top": "taste" }, /is not a sweetener of this recipe/],
  ["2 carrots", "taste", /lists no sweetener/],
]) {
  test(`sweetener: ${JSON.stringify(sweetener)} is refused for '${line}'`, () => {
    assert.match(readWithRealFoods([line], { sweetener }).messages, message);
  });
}

test("every stand-in of the catalog can be measured at every size, in both systems", () => {
  const { recipes } = readRealContent();
  for (const { id, ingredients, servingOptions, baseServings } of recipes) {
    for (const standIn of ingredients.flatMap(({ qty, standIns }) => (qty && standIns) || [])) {
      for (const size of servingOptions) {
        const scaled = scaleAmount(standIn, size, baseServings);
        const shown = ["us", "metric"].map((system) => showAmount(scaled, system).text).join();
        assert.doesNotMatch(shown, /pinch|less than|\(US\)|[⅛-⅞¼-¾]\sdrop/, `${id}, for ${size}`);
      }
    }
  }
});
