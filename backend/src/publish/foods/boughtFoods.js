// Made foods that, as shops sell them, usually hide what the diet rules out. Each could be made from
// allowed foods, so only publishing judges them, and the phone does not.
import { MADE_OF_MILK } from "@arrowroot/recipe-rules/diet/madeFoods";
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";

const BAKED = wordList(`
  roll, wrap, toast, dough, batter, crust, breading, stuffing, sandwich, pizza, calzone, burrito,
  taco, quesadilla, enchilada, empanada, samosa, pakora, dumpling, potsticker, cake, cupcake,
  shortcake, fruitcake, gateau, torte, cookie, snickerdoodle, brownie, blondie, muffin, scone,
  pancake, flapjack, crepe, blini, waffle, doughnut, donut, churro, eclair, profiterole, madeleine,
  macaron, macaroon, amaretti, baklava, strudel, panettone, pie, tart, quiche, cobbler, streusel,
  popover, bruschetta, grissini, crispbread, panini, hoagie, digestives, ice cream cone, fritter,
  nugget, fish stick, fish finger, fishcake, crab cake, crab stick, imitation crab, surimi,
  meatball, veggie burger, hot dog, black pudding, onion ring, fish ball, vegetarian sausage,
  vegan sausage, ginger snap, turnover, tater tot, angel food, financier, florentines, subs,
  sliders, bao, bannock, puri, injera, dosa, idli, hushpuppy, hush puppy, angel hair, lo mein,
  chow mein, pad thai, pilaf, pilau, biryani, paella, porridge, succotash, ritz, triscuit, biscoff,
  cheerios, doritos, fritos, cheetos, marmite, vegemite, guinness, ipa, ovaltine, bourbon, whisky, whiskey, vodka, gin`);

const SWEETS = wordList(`
  jam, jelly, marmalade, preserves, conserve, compote, lemon curd, chutney, relish, membrillo,
  sprinkles, nonpareils, frosting, icing, ganache, fudge, caramel, chocolate, praline, nougat,
  gianduja, frangipane, almond paste, halva, halvah, meringue, gummies, licorice, liquorice,
  pudding, custard, mousse, flan, trifle, tiramisu, sorbet, sherbet, popsicle, whipped topping,
  milkshake, eggnog, latte, cappuccino, lemonade, limeade, soda pop, tonic water, cordial, liqueur,
  amaretto, frangelico, triple sec, cointreau, grand marnier, kahlua, baileys,
  vermouth, campari, pernod, drambuie, limoncello, sambuca, aperol, advocaat, mixed peel,
  trail mix, coconut milk powder, protein powder, protein bar, energy bar, sweet pickle,
  bread and butter pickle, pickled ginger, nougatine, torrone, turron, dacquoise, chantilly, froyo,
  soft serve, apple butter, mincemeat, fruit cocktail, juice cocktail, imitation vanilla, coke,
  sprite, reese's, snickers, m&m, m&ms, food coloring, food colouring, food dye`);

const SAUCES = [
  ...pairs(
    wordList(`
      oyster, barbecue, barbeque, bbq, steak, brown, white, cocktail, tartar, tartare, burger,
      buffalo, wing, duck, plum, sweet and sour, sweet chili, chili garlic, stir-fry, xo, eel,
      cranberry, mint, horseradish, curry, mole, jerk, vodka, adobo, sate, fry, yum yum, marie rose,
      hp, a1`),
    ["sauce"],
  ),
  ...pairs(wordList("salad, french, italian, russian"), ["dressing"]),
  ...wordList(`
    ketchup, catsup, mayonnaise, mayo, aioli, remoulade, ranch, caesar, thousand island,
    green goddess, pesto, gado gado, kewpie, hellmann's, maggi, canned chili, gravy, roux, satay,
    sriracha, chili crisp, tonkatsu, katsu, nuoc cham, mornay, coleslaw,
    chipotle in adobo, chipotle pepper in adobo, chipotle chili in adobo, chipotle chile in adobo,
    bouillon, stock cube, stock powder, condensed soup, canned soup, taco seasoning,
    fajita seasoning, chili seasoning, seasoned salt, seasoning salt, furikake, wasabi paste`),
];

export const SPRAYS = wordList("cooking spray, nonstick spray, non-stick spray, baking spray, pam");

const FATS = [...SPRAYS, ...wordList("shortening, buttery spread, butter substitute")];

const IMITATIONS = pairs(wordList("vegan, plant-based, dairy-free, non-dairy, nondairy"), [
  ...MADE_OF_MILK,
  "butter",
]);

/** The foods, by what they usually hide. */
export const BOUGHT_FOODS = {
  "wheat or another grain": BAKED,
  "sugar or milk": SWEETS,
  "sugar, soy or wheat": SAUCES,
  soy: [...FATS, ...IMITATIONS],
};

/** Last words that make any food a bought mixture, whatever stands before them. */
export const MIXTURES = wordList(`
  sauce, dressing, vinaigrette, marinade, glaze, dip, spread, mix, filling, topping, coating,
  soup`);

/** Names that sound like the above, but are single foods, or are easily bought without the fault. */
export const PLAIN_WHEN_BOUGHT = [
  ...pairs(wordList("fish, apple, tomato, marinara, hot, pepper, tabasco, aminos"), ["sauce"]),
  ...pairs(wordList("salad, spring, slaw, coleslaw, herb, spice, berry"), ["mix"]),
  ...wordList(`
    palm shortening, avocado oil mayonnaise, unsweetened chocolate, unsweetened baking chocolate,
    chocolate mint, pie spice, pie pumpkin, custard apple, tart cherry, tart apple, licorice root,
    lettuce wrap, coconut wrap, soup bone, sandwich steak, pizza seasoning, bourbon vanilla`),
];
