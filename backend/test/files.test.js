import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readContent } from "../src/publish/readContent.js";
import { createDesk, read, readText, recipeText } from "./support/content.js";

const TEXT = recipeText();
const lineOf = (text, words) => text.split("\n").findIndex((line) => line.includes(words)) + 1;

for (const [habit, text] of Object.entries({
  "CRLF line ends": TEXT.replaceAll("\n", "\r\n"),
  "a byte-order mark": `\ufeff${TEXT}`,
  "non-breaking spaces": TEXT.replaceAll(" ", "\u00a0"),
  "capital field names": TEXT.replace(/^\w+:/gm, (key) => key.toUpperCase()),
  "capital choices": recipeText({ courses: ["SOUP"], author: "Corner Kitchen", portable: "No" }),
  "lists without brackets": recipeText({ courses: "soup", sizes: "8, 2, 4" }),
  "an empty optional field": `${TEXT}keeping:\n`,
  comments: `# Draft\n${TEXT.replace("prep: 10", "prep: 10 # minutes")}`,
})) {
  test(`a file with ${habit} reads the same`, (t) => {
    const desk = createDesk(t);
    desk.write("recipes/carrot-soup.yaml", text);
    assert.deepEqual(readContent(desk.contentDir).recipes, [read().recipe]);
  });
}

test("waiting counts in the total, and the other facts are worded for the app", () => {
  const { recipe } = read({ wait: 60, serving: "2 ladles", keeping: "Reheat at 350°F." });
  assert.deepEqual(
    [recipe.totalMin, recipe.servingNote, recipe.keeping],
    [90, "1 serving = 2 ladles", "Reheat at 350°F (180°C, 160°C fan)."],
  );
});

for (const [course, serving, note] of [
  ["soup", "about 1 cup", "about 1 cup (250 ml)"],
  ["drink", "½ cup, over ice", "½ cup (120 ml), over ice"],
  ["condiment", "2 tbsp", "2 tbsp (30 ml)"],
  ["breakfast", "about 2 oz", "about 2 oz (60 g)"],
  ["breakfast", "2 carrot cups", "2 carrot cups"],
]) {
  test(`a serving of '${serving}' reads '${note}'`, () => {
    const { recipe, messages } = read({ courses: [course], serving });
    assert.deepEqual([messages, recipe.servingNote], ["", `1 serving = ${note}`]);
  });
}

