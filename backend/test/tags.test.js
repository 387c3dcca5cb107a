import assert from "node:assert/strict";
import { test } from "node:test";
import { readWithRealFoods } from "./support/realFoods.js";

const tagged = (tags, ingredients = ["2 carrots"], fields = {}) =>
  readWithRealFoods(ingredients, { tags, cook: 60, ...fields });

test("tags are published as typed, once each, with or without brackets", () => {
  for (const tags of ["kids,  Tex-Mex , kids", ["kids", "Tex-Mex"]]) {
    assert.deepEqual(tagged(tags).recipe.tags, ["kids", "Tex-Mex"]);
  }
});

test("a quick, freezable main is tagged so without being told", () => {
  const fields = { courses: ["main"], cook: 20, freezable: true, keeping: "Freezes for a month." };
  const { tags } = tagged(undefined, undefined, fields).recipe;
  assert.deepEqual(tags, ["dinner", "quick", "freezer friendly"]);
});

for (const [tag, line, message] of [
  ["squash", "2 zucchini", /names squash, which the recipe does not list/],
  ["Autumn Squashes", "2 carrots", /names Squashes/],
  ["lamb stew", "1 lb beef chuck", /names lamb/],
  ["butter chicken", "1 lb chicken breasts", /write 'like butter chicken'/],
  ["vegetarian", "1 tbsp fish sauce", /untrue with fish sauce/],
  ["meatless", "1 tbsp lard", /untrue with lard/],
  ["vegetarian", "1 tsp gelatin", /untrue with gelatin/],
  ["vegan", "1 tbsp honey", /untrue with honey/],
  ["vegan", "1 tbsp ghee", /untrue with ghee/],
  ["winter squash", "1 lb butternut squash", /^$/],
  ["prawn cocktail", "1 lb shrimp", /^$/],
  ["pasta", "2 zucchini", /^$/],
  ["chocolate", "1 tbsp cocoa powder", /^$/],
  ["meal prep", "2 carrots", /^$/],
  ["vegetarian", "2 eggs", /^$/],
]) {
  test(`the tag '${tag}' is judged against '${line}'`, () => {
    assert.match(tagged([tag], [line]).messages, message);
  });
}

test("'like' lets a tag name what the dish stands in for, and is not published", () => {
  const { recipe, messages } = tagged(["like butter chicken"], ["1 lb chicken breasts"]);
  assert.deepEqual([messages, recipe.tags], ["", ["butter chicken"]]);
});
