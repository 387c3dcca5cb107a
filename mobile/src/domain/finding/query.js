// Reads what was typed as a cook means it: "easy soup recipes without onion".
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { splitWords } from "./words";

/**
 * @typedef {object} Query
 * @property {import("./words").Word[]} words Each must be found.
 * @property {string[]} freeOf Flags that a recipe must have.
 * @property {string[]} without Stems of foods that it must lack.
 * @property {number} maxMinutes
 */

const setOf = (words) => new Set(words.split(/\s+/));

// They fit any recipe, and so are in no title or tag.
const FILLER = setOf(`a an and or the of in on for to with my some what how do can i use up using
  something recipe recipes dish dishes meals course idea ideas best good homemade leftover leftovers
  paleo`);
const NEGATIONS = setOf("no non without");
const NEVER_USED = setOf("gluten grain wheat corn soy legume peanut");
// Tags use one word for each of these.
const TAG_WORDS = new Map(
  Object.entries({
    appetiser: "appetizer",
    barbeque: "barbecue",
    child: "children",
    fast: "quick",
    simple: "easy",
    supper: "dinner",
    veggies: "vegetables",
    xmas: "christmas",
  }),
);
const FLAG_WORDS = new Map([
  ...FREE_OF_FLAGS.map((flag) => [phraseKey(flag), flag]),
  ["sugar", "sweetener"],
  ["tree nut", "nut"],
  ...["milk", "lactose", "casein"].map((word) => [word, "dairy"]),
]);

const FREE_IN_ONE_WORD = /\b(egg|nut|dairy|sugar|gluten|grain)(?:less|free)\b/gi;
const TIME_LIMIT = /(?:(?:under|within|less than) )?(\d+)[ -]?min(?:ute)?s?\b/i;

const isJoiner = ({ text }) => text === "and" || text === "or";
const isDiet = ({ stem }) => FLAG_WORDS.has(stem) || NEVER_USED.has(stem);

/** Two words that name one thing become one, with its `parts`: "no coconut milk" spares the oil. */
function joinPairs(words, isFood) {
  const phrases = [];
  for (let at = 0; at < words.length; at += 1) {
    const parts = words.slice(at, at + 2).filter((word) => !isJoiner(word) && word.text !== "free");
    const pair = { stem: parts.map(({ stem }) => stem).join(" "), parts };
    const isOneThing = parts.length === 2 && (isDiet(pair) || isFood(pair.stem));
    phrases.push(isOneThing ? pair : words[at]);
    if (isOneThing) at += 1;
  }
  return phrases;
}

/** The list of diets and foods that `words` open with: "eggs or onion", "nut egg dairy". */
function leadingList(words, isFood) {
  const end = words.findIndex((word, at) => {
    const mayBeFood = at === 0 || isJoiner(words[at - 1]);
    return !(isJoiner(word) || isDiet(word) || (mayBeFood && isFood(word.stem)));
  });
  return (end < 0 ? words : words.slice(0, end)).filter((word) => !isJoiner(word));
}

/** What the word at `at` rules out: "nut and egg free", "without onion", "low FODMAP". */
function ruledOutAt(typed, at, isFood) {
  const { text } = typed[at];
  if (text === "free") return leadingList(typed.slice(0, at).reverse(), isFood);
  const isLowFodmap = text === "low" && typed[at + 1]?.stem === "fodmap";
  const opensList = isLowFodmap || NEGATIONS.has(text);
  return opensList ? leadingList(typed.slice(at + 1), isFood) : [];
}

function asInTags(word) {
  const tagWord = TAG_WORDS.get(word.text) ?? TAG_WORDS.get(word.stem);
  return tagWord ? splitWords(tagWord) : word;
}

/**
 * `isFood(stem)` tells "no onion" from "no bake".
 * @returns {Query}
 */
export function readQuery(text, isFood) {
  const typed = splitWords(text.replace(TIME_LIMIT, " ").replace(FREE_IN_ONE_WORD, "$1 free"));
  const rulesOut = typed.some(({ text: word }) => word === "free" || NEGATIONS.has(word));
  const phrases = rulesOut ? joinPairs(typed, isFood) : typed;
  const lists = phrases.map((_, at) => ruledOutAt(phrases, at, isFood));
  const ruledOut = lists.flat();
  const wanted = phrases
    .filter((phrase, at) => lists[at].length === 0 && !ruledOut.includes(phrase))
    .flatMap((phrase) => phrase.parts ?? phrase)
    .filter((word) => !FILLER.has(word.text));
  // Alone, "to" is the start of "tomato".
  const isJustBegun = typed.length === 1 && typed[0].text.length <= 3;
  return {
    words: isJustBegun ? typed : wanted.flatMap(asInTags),
    freeOf: ruledOut.flatMap(({ stem }) => FLAG_WORDS.get(stem) ?? []),
    without: ruledOut.filter((word) => !isDiet(word)).map(({ stem }) => stem),
    maxMinutes: Number(TIME_LIMIT.exec(text)?.[1] ?? Infinity),
  };
}
