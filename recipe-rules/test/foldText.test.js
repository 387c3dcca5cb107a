import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { foldText } from "../src/foldText.js";
import { forAll } from "./forAll.js";

describe("foldText", () => {
  for (const [text, folded] of [
    ["Salade NIÇOISE", "salade nicoise"],
    ["Pâté", "pate"],
    ["jalapen\u0303o", "jalapeno"],
    ["Hunter’s", "hunters"],
    ["Hunter's", "hunters"],
    ["SMØRREBRØD", "smorrebrod"],
    ["Œufs", "oeufs"],
    ["Weißkohl", "weisskohl"],
    ["kiełbasa", "kielbasa"],
    ["İmam bayıldı", "imam bayildi"],
    ["  sweet \t\u00a0potato\n", "sweet potato"],
    ["100% (raw) ½", "100% (raw) ½"],
  ]) {
    it(`folds ${JSON.stringify(text)}`, () => assert.equal(foldText(text), folded));
  }

  it("gives one stable form, however the accents are encoded", () => {
    forAll([fc.string({ unit: "grapheme" })], (text) => {
      assert.equal(foldText(text.normalize("NFD")), foldText(text.normalize("NFC")));
      assert.equal(foldText(foldText(text)), foldText(text));
    });
  });
});
