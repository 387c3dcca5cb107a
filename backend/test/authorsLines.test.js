import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { amountOf } from "../src/publish/amounts/metricAmount.js";
import { readRealLine, realFoods } from "./support/foods.js";
import { readWithRealFoods } from "./support/realFoods.js";

// Model-written and model-labelled, in the kinds that real authors write.
const CASES = JSON.parse(readFileSync(new URL("fixtures/ingredient-lines.json", import.meta.url)));

function assertOneQuestion(typed, question = /./) {
  const { messages } = readRealLine(typed);
  assert.match(messages, question);
  assert.doesNotMatch(messages, /\n/);
}

for (const { line: typed, kind, ambiguous, food, qty, unit } of CASES) {
  test(`${kind}: ${typed}`, () => {
    if (ambiguous) return assertOneQuestion(typed);
    const { line, messages } = readRealLine(typed);
    const amount = unit === "ml" ? line.metric : line;
    assert.deepEqual(
      [messages, line.food.name, amount.qty?.toFixed(6), amount.unit],
      ["", food, qty?.toFixed(6), unit],
    );
  });
}

/** The line as `US amount [metric amount] food, note`. */
function readingOf(typed) {
  const { line, messages } = readRealLine(typed);
  assert.equal(messages, "");
  const [us, metric] = ["us", "metric"].map((system) => showAmount(amountOf(line), system).text);
  const words = [us, metric !== us && `[${metric}]`, line.food.name].filter(Boolean).join(" ");
  return [words, line.note].filter(Boolean).join(", ");
}

for (const [typed, reading] of [
  ["Salt to taste", "sea salt, to taste"],
  ["Kosher salt", "kosher salt, to taste"],
  ["½ tsp pepper", "½ tsp black pepper"],
  ["3 sprigs thyme", "3 sprigs fresh thyme"],
  ["1 tsp thyme", "1 tsp dried thyme"],
  ["1 tsp chopped thyme", "1 tsp fresh thyme, chopped"],
  ["6 basil leaves", "6 fresh basil leaf"],
  ["¼ tsp allspice", "¼ tsp ground allspice"],
  ["12 little onions", "12 yellow onion, small"],
  ["2 cooking apples", "2 apple, cooking"],
  ["6 quails' eggs", "6 quail egg"],
  ["a few cloves", "whole clove, a few"],
  ["Juice of 3 limes", "3 lime, juiced"],
  ["Grated zest and juice of half a lemon (about 2 tbsp)", "½ lemon, zested and juiced"],
  ["2 tbsp lemon juice (from 1 lemon)", "2 tbsp lemon juice"],
  ["two pinches of cayenne", "cayenne, two pinches"],
  ["1 heaped tbsp cocoa*", "1 tbsp cocoa powder, heaped"],
  ["▢ 1 lg egg (, beaten (see note 2))", "1 egg, large, beaten"],
  ["Small bunch chives", "1 bunch chives, small"],
  ["1 lb boneless, skinless chicken thighs", "1 lb [450 g] boneless chicken thigh"],
  ["4 skin-on, bone-in chicken thighs", "4 bone-in chicken thigh, skin-on"],
  ["1 head garlic, cloves separated", "1 head garlic, cloves separated"],
  ["2 celery ribs", "2 stalks celery"],
  ["1 small cauliflower", "1 head cauliflower, small"],
  ["1½ sticks (170 g) butter", "12 tbsp [170 g] butter"],
  ["One ½-inch piece ginger", "½ tbsp fresh ginger"],
  ["Two ½-pound sweet potatoes", "2 sweet potato, about 8 oz each"],
  ["4 salmon fillets (6 oz)", "4 salmon fillet, about 6 oz each"],
  ["4 salmon fillets (1½ lb)", "4 salmon fillet, about 6 oz each"],
  ["1 (3 lb) chuck roast", "3 lb [1400 g] beef chuck"],
  ["2 x 400g tins chopped tomatoes", "1 ¾ lb [800 g] canned diced tomatoes"],
  ["1 15-oz can pumpkin", "15 oz [430 g] pumpkin purée"],
  ["1 (4-ounce can) green chile peppers", "4 oz [110 g] canned green chilies"],
  ["½ cup raisins 125 mL", "½ cup [125 ml] raisins"],
  ["1 onion, cut into 8 wedges", "1 yellow onion, cut into 8 wedges each"],
  ["1 lb 85% lean ground beef", "1 lb [450 g] ground beef, 85% lean"],
  ["15 oz pumpkin (1 can)", "15 oz [430 g] pumpkin purée"],
  ["600 g pumpkin", "21 oz [600 g] pumpkin"],
  ["500g/1lb 2oz carrots", "18 oz [500 g] carrot"],
  ["1 cup (240 ml) low-sodium chicken broth", "1 cup [240 ml] chicken bone broth, low-sodium"],
  ["½ tsp (2.5 ml) salt", "½ tsp sea salt"],
  ["¼ cup plus 2 tbsp water", "6 tbsp [90 ml] water"],
  ["1 quart water", "4 cups [1000 ml] water"],
  ["¼ cup mayonnaise", "¼ cup [60 g] homemade mayonnaise"],
  ["Scant teaspoon ground cumin", "1 tsp ground cumin, scant"],
  ["2 carrots thinly sliced crosswise", "2 carrot, thinly sliced crosswise"],
  ["Seeds from 5 cardamom pods", "5 cardamom pod, seeds only"],
  ["10 sage leaves, 2 chopped", "10 fresh sage leaf, 2 chopped"],
  ["2 red apples", "2 apple, red"],
  ["2 ripe but firm Conference pears", "2 pear, ripe but firm, Conference"],
  ["5-pound chicken", "1 whole chicken, about 5 lb each"],
  ["10 black peppercorns", "10 black peppercorns"],
  ["1 tsp pepper corns", "1 tsp black peppercorns"],
  ["2 (14-ounce or 400-g) cans diced tomatoes (28 oz)", "28 oz [800 g] canned diced tomatoes"],
  ["2 red peppers, roasted", "2 red bell pepper, roasted"],
  ["2 apples, such as Gala, Granny Smith, or Fuji", "2 apple, such as Gala, Granny Smith, or Fuji"],
]) {
  test(`'${typed}' is ${reading}`, () => assert.equal(readingOf(typed), reading));
}

