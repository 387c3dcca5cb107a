// Finds the foods in a recipe's texts, by their words alone. Each is one of the recipe's own, part of
// a harmless phrase, marked as not eaten, or else a "stray", which the editor must settle.
import { unique } from "@arrowroot/recipe-rules/collections";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { memoByText } from "../text/memoByText.js";
import { covers } from "../text/spans.js";
import { classesOf } from "./foodWords.js";
import { harmlessIn } from "./harmlessPhrases.js";
import {
  createListedFinder,
  likeliestLines,
  linesShortenedTo,
  linesWorkedTo,
  linesYielding,
  possibleLines,
} from "./listedFoods.js";
import { canBeMade, keysMadeHere } from "./madeHere.js";
import { isServed, markedSpans } from "./notEaten.js";

// "The flour" is the recipe's almond flour. "Flour" and "the plain flour" may be wheat.
const POINTS_BACK = /\b(the|each|every|this|these|remaining|reserved) $/i;

// Before a listed food, these are verbs: "Toast almonds until brown".
const ORDER = /(^|[.!] )(Toast|Wrap)$/;

const IS_AN_IDEA =
  /\b(serv\w+|enjoy|delicious|great|perfect|pairs|love)\b[^.;]* (with|over|on|in|for|alongside) (?!the )[^.;]*$/i;

// Kitchens have the usual kind of these at hand, even while they make another.
const STAPLES = new Set(
  wordList("flour, bread, rice, noodle, pasta, milk, cream, cheese, yogurt").map(phraseKey),
);

/** Whether the word only names what a listed food is or is made of: "almond", for almond flour. */
const describes = ({ key, classes }, food) =>
  classes.every((each) => classesOf(food).includes(each)) &&
  [...food.names, ...food.families, ...food.classes].some((name) => hasPhrase(name, key));

/**
 * Reads the foods in one recipe's texts. `read(text)` gives mentions (`{words, start, end}`):
 * - `listed`: of the recipe's own ingredients, each with its `lines`;
 * - `strays`: of other foods, each with its Meaning, and `isAkin` if it describes a listed food.
 * A food is no stray if it `mayBeListed` on a line that could not be read.
 */
export function createMentionReader({ lines, mayBeListed, title = "", makes = [], foods }) {
  const findListed = createListedFinder(lines);
  const ownClasses = new Set(lines.flatMap(({ food }) => classesOf(food)));
  const madeKeys = keysMadeHere({ title, makes, lines, ownClasses, findFoods: foods.findIn });

  const addsNothing = ({ kind, hides, classes }) =>
    !kind && !hides && classes.every((each) => ownClasses.has(each));
  const linesThatYield = (food) =>
    food.foods.length > 0 && addsNothing(food)
      ? unique([
          ...linesYielding(food.foods[0], lines),
          ...linesWorkedTo(food.words, lines),
          ...linesShortenedTo(food, lines),
        ])
      : [];
  // "Buttered", where butter is listed.
  const isFormOfListed = (food) =>
    /ed$/.test(food.words) && lines.some((line) => food.foods.includes(line.food));

  /** `named` are the places in the text that hold a name of one of the recipe's lines. */
  function isOwn(food, named, text) {
    const name = named.find((each) => covers(each, food));
    const isClear = addsNothing(food.isMade ? { ...food, classes: [] } : food);
    if (name && (isClear || !covers(food, name))) return true;

    // A name that could also be another food, as "potatoes" can, must show that it is ours.
    const pointsBack = POINTS_BACK.test(text.slice(0, food.start));

    const nameBefore = named.find(({ end }) => text.slice(end, food.start) === " ");
    const isListed =
      name && (pointsBack || nameBefore?.value.some((line) => name.value.includes(line)));
    const isMadeHere =
      madeKeys.has(food.key) &&
      (!STAPLES.has(food.key) || text === title || pointsBack || nameBefore);
    const isOrder =
      ORDER.test(text.slice(0, food.end)) &&
      named.some(({ start }) => text.slice(food.end, start) === " ");
    return isListed || isMadeHere || isOrder || isFormOfListed(food);
  }

  const isOfListedFamily = ({ families }) =>
    families.length > 0 && lines.some(({ food }) => food.families.join() === families.join());

  // Told that the recipe might make it, an editor would let "serve over rice" through.
  const seemsMadeHere = (food, text) =>
    hasPhrase(title ?? "", food.key) ||
    ((food.kind || food.isMade) &&
      !STAPLES.has(food.key) &&
      !IS_AN_IDEA.test(text.slice(0, food.start)));

  const asStray = (food, named, text) => ({
    ...food,
    canBeMade: canBeMade(food, ownClasses) && seemsMadeHere(food, text),
    isServed: isServed(food, text),
    isAkin: addsNothing(food) && lines.some((line) => describes(food, line.food)),
    isOfListedFamily:
      addsNothing(food) && food.foods.length > 0 && food.foods.every(isOfListedFamily),
    listedKin: addsNothing(food) && named.find((name) => name.end === food.end)?.value[0].food.name,
    mayMean: named.find((name) => covers(name, food))?.value[0].food.name,
  });

  function read(text) {
    const found = foods.findIn(text);
    const named = findListed(text)
      .map((name) => ({ ...name, lines: likeliestLines(name.value, text, name) }))
      .filter((name) => name.lines.length > 0);
    const [listed, strays] = [[], []];
    if (named.length + found.length === 0) return { listed, strays };
    const marks = markedSpans(text).filter((mark) => !isServed(mark, text));
    const isHarmless = harmlessIn(text);
    const isEaten = (span) => !marks.some((mark) => covers(mark, span)) && !isHarmless(span);

    for (const { lines: meant, start, end } of named) {
      const name = { words: text.slice(start, end), start, end };
      const isPartOfLonger = found.some((food) => covers(food, name) && !covers(name, food));
      if (isPartOfLonger || !isEaten(name)) continue;
      listed.push({ lines: meant, ...name });
    }
    for (const food of found) {
      if ((!food.meant && isOwn(food, named, text)) || !isEaten(food)) continue;
      const yielding = food.meant ? [] : possibleLines(linesThatYield(food), text, food);
      if (yielding.length > 0) listed.push({ ...food, lines: yielding });
      else if (!mayBeListed(food)) strays.push(asStray(food, named, text));
    }
    return { listed: listed.sort((a, b) => a.start - b.start), strays };
  }

  return { lines, read: memoByText(read), findListed };
}