for (const [text, words, message] of [
  [recipeText({ prep: "10-15" }), "prep", /whole minutes, such as 90, not '10-15'/],
  [recipeText({ cook: "1,5" }), "cook", /not '1,5'/],
  [recipeText({ courses: ["soup", "desert"] }), "desert", /Did you mean dessert\?/],
  [recipeText({ seasons: ["fall"] }), "fall", /Choose from: spring, summer, autumn/],
  [recipeText({ seasons: ["any", "winter"] }), "seasons", /Give it alone/],
  [recipeText({ sizes: [2, 6, 8] }), "sizes", /Add 4 to its sizes/],
  [recipeText({ sizes: [4, 4, 8] }), "sizes", /Give 3 or more/],
  [recipeText({ serves: 0 }), "serves", /1 or more/],
  [recipeText({ author: "corner-kichen" }), "author", /Did you mean corner-kitchen\?/],
  [recipeText({ freezable: true }), "freezable", /Add a 'keeping' line/],
  [recipeText({ portable: "maybe" }), "portable", /true or false/],
  [recipeText({ description: "x".repeat(1001) }), "description", /over 1000 characters/],
  [recipeText({ description: undefined }), "title", /'description' is missing/],
  [recipeText({ keepng: "A day." }), "keepng", /Did you mean keeping\?/],
  [recipeText({ courses: "side", serving: "½ cup" }), "serving", /Give oz, tbsp or a count/],
  [recipeText({ withhold: "fodmap" }), "withhold", /with its reason/],
  [recipeText({ withhold: ["fodmap"] }), "withhold", /each with its reason/],
  [recipeText({ withhold: { fodmap: "" } }), "fodmap", /This is empty/],
  [recipeText({ withhold: { dairy: "Why not." } }), "dairy", /Choose from: nightshade, fodmap/],
  [`${TEXT}    - Serve.\n`, "Serve.", /Line this item's - up/],
  [`${TEXT}prep: 5\n`, "prep: 5", /given twice/],
  [`${TEXT}Prep: 5\n`, "prep", /given twice/],
  [`${TEXT}  - Taste: it should be mild.\n`, "Taste", /Put it in quotes/],
  [`${TEXT}  - {Melt|Warm} the butter.\n`, "Melt", /quote text that starts with \{/],
  [`${TEXT}  - Use a #20 scoop.\n`, "#20", /cuts this text short/],
  [`${TEXT}  - &then stir.\n`, "&then", /in quotes/],
  [`${TEXT}  - *Stir*\n`, "Stir", /in quotes/],
  [TEXT.replace("  - soup", "\t- soup"), "- soup", /tab/],
  [`\`\`\`yaml\n${TEXT}\`\`\`\n`, "yaml", /Remove the ``` lines/],
  ["", "", /Expected fields here/],
]) {
  test(`a slip is reported once, on its line: ${message.source}`, () => {
    const { problems, messages } = readText(text);
    assert.match(messages, message);
    assert.deepEqual(
      problems.map(({ line }) => line),
      [lineOf(text, words)],
    );
  });
}

test("all of a file's problems are reported at once, and none that only follows from another", () => {
  const text = recipeText({
    prep: "soon",
    ingredients: ["1 cup almond four", "3 eggs"],
    steps: ["Beat the flour and eggs.", "Serve over rice."],
  });
  assert.deepEqual(
    readText(text).problems.map(({ line }) => line),
    ["soon", "four", "3 eggs", "rice"].map((words) => lineOf(text, words)),
  );
});

const food = (fields, classes = "none") =>
  `- { aisle: Other, fodmap: low, classes: ${classes}, ${fields} }`;
const author = (fields) => `- { id: corner-kitchen, name: A, introduction: B, ${fields} }\n`;

for (const [name, content, message] of [
  ["foods/more.yaml", food("name: oat milk"), /the diet leaves out/],
  ["foods/more.yaml", food("name: pecans"), /belongs to the class nut/],
  ["foods/more.yaml", food("name: kaymak", "dairy"), /only dairy allowed/],
  ["foods/more.yaml", food("name: Onions"), /'Onions' already means yellow onion/],
  ["foods/more.yaml", food("name: yam, cup: 5 oz"), /a weight such as 160 g/],
  ["foods/more.yaml", food("name: yam, each: 1.200 g"), /not '1.200 g'/],
  ["foods/more.yaml", "- { name: yam, aisle: Other, classes: none }", /'fodmap' is missing/],
  ["foods/more.yaml", "- name: yam\n\taisle: Other\n\tfodmap: low", /not a tab/],
  ["foods/foods.yaml", "- name: [", /not valid YAML/],
  ["authors.yaml", author("") + author(""), /listed twice/],
  ["authors.yaml", author("site: { name: C, url: 'javascript:void(0)' }"), /https:\/\//],
  ["resources.yaml", "name: Lard", /Expected a list/],
  ["recipes/Carrot Soup 2.yaml", TEXT, /like carrot-soup.yaml/],
  ["recipes/stew.txt", TEXT, /like carrot-soup.yaml/],
  ["recipes/carrot-soup.yml", TEXT, /Another file has the id/],
  ["recipes/stew.yaml", Buffer.from(`${TEXT}keeping: ½ a day`, "latin1"), /Save it as UTF-8/],
  ["recipes/stew.yaml", " ".repeat(1_000_001), /over 1 MB/],
]) {
  test(`${name} is refused: ${message.source}`, (t) => {
    const desk = createDesk(t);
    desk.write(name, content);
    assert.throws(
      () => readContent(desk.contentDir),
      ({ problems: [problem, ...others] }) => {
        assert.match(problem.message, message);
        assert.deepEqual([problem.file, others], [path.join(desk.contentDir, name), []]);
        return true;
      },
    );
  });
}
