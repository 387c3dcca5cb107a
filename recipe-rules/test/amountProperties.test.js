import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { scaleAmount, shortfall, showAmount, totalsByUnit } from "../src/amounts.js";
import { amount, grams } from "./fixtures/amount.js";
import { forAll } from "./forAll.js";

const servings = fc.integer({ min: 1, max: 24 });
const eighths = fc.integer({ min: 1, max: 64 });
const weight = fc.integer({ min: 1, max: 2000 });
const unit = fc.constantFrom("cup", "tbsp", "tsp", "lb", "oz", "clove", null);
const anyAmount = fc
  .tuple(eighths, unit, weight)
  .map(([count, unitUS, qtyMetric]) => amount(count / 8, unitUS, qtyMetric, "g"));

// Whole-number arithmetic, as a second opinion that shares nothing with the module.
const nearestTiesUp = (top, bottom) => Math.floor((2 * top + bottom) / (2 * bottom));
const bothTexts = (value) => ["us", "metric"].map((system) => showAmount(value, system).text);

describe("amounts, at any size", () => {
  it("round to the nearest eighth, ties up, or else become a pinch", () => {
    forAll([eighths, servings, servings], (count, chosen, base) => {
      const { qty } = showAmount(scaleAmount(amount(count / 8, "tsp"), chosen, base), "us");
      assert.equal(qty, count * chosen < base ? null : nearestTiesUp(count * chosen, base) / 8);
    });
  });

  it("round to 1 g below 100 and to 5 g from there", () => {
    forAll([weight, servings, servings], (count, chosen, base) => {
      const step = count * chosen < 100 * base ? 1 : 5;
      const { qty } = showAmount(scaleAmount(grams(count), chosen, base), "metric");
      assert.equal(qty ?? 0, nearestTiesUp(count * chosen, base * step) * step);
    });
  });

  it("never show zero, nothing or a decimal tail", () => {
    forAll([anyAmount, fc.integer({ min: 1, max: 500 })], (value, base) => {
      for (const text of bothTexts(scaleAmount(value, 1, base))) {
        assert.match(text, /^(a pinch|(less than )?[1-9⅛¼⅜½⅝¾⅞][^.]*)$/);
      }
    });
  });

  it("add back up to the whole from single servings", () => {
    forAll([anyAmount, servings], (value, base) => {
      const parts = Array(base).fill(scaleAmount(value, 1, base));
      assert.deepEqual(totalsByUnit(parts, "us").map(bothTexts), [bothTexts(value)]);
      assert.deepEqual(shortfall(value, parts), { missing: null, left: [] });
    });
  });

  it("fall short by just the servings that were added", () => {
    forAll([anyAmount, servings, servings, servings], (value, base, bought, added) => {
      const sized = (count) => scaleAmount(value, count, base);
      const { missing } = shortfall(sized(bought + added), [sized(bought)]);
      assert.deepEqual(bothTexts(missing), bothTexts(sized(added)));
    });
  });
});
