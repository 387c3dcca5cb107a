import assert from "node:assert/strict";
import { describe, it } from "node:test";
import {
  nameAfterAmount,
  scaleAmount,
  shortfall,
  showAmount,
  totalsByUnit,
} from "../src/amounts.js";
import { amount, grams } from "./fixtures/amount.js";

const TO_TASTE = amount(null, null);

const count = (pieces) => amount(pieces, null);
const inUS = (value) => showAmount(value, "us").text;
const inMetric = (value) => showAmount(value, "metric").text;

describe("showAmount in US units", () => {
  for (const [qty, unit, text] of [
    [1.25, "cup", "1 ¼ cup"],
    [2, "cup", "2 cups"],
    [1.95, "cup", "2 cups"],
    [1 / 3, "cup", "⅜ cup"],
    [0.1875, "cup", "¼ cup"],
    [0.1874, "cup", "⅛ cup"],
    [1 / 16, "cup", "1 tbsp"],
    [1 / 192, "cup", "¼ tsp"],
    [1 / 16, "lb", "1 oz"],
    [0.125, "tsp", "⅛ tsp"],
    [0.124, "tsp", "a pinch"],
    [4, "tbsp", "4 tbsp"],
    [3, "tsp", "3 tsp"],
    [48, "tsp", "48 tsp"],
    [28, "oz", "28 oz"],
    [13, "tbsp", "13 tbsp"],
    [3, "lb", "3 lb"],
    [2, "bunch", "2 bunches"],
    [1.5, null, "1 ½"],
    [0.05, null, "less than ⅛"],
    [2, "dash", "2 dash"],
    [null, null, ""],
  ]) {
    it(`shows ${qty} ${unit} as "${text}"`, () => assert.equal(inUS(amount(qty, unit)), text));
  }
});

describe("showAmount in metric units", () => {
  for (const [weight, text] of [
    [0.49, "less than 1 g"],
    [0.5, "1 g"],
    [99.4, "99 g"],
    [99.5, "100 g"],
    [102.4, "100 g"],
    [102.5, "105 g"],
    [1360, "1360 g"],
  ]) {
    it(`shows ${weight} g as "${text}"`, () => assert.equal(inMetric(grams(weight)), text));
  }

  for (const [rule, value, text] of [
    ["uses the catalog's own value", amount(1, "cup", 250, "ml"), "250 ml"],
    ["marks a unit that has no metric value", amount(2, "cup"), "2 cups (US)"],
    ["leaves a count unmarked", amount(1.5, null), "1 ½"],
    ["leaves a counted unit unmarked", amount(3, "clove"), "3 cloves"],
    ["leaves a pinch unmarked", amount(0.1, "tsp"), "a pinch"],
    ["keeps a small spoon as a fraction", amount(0.5, "tsp", 0.5, "tsp"), "½ tsp"],
    ["keeps a counted unit", amount(3, "clove", 3, "clove"), "3 cloves"],
    ["does not round kilograms to wholes", amount(3, "lb", 1.36, "kg"), "1360 g"],
  ]) {
    it(rule, () => assert.equal(inMetric(value), text));
  }
});

describe("scaleAmount", () => {
  for (const [value, base, servings, show, text] of [
    [amount(1, "cup"), 4, 8, inUS, "2 cups"],
    [amount(1, "lb"), 4, 6, inUS, "1 ½ lb"],
    [amount(0.125, "tsp"), 8, 2, inUS, "a pinch"],
    [amount(null, null), 4, 8, inUS, ""],
    [grams(113), 4, 8, inMetric, "225 g"],
    [grams(250), 6, 4, inMetric, "165 g"],
    [amount(7, "tbsp", 100, "ml"), 6, 4, inMetric, "67 ml"],
  ]) {
    it(`gives "${text}" going from ${base} to ${servings} servings`, () => {
      assert.equal(show(scaleAmount(value, servings, base)), text);
    });
  }
});

describe("totalsByUnit", () => {
  const third = scaleAmount(amount(1, "cup"), 1, 3);
  const weighed = amount(2, "tbsp", 28, "g");
  const poured = amount(2, "tbsp", 30, "ml");
  const spooned = amount(2, "tbsp", 2, "tbsp");
  const quarterCup = amount(0.25, "cup", 60, "ml");

  for (const [rule, parts, system, text] of [
    ["rounds only the sum", [third, third, third], "us", "1 cup"],
    ["adds counts", [count(1), count(2)], "us", "3"],
    ["adds counted units", [amount(3, "clove"), amount(4, "clove")], "us", "7 cloves"],
    ["never steps up", [amount(1, "tbsp"), amount(3, "tbsp")], "us", "4 tbsp"],
    ["keeps units apart, larger first", [count(1), poured, quarterCup], "us", "¼ cup + 2 tbsp + 1"],
    ["adds nothing for salt to taste", [TO_TASTE, amount(1, "tsp"), TO_TASTE], "us", "1 tsp"],
    ["has no total for salt to taste alone", [TO_TASTE, TO_TASTE], "us", ""],
    ["adds metric values", [weighed, weighed], "metric", "56 g"],
    ["adds ml that came from different US units", [poured, quarterCup], "metric", "90 ml"],
    [
      "adds an amount that is only metric",
      [weighed, amount(null, null, 50, "g")],
      "metric",
      "78 g",
    ],
    ["stays US if a part has no metric", [weighed, amount(2, "tbsp")], "metric", "4 tbsp (US)"],
    ["keeps spoons as spoons", [spooned, spooned], "metric", "4 tbsp"],
    ["adds spoons to ml", [spooned, amount(4, "tbsp", 60, "ml")], "metric", "90 ml"],
    ["adds spoons to grams", [amount(4, "tbsp", 36, "g"), spooned], "metric", "54 g"],
    ["never adds g to ml", [weighed, quarterCup], "metric", "60 ml + 28 g"],
  ]) {
    it(`${rule}, also after the parts were stored`, () => {
      const totals = totalsByUnit(JSON.parse(JSON.stringify(parts)), system);
      assert.equal(totals.map((total) => showAmount(total, system).text).join(" + "), text);
    });
  }
});

describe("shortfall", () => {
  const butter = (spoons) => amount(spoons, "tbsp", spoons * 14, "g");

  for (const [rule, needed, had, missing, left] of [
    ["is everything when nothing is had", count(4), [], count(4), []],
    ["is what is still needed", count(4), [count(2)], count(2), []],
    ["leaves over what is not needed", count(2), [count(2), count(3)], null, [count(3)]],
    ["is nothing after three thirds", count(1), Array(3).fill(count(1 / 3)), null, []],
    ["never uses up an unmeasured food", TO_TASTE, [TO_TASTE], null, [TO_TASTE]],
    ["keeps the metric value in step", butter(4), [butter(1)], butter(3), []],
  ]) {
    it(rule, () => assert.deepEqual(shortfall(needed, had), { missing, left }));
  }
});

describe("nameAfterAmount", () => {
  const bay = { name: "bay leaf", plural: "bay leaves" };

  for (const [food, qty, unit, name] of [
    [bay, 0.5, null, "bay leaf"],
    [bay, 1, null, "bay leaf"],
    [bay, 1.05, null, "bay leaf"],
    [bay, 1.5, null, "bay leaves"],
    [bay, 2, null, "bay leaves"],
    [bay, 1, "oz", "bay leaves"],
    [bay, null, null, "bay leaves"],
    [{ name: "broth" }, 2, "cup", "broth"],
  ]) {
    it(`is "${name}" after ${qty} ${unit}`, () => {
      assert.equal(nameAfterAmount(food, amount(qty, unit)), name);
    });
  }
});
