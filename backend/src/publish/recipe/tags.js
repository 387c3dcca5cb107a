// Tags are words for search. Searching for a food must find only the recipes that have it.
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";

/** Marks a dish that this one stands in for: "like butter chicken". */
const LIKE = /^like /i;
const QUICK_MINUTES = 30;
const MEAT_FAMILIES = ["beef", "chicken", "duck", "lamb", "pork", "turkey"];

const isAnyOf = (kinds, { classes, families }) =>
  [...classes, ...families].some((kind) => kinds.includes(kind));

const isMeatOrFish = (food) =>
  food.aisle === "Meat & Seafood" || isAnyOf([...MEAT_FAMILIES, "fish", "shellfish"], food);

/** Tags that make a claim, each with the foods that it rules out. */
const CLAIMS = [
  [/\b(vegetarian|meatless|meat.free)\b/i, isMeatOrFish],
  [/\bvegan\b/i, (food) => isMeatOrFish(food) || isAnyOf(["dairy", "egg", "honey"], food)],
];

/** Finds the table's foods by their names, and by short names as plain as "squash" or "lamb". */
export function createTagFoodFinder(foods) {
  const plainShorts = ({ short, families }) =>
    short.filter((name) => families.map(phraseKey).includes(phraseKey(name)));
  const names = foods
    .filter(({ neverBought }) => !neverBought)
    .flatMap((food) => [...food.names, ...plainShorts(food)]);
  return createPhraseFinder(names.map((name) => [name, phraseKey(name)]));
}

export function checkTags(
  { tags = [], title = "" },
  { lines, findFoodsInTag, mayBeListed },
  place,
) {
  const foods = lines.map(({ food }) => food);
  const ownNames = [
    title,
    ...foods.flatMap((food) => [...food.names, ...food.short, ...food.otherNames]),
  ];
  const isOwn = ({ value }) =>
    mayBeListed({ words: value }) ||
    ownNames.some((name) => ` ${phraseKey(name)} `.includes(` ${value} `));

  for (const tag of tags) {
    const lacked = !LIKE.test(tag) && findFoodsInTag(tag).find((match) => !isOwn(match));
    if (lacked) {
      place.report(
        `The tag '${tag}' names ${tag.slice(lacked.start, lacked.end)}, which the recipe does not list. Remove it, or write 'like ${tag}' if the dish stands in for that.`,
      );
    }
    const [, isRuledOut] = CLAIMS.find(([claim]) => claim.test(tag)) ?? [];
    const ruledOut = isRuledOut && foods.find(isRuledOut);
    if (ruledOut) place.report(`The tag '${tag}' is untrue with ${ruledOut.name}. Remove it.`);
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
