// A recipe may name what it makes from its own ingredients, though a bought one would be refused.
import { MADE_OF_MILK, MADE_OF_WHEAT } from "@arrowroot/recipe-rules/diet/madeFoods";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";

const keysOf = (phrases) => new Set(phrases.map(phraseKey));

// Banned foods that can be made without their usual grain, milk or sugar.
const IMITABLE = keysOf([
  ...MADE_OF_WHEAT,
  ...MADE_OF_MILK,
  ...wordList(`
    alfredo, bagel, biscotti, biscuit, breadstick, buttercream, candied, candy, caramel sauce,
    cereal, cheesecake, crouton, dinner roll, focaccia, french toast, gingerbread, gingersnap,
    granola, hummus, lasagna, marshmallow, marzipan, muesli, naan, pie shell, pita, pretzel,
    ravioli, rice, risotto, shortbread, sponge cake, syrup, tabbouleh, tagliatelle, tempura,
    teriyaki, toffee, tzatziki, wafer`),
]);

// These are seldom bought to cook with, so a title that ends in one says what the recipe makes.
const WHOLE_DISHES = keysOf(
  wordList(`
    biscotti, blondie, broth, brownie, cake, cheesecake, chutney, cobbler, compote, cookie, cracker,
    crepe, cupcake, curry, custard, flan, flatbread, frittata, fritter, fudge, gazpacho, granola,
    ice cream, jam, ketchup, macaroon, meatball, mousse, muffin, nugget, omelet, omelette, pancake,
    pie, porridge, pudding, ratatouille, scone, shortbread, sorbet, stock, waffle`),
);

const SIDES = /(?: (?:with|over|on|in|for|plus|à la) |[,:(+]).*/i;
const LAST_OF_SEVERAL = /(?:\band|&) $/i;
const MADE_FROM_FLOUR = wordList("dough, batter").map(phraseKey);

/** Whether a recipe whose foods have these classes could make this food. */
export function canBeMade({ key, kind, isMade, isNeverMade, meant, classes }, ownClasses) {
  if (meant || isNeverMade) return false;
  return kind ? IMITABLE.has(key) : isMade || classes.every((each) => ownClasses.has(each));
}

/** "Chia Pudding", and "Cassava Tortillas", which the diet rules accept as a name. */
function dishOf(title, findFoods) {
  const name = title.replace(SIDES, "").trim();
  return findFoods(name).filter(
    ({ key, start, end }) =>
      end === name.length &&
      !LAST_OF_SEVERAL.test(name.slice(0, start)) &&
      (WHOLE_DISHES.has(key) || (IMITABLE.has(key) && findBannedFoods(name).length === 0)),
  );
}

/** The keys of the foods that a recipe makes: its dish, its dough, and what its `makes` names. */
export function keysMadeHere({ title, makes, lines, ownClasses, findFoods }) {
  const declared = makes.flatMap(findFoods).filter((food) => canBeMade(food, ownClasses));
  const hasFlour = lines.some(({ food }) => /\b(flour|meal|starch)$/.test(food.idWords));
  return new Set([
    ...[...dishOf(title, findFoods), ...declared].map(({ key }) => key),
    ...(hasFlour ? MADE_FROM_FLOUR : []),
  ]);
}
