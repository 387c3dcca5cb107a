// Each kind of line that could be taken for another food or amount. The lines are model-written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { eatenGramsOf } from "../src/publish/amounts/eatenGrams.js";
import { readRealLine, realFoods } from "./support/foods.js";
import { assertOneQuestion, readingOf } from "./support/lines.js";

/** Each line has its reading, or a pattern of the question that it gets. */
const KINDS = {
  "a place or variety fits only the foods that come in it": [
    ["3 Spanish onions", "3 yellow onion, Spanish"],
    ["5 golden beets", "5 beet, golden"],
    ["3 red-skinned sweet potatoes", "3 sweet potato, red"],
    ["9 red dates", /'red' does not fit Medjool date.*after a comma/],
    ["1 Korean radish", /'korean' does not fit radish/],
    ["3 Welsh onions", /'welsh' does not fit yellow onion/],
    ["3 Thai eggplants", /'thai' does not fit eggplant/],
    ["2 tbsp Korean chili paste", /'korean' does not fit chili paste/],
    ["3 tsp red prepared horseradish", /'red' does not fit/],
  ],
  "a word that says what is bought fits only a food that is sold so": [
    ["3 tbsp baby coriander", /'baby' does not fit ground coriander/],
    ["2 tsp garlic salted", /'salted' does not fit garlic/],
    ["5 lb live crab", /'live' does not fit crabmeat/],
    ["3 tbsp crispy onions", /'crispy' does not fit/],
    ["3 tsp granulated honey", /'granulated' does not fit/],
    ["3 tbsp light butter", /'light' does not fit/],
    ["3 tbsp spicy mayonnaise", /'spicy' does not fit/],
    ["3 tsp untoasted sesame oil", /'untoasted' does not fit/],
    ["9 oz shucked clams", /'shucked' does not fit/],
    ["9 oz leftover leg of lamb", /'leftover' does not fit/],
    ["9 oz undyed haddock", /'undyed' does not fit/],
  ],
  "a spelling keeps the word that tells its sort": [
    ["3 tsp dark rum", "3 tsp rum, dark"],
    ["3 hot Italian sausages", "3 Italian sausage, hot"],
    ["1 lb venison shoulder", "1 lb [450 g] venison, shoulder"],
    ["¾ tsp hot smoked paprika", "¾ tsp smoked paprika, hot"],
    ["¾ tsp ground sage", "¾ tsp dried sage, ground"],
  ],
  "a food that is only like another has its own name": [
    ["3 Fresno chiles", "3 Fresno chili"],
    ["3 cubanelle peppers", "3 Cubanelle pepper"],
    ["9 sunblush tomatoes", "9 semi-dried tomato"],
    ["¾ tsp mixed dried herbs", "¾ tsp dried mixed herbs"],
    ["3 king crab legs", "3 crab leg"],
  ],
  "a list of foods is not its first word": [
    ["3 lb ground pork, lamb or beef", /Which is it: ground pork or ground lamb/],
    ["3 cups butter, oak or cos lettuce", /butter or butter lettuce/],
    ["3 tbsp avocado, walnut or olive oil", /Which is it/],
    ["1 cup apple, pear-apple or grape juice", /apple or apple juice/],
    ["9 oz mushrooms (oyster, shiitake)", /oyster mushroom or shiitake mushroom/],
    ["3 limes, juice or grated zest", "3 lime, juice or grated zest"],
  ],
  "a name that means two foods is asked about": [
    ["¾ cup pumpkin", /pumpkin purée, or raw pumpkin/],
    ["3 cups mashed potatoes", /or the dish/],
    ["60 g tomato purée", /tomato paste, as in Britain/],
    ["3 tsp grated orange", /its juice, its zest/],
    ["3 cups drained tomatoes", /from a can or jar/],
    ["¾ tsp red chilli", /pure ground chili/],
    ["5 whole chicken breasts", /the joined pair/],
    ["3 lb crabs", /whole crab or crabmeat/],
    ["3 plantains, very ripe", "3 yellow plantain, very ripe"],
  ],
  "a piece is counted only where the table has its weight": [
    ["1 side of salmon", /not the size of the food table's salmon fillet. Give its weight/],
    ["30 Manila clams", /Give its weight/],
    ["3 beef tomatoes", /Give its weight/],
    ["1 side of salmon (3 lb)", "3 lb [1400 g] salmon fillet"],
    ["3 lb Manila clams", "3 lb [1400 g] clams"],
    ["3 beef sirloin steaks", "3 sirloin steak"],
    ["5 stalks bok choy", /'stalks' cannot be scaled/],
    ["5 heads fresh dill", /'heads' cannot be scaled/],
    ["5 slices cod", /'slices' cannot be scaled/],
    ["5 mini pumpkins", /'mini' does not fit pumpkin/],
    ["15 Key limes", /'key' does not fit lime/],
    ["15 baby carrots", "15 baby carrot"],
    ["3 baby pak choi", "3 baby bok choy"],
    ["3 baby cabbages", /'baby' does not fit green cabbage/],
    ["3 heads kale", "3 bunches kale"],
    ["Parsley leaf, to finish", "parsley, to finish"],
  ],
  "a weight far from the table's is the amount": [
    ["1 (2½-pound) salmon fillet", "2 ½ lb [1100 g] salmon fillet"],
    ["3 trout, 2 lb each", "6 lb [2700 g] whole trout, 2 lb each"],
    ["1 huge onion (1 lb)", "1 lb [450 g] yellow onion, huge"],
    ["21 dates (5 oz total)", "5 oz [140 g] Medjool date"],
    ["1 onion (7 oz)", "1 yellow onion, about 7 oz each"],
    ["5 (10 ounces) eggs", "5 egg, about 2 oz each"],
  ],
  "no amount is guessed or lost": [
    ["3 filet mignons (8 oz)", /'each' or 'in total'/],
    ["21 dates (5 oz)", /'each' or 'in total'/],
    ["5 cod fillets (13 oz)", /'each' or 'in total'/],
    ["1 3/4-ounce package fresh dill", /a count and a size/],
    ["7-ounce tuna steaks", /Say how many/],
    ["Shallots, 3 large, sliced", /Start the line with its amount/],
    ["1 1/2-pint basket blueberries", "1 cup [150 g] blueberries"],
  ],
  "a size before the name is no second amount": [
    ["5 3/4-inch-thick lamb chops", "5 lamb loin chop, 3/4-inch-thick"],
    ["5 2x1-inch strips lime zest", "5 strips lime zest, 2x1-inch"],
    ["3 tbsp 1/4-inch cubes peeled carrot", "3 tbsp carrot, peeled, in 1/4-inch cubes"],
    ["3 1-inch pieces ginger", "3 tbsp fresh ginger"],
  ],
};

for (const [kind, lines] of Object.entries(KINDS)) {
  for (const [typed, expected] of lines) {
    test(`${kind}: ${typed}`, () =>
      expected instanceof RegExp
        ? assertOneQuestion(typed, expected)
        : assert.equal(readingOf(typed), expected));
  }
}

test("no leaf, sprig or stalk of any food weighs as much as a bunch or a head", () => {
  const lines = ["leaves", "sprigs", "stalks"].flatMap((unit) =>
    realFoods.all.flatMap(({ name }) => readRealLine(`2 ${unit} ${name}`).line ?? []),
  );
  assert.ok(lines.some(({ food, unit }) => food.name === "kale" && unit === "leaf"));
  assert.deepEqual(
    lines.filter((line) => eatenGramsOf(line) > 200).map(({ food }) => food.name),
    [],
  );
});
