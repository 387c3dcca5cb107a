// All that recipes are found by. It is gathered for the first search, so start-up pays nothing,
// and a food or tag that a hundred recipes share is then matched only once.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { MATCH, matchNames, wordsOfName } from "./words";

/**
 * @typedef {object} Term
 * @property {"title" | "course" | "tag" | "food"} kind
 * @property {{name: string, plural?: string, otherNames?: string[]}} names For a food, the Food.
 * @property {{summary: object, place: number}[]} uses The lower `place`, the more it says of the dish.
 */

// A recipe's first few tags name the dish, and the rest are in no order.
const RANKED_TAGS = 3;

/** @type {(summaries: object[]) => Term[]} */
export const termsOf = weakMemo((summaries) => {
  const terms = { title: new Map(), course: new Map(), tag: new Map(), food: new Map() };
  for (const summary of summaries) {
    const add = (kind, name, place, food) => {
      if (!terms[kind].has(name))
        terms[kind].set(name, { kind, names: food ?? { name }, uses: [] });
      terms[kind].get(name).uses.push({ summary, place });
    };
    add("title", summary.title, 0);
    summary.courses.forEach((course, place) => add("course", course, place));
    summary.tags?.forEach((tag, place) => add("tag", tag, Math.min(place, RANKED_TAGS)));
    const title = summary.title.toLowerCase();
    summary.foods.forEach((food, line) =>
      add("food", food.name, title.includes(food.name) ? 0 : line + 1, food),
    );
  }
  return Object.values(terms).flatMap((ofKind) => [...ofKind.values()]);
});

/** The MATCH of each typed word in a term. */
export function matchTerm(words, { kind, names }) {
  const matches = matchNames(words, names);
  // Not from inside a tag's word, or "egg" would find every "veggie" dish.
  return kind === "tag"
    ? matches.map((each) => (each > MATCH.inside ? each : MATCH.none))
    : matches;
}

/** Each stem of a name, and each two that stand together: "sweet", "potato", "sweet potato". */
function keysOfName(name) {
  const stems = wordsOfName(name).map(({ stem }) => stem);
  return [...stems, ...stems.slice(1).map((stem, at) => `${stems[at]} ${stem}`)];
}

/** For leaving a food out, which goes by family and allergen too: the recipes under each key. */
export const recipesByFoodKey = weakMemo((summaries) => {
  const byKey = new Map();
  function add(names, uses) {
    for (const key of names.flat().filter(Boolean).flatMap(keysOfName)) {
      if (!byKey.has(key)) byKey.set(key, new Set());
      for (const { summary } of uses) byKey.get(key).add(summary);
    }
  }

  for (const { names, uses } of termsOf(summaries).filter(({ kind }) => kind === "food")) {
    const oneWordNames = names.otherNames?.filter((other) => wordsOfName(other).length === 1);
    add([names.name, oneWordNames, names.families, names.allergens], uses);
  }
  for (const summary of summaries) add([summary.allergens], [{ summary }]);
  return byKey;
});
