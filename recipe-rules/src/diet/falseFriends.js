import { TREE_NUTS } from "./allergenWords.js";
import { MADE_OF_MILK, MADE_OF_WHEAT } from "./madeFoods.js";
import { pairs, wordList } from "./wordList.js";

const NUTS_AND_SEEDS = [
  ...TREE_NUTS,
  ...wordList("coconut, tigernut, seed, chia, flax, flaxseed, linseed, hemp, sesame, sunflower"),
];

const IN_PLACE_OF_GRAIN = wordList(`
  grain-free, paleo, arrowroot, cassava, manioc, yuca, tapioca, potato, yam, taro, plantain,
  banana, cauliflower, broccoli, cabbage, carrot, parsnip, celeriac, celery root, turnip,
  rutabaga, daikon, kohlrabi, jicama, beet, cucumber, zucchini, courgette, squash, butternut,
  hearts of palm, kelp, konjac, shirataki, pork rind`);

// Any nut makes a milk, but pistachio ice cream and walnut cheese are still dairy.
const IN_PLACE_OF_DAIRY = wordList(`
  almond, cashew, coconut, dairy-free, non-dairy, nondairy, vegan, plant-based`);

// Banana bread and sesame crackers are still wheat, so only a flour vouches for a baked food.
const ALLOWED_FLOURS = pairs([...NUTS_AND_SEEDS, ...IN_PLACE_OF_GRAIN], ["flour"]);
const VOUCHES_FOR_BAKING = wordList(`
  grain-free, paleo, cassava, cassava flour, almond flour, coconut flour, pork rind`);

// Blends of spices that are named for what they go on.
const NAMED_FOR_A_DISH = wordList("bagel, gingerbread, pasta, spaghetti, falafel");

/** Allowed phrases that hold a banned word. Each excuses its own words and no others. */
export const FALSE_FRIENDS = [
  ...ALLOWED_FLOURS,
  ...pairs(VOUCHES_FOR_BAKING, MADE_OF_WHEAT),
  ...pairs(IN_PLACE_OF_GRAIN, wordList("rice, couscous, noodle, spaghetti")),
  ...pairs(IN_PLACE_OF_DAIRY, MADE_OF_MILK),
  ...pairs(NUTS_AND_SEEDS, ["milk"]),
  ...pairs(wordList("grain-free, paleo"), wordList("baking powder, granola")),
  ...pairs(wordList("honey, maple, stevia, fruit, juice, date"), ["sweetened"]),
  ...pairs(["unsweetened"], wordList("chocolate chip, chocolate chunk, dark chocolate")),
  ...pairs(wordList("sweet cream, cultured cream, cow's milk, goat's milk"), ["butter", "ghee"]),
  ...pairs(wordList("vanilla, cacao, cocoa, coffee, espresso"), ["bean"]),
  ...pairs(wordList("pomegranate, sour cherry, tamarind"), ["molasses"]),
  ...pairs(NAMED_FOR_A_DISH, wordList("seasoning, spice")),
  ...pairs(wordList("coarse, fine, medium, large"), wordList("grain salt, grain sea salt")),
  ...wordList(`
    pepper corn, bread soda, bread fruit, tonka bean, yam bean, pea eggplant, rice paddy herb,
    sugar apple, sugar plum tomato, sugar loaf cabbage, milk cap mushroom, candy onion,
    candy roaster, candy stripe beet, cotton candy grape, wafer thin,
    maple syrup, honey syrup, coconut sugar, coconut palm sugar, coconut blossom sugar,
    coconut nectar syrup, coconut blossom syrup, stevia sweetener, coconut liquid aminos,
    corn-free baking powder, cream of tartar, spaghetti squash, sugar pumpkin, sugar pie pumpkin,
    cheese pumpkin, sugar baby, sugar kelp, candy cane beet, creamer potato, water kefir,
    milk thistle, head cheese, coarse grain, fine grain, whole-grain mustard, wholegrain mustard,
    whole-grain dijon, grain mustard, grains of paradise`),
  ...pairs(wordList("against the, across the, along the, with the"), ["grain"]),
];

/** Phrases that hold the word butter or ghee and are neither. */
export const NOT_BUTTER = [
  ...pairs([...NUTS_AND_SEEDS, ...IN_PLACE_OF_DAIRY], ["butter"]),
  ...pairs(wordList("peanut, soy, sun, cacao, cocoa, shea, apple, pear, pumpkin"), ["butter"]),
  ...pairs(["butter"], wordList("lettuce, leaf, bean, nut squash")),
  "vegan ghee",
];
