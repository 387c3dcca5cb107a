import { COURSES, FREE_OF_FLAGS, NAMED_SEASONS } from "@arrowroot/recipe-rules/vocabulary";

/** How many recipes there are of each kind that a household might filter for, by group. */
export function countCover(recipes) {
  const count = (test, among = recipes) => among.filter(test).length;
  const countEach = (keys, test, among) =>
    Object.fromEntries(keys.map((key) => [key, count((recipe) => test(recipe, key), among)]));
  const isCourse = ({ courses }, course) => courses.includes(course);
  const gentle = recipes.filter(({ freeOf }) => freeOf.nut && freeOf.dairy && freeOf.fodmap);
  const withDairy = recipes.filter(({ freeOf }) => !freeOf.dairy);
  const staysDairy = ({ allergens, swap }) => allergens?.includes("dairy") && !swap;
  const authorIds = [...new Set(recipes.map(({ authorId }) => authorId))].sort();

  return {
    Authors: countEach(authorIds, ({ authorId }, id) => authorId === id),
    Courses: countEach(COURSES, isCourse),
    "Free of": {
      ...countEach(FREE_OF_FLAGS, ({ freeOf }, flag) => freeOf[flag]),
      "all six": count(({ freeOf }) => Object.values(freeOf).every(Boolean)),
    },
    "Free of nut, dairy and FODMAP": {
      all: gentle.length,
      ...countEach(["main", "breakfast"], isCourse, gentle),
    },
    Within: countEach(
      ["15 minutes", "30 minutes", "60 minutes"],
      ({ totalMin }, limit) => totalMin <= parseInt(limit),
    ),
    Seasons: countEach(NAMED_SEASONS, ({ seasons }, season) => seasons.includes(season)),
    Keeping: countEach(["freezable", "portable"], (recipe, quality) => recipe[quality]),
    "Butter or ghee": {
      all: withDairy.length,
      "with a swap": count(({ ingredients }) => !ingredients.some(staysDairy), withDairy),
    },
  };
}
