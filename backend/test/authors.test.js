import assert from "node:assert/strict";
import { test } from "node:test";
import { createDesk, picture } from "./support/content.js";

const KITCHEN = "- id: corner-kitchen\n  name: Corner Kitchen\n  introduction: Plain food.\n";

async function deskWith(t, fields) {
  const desk = createDesk(t);
  desk.write("authors.yaml", KITCHEN + fields.map((field) => `  ${field}\n`).join(""));
  desk.writeRecipe("stew");
  desk.write("pictures/carrot-soup.png", await picture("orange").png().toBuffer());
  desk.write("pictures/stew.png", await picture("brown").png().toBuffer());
  return desk;
}

const thumbnailOf = (desk, id) =>
  desk.catalog().recipes.find((recipe) => recipe.id === id).thumbnailUrl;

test("a kitchen's tagline, color and picture reach the catalog and its page", async (t) => {
  const desk = await deskWith(t, ["tagline: Pots & <pans>", "color: E4572E", "signature: stew"]);
  await desk.publish();
  const [{ tagline, color, imageUrl, siteUrl }] = desk.catalog().authors;
  assert.deepEqual(
    [tagline, color, imageUrl],
    ["Pots & <pans>", "#e4572e", thumbnailOf(desk, "stew")],
  );
  const [header] = String(desk.published(siteUrl)).match(/<header.*<\/header>/s);
  for (const part of ["Pots &amp; &lt;pans&gt;", color, imageUrl]) {
    assert.ok(header.includes(part), part);
  }
});

test("when a signature recipe is gone, another's picture stands in, with a notice", async (t) => {
  const desk = await deskWith(t, ["signature: retired-pie"]);
  const { notices } = await desk.publish();
  assert.equal(desk.catalog().authors[0].imageUrl, thumbnailOf(desk, "carrot-soup"));
  assert.deepEqual(notices.find(({ title }) => /signature/.test(title)).names, ["corner-kitchen"]);
});

for (const [color, message] of [
  ["red; display none", /six hex digits/],
  ["#e4572e", /A # starts a comment/],
]) {
  test(`the color '${color}' is refused, not dropped`, async (t) => {
    const desk = await deskWith(t, [`color: ${color}`]);
    await assert.rejects(desk.publish(), message);
  });
}
