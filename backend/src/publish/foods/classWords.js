// The words that show a food's classes. Those of the allergens are shared with the phone.
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { allergensInName } from "@arrowroot/recipe-rules/dietRules";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";

export const NIGHTSHADE_WORDS = wordList(`
  nightshade, tomato, tomatillo, tamarillo, passata, pomodoro, marzano, potato, spud, russet,
  fingerling, yukon gold, maris piper, eggplant, egg plant, aubergine, brinjal, goji, wolfberry,
  physalis, ground cherry, groundcherry, cape gooseberry, goldenberry, golden berry, pepino,
  naranjilla, ashwagandha,
  pepper, capsicum, chili, chile, chilli, paprika, pimenton, pimento, pimiento, cayenne, aji,
  aleppo, anaheim, ancho, arbol, cascabel, chipotle, cubanelle, espelette, fresno, gochugaru,
  guajillo, habanero, jalapeno, padron, pasilla, peperoncino, peperoncini, pepperoncini, peppadew,
  piquillo, poblano, scotch bonnet, serrano, shishito, biber, piri piri, peri peri,
  adobo, ajvar, arrabbiata, baba ganoush, baharat, berbere, buffalo sauce, cajun, catsup, chorizo,
  creole seasoning, curry, enchilada sauce, fajita seasoning, harissa, hot sauce, jerk, ketchup,
  kimchi, marinara, nduja, andouille, merguez, old bay, pepperoni, pico de gallo, ras el hanout,
  romesco, salsa, sambal, sriracha, tabasco, taco seasoning, tajin, tandoori, togarashi, zhug`);

const NOT_NIGHTSHADES = [
  ...pairs(wordList("black, white, pink, cracked, lemon, long, Sichuan, Szechuan"), ["pepper"]),
  ...pairs(wordList("sansho, Jamaica, cubeb, Tellicherry, ground, salt and"), ["pepper"]),
  ...wordList("pepper corn, sweet potato, curry leaf, serrano ham, jamon serrano"),
];

export const HONEY_WORDS = wordList("honey, honeycomb, honeyed, manuka");

export const SWEETENER_WORDS = [
  ...HONEY_WORDS,
  ...wordList(`
    maple, stevia, steviol, nectar, syrup, sweetener, aminos, coconut sugar, coconut palm sugar,
    coconut crystals, coconut blossom, coconut sap`),
];

export const NOT_SWEETENERS = wordList(`
  honey dew, honey crisp, honey mushroom, honey fungus, honey mango, honey tangerine,
  honey nut squash`);

/** Gives a test of whether a name holds one of the words, other than in a harmless phrase. */
export function createWordTest(words, harmless = []) {
  const find = createPhraseFinder([
    ...words.map((word) => [word, true]),
    ...[...harmless, ...pairs(words, ["free"])].map((phrase) => [phrase, false]),
  ]);
  return (name) => find(name).some(({ value }) => value);
}

const CLASS_TESTS = Object.entries({
  nightshade: createWordTest(NIGHTSHADE_WORDS, NOT_NIGHTSHADES),
  sweetener: createWordTest(SWEETENER_WORDS, NOT_SWEETENERS),
});

/** The classes that a food's name alone shows. */
export const classesInName = (name) => [
  ...allergensInName(name),
  ...CLASS_TESTS.filter(([, isShownBy]) => isShownBy(name)).map(([foodClass]) => foodClass),
];
