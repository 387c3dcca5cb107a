import { countActive, dietChips, filterChips } from "../../src/domain/finding/filterChips";
import { NO_FILTERS } from "../../src/domain/finding/filters";
import { kitchensOf } from "../../src/domain/finding/kitchens";
import { orderSummaries } from "../../src/domain/finding/order";
import { countSwapExtras, findRecipes, helpfulRemovals } from "../../src/domain/finding/results";
import { CATALOG_URL, catalogOf } from "../fixtures/catalogs";
import { criteriaFor, idsOf } from "../support/browsing";

const catalog = catalogOf();
const { summaries, authors } = catalog;

const criteria = (wanted) => criteriaFor(summaries, wanted);
const find = (wanted) => idsOf(findRecipes(summaries, criteria(wanted)).found);

test.each([
  [{ diet: { freeOf: ["nut", "egg"] } }, "curry soup saute stew salmon"],
  [{ diet: { freeOf: ["dairy", "nightshade"] } }, "curry"],
  [{ diet: { freeOf: ["fodmap", "sweetener"] } }, "saute salmon"],
  [{ diet: { freeOf: ["dairy"] } }, "curry stew"],
  [{ diet: { freeOf: ["dairy"], includeSwaps: true } }, "pancakes curry soup saute stew"],
  [{ diet: { freeOf: ["dairy"], includeSwaps: true, avoid: ["coconut"] } }, "stew"],
  [{ courses: ["snack", "soup"] }, "pancakes soup"],
  [{ seasons: ["spring"] }, "pancakes saute salmon"],
  [{ seasons: ["summer", "autumn"] }, "pancakes curry soup saute salmon"],
  [{ maxMinutes: 15 }, "salmon"],
  [{ maxMinutes: 30 }, "pancakes saute salmon"],
  [{ maxMinutes: 60 }, "pancakes curry soup saute salmon"],
  [{ freezable: true }, "soup stew"],
  [{ portable: true }, "pancakes salmon"],
  [{ favoritesOnly: true }, "stew"],
  [{ authorIds: ["bakery"] }, "pancakes"],
  [{ query: "squash", courses: ["main"] }, "curry"],
  [{ freezable: true, portable: true }, ""],
])("the filters %j keep: %s", (wanted, found) => {
  expect(find(wanted)).toBe(found);
});

test.each([
  [{ diet: { freeOf: ["dairy"] } }, 3],
  [{ diet: { freeOf: ["dairy", "nut"] } }, 2],
  [{ diet: { freeOf: ["dairy"] }, courses: ["main"] }, 1],
  [{ diet: { freeOf: ["dairy"], avoid: ["coconut oil"] } }, 0],
  [{}, 0],
])("with %j the swap would add %i recipes", (wanted, count) => {
  expect(countSwapExtras(summaries, criteria(wanted))).toBe(count);
});

test.each([
  [{}, "curry stew", "pancakes soup saute salmon"],
  [{ query: "squash" }, "curry", "soup"],
  [{ courses: ["main"] }, "curry stew", "saute salmon"],
  [{ diet: { freeOf: ["nut"] } }, "curry stew", "soup saute salmon"],
  [{ query: "salmon" }, "", "salmon"],
])("with %j, a dairy-free household is shown %j, and told of %j", (wanted, shown, counted) => {
  const household = { freeOf: ["dairy"] };
  const { found, hidden } = findRecipes(summaries, criteria({ ...wanted, household }));
  expect([idsOf(found), idsOf(hidden)]).toEqual([shown, counted]);
});

test.each([
  ["title", "winter", /^pancakes curry soup saute stew salmon$/],
  ["quickest", "winter", /^salmon pancakes saute curry soup stew$/],
  ["best", "winter", / curry$/],
  ["best", "summer", / soup stew$/],
])("ordered by %s in %s: %s", (order, season, ids) => {
  expect(idsOf(orderSummaries(summaries, order, season, "2027-01-09"))).toMatch(ids);
});

test("a kitchen with no words or picture of its own borrows them from its recipes", () => {
  expect(kitchensOf(catalog)).toMatchObject([
    { fewWords: "5 recipes", thumbnailUrl: `${CATALOG_URL}/catalog/images/curry.webp` },
    { fewWords: "1 recipe", thumbnailUrl: `${CATALOG_URL}/catalog/images/pancakes.webp` },
  ]);
});

describe("an empty result", () => {
  const removals = (wanted) => helpfulRemovals(summaries, criteria(wanted));

  test("offers each filter whose removal finds something", () => {
    expect(removals({ courses: ["soup"], maxMinutes: 30, authorIds: ["kitchen"] })).toEqual([
      { cleared: { courses: [] }, count: 2 },
      { cleared: { maxMinutes: null }, count: 1 },
    ]);
  });

  test("offers all filters together when no single one helps", () => {
    expect(removals({ query: "stew", portable: true, maxMinutes: 15 })).toEqual([
      { cleared: NO_FILTERS, count: 1 },
    ]);
  });

  test("never offers the diet", () => {
    expect(removals({ query: "almond", diet: { freeOf: ["nut"] } })).toEqual([]);
    expect(removals({ query: "almond", household: { freeOf: ["nut"] } })).toEqual([]);
  });
});

test("each active filter is a chip that removes only itself", () => {
  const { filterDiets, filters } = criteria({
    diet: { freeOf: ["dairy", "fodmap"], includeSwaps: true },
    courses: ["main", "soup"],
    maxMinutes: 30,
    authorIds: ["bakery"],
  });
  const chips = [...dietChips(filterDiets[0]), ...filterChips(filters, authors)];
  expect(Object.fromEntries(chips.map(({ label, change }) => [label, change]))).toEqual({
    "Dairy-free": { freeOf: ["fodmap"] },
    "FODMAP-free": { freeOf: ["dairy"] },
    "With swaps": { includeSwaps: false },
    Main: { courses: ["soup"] },
    Soup: { courses: ["main"] },
    "Within 30 min": { maxMinutes: null },
    "Test Bakery": { authorIds: [] },
  });
  expect(countActive(chips)).toBe(6);
});