for (const [typed, question] of [
  ["2 tbsp oil", /Did you mean olive oil, .*avocado oil/],
  ["1 pepper, sliced", /Did you mean/],
  ["1 tbsp thyme", /fresh thyme, dried thyme/],
  ["1 tsp hot pepper", /black pepper, cayenne/],
  ["Peppers, for serving", /a bell pepper/],
  ["1 tsp pepper (red)", /cayenne/],
  ["Salt to taste and pepper to taste", /'Salt to taste' and 'pepper to taste'/],
  ["1 tsp cloves", /the ground spice or the whole one/],
  ["1 tsp sea salt (Maldon or Fleur de Sel)", /or flaky sea salt/],
  ["¼ teaspoon chipotle chile", /ground chipotle, dried chipotle chili/],
  ["Cinnamon, cloves, ginger", /cinnamon or whole clove/],
  ["1 tsp star anise", /the ground spice or the whole one/],
  ["3 tsp minced onion", /yellow onion or onion flakes/],
  ["1 twist orange peel", /orange zest or dried orange peel/],
  ["6 mild green chilies", /Anaheim chili/],
  ["6 oz grilled chicken strips", /chicken breast/],
  ["½ tsp nutmeg pieces", /'pieces' does not fit ground nutmeg/],
  ["50g/13/4oz butter", /'13\/4' is unclear/],
  ["1 cup cooking sherry", /'cooking' does not fit/],
  ["1 cod, whole", /its fillets, or the whole fish/],
  ["1 tsp ginger", /fresh ginger or ground ginger/],
  ["50 g stem ginger", /sugar syrup/],
  ["¼ tsp red pepper", /cayenne, red pepper flakes or red bell pepper/],
  ["14 oz diced tomatoes", /fresh tomatoes, canned diced tomatoes/],
  ["a handful of parsley", /How much parsley is it, in cups/],
  ["2 cans tomatoes", /'cans' comes in many sizes/],
  ["2 x 400g chopped tomatoes", /canned diced tomatoes/],
  ["2 tbsp store-bought mayonnaise", /Only homemade mayonnaise.*Remove 'store-bought'/],
  ["4 lemon wedges", /'wedges' cannot be scaled/],
  ["2 cups chicken or beef broth", /chicken broth or beef broth\?/],
  ["2 tbsp parsley, chives or chervil", /parsley or chives\?/],
  ["Parsley, dill and chervil sprigs", /parsley or fresh dill\?/],
  ["2 tbsp coconut aminos or soy sauce", /Keep only coconut aminos/],
  ["1 cup (500 ml) water", /'1 cup' and '500 ml' are not the same amount/],
  ["1 pint chicken stock", /2 cups in the US and 570 ml in Britain/],
  ["2 1/2-pound sweet potatoes", /a count and a size/],
  ["1 pork loin (3 to 4 lb)", /is a range/],
  ["2 cups cooked spinach", /'cooked' does not fit spinach/],
  ["1 cup ground pistachios", /'ground' does not fit pistachios/],
  ["2 cups beet leaves", /'leaves' does not fit beet/],
  ["1 cup sweetened shredded coconut", /'sweetened' does not fit/],
  ["2 chicken stock cubes", /'cubes' does not fit/],
  ["1 tsp Tajín", /^Unknown food 'Tajín'\. Add it to the food table\.$/],
  ["2 tbsp macadamia butter", /^Unknown food 'macadamia butter'\. Add it to the food table\.$/],
  ["4 oz (2 tbsp) butter", /not the same amount/],
  ["1 tsp pink salt", /'pink' does not fit sea salt/],
  ["2 red and green peppers", /'red' does not fit green bell pepper/],
  ["2 tsp fresh tarragon, or ½ tsp dried", /Which is it: fresh tarragon or ½ tsp dried/],

  ["1 tbsp ketchup, from a bottle", /Only homemade ketchup/],
  ["1 tbsp ketchup, such as Heinz", /Only homemade ketchup/],
  ["2 tbsp bourbon", /usually hides wheat or another grain/],
  ["1 cup chopped peanuts", /The diet rules out 'peanuts'/],
]) {
  test(`'${typed}' gets one question`, () => assertOneQuestion(typed, question));
}

