import assert from "node:assert/strict";
import { test } from "node:test";
import { readText, recipeText } from "./support/content.js";

const STEPS = ["Toss the carrots in the oil.", "Whisk the honey and the oil for the glaze."];

const withList = (list) =>
  readText(`${recipeText({ ingredients: undefined, steps: STEPS })}ingredients:\n${list}`);

for (const [way, heading, indent] of [
  ["as a line", "For the glaze", ""],
  ["with a colon", "FOR THE GLAZE:", ""],
  ["over indented lines", "For the glaze:", "  "],
]) {
  test(`a heading ${way} is the group of the lines under it`, () => {
    const lines = ["2 carrots", "1 tbsp olive oil", heading].map((line) => `- ${line}\n`);
    const under = ["1 tbsp olive oil", "1 tbsp honey"].map((line) => `${indent}- ${line}\n`);
    const { recipe, messages } = withList([...lines, ...under].join(""));
    assert.equal(messages, "");
    assert.deepEqual(
      recipe.ingredients.map(({ id, group }) => [id, group]),
      [
        ["carrot", undefined],
        ["olive-oil", undefined],
        ["olive-oil-2", "For the glaze"],
        ["honey", "For the glaze"],
      ],
    );
  });
}

for (const [list, message] of [
  ["- For the walnut crunch\n- 2 carrots", /'walnut' is not among the ingredients/],
  ["- 2 carrots\n- walnuts:", /no lines under it/],
  ["- To serve: walnuts\n- 2 carrots", /Put it in quotes/],
  ["- Glaze:\n  - 2 carrots # or walnuts", /A # starts a comment/],
  ["- 2 carrots\n- 2 carrots", /second line of carrot/],
]) {
  test(`nothing is lost from ${JSON.stringify(list)}`, () => {
    assert.match(withList(list).messages, message);
  });
}

test("mending a file's problems brings no new ones", () => {
  const faults = [
    ["2-3 carrots", "2 carrots", /is a range/],
    ["1 tbsp mint", "1 tbsp fresh mint", /fresh mint or dried mint/],
    ["1-2 tbsp", "2 tbsp", /is a range/],
    ["huney", "honey", /Did you mean honey/],
    [", or agave", "", /rules out 'agave'/],
    ["  - 1 lemon\n", "", /No step uses/],
    [" and walnuts", "", /'walnuts' is not among/],
    ["zucchini bake", "bake", /The tag/],
  ];
  const text = recipeText({
    tags: ["zucchini bake"],
    ingredients: ["2-3 carrots", "1 tbsp mint", "1-2 tbsp huney, or agave", "1 lemon"],
    steps: ["Toss the carrots with the mint, honey and walnuts."],
  });
  const { problems, messages } = readText(text);
  for (const [, , message] of faults) assert.match(messages, message);
  assert.equal(problems.length, faults.length);
  const mended = faults.reduce((each, [fault, fix]) => each.replace(fault, fix), text);
  assert.equal(readText(mended).messages, "");
});
