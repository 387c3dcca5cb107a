import assert from "node:assert/strict";
import { test } from "node:test";
import { readContent } from "../src/publish/readContent.js";
import { createDesk, read, readText, recipeText } from "./support/content.js";

const TEXT = recipeText();
const CUT = /cuts this text short. Put the text in quotes, or the comment on a line above it/;

const withStep = (step) => TEXT.replace("steps:\n", `steps:\n  - ${step}\n`);
const after = (words, more) => TEXT.replace(words, `$&${more}`);
const lineOf = (text, words) => text.split("\n").findIndex((line) => line.includes(words)) + 1;

for (const [where, text, words] of [
  ["a step", withStep("Use a # 20 scoop."), "Use a"],
  ["a step, before a figure", withStep("Use a #20 scoop."), "Use a"],
  ["a step, after a full stop", withStep("Stir. # Never leave the pan."), "Stir."],
  ["a step, after a tab", withStep("Stir.\t#gently"), "Stir."],
  ["a step's second line", withStep("Use a\n    #20 scoop."), "Use a"],
  ["the title", after("title: Carrot Soup", " # two"), "title"],
  ["a note", after("carrots, sliced", " # 2 blade"), "sliced"],
  ["the start of an optional text", `${TEXT}keeping: #1 rule is to chill it\n`, "keeping"],
]) {
  test(`a # in ${where} is reported on its line`, () => {
    const { problems, messages } = readText(text);
    assert.match(messages, CUT);
    assert.deepEqual(
      problems.map(({ line }) => line),
      [lineOf(text, words)],
    );
  });
}

test("a # in the text of a table is reported too", (t) => {
  const desk = createDesk(t);
  const fields = ["category: Tools", "name: Scoop", "description: Size # 20", "where: Shops"];
  desk.write("resources.yaml", `- ${fields.join("\n  ")}\n  # Sold everywhere\n`);
  assert.throws(
    () => readContent(desk.contentDir),
    ({ problems: [{ line, message }, other] }) => line === 3 && CUT.test(message) && !other,
  );
});

for (const step of [
  '"Use a #20 scoop."',
  "'Use a #20 scoop.' # small",
  ">\n    Use a #20 scoop.",
]) {
  test(`a # is kept in ${JSON.stringify(step)}`, () => {
    const { recipe, messages } = readText(withStep(step));
    assert.deepEqual([messages, recipe.steps[0].textUS], ["", "Use a #20 scoop."]);
  });
}

for (const [where, text] of Object.entries({
  "at the top and the bottom": `# Draft\n${TEXT}\n# The end\n`,
  "on a line between items": after("carrots, sliced", "\n  # - 1 lemon"),
  "after a number": after("prep: 10", " # minutes"),
  "after a choice": after("- soup", " # or side?"),
  "after true or false": after("freezable: false", " # it splits"),
  "after the author": after("author: corner-kitchen", " # for now"),
  "after a list in brackets": TEXT.replace(/seasons:\s+- any/, "seasons: [any] # all year"),
  "after the name of a list": after("steps:", " # in order"),
})) {
  test(`a comment ${where} changes nothing`, () => {
    const { recipe, messages } = readText(text);
    assert.deepEqual([messages, recipe], ["", read().recipe]);
  });
}

for (const [kind, nested] of Object.entries({
  brackets: ` ${"[".repeat(200_000)}${"]".repeat(200_000)}`,
  "open braces": ` ${"{a: ".repeat(200_000)}`,
  dashes: `\n  ${"- ".repeat(200_000)}x`,
  "question marks": `\n  ${"? ".repeat(200_000)}x`,
  indents: Array.from({ length: 1000 }, (_, depth) => `\n ${" ".repeat(depth)}a:`).join(""),
})) {
  test(`deeply nested ${kind} get one clear message`, () => {
    const { messages } = readText(`${TEXT}keeping:${nested}\n`);
    assert.match(messages, /^This is nested too deeply.*$/);
  });
}