test("no word that changes a food is dropped, whatever the food", () => {
  for (const word of ["dried", "ground", "smoked", "bone-in", "sweetened", "pickled", "frozen"]) {
    for (const { name } of realFoods.all) {
      const { line } = readRealLine(`4 oz ${word} ${name}`);
      const isKept = !line || line.food.forms.includes(word) || line.note?.includes(word);
      assert.ok(isKept, `${word} ${name}`);
    }
  }
});

for (const typed of [
  "2 carrots (or walnuts)",
  "2 carrots (about 1 cup walnuts)",
  "2 carrots with peanuts",
  "2 (almond-crusted) carrots",
  "Juice of 1 lemon and some honey",
  "Salt to taste (or soy sauce)",
]) {
  test(`'${typed}' hides nothing`, () => {
    assert.match(readWithRealFoods([typed]).messages, /walnuts|peanuts|almond|honey|soy/);
  });
}

test("a weight of about one bird is not published as several", () => {
  const nameAfter = (weight) =>
    readWithRealFoods([`${weight} whole chicken`]).recipe.ingredients[0].plural;
  assert.deepEqual(["5 lb", "12 lb"].map(nameAfter), ["whole chicken", "whole chickens"]);
});

test("thirds of a cup are published as whole teaspoons", () => {
  const { ingredients } = readWithRealFoods(["⅓ cup olive oil", "⅔ cup water"]).recipe;
  assert.deepEqual(
    ingredients.map(({ qty }) => qty),
    [16, 32],
  );
});

test("a note may give examples from its food's own family, and from no other", () => {
  assert.equal(readWithRealFoods(["1 lb white fish fillets, such as cod"]).messages, "");
  assert.match(readWithRealFoods(["1 lb white fish fillets, such as shrimp"]).messages, /shrimp/);
  assert.match(readWithRealFoods(["1 cup almonds (walnuts work too)"]).messages, /walnuts/);
});

for (const third of ["⅓ cup", "⅔ cup", "1 ⅓ cup", "1 ⅔ cup", "2 ⅓ cups"]) {
  test(`${third} shows truly at every size, and is measured as a third`, () => {
    const { recipe, messages } = readWithRealFoods([`${third} water`], { sizes: [2, 3, 4, 6] });
    assert.equal(messages, "");
    const [water] = recipe.ingredients;
    assert.equal(showAmount(water, "us").measure, third);
    assert.equal(water.unitMetric, "ml");
    for (const size of recipe.servingOptions) {
      const scaled = scaleAmount(water, size, 4);
      assert.ok(Math.abs(showAmount(scaled, "us").qty / scaled.qty - 1) <= 0.12);
    }
  });
}
