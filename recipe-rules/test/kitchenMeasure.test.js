import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { scaleAmount, showAmount } from "../src/amounts.js";
import { amount } from "./fixtures/amount.js";
import { forAll } from "./forAll.js";

describe("the kitchen measure", () => {
  for (const [qty, unit, us, metric = us] of [
    [3 / 8, "cup", "6 tbsp"],
    [1 / 8, "cup", "2 tbsp"],
    [5 / 8, "cup", "½ cup + 2 tbsp", "150 ml"],
    [4 / 3, "cup", "1 ⅓ cup", "320 ml"],
    [0.33, "cup", "⅓ cup", "5 tbsp + ¾ tsp"],
    [1.25, "cup", null],
    [1 / 16, "cup", null],
    [30, "tbsp", "1 ¾ cup + 2 tbsp", "450 ml"],
    [16 / 3, "tbsp", "⅓ cup", "5 tbsp + 1 tsp"],
    [32 / 3, "tbsp", "⅔ cup", "160 ml"],
    [8, "tbsp", "½ cup", "120 ml"],
    [32, "tbsp", "2 cups", "480 ml"],
    [0.75, "tbsp", "2 ¼ tsp"],
    [4 / 3, "tbsp", "1 tbsp + 1 tsp"],
    [1.5, "tbsp", null],
    [4, "tbsp", null],
    [3 / 8, "tsp", "¼ tsp + ⅛ tsp"],
    [5 / 16, "tsp", "¼ tsp + ⅛ tsp"],
    [9 / 16, "tsp", "½ tsp + ⅛ tsp"],
    [25 / 16, "tsp", "1 ½ tsp + ⅛ tsp"],
    [6, "tsp", "2 tbsp"],
    [7.5, "tsp", "2 ½ tbsp"],
    [12, "tsp", "¼ cup", "4 tbsp"],
    [1 / 16, "tsp", null],
    [1 / 8, "tsp", null],
    [9 / 8, "tsp", null],
    [15 / 8, "lb", "1 lb 14 oz"],
    [3 / 8, "lb", "6 oz"],
    [2.25, "lb", null],
    [28, "oz", null],
    [32, "oz", "2 lb"],
    [42, "oz", "2 lb 10 oz"],
    [950, "g", null],
    [1365, "g", null],
    [1800, "g", "1.8 kg"],
    [3000, "ml", "3 L"],
    [3 / 8, "head", null],
    [3 / 8, null, null],
  ]) {
    it(`of ${qty} ${unit} is ${us}, and in a metric kitchen ${metric}`, () => {
      const value = amount(qty, unit, qty, unit);
      assert.equal(showAmount(value, "us").measure, us);
      assert.equal(showAmount(value, "metric").measure, metric);
    });
  }

  it("stays in cups for an amount that has no metric value", () => {
    assert.equal(showAmount(amount(12, "tbsp"), "metric").measure, "¾ cup");
  });
});

describe("a kitchen measure, at any size", () => {
  const SIZES = { cup: 48, cups: 48, tbsp: 3, tsp: 1, ml: 1 / 5, lb: 16, oz: 1 };
  const servings = fc.integer({ min: 1, max: 24 });
  const anyAmount = fc
    .tuple(
      fc.integer({ min: 1, max: 96 }),
      fc.constantFrom("cup", "tbsp", "tsp", "lb", "oz"),
      servings,
      servings,
    )
    .map(([eighths, unit, chosen, base]) =>
      scaleAmount(amount(eighths / 8, unit, eighths / 8, unit), chosen, base),
    );

  /** Reads the text back, into teaspoons or ounces. */
  function read(measure) {
    const parts = measure.normalize("NFKC").matchAll(/(?:(\d+) )?(?:(\d)⁄(\d) )?([a-z]+)/g);
    return [...parts].map(
      ([, whole = 0, top = 0, bottom = 1, unit]) => (Number(whole) + top / bottom) * SIZES[unit],
    );
  }

  for (const system of ["us", "metric"]) {
    it(`has one or two parts that make the true amount in ${system} units`, () => {
      forAll([anyAmount], (value) => {
        const { text, measure } = showAmount(value, system);
        fc.pre(measure !== null);
        const [bulk, rest = 0, ...more] = read(measure);
        const whole = value.qty * SIZES[value.unitUS];
        assert.deepEqual(more, []);
        assert.notEqual(measure, text);
        assert.ok(bulk > rest, measure);
        assert.ok(Math.abs(bulk + rest - whole) <= Math.max(whole * 0.03, 1 / 8), measure);
      });
    });
  }
});
