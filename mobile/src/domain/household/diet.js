import { toggled } from "@arrowroot/recipe-rules/collections";
import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";

/**
 * @typedef {object} Diet What Everyone, one person or the free-of filters rule out.
 * @property {string} [id] A person's.
 * @property {string} [name] A person's.
 * @property {string[]} freeOf Flags.
 * @property {boolean} includeSwaps Whether a recipe that is dairy-free only with a swap will do.
 * @property {{id: string, name: string}[]} avoid Foods and families of foods.
 */

export const NO_FREE_OF_FILTER = { freeOf: [], includeSwaps: false };

/** @type {Diet} */
export const NO_DIET = { ...NO_FREE_OF_FILTER, avoid: [] };

export const isDairyFree = ({ freeOf }) => freeOf.includes("dairy");

/** One strict diet rules out the swaps for all. */
export const takeSwaps = (diets) => diets.every((diet) => diet.includeSwaps || !isDairyFree(diet));

export const hasRestrictions = ({ freeOf, avoid }) => freeOf.length + avoid.length > 0;

/** "nut-free", "no liver" */
export const restrictionWords = ({ freeOf, avoid }) => [
  ...FREE_OF_FLAGS.filter((flag) => freeOf.includes(flag)).map(freeOfWord),
  ...avoid.map(({ name }) => `no ${name}`),
];

/** "nut-free, dairy-free with swaps, no liver" */
export function dietText(diet) {
  const words = restrictionWords(diet).map((word) =>
    word === freeOfWord("dairy") && diet.includeSwaps ? `${word} with swaps` : word,
  );
  return words.join(", ") || "no restrictions";
}

/** Someone who turns dairy-free starts out taking the swaps. */
export const withFlags = (diet, freeOf) => ({
  ...diet,
  freeOf,
  includeSwaps: isDairyFree({ freeOf }) && takeSwaps([diet]),
});

const isSameAs =
  ({ id, name }) =>
  (other) =>
    other.id === id || phraseKey(other.name) === phraseKey(name);

/** `choice` is a food or a family, for which a `flag` may stand. */
export const isAvoiding = ({ freeOf, avoid }, choice) =>
  choice.flag ? freeOf.includes(choice.flag) : avoid.some(isSameAs(choice));

export function withAvoidToggled(diet, { id, name, flag }) {
  if (flag) return withFlags(diet, toggled(diet.freeOf, flag));
  const others = diet.avoid.filter((each) => !isSameAs({ id, name })(each));
  return { ...diet, avoid: others.length < diet.avoid.length ? others : [...others, { id, name }] };
}

/** The restrictions of `diet` that `other` does not have. */
export const restrictionsBeyond = (other, diet) => ({
  freeOf: diet.freeOf.filter((flag) => !other.freeOf.includes(flag)),
  avoid: diet.avoid.filter((avoided) => !isAvoiding(other, avoided)),
});
