// Finding, on the editor's own content. A search whose recipes have all been retired is left out.
import { readFileSync } from "node:fs";
import { seasonOn } from "../../src/domain/calendar";
import { isInSeason } from "../../src/domain/finding/filters";
import { goodNow } from "../../src/domain/finding/goodNow";
import { findRecipes } from "../../src/domain/finding/results";
import { avoidedByName, avoidedMatcher } from "../../src/domain/household/avoiding";
import { criteriaFor, idsOf } from "../support/browsing";
import { openRealCatalog } from "../support/realCatalog";

const FIRST_CARDS = 4;

const { summaries, foods } = openRealCatalog();

function cardsFor(query) {
  const { found, near } = findRecipes(summaries, criteriaFor(summaries, { query }));
  return [...found, ...near];
}

const includesAny = (cards, wanted) => cards.some(({ id }) => wanted.split(" ").includes(id));
const isAnswerable = ([, wanted]) => includesAny(summaries, wanted);
const isMissed = ([query, wanted]) => !includesAny(cardsFor(query).slice(0, FIRST_CARDS), wanted);

const searches = readFileSync(require.resolve("../fixtures/searches.txt"), "utf8")
  .split(/\r?\n/)
  .filter((line) => /^\w/.test(line))
  .map((line) => line.split(": "));

test.each([
  ["tuned on", searches.filter((_, index) => index % 3 !== 2)],
  ["held back", searches.filter((_, index) => index % 3 === 2)],
])("nine in ten searches %s show a wanted recipe in the first cards", (_, part) => {
  const answerable = part.filter(isAnswerable);
  const missed = answerable.filter(isMissed);
  expect(answerable.length).toBeGreaterThan(50);
  // A failure lists them all.
  expect(missed.length > answerable.length / 10 ? missed : []).toEqual([]);
});

test("everyday words find what they mean", () => {
  const meanings = Object.entries({
    "beef stew": "beef-and-root-stew",
    "lemon chicken": "chicken-piccata",
    "carrot soup": "carrot-ginger-soup",
    "stir fry": "beef-bok-choy-stir-fry",
    "sheet pan": "sheet-pan-salmon",
    zuchini: "zucchini-fritters",
    omelette: "spinach-chive-omelet",
    courgette: "ratatouille",
    aubergine: "ratatouille",
    prawns: "garlic-butter-shrimp",
    mince: "spinach-keema",
    stock: "chicken-bone-broth",
    "green onion": "egg-drop-soup",
    soups: "gazpacho",
    chocolate: "fudgy-brownies",
    pasta: "spaghetti-squash-bolognese",
    sausage: "sage-breakfast-patties",
    "butter chicken": "chicken-makhani",
    dessert: "maple-flan",
    kids: "coconut-chicken-nuggets",
    lunchbox: "turkey-avocado-roll-ups",
    eggs: "hollandaise",
    "cabbage chicken thighs": "chicken-fajita-skillet",
    "chicken thighs cabbage": "lemongrass-chicken-soup",
  }).filter(isAnswerable);
  expect(meanings.filter(([query, id]) => !includesAny(cardsFor(query), id))).toEqual([]);
});

const namesIn = ({ title, foods }) => [title, ...foods.map(({ name }) => name)].join();

test("squash finds the recipes with squash in the title or ingredients, and no others", () => {
  const withSquash = summaries.filter((summary) => /squash/i.test(namesIn(summary)));
  expect(idsOf(cardsFor("squash")).split(" ").sort()).toEqual(idsOf(withSquash).split(" ").sort());
});

test("egg finds titles first, then eggs among the ingredients, and eggplant last", () => {
  const hasEgg = (text) => /\beggs?\b/i.test(text);
  const ranks = cardsFor("egg").map((each) =>
    [each.title, `${namesIn(each)},${each.tags}`, "egg"].findIndex(hasEgg),
  );
  expect(ranks).toEqual([...ranks].sort());
});

describe.each(["2027-01-09", "2027-04-20", "2027-07-31", "2027-10-04"])(
  "Good now, on %s",
  (day) => {
    const season = seasonOn(day, "north");
    const ordered = goodNow(summaries, season, day);
    const top = ordered.slice(0, 12);

    test("opens with what is in season, doable and varied", () => {
      expect(idsOf(top.filter((each) => !isInSeason(each, season) || each.totalMin > 120))).toBe(
        "",
      );
      expect(new Set(top.map(({ courses }) => courses[0])).size).toBeGreaterThanOrEqual(4);
      expect(new Set(top.map(({ authorId }) => authorId)).size).toBeGreaterThanOrEqual(4);
    });

    test("lists every recipe once, the same all day and otherwise on another", () => {
      expect([ordered.length, new Set(ordered).size]).toEqual([summaries.length, summaries.length]);
      expect(idsOf(goodNow(summaries, season, day))).toBe(idsOf(ordered));
      expect(idsOf(goodNow(summaries, season, "2028-02-02").slice(0, 12))).not.toBe(idsOf(top));
    });
  },
);

test.each([
  ["sesame seeds", true, "toasted sesame seeds"],
  ["sesame seeds", true, "homemade cassava bun"],
  ["red onions", false, "chicken bone broth"],
  ["mustard seeds", true, "black mustard seeds"],
  ["clams", true, "clam juice"],
  ["coconut oil", true, "refined coconut oil"],
  ["olive oil", true, "garlic-infused olive oil"],
  ["butter", true, "salted butter"],
  ["bacon", true, "bacon fat"],
  ["flaxseeds", true, "ground flaxseed"],
  ["butter", false, "butter lettuce"],
  ["cherries", false, "cherry tomato"],
  ["oysters", false, "oyster mushroom"],
  ["potato", false, "sweet potato"],
  ["onion", false, "onion-free chicken broth"],
])("avoiding %s, it is %s that %s is avoided", (avoided, isCovered, name) => {
  const food = foods.find((each) => each.name === name);
  expect(avoidedMatcher(avoidedByName(avoided))(food)).toBe(isCovered);
});
