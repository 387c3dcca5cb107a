import { countActive, dietChips, filterChips } from "../../src/domain/finding/filterChips";
import {
  countSwapExtras,
  findRecipes,
  helpfulRemovals,
  NO_FILTERS,
  orderSummaries,
} from "../../src/domain/finding/filters";
import { catalogOf } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { line } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";

const { summaries, authors } = catalogOf();
const A_TO_Z = "pancakes curry soup saute stew salmon";

const criteria = ({ query = "", diet, ...filters }) => ({
  query,
  diets: [dietOf(diet)],
  filters: { ...NO_FILTERS, ...filters },
  favoriteIds: new Set(["stew"]),
});

const find = (wanted, among = summaries) =>
  findRecipes(among, criteria(wanted))
    .map(({ summary }) => summary.id)
    .join(" ");

describe("search", () => {
  test.each([
    ["", A_TO_Z],
    ["   ", A_TO_Z],
    ["  PANCAKE ", "pancakes"],
    ["quas", "soup curry"],
    ["saute", "saute"],
    ["Sälmon", "salmon"],
    ["hunters", "stew"],
    ["bay leaf", "stew"],
    ["bay leaves", "stew"],
    ["lamb red onion", ""],
    ["soup squash", ""],
    ["coconut oil", ""],
    ["Test Kitchen", ""],
    [".*", ""],
    ["(", ""],
    ["\\", ""],
  ])("for %j finds: %s", (query, found) => {
    expect(find({ query })).toBe(found);
  });

  test.each(["smorrebrod", "SMØRREBRØD", "boeuf", "jalapeno", "jalapen\u0303o"])(
    "folds the letters of %s",
    (query) => {
      const dish = recipe("dish", [line("jalapeño", "1")], { title: "Bœuf Smørrebrød" });
      expect(find({ query }, catalogOf([dish]).summaries)).toBe("dish");
    },
  );

  test("puts title matches first, and names the ingredient that matched", () => {
    expect(findRecipes(summaries, criteria({ query: "squash" }))).toMatchObject([
      { summary: { id: "soup" }, matchedFood: null },
      { summary: { id: "curry" }, matchedFood: "summer squash" },
    ]);
  });
});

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
  ["title", "winter", A_TO_Z],
  ["quickest", "winter", "salmon pancakes saute curry soup stew"],
  ["season", "winter", "soup stew pancakes saute salmon curry"],
  ["season", "summer", "curry pancakes saute salmon soup stew"],
])("ordered by %s in %s: %s", (order, season, ids) => {
  expect(orderSummaries(summaries, order, season).map(({ id }) => id)).toEqual(ids.split(" "));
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
  });
});

test("each active filter is a chip that removes only itself", () => {
  const { diets, filters } = criteria({
    diet: { freeOf: ["dairy", "fodmap"], includeSwaps: true },
    courses: ["main", "soup"],
    maxMinutes: 30,
    authorIds: ["bakery"],
  });
  const chips = [...dietChips(diets[0]), ...filterChips(filters, authors)];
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
