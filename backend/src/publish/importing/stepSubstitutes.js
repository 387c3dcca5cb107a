// A step may offer a food in place of a listed one: "the oil or ghee", "the avocado or olive oil".
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { readPart } from "../lines/readPart.js";
import { createListedFinder } from "../prose/listedFoods.js";

const SHARED_NOUN = /(\p{L}+) or (\p{L}+) (\p{L}+)/giu;

function withSharedNoun(step, lines, foods) {
  return [...step.matchAll(SHARED_NOUN)].flatMap(([words, first, second, noun]) => {
    const names = [`${first} ${noun}`, `${second} ${noun}`];
    const listed = names.filter((name) => lines.some(({ food }) => food === foods.named(name)));
    return names.every(foods.named) && listed.length === 1 ? { words, kept: listed[0] } : [];
  });
}

/** "Chicken or vegetable stock" offers no chicken. */
function sharesNoun(first, second, foods) {
  const name = `${first.words} ${lastWordOf(second.words)}`;
  return second.words.includes(" ") && foods.findIn(name).some(({ words }) => words === name);
}

function withOwnNames(step, lines, foods) {
  const listed = createListedFinder(lines)(step);
  const isListed = (food) =>
    listed.some(({ start, end }) => start === food.start && end === food.end);
  const found = foods.findIn(step);
  return found.flatMap((first, index) => {
    const [second, third] = found.slice(index + 1);
    // In "butter or miso butter", the second name goes on.
    const isChoice =
      second &&
      step.slice(first.end, second.start) === " or " &&
      third?.start !== second.end + 1 &&
      !sharesNoun(first, second, foods);
    const kept = isChoice ? [first, second].filter(isListed) : [];
    return kept.length === 1
      ? { words: step.slice(first.start, second.end), kept: kept[0].words }
      : [];
  });
}

/** The `words` of each such offer, and those to be `kept`. */
export function stepSubstitutes({ ingredients, steps }, foods) {
  const lines = ingredients.map((line) => readPart(line, foods)).filter(({ food }) => food);
  return (steps ?? [])
    .filter((step) => step.includes(" or "))
    .flatMap((step) => [withSharedNoun, withOwnNames].flatMap((find) => find(step, lines, foods)));
}
