// Tags are words for search. Searching for a food must find only the recipes that have it.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { hasPhrase, createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { linesWorkedTo } from "../prose/listedFoods.js";

/** Marks a dish that this one stands in for: "like butter chicken". */
const LIKE = /^like /i;
const QUICK_MINUTES = 30;

/** Finds the table's foods by their names, and by short names as plain as "squash" or "lamb". */
const tagFoodFinderOf = weakMemo((foods) => {
  const plainShorts = ({ short, families }) =>
    short.filter((name) => families.map(phraseKey).includes(phraseKey(name)));
  const names = foods
    .filter(({ neverBought }) => !neverBought)
    .flatMap((food) => [...food.names, ...plainShorts(food)]);
  return createPhraseFinder(names.map((name) => [name, name]));
});

export function checkTags({ tags = [], title = "" }, { lines, foods, mayBeListed }, place) {
  const findFoods = tagFoodFinderOf(foods.all);
  const ownNames = [
    title,
    ...lines.flatMap(({ food }) => [...food.names, ...food.short, ...food.otherNames]),
  ];
  const isOwn = ({ value }) =>
    mayBeListed({ words: value }) ||
    linesWorkedTo(value, lines).length > 0 ||
    ownNames.some((name) => hasPhrase(name, value));

  for (const tag of tags) {
    const lacked = !LIKE.test(tag) && findFoods(tag).find((match) => !isOwn(match));
    if (lacked) {
      place.report(
        `The tag '${tag}' names ${tag.slice(lacked.start, lacked.end)}, which the recipe does not list. Remove it, or write 'like ${tag}' if the dish stands in for that.`,
      );
    }
  }
}

/** The editor's tags, and those that follow from the recipe's other fields. */
export function publishedTags({ tags = [], courses, freezable }, totalMin) {
  const derived = [
    courses.includes("main") && "dinner",
    totalMin <= QUICK_MINUTES && "quick",
    freezable && "freezer friendly",
  ];
  return [...new Set([...tags.map((tag) => tag.replace(LIKE, "")), ...derived.filter(Boolean)])];
}
