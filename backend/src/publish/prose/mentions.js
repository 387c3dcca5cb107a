// No grammar is read here. A food in a text is the recipe's own, harmless, marked, or a stray.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { classesOf } from "./foodWords.js";
import { harmlessIn } from "./harmlessPhrases.js";
import { createListedFinder, likeliestLines, linesYielding } from "./listedFoods.js";
import { canBeMade, keysMadeHere } from "./madeHere.js";
import { markedSpans } from "./notEaten.js";

// "The flour" is the recipe's almond flour. "Flour" and "the plain flour" may be wheat.
const POINTS_BACK = /\b(the|each|every|this|these|remaining|reserved) $/i;

// Kitchens have the usual kind of these at hand, even while they make another.
const STAPLES = new Set(
  wordList("flour, bread, rice, noodle, pasta, milk, cream, cheese, yogurt").map(phraseKey),
);

const covers = (outer, inner) => outer.start <= inner.start && inner.end <= outer.end;
const holds = (phrase, key) => ` ${phraseKey(phrase)} `.includes(` ${key} `);

/** Whether the word only names what a listed food is or is made of: "almond", for almond flour. */
const describes = ({ key, classes }, food) =>
  classes.every((each) => classesOf(food).includes(each)) &&
  [...food.names, ...food.families, ...food.classes].some((name) => holds(name, key));

/**
 * Reads the foods in one recipe's texts. `read(text)` gives mentions (`{words, start, end}`):
 * - `listed`: of the recipe's own ingredients, each with its `lines`;
 * - `strays`: of other foods, each with its Meaning, and `isAkin` if it describes a listed food.
 */
export function createMentionReader({ lines, hasEveryLine, title = "", makes = [], foods }) {
  const findListed = createListedFinder(lines);
  const ownClasses = new Set(lines.flatMap(({ food }) => classesOf(food)));
  const madeKeys = keysMadeHere({ title, makes, lines, ownClasses, findFoods: foods.findIn });

  const addsNothing = ({ kind, hides, classes }) =>
    !kind && !hides && classes.every((each) => ownClasses.has(each));

  function read(text) {
    const [marks, isHarmless] = [markedSpans(text), harmlessIn(text)];
    const isEaten = (span) => !marks.some((mark) => covers(mark, span)) && !isHarmless(span);
    const pointsBack = ({ start }) => POINTS_BACK.test(text.slice(0, start));
    const named = findListed(text).map((at) => ({ ...at, words: text.slice(at.start, at.end) }));
    const found = foods.findIn(text);

    const nameBefore = ({ start }) => named.find(({ end }) => text.slice(end, start) === " ");
    // A short name that could also be another food, as "potatoes" can, must say that it is ours.
    const isClearlyOurs = (food, name) =>
      !covers(food, name) ||
      addsNothing(food.isMade ? { ...food, classes: [] } : food) ||
      pointsBack(food) ||
      nameBefore(food)?.value.some((line) => name.value.includes(line));
    const isListed = (food) =>
      named.some((name) => covers(name, food) && isClearlyOurs(food, name));
    const isFormOfListed = (food) =>
      /ed$/.test(food.words) && lines.some((line) => food.foods.includes(line.food));
    const isMadeHere = (food) =>
      madeKeys.has(food.key) &&
      (!STAPLES.has(food.key) || text === title || pointsBack(food) || nameBefore(food));
    const yieldOf = (food) =>
      food.foods.length > 0 && addsNothing(food) ? linesYielding(food.foods[0], lines) : [];
    // While a line cannot be read, any food of the table may be the one that it lists.
    const mayBeListed = (food) => !hasEveryLine && (food.foods.length > 0 || !food.kind);
    const isOwn = (food) => isFormOfListed(food) || isMadeHere(food) || food.lines.length > 0;

    const unlisted = found
      .filter((food) => (food.meant || !isListed(food)) && isEaten(food))
      .map((food) => ({ ...food, lines: yieldOf(food) }));
    const listed = named
      .filter((name) => !found.some((food) => covers(food, name) && !covers(name, food)))
      .filter(isEaten)
      .map(({ value, ...name }) => ({ ...name, lines: likeliestLines(value, text, name) }));
    return {
      listed: [...listed, ...unlisted.filter((food) => food.lines.length > 0)].sort(
        (a, b) => a.start - b.start,
      ),
      strays: unlisted
        .filter((food) => !mayBeListed(food) && (food.meant || !isOwn(food)))
        .map((food) => ({
          ...food,
          canBeMade:
            canBeMade(food, ownClasses) && (food.kind || food.isMade || holds(title, food.key)),
          isAkin: addsNothing(food) && lines.some((line) => describes(food, line.food)),
          mayMean: named.find((name) => covers(name, food))?.value[0].food.name,
        })),
    };
  }

  return { lines, read, findListed };
}
