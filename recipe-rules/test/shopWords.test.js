import assert from "node:assert/strict";
import { test } from "node:test";
import { shopWordsIn, varietyOf } from "../src/shopping/shopWords.js";

const NOTES = [
  ["pasteurized, at room temperature", ["pasteurized"]],
  ["Pasteurised if it is for children", ["Pasteurised if it is for children"]],
  ["1 inch (2.5 cm) thick, sold for eating raw", ["1 inch (2.5 cm) thick", "sold for eating raw"]],
  ["sushi-grade; diced", ["sushi-grade"]],
  ["very ripe, weighed in their skins", ["very ripe"]],
  ["extra-large, bought peeled and deveined", ["extra-large", "peeled and deveined"]],
  ["ripe but firm", ["ripe but firm"]],
  ["cold and not too lean", ["not too lean"]],
  ["about 6 oz each, skinless", ["about 6 oz each", "skinless"]],
  ["peeled and sliced ⅛ inch (3 mm) thick", []],
  ["cut into large chunks, small leaves picked", []],
  ["chopped", []],
  ["Finely Chopped, To Taste, BEATEN, Room Temperature", []],
  ["Meyer, zested", ["Meyer"]],
  ["firm, such as Bosc or Anjou, cored", ["firm", "such as Bosc or Anjou"]],
  ["Red Delicious, Cored, Sautéed", ["Red Delicious"]],
  ["Cox's Orange Pippin", ["Cox's Orange Pippin"]],
  ["Ibérico", ["Ibérico"]],
  ["sold as Merlot", ["Merlot"]],
  ["like Merlot", ["like Merlot"]],
  ["mini, halved", ["mini"]],
  ["the pourable kind sold as passata", ["the pourable kind sold as passata"]],
  ["pink, in segments", ["pink"]],
  ["dark, warmed", ["dark"]],
  ["white and green parts, sliced", []],
  [null, []],
];

for (const [note, words] of NOTES) {
  test(`of "${note}", the shopper is told ${words.join(", ") || "nothing"}`, () => {
    assert.deepEqual(shopWordsIn(note), words);
  });
}

for (const [note, variety] of [
  ["sold as Pinot Noir", "pinot noir"],
  ["large, Meyer, zested", "meyer"],
  ["purple", "purple"],
  ["green, sliced", "green"],
  ["firm, such as Bosc or Anjou", ""],
  ["very ripe, about 6 oz each", ""],
  ["sold for eating raw", ""],
  [null, ""],
]) {
  test(`"${note}" insists on ${variety || "no variety"}`, () => {
    assert.equal(varietyOf({ shopWords: shopWordsIn(note) }), variety);
  });
}
