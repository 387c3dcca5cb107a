import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, it } from "node:test";
import fc from "fast-check";
import { BANNED_FOODS } from "../src/diet/bannedFoods.js";
import { FALSE_FRIENDS } from "../src/diet/falseFriends.js";
import { allergensInName, findBannedFoods, isButterOrGhee } from "../src/dietRules.js";
import { forAll } from "./forAll.js";

const namesIn = (file) =>
  JSON.parse(readFileSync(new URL(`fixtures/${file}`, import.meta.url), "utf8")).names;
const verdictOn = (text) =>
  [...new Set(findBannedFoods(text).map((food) => food.kind))].join(" ") || "allowed";
const assertAllAre = (verdict, texts) =>
  assert.deepEqual(
    texts.filter((text) => verdictOn(text) !== verdict),
    [],
  );

describe("findBannedFoods", () => {
  for (const file of ["sampleNames.json", "moreNames.json"]) {
    for (const [verdict, names] of Object.entries(namesIn(file))) {
      it(`agrees with ${file} on what is ${verdict}`, () => assertAllAre(verdict, names));
    }
  }

  it("has no phrase on two of its lists", () => {
    assertAllAre("allowed", FALSE_FRIENDS);
    for (const [kind, phrases] of Object.entries(BANNED_FOODS)) assertAllAre(kind, phrases);
  });

  it("says what it found and where", () => {
    assert.deepEqual(findBannedFoods("Serve over Rice with crème fraîche or tofu."), [
      { phrase: "Rice", kind: "grain", start: 11, end: 15 },
      { phrase: "crème", kind: "dairy", start: 21, end: 26 },
      { phrase: "tofu", kind: "soy", start: 38, end: 42 },
    ]);
  });

  it("passes a cook's turns of phrase", () => {
    assertAllAre("allowed", [
      "butter, in pea-size pieces",
      "leeks, rinsed of grit",
      "brisket, sliced across the grain",
      "ham cured without sugar",
      "corn-fed chicken",
    ]);
  });

  it("passes foods that only borrow a banned word", () => {
    assertAllAre("allowed", [
      "pomegranate molasses",
      "pepper corns",
      "whole black pepper-corns",
      "everything bagel seasoning",
      "Everything but the Bagel seasoning",
      "gingerbread spice",
      "bread soda",
      "pea eggplants",
      "medium-grain sea salt",
      "wafer-thin ham",
    ]);
  });

  it("passes a name that a recipe of our own could bear", () => {
    assertAllAre("allowed", ["barbecue sauce", "chia jam", "ranch", "palm shortening", "cookies"]);
  });

  for (const [text, verdict] of [
    ["sub rolls", "gluten"],
    ["Crisco", "soy"],
    ["instant pudding", "refined-sugar"],
    ["pomegranate, molasses", "refined-sugar"],
    ["pepper, corn", "corn"],
    ["red pepper corn relish", "corn"],
    ["everything bagel", "gluten"],
    ["gluten-free flour", "gluten"],
    ["sugar-free yogurt", "dairy"],
    ["no-boil lasagna", "gluten"],
    ["non-GMO corn", "corn"],
    ["pecorino cheese", "dairy"],
    ["banana bread", "gluten"],
    ["sesame crackers", "gluten"],
    ["potato gnocchi", "gluten"],
    ["pistachio ice cream", "dairy"],
    ["coconut rice", "grain"],
    ["honey, sugar, pumpkin", "refined-sugar"],
  ]) {
    it(`finds no excuse for "${text}"`, () => assert.equal(verdictOn(text), verdict));
  }

  it("never lets an allowed name hide a banned one beside it", () => {
    const { allowed, ...banned } = namesIn("sampleNames.json");
    const choices = [allowed, Object.values(banned).flat(), [" or ", " and ", ", ", "/"]];
    forAll(
      choices.map((names) => fc.constantFrom(...names)),
      (good, bad, joint) => {
        assert.equal(verdictOn(good + joint + bad), verdictOn(bad));
        assert.equal(verdictOn((bad + joint + good).toUpperCase()), verdictOn(bad));
      },
    );
  });
});

describe("isButterOrGhee", () => {
  for (const [name, expected] of [
    ["unsalted butter", true],
    ["Grass-Fed GHEE", true],
    ["sweet cream butter", true],
    ["coconut oil or butter", true],
    ["almond butter or ghee", true],
    ["almond butter", false],
    ["sunflower seed butter", false],
    ["cocoa butter", false],
    ["butter lettuce", false],
    ["butternut squash", false],
    ["butterflied chicken", false],
    ["dairy-free butter", false],
    ["coconut oil in place of the butter", false],
  ]) {
    it(`is ${expected} for "${name}"`, () => assert.equal(isButterOrGhee(name), expected));
  }
});

describe("allergensInName", () => {
  for (const [expected, names] of [
    [["nut"], ["almond butter", "Pine Nuts", "pink peppercorns", "macadamias", "cashew cream"]],
    [["egg"], ["egg yolks", "eggs size 3", "eggs free range", "homemade mayonnaise"]],
    [["dairy"], ["ghee", "unsalted butter", "heavy cream"]],
    [["coconut"], ["coconut milk", "coconut butter", "coconut aminos"]],
    [["fish"], ["fish sauce", "anchovies", "smoked salmon"]],
    [["shellfish"], ["king prawns", "sea scallops", "crayfish", "oyster sauce"]],
    [["sesame"], ["tahini", "toasted sesame oil", "za’atar"]],
    [["mustard"], ["Dijon", "mustard seeds", "dry mustard", "mustard greens"]],
    [["celery"], ["celery stalks", "celeriac", "celery root", "celery seed"]],
    [["nut", "sesame"], ["dukkah"]],
    [["dairy", "coconut"], ["coconut oil or ghee"]],
    [[], ["nutmeg", "eggplant", "butternut squash", "water chestnuts", "oyster mushrooms"]],
    [[], ["tiger nuts", "crab apples", "flax egg", "nut-free seed butter", "butter lettuce"]],
  ]) {
    for (const name of names) {
      it(`finds ${expected.join(" and ") || "none"} in "${name}"`, () => {
        assert.deepEqual(allergensInName(name), expected);
      });
    }
  }
});
