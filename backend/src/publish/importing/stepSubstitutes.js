// A step may offer a food in place of a listed one: "the oil or ghee", "the avocado or olive oil".
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { createListedFinder } from "../prose/listedFoods.js";
import { pattern } from "../text/pattern.js";
import { knownLines } from "./draftLines.js";

const LINK = String.raw`(?:the|with|in|into|of|to|and|over|on|until|for|along)\b`;
const NAME = String.raw`(?!${LINK})\p{L}+(?: (?!${LINK})\p{L}+)?`;
const OFFER = pattern(
  String.raw`(?<=(?:\b${LINK}|,) )(${NAME}) or (${NAME})(?=$|[.,;)]| ${LINK})`,
  "giu",
);

/** The `words` of each such offer, and those to be `kept`. */
export function stepSubstitutes({ ingredients, steps }, foods) {
  const lines = knownLines(ingredients, foods);
  const isAllOf = (find) => (name) =>
    find(name).some(({ start, end }) => end - start === name.length);
  const [isFood, isListed] = [foods.findIn, createListedFinder(lines)].map(isAllOf);
  return [...(steps ?? []).join(" ").matchAll(OFFER)].flatMap(([words, first, second]) => {
    // "Chicken or vegetable stock" offers no chicken.
    const withNoun = `${first} ${lastWordOf(second)}`;
    const names = [second.includes(" ") && !first.includes(" ") ? withNoun : first, second];
    const kept = names.filter(isListed);
    return names.every(isFood) && kept.length === 1 ? { words, kept: kept[0] } : [];
  });
}
