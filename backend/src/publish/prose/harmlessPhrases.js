// The closed list of phrases that need no mark. In each, tildes show the one word that
// it excuses. A phrase belongs here only if it can never put the food on the plate.
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";
import { markedSpans, withoutMarks } from "./notEaten.js";

const marked = (words) => wordList(words).map((word) => `~${word}~`);

const TOOLS = [
  ...pairs(marked("cake, muffin, pie, tart"), wordList("pan, tin, dish, plate")),
  ...pairs(marked("biscuit, cookie, pastry, pizza"), ["cutter"]),
  ...wordList(`
    ~butter~ knife, ~bread~ knife, ~cheese~ grater, ~potato~ masher, ~potato~ ricer, ~potato~ peeler,
    ~ice cream~ scoop, ~cookie~ scoop, ~cookie~ sheet, ~pastry~ brush, ~pastry~ blender,
    ~pastry~ bag, ~pizza~ stone, ~tortilla~ press, ~waffle~ iron, ~fish~ spatula, ~nut milk~ bag,
    ~apple~ corer, ~melon~ baller, ~pepper~ mill, ~candy~ thermometer, plastic ~wrap~,
    kitchen ~roll~, ~rice~ cooker,
    ~jelly roll~ pan, ~coffee~ cup, ~coffee~ filter, ~coffee~ grinder, ~grapefruit~ spoon,
    ~sandwich~ bag, ~popsicle~ mold`),
];

const FATS = wordList("butter, ghee, fat, lard, coconut oil, refined coconut oil, palm shortening");

const VERBS = [
  ...pairs(marked("roll, squash, toast, wrap"), wordList("the, them, it, each, until")),
  ...pairs(["~roll~"], wordList("a, 0, out, up, in, into, between")),
  ...pairs(["~cream~ the"], FATS),
  "~toast~, stirring",
  ...pairs(["~spray~"], wordList("a, an, the, it, them, each, with, lightly, generously")),
  ...pairs(["~wrap~"], wordList("in, tightly, well")),
  ...wordList(`
    to ~roll~, to ~wrap~, ~toast~ for 0, ~toast~ for about, ~toast~ in a dry, ~fish~ out the,
    to ~rice~ the potatoes, tightly ~wrap~ up, oil ~spray~, label and ~date~,
    ~sweetened~ with, ~sweetened~ only with, ~sweetened~ by, ~sandwich~ between two sheets`),
];

const DESCRIPTIONS = [
  ...pairs(wordList("across the, against the, along the"), ["~grain~"]),
  ...pairs(marked("pea, walnut, rice, nugget"), wordList("size, sized")),
  ...pairs(wordList("honey, maple, date, fruit, juice"), ["~sweetened~"]),
  ...wordList("size of ~peas~, size of a ~pea~, size of a ~walnut~, the ~grain~ runs"),
  ...pairs(marked("roes, giblets"), wordList("removed, discarded")),
  ...wordList(
    "~bon~ appetit, ~wafer~ thin, shrimp ~scampi~, ~jelly roll~ style, bright ~orange~, deep ~orange~, ~orange~ color",
  ),
  ...pairs(
    wordList("size of, texture of, consistency of"),
    marked("rice, grains of rice, couscous"),
  ),
  ...wordList("no ~sugar~ added, no added ~sugar~"),
  ...pairs(["not ~pie~", "not pumpkin ~pie~"], ["filling", "mix"]),
  ...pairs(marked("sushi, sashimi"), wordList("grade, quality")),
  ...pairs(wordList("fine, coarse"), ["~grain~ salt", "~grain~ sea salt"]),
  ...pairs(wordList("cut into, cut into thick, cut into thin"), marked("chips, fries")),
];

const findPhrases = createPhraseFinder(
  [...TOOLS, ...VERBS, ...DESCRIPTIONS].map((phrase) => [
    withoutMarks(phrase),
    markedSpans(phrase)[0].words,
  ]),
);

const FREE_OF = /^[-‐‑]free\b(?![ -]range)/i;

// After these, "free" is also written with no hyphen, but one can "rub the sugar free of lumps".
const DIET_FOOD = /^(sugar|dairy|gluten|grain|soy)$/i;
const OPEN_FREE = /^ free\b(?![ -](of|from|range|with)\b)/i;

/** Gives a test for the mentions in this text: is it in a harmless phrase, or before "-free"? */
export function harmlessIn(text) {
  // In the list, 0 stands for any number.
  const phrases = findPhrases(text.replace(/\d+/g, (figures) => "0".padEnd(figures.length)));

  return ({ words, start, end }) =>
    FREE_OF.test(text.slice(end)) ||
    (DIET_FOOD.test(words) && OPEN_FREE.test(text.slice(end))) ||
    phrases.some(
      (at) => at.start <= start && end <= at.end && at.value.includes(words.toLowerCase()),
    );
}
