import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { createPhraseFinder, phraseKey } from "../src/phrases.js";
import { forAll } from "./forAll.js";

const finderOf = (...phrases) => createPhraseFinder(phrases.map((phrase) => [phrase, phrase]));
const valuesIn = (text, find) => find(text).map((match) => match.value);

describe("phraseKey", () => {
  for (const [one, other] of [
    ["Jalapeño", "JALAPENOS"],
    ["crème fraîche", "cre\u0300me frai\u0302che"],
    ["half-and-half", "Half & Half"],
    ["calf’s  liver", "calf's liver"],
    ["bay leaf", "bay leaves"],
    ["pecan half", "pecan halves"],
    ["olive", "olives"],
    ["berry", "berries"],
    ["chili", "chilies"],
    ["cookie", "cookies"],
    ["turkey", "turkeys"],
    ["tomato", "tomatoes"],
    ["mango", "mangos"],
    ["peach", "peaches"],
    ["brioche", "brioches"],
    ["radish", "radishes"],
    ["cheese", "cheeses"],
    ["octopus", "octopuses"],
    ["chicken foot", "chicken feet"],
  ]) {
    it(`equates "${one}" and "${other}"`, () => assert.equal(phraseKey(one), phraseKey(other)));
  }

  for (const [one, other] of [
    ["pea", "pear"],
    ["grit", "grits"],
    ["green", "greens"],
    ["pâté", "pat"],
    ["butternut", "butter nut"],
  ]) {
    it(`tells "${one}" from "${other}"`, () => assert.notEqual(phraseKey(one), phraseKey(other)));
  }
});

describe("createPhraseFinder", () => {
  const find = finderOf("almond", "butter", "almond butter", "butter lettuce leaf", "crème");

  for (const [rule, text, expected] of [
    ["matches whole words only", "butternut, buttered", []],
    ["prefers the longer phrase", "Almond-Butter", ["almond butter"]],
    [
      "prefers it when it starts later",
      "almond butter lettuce leaves",
      ["almond", "butter lettuce leaf"],
    ],
    ["falls back from a phrase left unfinished", "butter lettuce", ["butter"]],
    ["does not join words across a comma", "the almonds, butter", ["almond", "butter"]],
    ["does not join two sentences", "Chop the almonds. Butter a pan.", ["almond", "butter"]],
    ["lists every mention", "butter and more butter", ["butter", "butter"]],
    ["finds nothing in nothing", "", []],
    ["treats the names of built-ins as words", "constructor __proto__", []],
  ]) {
    it(rule, () => assert.deepEqual(valuesIn(text, find), expected));
  }

  it("gives offsets into the original text", () => {
    const text = "🥣 Œufs’  CRE\u0300MES!";
    const [{ start, end }] = find(text);
    assert.equal(text.slice(start, end), "CRE\u0300MES");
  });

  it("matches a phrase that has punctuation of its own, with or without it", () => {
    const findRibs = finderOf("St. Louis ribs");
    assert.equal(findRibs("St. Louis ribs or st louis ribs").length, 2);
  });

  it("takes any iterable, and lets a later entry replace an earlier one", () => {
    const findEgg = createPhraseFinder(new Map(Object.entries({ egg: 1, Eggs: 0 })));
    assert.deepEqual(valuesIn("egg", findEgg), [0]);
  });

  it("gives matches in order, apart, and each spelling its phrase", () => {
    const piece = fc.constantFrom(
      "Almonds",
      "butter",
      "lettuce",
      "leaves",
      "CRÈME",
      ",",
      "🥣",
      "İ",
    );
    forAll([fc.array(piece, { minLength: 4 })], (pieces) => {
      const text = pieces.join(" ");
      let reached = 0;
      for (const { value, start, end } of find(text)) {
        assert.ok(start >= reached);
        assert.equal(phraseKey(text.slice(start, end)), phraseKey(value));
        reached = end;
      }
    });
  });
});
