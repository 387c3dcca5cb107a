// The habits of food blogs and their recipe cards. The lines are model-written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { testKindsOfLine } from "./support/lines.js";
import { readWithRealFoods } from "./support/realFoods.js";

testKindsOfLine({
  "prices and loose brackets change nothing": [
    ["7 carrots (grated, $0.63*)", "7 carrot, grated"],
    ["7 carrots (grated, (3 cups) $0.63)", "7 carrot, grated"],
    ["7 carrots (grated (about 3 cups)", "7 carrot, grated"],
    ["7 carrots ($1/lb)", "7 carrot"],
    ["2) ¾ tsp cayenne", "¾ tsp cayenne"],
    ["7 carrots, grated)", "7 carrot, grated"],
    ["7 carrots (, grated)", "7 carrot, grated"],
    ["7 carrots (scrubbed // grated)", "7 carrot, scrubbed, grated"],
    ["paprika ( and chives for garnish)", /'paprika for garnish' and 'chives for garnish'/],
  ],
  "an amount that is said again is left out": [
    ["3 large shallots (or 5 small)", "3 shallot, large"],
    ["1 large bell pepper (or 2 small), green", /green bell pepper or red/],
    ["3 tsp dill (or to taste), chopped", "3 tsp fresh dill, or to taste, chopped"],
    ["3 lb beets (5 large or 9 small)", "3 lb [1400 g] beet"],
    ["3 leeks, sliced (3 leeks yield ~4 cups or 350 g)", "3 leek, sliced"],
    ["3 leeks, sliced (1 leek yields 120 g)", "3 leek, sliced"],
    ["¾ cup diced mango (1 mango yields ¾ cup or 130 g)", "¾ cup [130 g] mango, diced"],
    ["3 oz tomato paste (½ of a 6 oz can)", "3 oz [90 g] tomato paste"],
    ["Salt to taste (I used ¾ tsp)", "¾ tsp sea salt, to taste"],
    ["a splash of lime juice - about a tablespoon", "1 tbsp lime juice, a splash"],
  ],
  "an amount may stand anywhere, in any words": [
    ["Lard – 3 tsp", "3 tsp lard"],
    ["(optional: 3 tsp capers)", "3 tsp capers, optional"],
    ["around 3 tsp capers", "3 tsp capers"],
    ["3-ish tsp capers", "3 tsp capers"],
    ["Optional toppings: capers", "capers, optional topping"],
    ["1 (6 oz) can or jar artichoke hearts", "6 oz [170 g] artichoke hearts"],
    ["half of 1 shallot", "½ shallot"],
    ["quarter of a red onion", "¼ red onion"],
    ["up to 3 tbsp water", "3 tbsp water, at most"],
    ["1 tbsp, plus 2 tsp capers", "5 tsp capers"],
    ["3 tbsp fresh juice from 2 limes", "3 tbsp lime juice"],
  ],
  "a figure in a name is no amount": [
    ["1 lb 90% ground beef", "1 lb [450 g] ground beef, 90% lean"],
    ["1 lb ground beef (we like 80/20)", "1 lb [450 g] ground beef, we like 80% lean"],
    ["3 tbsp 100% apple juice", "3 tbsp apple juice, pure"],
    ["¾ tsp Chinese 5-spice", "¾ tsp five-spice powder"],
  ],
  "the amount is that of the whole recipe": [
    ["5 oz cod (per person)", /'per person'. Give the amount for the whole recipe/],
    ["3 eggs per serving", /whole recipe/],
    ["¾ tsp salt for every pound of meat", /whole recipe/],
    ["2 (200 g) cod fillets", "2 cod fillet, about 7 oz each"],
    ["4 (900g) chicken breasts", /very heavy for one chicken breast/],
    ["9 (1kg) carrots", /'each' or 'in total'/],
    ["9 (2 lb) carrots", /very heavy for one carrot/],
    ["3 (½ pint) blackberries", "3 cups [450 g] blackberries"],
    ["1 head red cabbage (3 cups shredded)", /the count or the measure/],
    ["3 leeks (3 leeks yield 120 g)", /the count or the measure/],
    ["1 small shallot (2 cups)", /the count or the measure/],
    ["¼ head red cabbage (3 cups shredded)", "¼ head red cabbage"],
    ["7 (1 lb) carrots", /very heavy for one carrot/],
    ["1 small bottle red wine", /comes in many sizes/],
    ["1 1/4 ounce packet gelatin", /may be a count and a size/],
    ["a few tablespoons of lard", /cannot be scaled/],
    ["¾ sliced green olives", /another unit/],
    ["3 pork chops, cut 2 inches thick", /Give its weight/],
  ],
  "what the author used is an example": [
    ["3 bell peppers (we used orange and green)", "3 mixed bell pepper, we used orange and green"],
    ["2 bell peppers (I used one green, one red)", "2 mixed bell pepper"],
    [
      "1 bell pepper (red, green, or yellow is fine)",
      "1 red bell pepper, red, green, or yellow is fine",
    ],
    ["3 bell peppers, tri-color", "3 mixed bell pepper, tri-color"],
    ["¾ tsp salt (I use kosher)", "¾ tsp kosher salt, I use kosher"],
    ["3 tomatoes (I used Roma)", "3 plum tomato, I used Roma"],
    ["3 white potatoes, ideally russet", "3 russet potato, white, ideally russet"],
    ["3 potatoes (I used sweet)", /Which is it/],
    ["3 potatoes (white or red)", /white potato or red potato/],
  ],
  "no second food hides in a note": [
    ["3 tbsp juice from 1 lemon and 1 lime", /Give a line one food/],
    ["a pinch of cinnamon and ground cloves", /own line/],
    ["juice of one orange, juice of one lemon", /orange or lemon/],
    ["3 tsp lard (plus black pepper)", /'lard' and 'black pepper'/],
    ["5 cups green and red cabbage", /does not fit/],
    ["Avocado, olive or coconut oil for the pan", /avocado or avocado oil/],
    ["5 cups cabbage, green and red", /green cabbage or red cabbage/],
    ["1 lb lamb liver, lungs and spleen", /that cut alone/],
    ["3 tsp lard, plus olive oil for the pan", /'lard' and 'olive oil'/],
    ["3 tsp coconut oil, plus olive oil for the pan", /'coconut oil' and 'olive oil'/],
    ["3 bananas, brown and spotty", "3 banana, brown and spotty"],
    ["3 tsp lime juice, plus lime wedges", "3 tsp lime juice, plus lime wedges"],
  ],
  "a note can show that another product is meant": [
    ["3 eggs (just the yolks)", "3 egg yolk"],
    ["3 eggs, whites and yolks separated", "3 egg, whites and yolks separated"],
    ["9 oz chicken breast (from the deli)", /raw meat, or cooked slices/],
    ["9 shiitake mushrooms (dry ends trimmed)", /'dry' does not fit/],
    ["¾ cup petite diced tomatoes", /canned diced tomatoes/],
    ["9 oz bacon, in one piece", /slab bacon/],
    ["¾ cup peaches (save the syrup)", /fresh fruit, or a can/],
    ["¾ cup chopped artichokes", /hearts from a jar/],
    ["3 tbsp pineapple juice (drained from the can)", /bought twice/],
    ["3 tsp capers, drained from the brine", "3 tsp capers, drained from the brine"],
    ["5 whole anchovies", /twice as many/],
    ["¾ cup coconut milk (light or regular)", /light coconut milk/],
    ["¾ cup roasted cherry tomatoes", /raw food, or a dish/],
    ["3 Grilled Peaches", /raw food, or a dish/],
    ["3 tbsp crumbled bacon", /slices that give/],
    ["5 cube steaks", /Give its weight/],
    ["9 sage leaves, or ¾ tsp crumbled dried sage", /fresh sage leaf or/],
  ],
});

