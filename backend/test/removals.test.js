import assert from "node:assert/strict";
import { test } from "node:test";
import { createDesk } from "./support/content.js";
import { startHost } from "./support/host.js";

const stews = (count) => Array.from({ length: count }, (_, index) => `stew-${index}`);

async function deskWith(t, recipeCount) {
  const desk = createDesk(t);
  stews(recipeCount - 1).forEach((id) => desk.writeRecipe(id));
  await desk.publish();
  return desk;
}

async function assertOnlyWhenAllowed(desk, refusal, options) {
  await assert.rejects(desk.publish(options), refusal);
  assert.ok((await desk.publish({ ...options, allowRemovals: true })).isNewVersion);
}

for (const [removed, total, isAsked] of [
  [2, 3, false],
  [4, 40, false],
  [3, 10, true],
  [5, 40, true],
  [125, 126, true],
]) {
  test(`removing ${removed} of ${total} recipes ${isAsked ? "must be allowed" : "just works"}`, async (t) => {
    const desk = await deskWith(t, total);
    stews(removed).forEach((id) => desk.remove(`recipes/${id}.yaml`));
    if (isAsked) await assertOnlyWhenAllowed(desk, new RegExp(`${removed} of ${total} recipes`));
    else await desk.publish();
    assert.equal(desk.manifest().recipeCount, total - removed);
  });
}

test("renamed files count as removed, since households' records go by the name", async (t) => {
  const desk = await deskWith(t, 4);
  for (const id of stews(3)) {
    desk.remove(`recipes/${id}.yaml`);
    desk.writeRecipe(`new-${id}`);
  }
  await assertOnlyWhenAllowed(desk, /remove 3 of 4 recipes/);
});

test("removing all resources must be allowed, in an empty folder too", async (t) => {
  for (const desk of [await deskWith(t, 1), createDesk(t)]) {
    desk.write("resources.yaml", "[]");
    await assertOnlyWhenAllowed(desk, /resources\. If that is meant/);
  }
});

test("in an empty folder, pictures left without recipes give a removal away", async (t) => {
  const desk = createDesk(t);
  stews(3).forEach((id) => desk.write(`pictures/${id}.webp`, ""));
  await assertOnlyWhenAllowed(desk, /Recipes seem to be missing: 3 pictures have none/);
});

test("in an empty folder, authors left without recipes give a removal away", async (t) => {
  const desk = createDesk(t);
  const authors = ["corner-kitchen", "hill", "vale", "harbor"];
  desk.write(
    "authors.yaml",
    JSON.stringify(authors.map((id) => ({ id, name: id, introduction: "Cooks." }))),
  );
  await assertOnlyWhenAllowed(desk, /Recipes seem to be missing: 3 authors have none/);
});

test("in an empty folder, removals are counted against what is live", async (t) => {
  const { url } = await startHost(t, await deskWith(t, 4));
  await assertOnlyWhenAllowed(createDesk(t), /remove 3 of 4 recipes/, { liveUrl: url });
});

test("a draft may lack anything", async (t) => {
  const desk = createDesk(t);
  desk.write("resources.yaml", "[]");
  await desk.publish({ isDraft: true });
  assert.deepEqual(desk.catalog().resources, []);
});
