import { showAmount } from "@arrowroot/recipe-rules/amounts";
import assert from "node:assert/strict";
import { test } from "node:test";
import { amountOf } from "../../src/publish/amounts/metricAmount.js";
import { readRealLine } from "./foods.js";

export function assertOneQuestion(typed, question = /./) {
  const { messages } = readRealLine(typed);
  assert.match(messages, question);
  assert.doesNotMatch(messages, /\n/);
}

/** The line as `US amount [metric amount] food, note`. */
export function readingOf(typed) {
  const { line, messages } = readRealLine(typed);
  assert.equal(messages, "");
  const [us, metric] = ["us", "metric"].map((system) => showAmount(amountOf(line), system).text);
  const words = [us, metric !== us && `[${metric}]`, line.food.name].filter(Boolean).join(" ");
  return [words, line.note].filter(Boolean).join(", ");
}

/** Under the name of its kind, each line has its reading, or a pattern of the question that it gets. */
export function testKindsOfLine(kinds) {
  for (const [kind, lines] of Object.entries(kinds)) {
    for (const [typed, expected] of lines) {
      test(`${kind}: ${typed}`, () =>
        expected instanceof RegExp
          ? assertOneQuestion(typed, expected)
          : assert.equal(readingOf(typed), expected));
    }
  }
}
