import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { keepAmountsWhole } from "../src/amountText.js";

describe("keepAmountsWhole", () => {
  // A tilde stands for a no-break space.
  for (const marked of [
    "Non-dairy swap: 1~½~tbsp coconut oil",
    "1~¾~cup + 2~tbsp",
    "2~cups~(US) broth",
    "Merlot: 1~bottle · Rioja: 2~bottles",
    "A can holds 1¾~cups, or 400~ml",
    "1~½ onions",
    "4~servings · 1~h 15~min",
    "Stir 2 handfuls in for 3~minutes",
    "Put 2 large lemons in 4 glasses",
  ]) {
    it(`gives "${marked}"`, () => {
      assert.equal(keepAmountsWhole(marked.replaceAll("~", " ")), marked.replaceAll("~", "\u00A0"));
    });
  }
});
