import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { eatenGramsOf } from "../src/publish/amounts/eatenGrams.js";
import { countIn } from "../src/publish/amounts/metricAmount.js";
import { readRealLine, realFoods } from "./support/foods.js";
import { assertOneQuestion, readingOf } from "./support/lines.js";
import { readWithRealFoods } from "./support/realFoods.js";

// Model-written and model-labelled, in the kinds that real authors write.
const CASES = JSON.parse(readFileSync(new URL("fixtures/ingredient-lines.json", import.meta.url)));

for (const { line: typed, kind, ambiguous, food, qty, unit } of CASES) {
  test(`${kind}: ${typed}`, () => {
    if (ambiguous) return assertOneQuestion(typed);
    const { line, messages } = readRealLine(typed);
    const amount = unit === "ml" ? line.metric : line;
    // Thirds are published in teaspoons.
    const read =
      kind === "thirds" ? { qty: amount.qty / countIn(unit, amount.unit), unit } : amount;
    assert.deepEqual(
      [messages, line.food.name, read.qty?.toFixed(6), read.unit],
      ["", food, qty?.toFixed(6), unit],
    );
  });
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
  ["9 ounces, weight shallots", "9 oz [250 g] shallot"],
  ["More olive oil, to finish", "olive oil, extra, to finish"],
  ["3 little onions", "3 yellow onion, small"],
  ["2 cooking apples", "2 apple, cooking"],
  ["6 quails' eggs", "6 quail egg"],
  ["a few cloves", "whole clove, a few"],
  ["Juice of 3 limes", "3 lime, juiced"],
  ["Grated zest and juice of half a lemon (about 2 tbsp)", "½ lemon, zested and juiced"],
  ["2 tbsp lemon juice (from 1 lemon)", "2 tbsp lemon juice"],
  ["two pinches of cayenne", "cayenne, two pinches"],
  ["1 heaped tbsp cocoa*", "1 tbsp cocoa powder, heaped"],
  ["▢ 1 lg egg (, beaten (see note 2))", "1 egg, large, beaten"],
  ["Accompaniment: lime wedges", "lime, in wedges, for serving"],
  ["Half a teaspoon dried dill", "½ tsp dried dill"],
  ["1 28–ounce can crushed tomatoes", "28 oz [800 g] crushed tomatoes"],
  ["9 ice cubes", "9 ice cube"],
  ["3 star anise pods", "3 star anise"],
  ["Small bunch chives", "1 bunch chives, small"],
  ["1 lb boneless, skinless chicken thighs", "1 lb [450 g] boneless chicken thigh, skinless"],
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
  ["10 sage leaves, 2 chopped", "10 fresh sage leaf, 1/5 of them chopped"],
  ["5 lime wedges", "5 wedges lime"],
  ["7 radicchio leaves", "7 leaves radicchio"],
  ["3 strips lemon peel", "3 strips lemon zest"],
  ["15 strands of saffron", "15 threads saffron"],
  ["5 round tomatoes", "5 tomato, round"],
  ["7 dashes hot sauce", "hot sauce, seven dashes"],
  ["Several grinds of pepper", "black pepper, several grinds"],
  ["½ lemon, cut into 3 wedges", "½ lemon, cut into 3 wedges per half"],
  ["150 g/3 eggs", "5 ¼ oz [150 g] egg"],
  ["2 red apples", "2 apple, red"],
  ["A generous ¾ teaspoon sea salt", "¾ tsp sea salt, generous"],
  ["1 x 50cl bottle dry cider", "2 cups [500 ml] hard cider"],
  ["1 bottle Merlot", "3 ¼ cups [750 ml] red wine, sold as Merlot"],
  ["Two 7 oz (200 g) jars capers", "14 oz [400 g] capers"],
  ["One ½-pint basket blueberries", "1 cup [150 g] blueberries"],
  ["½ of a 28-ounce can crushed tomatoes", "14 oz [400 g] crushed tomatoes"],
  ["¼ cup (½ stick) plus 1 tbsp butter", "5 tbsp [70 g] butter"],
  ["3 oz (¾ stick/85 g) butter", "3 oz [85 g] butter"],
  ["2 envelopes gelatin (about 5 tsp)", "5 tsp gelatin"],
  ["2 cans (14 oz) crushed tomatoes", "28 oz [800 g] crushed tomatoes"],
  ["3 zucchini (12 oz)", "3 zucchini"],
  ["3 leeks (13 oz)", "3 leek"],
  ["10 g/⅓ oz shallot", "⅜ oz [10 g] shallot"],
  ["2 tsp grated or minced ginger", "2 tsp fresh ginger, grated, or minced"],
  ["Clarified butter or ghee, for frying", "ghee, for frying"],
  ["3 fist-sized beets", "3 beet, fist-sized"],
  ["2 white fish fillets (cod or hake)", "2 white fish fillet, cod or hake"],
  ["2 tbsp water, to cover the dried figs", "2 tbsp water, to cover the dried figs"],
  ["One 6-ounce blackberries", "6 oz [170 g] blackberries"],
  ["5 chicken thighs with skin and bone", "5 bone-in chicken thigh, with skin and bone"],
  ["30 grinds of pepper", "black pepper, many grinds"],
  ["3 T-bone steaks", "3 T-bone steak"],
  ["4 thin slices ginger", "4 slices fresh ginger, thin"],
  ["1 piece ginger (2 inches), grated", "2 tbsp fresh ginger, grated"],
  ["3-inch piece of cinnamon", "1 cinnamon stick, 3-inch"],
  ["3 eggs, yolks only", "3 egg yolk"],
  ["Whites of 5 large eggs", "5 egg white, large"],
  ["3 breasts of duck", "3 duck breast"],
  ["1 cantaloupe melon", "1 cantaloupe"],
  ["1 tbsp Bragg cider vinegar", "1 tbsp apple cider vinegar, Bragg"],
  ["3 skinny Cornish leeks", "3 leek, skinny, Cornish"],
  [
    "1 lb cod, cut into 4 portions",
    "1 lb [450 g] cod fillet, cut into portions of about 4 oz each",
  ],
  ["3 pears, cut into 4 wedges", "3 pear, cut into 4 wedges each"],
  ["1 egg, beaten with 2 tsp water", "1 egg, beaten with 2 tsp water each"],
  ["1 head romaine, washed, dried, torn", "1 head romaine lettuce, washed, dried, torn"],
  ["2 oz wild garlic", "2 oz [60 g] wild garlic"],
  ["9 Thai basil leaves", "9 leaves Thai basil"],
  ["7 ready-to-eat apricots", "7 dried apricot"],
  ["6 chicken breast tenders", "6 chicken tender"],
  ["2 tbsp chopped fennel fronds", "2 tbsp fennel fronds, chopped"],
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
  ["4 pineapple chunks", /'chunks' cannot be scaled/],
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
  ["1 cup sweetened shredded coconut", /rules out 'sweetened' shredded coconut/],
  ["2 chicken stock cubes", /'cubes' does not fit/],
  ["1 tsp Tajín", /^Unknown food 'Tajín'\. Add it to the food table\.$/],
  ["2 tbsp macadamia butter", /^Unknown food 'macadamia butter'\. Add it to the food table\.$/],
  ["3 sprigs fresh herbs", /does not settle the food/],
  ["3 oz sausage of your choice", /does not settle the food/],
  ["3 tsp horse radish", /Did you mean horseradish/],
  ["3 peppers, sliced", /Did you mean red bell pepper/],
  ["1 handful dill and mint", /names 'dill' and 'mint'/],
  ["3 tsp kosher salt and black pepper", /its own amount/],
  ["3 chipotle peppers in adobo", /usually hides sugar/],
  ["finely chopped shallot", /Give an amount/],
  ["lard, melted", /Give an amount/],
  ["4 oz (2 tbsp) butter", /not the same amount/],
  ["5 1/4-inch slices ginger", /a count and a thickness/],
  ["3 1/2-pound pieces of cod", /a count and a size/],
  ["½ can (7 oz) crushed tomatoes", /Add 'each' or 'in total'/],
  ["3 cans (about 6 cups) beef broth", /Add 'each' or 'in total'/],
  ["1 tsp hot sesame oil", /'hot' does not fit toasted sesame oil/],
  ["1 cup hot cocoa", /'hot' does not fit cocoa powder/],
  ["9 lb fresh ham", /cured ham, or leg of pork/],
  ["1 lb duck fillets", /duck breast/],
  ["8 oz grilled lamb shoulder", /'grilled' does not fit/],
  ["4 oz marinated mushrooms", /'marinated' does not fit/],
  ["3 salted duck eggs", /'salted' does not fit/],
  ["1 (14 oz) can Mexican diced tomatoes", /'mexican' does not fit/],
  ["3 lime twists", /Unknown food/],
  ["¾ cup toasted coconut", /shredded coconut, coconut flakes or fresh coconut/],
  ["1 lb sardines", /fresh sardines or canned sardines/],
  ["3 crabs (about 2 lb each)", /whole crab or crabmeat/],
  ["50 g coriander, rinsed", /cilantro, coriander seeds or ground coriander/],
  ["6 grilled artichokes, drained", /artichoke hearts from a jar/],
  ["4 oz pork rind, parboiled", /pork skin/],
  ["2 cups beef stock, from cubes", /usually hide wheat/],
  ["2 x 500g sea bass", /its fillets, or the whole fish/],
  ["2 duck crowns (3 lb each)", /duck/],
  ["2 cups pineapple, drained", /the fresh food, or one from a can/],
  ["2 tbsp olive", /olives or olive oil/],
  ["3 tbsp light mayonnaise", /Only homemade mayonnaise/],
  ["1 tsp McCormick curry powder", /'mccormick' does not fit/],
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

for (const typed of ["3 eggs plus one yolk", "2 chicken breasts, cut into 8 pieces"]) {
  test(`'${typed}' is not published for every size`, () => {
    const { messages } = readWithRealFoods([typed], { sizes: [4, 8, 12] });
    assert.match(messages, /would be wrong at other sizes/);
  });
}

for (const [size, metric] of [
  ["1.5cm/½in", "1.5 cm"],
  ["2½cm/1in", "2.5 cm"],
  ["½ in (13mm)", "13 mm"],
  ["3-4mm", "3-4 mm"],
]) {
  test(`a note's '${size}' keeps its author's metric figure`, () => {
    const { recipe } = readWithRealFoods([`4 carrots, cut into ${size} slices`]);
    assert.equal(recipe.ingredients[0].noteMetric, `cut into ${metric} slices`);
  });
}

test("eight slices of a tomato weigh as much as one tomato", () => {
  const [sliced, whole] = ["8 slices tomato", "1 tomato"].map((typed) => readRealLine(typed).line);
  assert.equal(eatenGramsOf(sliced), eatenGramsOf(whole));
});

test("a step may call a listed meat cooked, but no other", () => {
  const messagesOf = (step) => readWithRealFoods(["1 lb ground beef"], { steps: [step] }).messages;
  assert.equal(messagesOf("Stir in the cooked beef."), "");
  assert.match(messagesOf("Stir in the cooked pork."), /'cooked pork' is not among/);
});

test("a weight of about one bird is not published as several", () => {
  const nameAfter = (weight) =>
    readWithRealFoods([`${weight} whole chicken`]).recipe.ingredients[0].plural;
  assert.deepEqual(["5 lb", "12 lb"].map(nameAfter), ["whole chicken", "whole chickens"]);
});

test("thirds of a cup are published as whole teaspoons", () => {
  const lines = ["⅓ cup olive oil", "⅔ cup water", "1 ⅓ cups almond flour", "1 ⅔ cups almonds"];
  const { ingredients } = readWithRealFoods(lines).recipe;
  assert.deepEqual(
    ingredients.map(({ qty }) => qty),
    [16, 32, 64, 80],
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
