// Each kind of line that could be taken for another food or amount. The lines are model-written.
import { shopWordsIn } from "@arrowroot/recipe-rules/shopping/shopWords";
import assert from "node:assert/strict";
import { test } from "node:test";
import { eatenGramsOf, trimmedGramsOf } from "../src/publish/amounts/eatenGrams.js";
import { readRealLine, readRenamedFoods, realFoods } from "./support/foods.js";
import { testKindsOfLine } from "./support/lines.js";

const KINDS = {
  "a place or variety fits only the foods that come in it": [
    ["3 Spanish onions", "3 yellow onion, Spanish"],
    ["5 golden beets", "5 beet, golden"],
    ["3 purple sweet potatoes", "3 sweet potato, purple"],
    ["9 red dates", /'red' does not fit Medjool date.*after a comma/],
    ["1 Korean radish", /'korean' does not fit radish/],
    ["3 Welsh onions", /'welsh' does not fit yellow onion/],
    ["3 Thai eggplants", /'thai' does not fit eggplant/],
    ["2 tbsp Korean chili paste", /'korean' does not fit chili paste/],
    ["3 tsp red prepared horseradish", /'red' does not fit/],
  ],
  "a word that says what is bought fits only a food that is sold so": [
    ["olive branches, for garnish", /'branches' does not fit/],
    ["3 tbsp baby coriander", /'baby' does not fit ground coriander/],
    ["2 tsp garlic salted", /'salted' does not fit garlic/],
    ["5 lb live crab", /'live' does not fit crabmeat/],
    ["3 tbsp crispy onions", /'crispy' does not fit/],
    ["3 tsp granulated honey", /'granulated' does not fit/],
    ["3 tbsp light butter", /'light' does not fit/],
    ["3 tbsp spicy mayonnaise", /'spicy' does not fit/],
    ["9 oz uncured Spanish chorizo", /'uncured' does not fit/],
    ["9 oz shucked mussels", /'shucked' does not fit/],
    ["9 oz leftover leg of lamb", /'leftover' does not fit/],
    ["9 oz undyed haddock", /'undyed' does not fit/],
    ["3 cooked lamb chops", /'cooked' does not fit/],
    ["9 oz canned pumpkin (not purée)", /'not purée' does not fit/],
    ["¾ tsp crumbled mace", /'crumbled' does not fit ground mace/],
    ["7 oz block desiccated coconut", /'block' does not fit/],
    ["3 lb clam rings", /'rings' does not fit clams/],
    ["3 lb boneless split chicken breasts", /'boneless' does not fit bone-in/],
    ["3 lb diced leg of lamb", /'diced' does not fit/],
    ["3 tsp roasted chili paste", /'roasted' does not fit/],
    ["¾ cup reduced balsamic vinegar", /'reduced' does not fit/],
    ["9 marinated anchovies", /'marinated' does not fit/],
    ["¾ tsp salt, seasoned", /'seasoned' does not fit/],
    ["3 tsp McCormick minced garlic", /'mccormick' does not fit garlic/],
  ],
  "the note keeps the sort that the author asked for": [
    ["3 tsp dark rum", "3 tsp rum, dark"],
    ["3 hot Italian sausages", "3 Italian sausage, hot"],
    ["1 lb venison shoulder", "1 lb [450 g] venison, sold as venison shoulder"],
    ["3 tbsp Pinot Noir", "3 tbsp red wine, sold as Pinot Noir"],
    ["9 tiger prawns", "9 shrimp, sold as tiger prawns"],
    ["5 fresh bay leaves", "5 bay leaf, fresh"],
    ["5 slices smoked streaky bacon", "5 slices bacon, smoked"],
    ["3 tbsp baby arugula", "3 tbsp arugula, baby"],
    ["¾ tsp ground sage", "¾ tsp dried sage, sold as ground sage"],
  ],
  "a food that is only like another has its own name": [
    ["3 Fresno chiles", "3 Fresno chili"],
    ["3 cubanelle peppers", "3 Cubanelle pepper"],
    ["9 sunblush tomatoes", "9 semi-dried tomato"],
    ["¾ tsp mixed dried herbs", "¾ tsp dried mixed herbs"],
    ["3 green tomatoes", "3 green tomato"],
    ["3 Seville oranges", "3 bitter orange"],
    ["3 tbsp espresso", "3 tbsp brewed espresso"],
    ["5 lady fingers", /does not settle the food|Unknown food/],
  ],
  "a word that stands apart from the name still picks the food": [
    ["9 baby red beets", "9 baby beet, red"],
    ["9 miniature carrots", "9 baby carrot, miniature"],
    ["15 blanched whole almonds", "15 blanched almonds"],
    ["3 unripe papayas", "3 green papaya, unripe"],
    ["¾ tsp ground cumin seeds", "¾ tsp ground cumin"],
    ["¾ tsp fennel seeds, ground", "¾ tsp fennel seeds, ground"],
    ["¾ tsp crumbled sage leaves", "¾ tsp dried sage, crumbled"],
    ["¾ tsp leaf thyme", "¾ tsp dried thyme"],
    ["5 shiitake mushrooms, rehydrated", "5 dried shiitake mushroom, rehydrated"],
  ],
  "an example replaces only a food that the table chose": [
    ["5 potatoes, preferably fingerling", "5 fingerling potato, preferably fingerling"],
    ["5 slices ham, such as prosciutto", "5 slices prosciutto, such as prosciutto"],
    ["3 cucumbers, preferably Persian", "3 Persian cucumber, preferably Persian"],
    ["3 bell peppers (red, green and yellow)", "3 mixed bell pepper, red, green and yellow"],
    ["9 oz mushrooms, such as maitake or shiitake", /maitake mushrooms or shiitake mushroom/],
    ["5 pears, such as Bosc", "5 pear, such as Bosc"],
    ["3 onions, white part only", "3 yellow onion, white part only"],
    ["9 mushrooms (about 3 cups)", "9 cremini mushroom"],
    ["3 tbsp coconut milk (light ok)", "3 tbsp coconut milk, light ok"],
    ["15 raspberries (frozen can be used)", "15 raspberries, frozen can be used"],
  ],
  "no note or size word wins a flag": [
    ["5 potatoes, preferably any but sweet", /sweet potato or russet potato/],
    ["9 oz mushrooms, such as oyster mushrooms", /oyster mushroom or cremini/],
    ["3 cups cabbage (green, savoy)", /green cabbage or savoy cabbage/],
    ["3 tbsp pineapple, canned is best", "3 tbsp canned pineapple, canned is best"],
    ["3 tbsp leeks, green tops only removed", "3 tbsp leek, green tops only removed"],
    ["3 cups cultured cabbage", /'cultured' does not fit/],
    ["5 petite zucchini", /Give its weight/],
    ["1 head pak choi", /Give its weight/],
  ],
  "a line that answers its question passes": [
    ["2 tsp chicken stock, liquid", "2 tsp chicken bone broth, liquid"],
    ["3 tbsp hulled pumpkin seeds, rinsed", "3 tbsp pumpkin seeds, hulled, rinsed"],
    ["3 heads bok choy, full-grown", "3 heads bok choy, full-grown"],
    ["3 chicken breast halves, split", "3 chicken breast, split"],
    ["3 carrots, ½-inch rounds", "3 carrot, ½-inch rounds"],
    ["15 shrimp, heads off", "15 shrimp, heads off"],
    ["3 jalapeño peppers, green", "3 jalapeño, green"],
  ],
  "a product is not the plain food that it is made from": [
    ["3 cups chopped tomatoes, such as Mutti", /fresh food, or one from a can/],
    ["9 anchovies (stored in vinegar)", /'stored in vinegar' does not fit/],
    ["9 pearl onions, marinated in oil", /'marinated in oil' does not fit/],
    ["5 cups shredded cabbage (coleslaw mix)", /one vegetable, or the mix/],
    ["¾ cup shredded coconut, fresh or frozen", /fresh coconut, or the dried kind/],
    ["3 oz turkey breast (about 3 slices)", /as from a deli/],
    ["1 (15 oz) can tomato sauce with garlic", /canned tomato sauce or garlic/],
    ["1 (20 oz) package mashed cauliflower", /or a dish/],
    ["Sautéed kale, recipe follows", /or a dish/],
    ["3 cups tomatoes, with their juice", /from a can or jar/],
    ["¾ cup coconut cream, such as Island Brand", /that brand's product/],
    ["1 (7 oz) bag shredded coconut", /holds sugar/],
    ["1 heaped tsp chicken stock", /or cubes/],
    ["¾ cup stevia", /a baking blend/],
    ["Parsley drizzle, to serve", /Unknown food/],
    ["¾ cup prepared pesto", /Only homemade pesto/],
    ["¾ cup ketchup, such as Island Brand", /Only homemade ketchup/],
    ["9 frozen chicken tenders", /breaded/],
    ["Onion rings, to serve", /battered/],
    ["*Small green olives; sold in jars.", /footnote/],
  ],
  "a list of foods is not its first word": [
    ["5 tbsp chopped dill, chickweed and coriander leaves", /fresh dill or cilantro/],
    ["9 oz wild and chestnut mushrooms", /one kind, or several/],
    ["3 tsp salt, or to taste black pepper", /sea salt or black pepper/],
    ["3 leeks, washed and slicedParsley and dill", /leek or parsley/],
    ["3 lb ground pork, lamb or beef", /Which is it: ground pork or ground lamb/],
    ["3 cups butter, oak or cos lettuce", /butter or butter lettuce/],
    ["3 tbsp avocado, walnut or olive oil", /Which is it/],
    ["1 cup apple, pear-apple or grape juice", /apple or apple juice/],
    ["3 lb chicken wings, legs and thighs", /Which is it/],
    ["Salt, if needed, and black pepper", /own line|Which is it/],
    ["Soda water, to top Lime wedges", /sparkling water or lime/],
    ["3 limes, juice or grated zest", "3 lime, juice or grated zest"],
  ],
  "a name that means two foods is asked about": [
    ["a dash of mustard", /mustard powder or Dijon/],
    ["¾ tsp parsley", /fresh herb, chopped, or the dried one/],
    ["¾ tsp parsley, minced", "¾ tsp parsley, minced"],
    ["3 heads white chicory (frisée)", /Belgian endive or frisée/],
    ["9 oz summer squash (1 good-size zucchini, say)", /yellow squash or zucchini/],
    ["¾ tsp cardamom seeds, from black pods", /green cardamom or black cardamom/],
    ["¾ cup pumpkin", /pumpkin purée, or raw pumpkin/],
    ["3 cups mashed potatoes", /or the dish/],
    ["60 g tomato purée", /tomato paste, as in Britain/],
    ["3 tsp grated orange", /its juice, its zest/],
    ["3 cups drained tomatoes", /from a can or jar/],
    ["¾ tsp red chilli", /pure ground chili/],
    ["5 whole chicken breasts", /the joined pair/],
    ["3 lb crabs", /whole crab or crabmeat/],
    ["9 dates", /Medjool dates, or Deglet Noor/],
    ["3 tsp mustard, English-style", /may hold wheat/],
    ["15 chicken legs", /drumsticks or chicken leg quarters/],
    ["¾ cup chopped green chilies", /Anaheim chili/],
    ["¾ tsp dried chili", /red pepper flakes/],
    ["3 cups oysters", /shucked oysters/],
    ["150 ml apple cider", /hard cider, as in Britain/],
    ["5 chicken thighs, skin on", /bone-in chicken thigh or boneless/],
    ["15 small onions", /pearl onions/],
    ["3 plantains, very ripe", "3 yellow plantain, very ripe"],
    ["3 plantains, black all over", /green plantain or yellow plantain/],
  ],
  "a piece is counted only where the table has its weight": [
    ["1 side of salmon", /not the size of the food table's salmon fillet. Give its weight/],
    ["30 Manila clams", /Give its weight/],
    ["9 asparagus tips", /Give its weight/],
    ["5 (2-inch) beets", /Give its weight/],
    ["5 beets, sliced (¼ inch)", "5 beet, sliced, ¼ inch"],
    ["15 slices cucumber", /'slices' cannot be scaled/],
    ["3 sprigs curry leaves", "36 curry leaf"],
    ["1 side of salmon (3 lb)", "3 lb [1400 g] salmon fillet, sold as side of salmon"],
    ["3 lb Manila clams", "3 lb [1400 g] clams, sold as Manila clams"],
    ["3 beef sirloin steaks", "3 sirloin steak"],
    ["5 stalks bok choy", /'stalks' cannot be scaled/],
    ["5 heads fresh dill", /'heads' cannot be scaled/],
    ["5 slices cod", /'slices' cannot be scaled/],
    ["5 mini pumpkins", /'mini' is not the size/],
    ["15 Key limes", /'Key' is not the size/],
    ["15 baby carrots", "15 baby carrot"],
    ["3 baby pak choi", "3 baby bok choy"],
    ["3 baby cabbages", /'baby' is not the size/],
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
    ["2 large butternut squash (about 2 ½ lb)", /Add 'each' or 'in total'/],
    ["1 bunch asparagus (about 7 spears)", /the count or the measure/],
    ["1 bunch asparagus (about 20 spears)", "1 bunch asparagus"],
    ["3 bunches scallions (about 6)", /the count or the measure/],
    ["1 bunch radishes (about 9)", "1 bunch radish"],
    ["3 tsp chopped sage, plus a small bunch for the pot", /two amounts/],
    ["5 tbsp lard, plus an extra tsp", /two amounts/],
    ["3 tsp grated ginger, plus a 2-inch piece, sliced", /two amounts/],
    ["3 1/8 inch pieces fresh ginger", /a count and a size/],
    ["1 (7 lb) leg of lamb, boned and tied", /on the bone, or that weight of the boneless cut/],
    ["900 g chicken thighs, skinned and boned", /on the bone, or that weight of the boneless cut/],
    ["3 lb boned leg of lamb", "3 lb [1400 g] boneless leg of lamb"],
    ["3 filet mignons (8 oz)", /'each' or 'in total'/],
    ["21 dates (5 oz)", /'each' or 'in total'/],
    ["5 cod fillets (13 oz)", /'each' or 'in total'/],
    ["1 3/4-ounce package fresh dill", /a count and a size/],
    ["7-ounce tuna steaks", /Say how many/],
    ["13-pound head cabbage", /a count and a size/],
    ["13-pound turkey", "1 whole turkey, about 13 lb each"],
    ["3 leeks (7 oz)", /'each' or 'in total'/],
    ["3 1/4-ounce packets gelatin", /a count and a size/],
    ["Zest of a ½ lemon", "½ lemon, zested"],
    ["Juice of 3 lemons (90 g)", "3 lemon, juiced"],
    [
      "3 rib-eye steaks, each 2 inches thick and about 1 pound",
      "3 rib-eye steak, each 2 inches thick, about 1 lb each",
    ],
    ["¾ chopped pecans", /another unit/],
    ["Chives, small bunch", /Start the line with its amount/],
    ["Large shallot, minced", /Start the line with its amount/],
    ["3 pints strawberries (2 lb)", "2 lb [900 g] strawberries"],
    ["3 tbsp hazelnuts, ground", "3 tbsp hazelnuts, ground"],
    ["Shallots, 3 large, sliced", /Start the line with its amount/],
    ["1 1/2-pint basket blueberries", "1 cup [150 g] blueberries"],
  ],
  "a line's other words can make it another product": [
    ["⅜ tsp freshly grated nutmeg", "⅜ tsp whole nutmeg, freshly grated"],
    ["½ nutmeg, finely grated", "½ whole nutmeg, finely grated"],
    ["½ allspice", /the ground spice or the whole one/],
    ["⅜ tsp nutmeg", "⅜ tsp ground nutmeg"],
    ["Mexican oregano, for garnish", "dried oregano, Mexican, for garnish"],
    ["3 sprigs basil (horapa)", "3 sprigs Thai basil"],
    ["7 oz cooked baby beets", "7 oz [200 g] cooked beet, baby"],
    ["7 oz stem lettuce", /'stem' does not fit lettuce/],
    ["3 oz orange peel, diced", /its zest, or the candied peel/],
    ["3 cups arugula with poppy dressing", /arugula or dressing/],
  ],
  "a size before the name is no second amount": [
    ["5 3/4-inch-thick lamb chops", "5 lamb loin chop, 3/4-inch-thick"],
    ["5 2x1-inch strips lime zest", "5 strips lime zest, 2x1-inch"],
    ["3 tbsp 1/4-inch cubes peeled carrot", "3 tbsp carrot, peeled, in 1/4-inch cubes"],
    ["3 1-inch pieces ginger", "3 tbsp fresh ginger"],
  ],
};

testKindsOfLine(KINDS);

test("renaming foods changes no line's food, amount or need of a question", () => {
  const renamed = readRenamedFoods((name, index) =>
    name.replace(/(homemade )?.*/, `$1item${index}`),
  );
  const outcomes = (foods) =>
    Object.values(KINDS)
      .flat()
      .map(([typed]) => {
        const { line } = readRealLine(typed, foods);
        return [typed, line?.food.id, line?.qty, line?.unit, line?.gramsEach].join(" | ");
      });
  assert.match(renamed.withId("butter").name, /^item/);
  assert.deepEqual(outcomes(renamed), outcomes(realFoods));
});

test("every sort in the food table reaches the shopping list", () => {
  const lines = realFoods.all.flatMap(({ sorts }) =>
    sorts.flatMap((sort) => readRealLine(`7 oz ${sort}`).line ?? []),
  );
  const lost = lines.filter(({ note }) => shopWordsIn(note).length === 0);
  assert.ok(lines.length > 400);
  assert.deepEqual(
    lost.map(({ typedName }) => typedName),
    [],
  );
});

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

for (const [typed, likeliest, most] of [
  ["2 tilapia fillets", 230, 230],
  ["2 tilapia fillets (7 oz each)", 397, 397],
  ["2 large tilapia fillets", 311, 311],
  ["2 small tilapia fillets", 150, 230],
  ["48 cilantro leaves", 7, 7],
  ["6 romaine leaves", 117, 234],
  ["6 small romaine leaves", 76, 234],
]) {
  test(`'${typed}' is ${likeliest} g to the nutrition figures, and ${most} g to the FODMAP caps`, () => {
    const { line } = readRealLine(typed);
    assert.deepEqual([trimmedGramsOf(line), eatenGramsOf(line)].map(Math.round), [likeliest, most]);
  });
}
