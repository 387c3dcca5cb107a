import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { unpackCatalog } from "@arrowroot/recipe-rules/unpacking";
import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_CONTENT_DIR } from "../src/folders.js";
import { readContent } from "../src/publish/readContent.js";
import { countCover } from "../src/publish/report/cover.js";

const { recipes, authors, resources } = readContent(DEFAULT_CONTENT_DIR);
const cover = countCover(recipes);

const LEAST_COVER = {
  Authors: {
    "arrowroot-kitchen": 45,
    "gentle-plate": 10,
    "honeycomb-bakehouse": 10,
    "slow-hearth": 10,
    "small-forks": 10,
    "weeknight-table": 10,
  },
  Courses: {
    main: 36,
    breakfast: 16,
    side: 16,
    soup: 12,
    snack: 12,
    dessert: 16,
    drink: 6,
    condiment: 8,
  },
  "Free of": {
    nut: 30,
    dairy: 30,
    egg: 30,
    nightshade: 30,
    fodmap: 30,
    sweetener: 30,
    "all six": 10,
  },
  "Free of nut, dairy and FODMAP": { all: 20, main: 10, breakfast: 4 },
  Within: { "15 minutes": 15, "30 minutes": 45 },
  Seasons: { spring: 15, summer: 15, autumn: 15, winter: 15 },
  Keeping: { freezable: 35, portable: 35 },
  "Butter or ghee": { all: 40 },
};

const assertAtLeast = (count, least, what) =>
  assert.ok(count >= least, `${what}: there are ${count}, and should be ${least}`);

for (const [group, leastCounts] of Object.entries(LEAST_COVER)) {
  test(`the catalog keeps its cover: ${group}`, () => {
    for (const [kind, least] of Object.entries(leastCounts)) {
      assertAtLeast(cover[group][kind], least, kind);
    }
  });
}

test("the catalog keeps its recipes, bylines and resources", () => {
  assertAtLeast(new Set(recipes.map(({ title }) => title)).size, 126, "titles");
  assertAtLeast(authors.length, 6, "bylines");
  assertAtLeast(resources.length, 35, "resources");
  assertAtLeast(new Set(resources.map(({ category }) => category)).size, 6, "categories");
});

test("nine in ten recipes with butter or ghee have a swap, but not all", () => {
  const { all, "with a swap": swappable } = cover["Butter or ghee"];
  assertAtLeast(swappable, all * 0.9, "swaps");
  assert.ok(swappable < all);
});

test("no amount shows as zero, at any size, in either system", () => {
  for (const { id, ingredients, servingOptions, baseServings } of recipes) {
    const foods = ingredients.flatMap((line) => (line.swap ? [line, line.swap] : line));
    for (const food of foods.filter(({ qty }) => qty !== null)) {
      for (const size of servingOptions) {
        for (const system of ["us", "metric"]) {
          const { text } = showAmount(scaleAmount(food, size, baseServings), system);
          const where = `${id}, for ${size}: ${text} ${food.name}`;
          assert.match(text, /^([1-9⅛¼⅜½⅝¾⅞]|a pinch|less than 1)/, where);
          assert.doesNotMatch(text, /\(US\)/, where);
        }
      }
    }
  }
});

test("no metric step keeps a US temperature or length", () => {
  for (const { textMetric, swapTextMetric = "" } of recipes.flatMap(({ steps }) => steps)) {
    assert.doesNotMatch(`${textMetric} ${swapTextMetric}`, /°F|\binch|\bquarts?\b|[{|}]/);
  }
});

test("a phone, judging by the names, finds no allergen that the food table lacks", () => {
  const { summaries } = unpackCatalog(packCatalog({ recipes, authors, resources }, {}));
  for (const { id, foods, freeOf } of summaries) {
    const recipe = recipes.find((each) => each.id === id);
    assert.deepEqual(
      new Set(foods.flatMap((food) => food.allergens)),
      new Set(recipe.allergens),
      id,
    );
    assert.deepEqual(freeOf, recipe.freeOf, id);
  }
});
