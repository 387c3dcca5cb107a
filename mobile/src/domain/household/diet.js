import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { capitalize } from "../wording";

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

export const EVERYONE = "Everyone";

export const freeOfWord = (flag) => `${flag === "fodmap" ? "FODMAP" : flag}-free`;

export const isDairyFree = ({ freeOf }) => freeOf.includes("dairy");

export const hasRestrictions = ({ freeOf, avoid }) => freeOf.length + avoid.length > 0;

/** "nut-free", "no liver" */
export const restrictionWords = ({ freeOf, avoid }) => [
  ...FREE_OF_FLAGS.filter((flag) => freeOf.includes(flag)).map(freeOfWord),
  ...avoid.map(({ name }) => `no ${name}`),
];

/** "Nut-free, dairy-free with swaps, no liver" */
export function dietText(diet) {
  const words = restrictionWords(diet).map((word) =>
    word === freeOfWord("dairy") && diet.includeSwaps ? `${word} with swaps` : word,
  );
  return capitalize(words.join(", ") || "no restrictions");
}

export const isAvoiding = ({ avoid }, { id }) => avoid.some((each) => each.id === id);

export const withAvoidToggled = (diet, { id, name }) => ({
  ...diet,
  avoid: isAvoiding(diet, { id })
    ? diet.avoid.filter((each) => each.id !== id)
    : [...diet.avoid, { id, name }],
});

/** The restrictions of `diet` that `other` does not have. */
export const restrictionsBeyond = (other, diet) => ({
  freeOf: diet.freeOf.filter((flag) => !other.freeOf.includes(flag)),
  avoid: diet.avoid.filter((avoided) => !isAvoiding(other, avoided)),
});