for (const typed of [
  "6 slices bacon (sugar free for Whole30)",
  "1 cup applesauce (no sugar added)",
  "1 cup pumpkin purée (not pumpkin pie filling)",
  "4 slices prosciutto (omit if vegetarian)",
]) {
  test(`the note of '${typed}' is no fault`, () => {
    assert.equal(readWithRealFoods([typed]).messages, "");
  });
}

for (const [typed, fault] of [
  ["1 tsp cayenne (or 2 tsp)", /wrong at other sizes/],
  ["1 onion (or 1 tbsp minced)", /wrong at other sizes/],
  ["1 tbsp honey (or 2 tsp, if you like)", /wrong at other sizes/],
  ["1 tbsp honey (no sugar added)", /untrue/],
  ["2 eggs (rub the sugar free of lumps)", /rules out 'sugar'/],
  ["1 cup water (or dairy free milk)", /dairy free milk/],
  ["1 cup almond flour (or gluten free flour)", /flour/],
  ["2 eggs (or 3)", /wrong at other sizes/],
  ["1 daikon (or 6 red radishes)", /wrong at other sizes/],
  ["1 cup applesauce (sugar added)", /rules out 'sugar'/],
  ["1 cup pumpkin purée (or pie filling)", /'pie' usually hides/],
  ["4 slices prosciutto (vegetarian)", /untrue/],
]) {
  test(`the note of '${typed}' is a fault`, () => {
    assert.match(readWithRealFoods([typed]).messages, fault);
  });
}

test("a blog's usual title words are not taken for misspelled foods", () => {
  assert.equal(readWithRealFoods(["2 cups water"], { title: "Low Carb Pina Colada" }).messages, "");
});
