import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { BOUGHT_FOODS, MIXTURES, PLAIN_WHEN_BOUGHT } from "./boughtFoods.js";

const findBought = createPhraseFinder([
  ...MIXTURES.map((word) => [word, "sugar, soy or wheat"]),
  ...Object.entries(BOUGHT_FOODS).flatMap(([hides, names]) => names.map((name) => [name, hides])),
  ...PLAIN_WHEN_BOUGHT.map((name) => [name, null]),
]);

/** What a food of this name usually hides when it is bought, if anything. */
export const hiddenIn = (name) => findBought(name).find(({ value }) => value)?.value;

export const isHomemade = (name) => phraseKey(name).startsWith("homemade ");

/** A food that shops make with something banned must be one that our own recipe makes. */
export function checkBoughtFood({ name, names, recipe, place }) {
  const bought = names.find(hiddenIn);
  if (!bought) return;
  const rename = `name it 'homemade ${name}'`;
  if (!recipe) {
    const link = "link it to our own recipe with 'recipe: ID'";
    place.report(
      `As sold, '${bought}' usually hides ${hiddenIn(bought)}. Remove it, or ${isHomemade(name) ? link : `${rename} and ${link}`}.`,
    );
  } else if (!isHomemade(name)) {
    place.report(`So that nobody buys the usual ${name} from a shopping list, ${rename}.`);
  }
}
