// All that recipes are found by. It is gathered at the first keystroke, so start-up pays nothing,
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
const TELLING_TAGS = 3;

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
    summary.tags?.forEach((tag, place) => add("tag", tag, Math.min(place, TELLING_TAGS)));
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

/** For leaving a food out, which goes by family too: the food terms under each word's stem. */
export const foodTermsByStem = weakMemo((summaries) => {
  const byStem = new Map();
  for (const term of termsOf(summaries).filter(({ kind }) => kind === "food")) {
    const { name, otherNames, families, allergens } = term.names;
    const oneWordNames = otherNames?.filter((other) => wordsOfName(other).length === 1);
    const names = [name, oneWordNames, families, allergens].flat().filter(Boolean);
    for (const { stem } of names.flatMap(wordsOfName)) {
      byStem.set(stem, (byStem.get(stem) ?? new Set()).add(term));
    }
  }
  return byStem;
});
