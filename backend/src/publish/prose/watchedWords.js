// Words that put a flag in doubt in a recipe's text, beyond those that the diet and the table know.
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";

/** Made foods that the diet allows, by the classes that they usually hide. */
export const HIDING_FOODS = {
  nut: wordList(`
    pesto, romesco, dukkah, muhammara, picada, tarator, korma, amandine, almondine, orgeat, waldorf,
    mortadella, mole, skordalia, horchata, nut butter, seed butter, ferrero, tikka masala,
    crumble topping`),
  egg: wordList(`
    hollandaise, bearnaise, omelet, omelette, frittata, souffle, carbonara, sabayon, zabaglione,
    gribiche, rouille, pavlova, tamago, sunny-side up, latke`),
  dairy: wordList("beurre, mantequilla, hollandaise, bearnaise"),
  fish: wordList(
    "tapenade, tonnato, puttanesca, bagna cauda, garum, taramasalata, sushi, sashimi, kimchi",
  ),
  shellfish: wordList("bisque, clamato, sea urchin, uni, belacan, sambal, curry paste, kimchi"),
  sesame: wordList("baba ganoush, baba ghanoush, za'atar, dukkah, bagel seasoning, togarashi"),
  mustard: wordList(
    "vinaigrette, piccalilli, curry powder, pickling spice, pickles, cornichon, gherkin",
  ),
  celery: wordList("broth, stock, consomme, mirepoix, soffritto"),
  nightshade: [
    ...pairs(wordList("cajun, creole, jerk, blackening, steak"), ["seasoning", "spice", "rub"]),
    ...wordList(`
      salsa, pico de gallo, guacamole, chimichurri, harissa, marinara, hot sauce, sambal, kimchi,
      curry paste, curry powder, berbere, ras el hanout, togarashi, sausage, chorizo, salami,
      breakfast sausage, pepperoni, nduja, andouille, french fries, hash brown, tater tot, chips,
      curry, fries, ratatouille, caponata, bolognese, gazpacho, bloody mary`),
  ],
  fodmap: wordList("broth, stock, salsa, guacamole, chimichurri, gremolata, toum, sausage"),
};

export const HIGH_FODMAP_WORDS = wordList(`
  onion, garlic, shallot, leek, ramps, artichoke, sunchoke, chicory root, inulin, portobello, apple,
  pear, quince, apricot, nectarine, persimmon, lychee, fig, currant, sultana, dried fruit, cider,
  boysenberry, honey, honeycomb`);

const BOUGHT = wordList(
  "bought, ready-made, premade, bottled, jarred, jar of, bottle of, packaged, favorite, favourite",
);

/** Mixtures of which the text says nothing but that they come from elsewhere. */
export const UNKNOWN_MIXTURES = pairs(
  BOUGHT,
  wordList("sauce, dressing, marinade, glaze, dip, spread, topping, seasoning, rub, mix, crust"),
);

/** Other words for a food, which are as safe as the food is. */
export const OTHER_FORMS = {
  butter: ["buttered", "buttering"],
  flour: ["floured", "flouring"],
  honey: ["honeyed"],
  bread: ["breaded", "crumbed", "crusty loaf", "bread crust", "soldiers"],
  batter: ["battered"],
  egg: ["egged", "yoke", "oeuf", "huevo"],
  roll: ["a roll"],
  wrap: ["a wrap"],
  tart: ["tart shell", "tart case"],
  cheese: [
    "parm",
    "formaggio",
    "romano",
    "cambozola",
    "wensleydale",
    "red leicester",
    "port salut",
  ],
  milk: ["leche", "lait", "ayran"],
  peanut: ["pb", "goober"],
  margarine: ["marg", "oleo"],
  chocolate: ["choc"],
  cauliflower: ["cauli"],
  ghee: ["ghi"],
  mustard: ["mustered"],
  mussel: ["muscles"],
  scallop: ["scollop"],
  shellfish: ["seafood", "crustacean", "mollusk", "mollusc"],
  nut: [
    "nutmeat",
    "noix",
    "noisette",
    "amande",
    "mandorle",
    "nueces",
    "kaju",
    "badam",
    "argan",
    "brazils",
  ],
};

/** In the singular, these are everyday words: "sprinkle with pepper". */
export const ONLY_IN_THE_PLURAL = wordList(`
  sprinkles, preserves, conserves, gummies, tarts, pickles, chips, peppers, muscles, ramps,
  digestives, brazils, fries, florentines, subs, sliders, snickers, chicken backs`);

/** Parts, cuts and by-products, which any recipe may name: "spoon off the fat". */
export const EVERYDAY_WORDS = wordList(`
  belly, berry, bird, bone, breast, capsule, chop, clove, crust, crystal, cutlet, dressing, extract,
  fat, feet, fillet, floret, flower, frond, fruit, greens, herb, juice, leaf, leg, loin, meal, meat,
  paste, pickle, pod, purée, rib, rind, sauce, seasoning, seed, shank, spear, speck, sprout, starch, steak,
  strand, thigh, white, wing, yeast, zest`);
