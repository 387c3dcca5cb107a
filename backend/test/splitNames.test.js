// However a name of the table is split between a line and its note, it is never read as another food.
import assert from "node:assert/strict";
import { test } from "node:test";
import { readRealLine, realFoods } from "./support/foods.js";

// These say what a cook does to the line's own food.
const SHAPE = /^(lea(f|ves)|florets?|halves|slivers)$/;

const splits = realFoods.all.flatMap((food) =>
  food.names
    .map((name) => name.split(" "))
    .filter(([first, last, more]) => last && !more && realFoods.named(first) && !SHAPE.test(last))
    .map(([first, last]) => ({ food, first, last })),
);

for (const form of ["A (B)", "A, B only", "A (just the B)", "A (use A B)"]) {
  test(`'${form}' is the food A B, or gets a question`, () => {
    const misread = splits.flatMap(({ food, first, last }) => {
      const typed = `4 oz ${form.replace(/[AB]/g, (part) => (part === "A" ? first : last))}`;
      const { line, messages } = readRealLine(typed);
      return messages || line.food === food ? [] : typed;
    });
    assert.ok(splits.length > 100);
    assert.deepEqual(misread, []);
  });
}

test("a second food is never taken for the first one's amount", () => {
  const counted = realFoods.all.filter(({ plural }) => plural);
  const nounOf = ({ name }) => name.split(" ").at(-1);
  const lines = counted.flatMap((first) =>
    counted
      .filter((second) => second !== first && nounOf(second) === nounOf(first))
      .map((second) => `1 ${first.name}, 1 ${second.name}`),
  );

  assert.ok(lines.length > 100);
  assert.deepEqual(
    lines.filter((typed) => readRealLine(typed).line),
    [],
  );
});
