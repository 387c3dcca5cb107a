import { wordCountText } from "../../src/domain/finding/nearMatches";
import { findRecipes } from "../../src/domain/finding/results";
import { searchAmong } from "../../src/domain/finding/search";
import { catalogOf, plain } from "../fixtures/catalogs";
import { line } from "../fixtures/foods";
import { recipe, RECIPES } from "../fixtures/recipes";
import { criteriaFor, idsOf } from "../support/browsing";

const TAGS = {
  pancakes: ["pikelets", "kids", "no bake"],
  soup: ["veggie", "Christmas"],
  stew: ["casserole", "freezer friendly"],
};
const tagged = catalogOf(RECIPES.map((each) => ({ ...each, tags: TAGS[each.id] }))).summaries;
const untagged = catalogOf(plain(RECIPES)).summaries;

const browse = (query, more, summaries = tagged) =>
  findRecipes(summaries, criteriaFor(summaries, { query, ...more }));

const A_TO_Z = "pancakes curry soup saute stew salmon";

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
  ["lamb, red onions", "stew"],
  ["soup squash", "soup"],
  ["soups", "soup"],
  ["breakfast", "pancakes"],
  ["what to do with leftover chicken", "saute"],
  ["gluten-free pancake recipe", "pancakes"],
  ["grain free", "pancakes curry soup saute salmon stew"],
  ["coconut oil", ""],
  ["Test Kitchen", ""],
  ["constructor", ""],
  [".*", ""],
  ["(", ""],
  ["\\", ""],
])("with tags or without, %j finds: %s", (query, ids) => {
  expect(idsOf(browse(query).found)).toBe(ids);
  expect(idsOf(browse(query, {}, untagged).found)).toBe(ids);
});

test.each([
  ["lamb casserole", "stew"],
  ["kid", "pancakes"],
  ["xmas", "soup"],
  ["no bake", "pancakes"],
  ["egg", "pancakes"],
])("by tags, %j finds: %s", (query, ids) => {
  expect(idsOf(browse(query).found)).toBe(ids);
});

test.each([
  ["dairy free", "curry stew"],
  ["squash dairy-free", "curry"],
  ["nightshade and dairy free", "curry"],
  ["low fodmap", "saute salmon"],
  ["coconut free squash", "soup"],
  ["main without onion or shrimp", "saute salmon"],
  ["20-minute meals", "pancakes salmon"],
  ["squash in under 45 mins", "curry"],
  ["non-dairy squash", "curry"],
  ["Eggless pancakes", ""],
  ["no eggs pancakes", ""],
  ["nut free pancaeks", ""],
  ["egg free almond waffles", ""],
])("%j never shows what it rules out, and finds: %s", (query, ids) => {
  const { found, near } = browse(query);
  expect(idsOf([...found, ...near])).toBe(ids);
});

test.each(["smorrebrod", "SMØRREBRØD", "boeuf", "jalapeno", "jalapen\u0303o"])(
  "folds the letters of %s",
  (query) => {
    const dish = recipe("dish", [line("jalapeño", "1")], { title: "Bœuf Smørrebrød" });
    expect(idsOf(browse(query, {}, catalogOf([dish]).summaries).found)).toBe("dish");
  },
);

test("every substring of a title or an ingredient finds its recipe", () => {
  const substringsOf = (text) =>
    [...text].flatMap((_, from) => [...text.slice(from)].map((_, n) => text.substr(from, n + 1)));
  const missed = untagged.flatMap((summary) =>
    [summary.title, ...summary.foods.map(({ name }) => name)]
      .flatMap(substringsOf)
      .filter((part) => /\w/.test(part) && searchAmong(untagged, [summary], part).length === 0),
  );
  expect(missed).toEqual([]);
});

test("titles come first, and other cards say what matched", () => {
  const notes = (query) => searchAmong(tagged, tagged, query).map(({ note }) => note);
  expect(notes("squash")).toEqual([null, "With summer squash"]);
  expect(notes("lamb onion casserole")).toEqual(["Casserole, with lamb and red onion"]);
});

test("an order that the cook chose holds while searching", () => {
  expect(idsOf(browse("squash", { order: "title" }).found)).toBe("curry soup");
});

describe("with no match", () => {
  test.each([
    ["salmno", "salmon", "salmon"],
    ["chiken", "chicken", "saute"],
    ["shrimpp", "shrimp", "curry"],
    ["squish soop", "squash soup", "soup"],
    ["buternutt", "butternut", "soup"],
    ["sqiish", null, ""],
    ["eg9", null, ""],
  ])("%j is taken for %j", (query, text, ids) => {
    const { found, near, meant } = browse(query);
    expect([found, meant, idsOf(near)]).toEqual([[], text, ids]);
  });

  test("each thing to use up gets a recipe, and the one with most comes first", () => {
    const { near, search } = browse("lamb squash shrimp");
    expect(near.map((each) => [each.id, wordCountText(each, search)])).toEqual([
      ["curry", "Has 2 of your 3"],
      ["stew", "Has 1 of your 3"],
    ]);
  });

  test("near matches keep to the filters and the household", () => {
    expect(idsOf(browse("lamb salmon", { maxMinutes: 30 }).near)).toBe("salmon");
    const { near, hidden } = browse("pancaeks", { household: { freeOf: ["egg"] } });
    expect([idsOf(near), idsOf(hidden)]).toEqual(["", "pancakes"]);
  });
});

describe("leaving a food out", () => {
  const { summaries } = catalogOf([
    recipe("bake", [line("almond flour", "1 cup"), line("coconut oil", "1 tbsp")]),
    recipe("curry", [line("coconut milk", "1 cup"), line("sweet potato", "1")]),
    recipe("mash", [line("potato", "2"), line("butter", "1 tbsp")], { allergens: ["celery"] }),
    recipe("salad", [line("celery", "1"), line("olive oil", "1 tbsp")]),
  ]);

  test.each([
    ["no tree nuts", "curry mash salad"],
    ["tree-nut-free", "curry mash salad"],
    ["no milk", "bake curry salad"],
    ["milk and nut free", "curry salad"],
    ["without coconut milk", "bake mash salad"],
    ["coconut milk free", "bake mash salad"],
    ["no sweet potatoes or olive oil", "bake mash"],
    ["no celery", "bake curry"],
    ["sweet potato", "curry"],
  ])("%j finds: %s", (query, ids) => {
    const { found, near } = browse(query, {}, summaries);
    expect(idsOf([...found, ...near])).toBe(ids);
  });
});
