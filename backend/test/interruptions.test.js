import { checkCatalog } from "@arrowroot/recipe-rules";
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readdirSync, rmdirSync, utimesSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { CLI, createDesk, picture } from "./support/content.js";

// Two pictures, an author's page, three forms of the catalog, a notice, and the manifest.
const FILES = [1, 2, 3, 4, 5, 6, 7, 8];
const MANIFEST = FILES.at(-1);
const RECIPE_PAGE = MANIFEST + 1;
const UPDATING = "This recipe is being updated";
const PRELOAD = new URL("support/mishap.js", import.meta.url).href;

/** Starts the real command. No file of its own may pass `blocks` of 512 bytes. */
function startPublisher(t, { root, contentDir, outDir }, { blocks = "unlimited", ...mishap }) {
  const command = ["--import", PRELOAD, CLI, "publish", "--content", contentDir, "--out", outDir];
  const limited = ["-c", `ulimit -f ${blocks}; exec "$0" "$@"`, process.execPath, ...command];
  const env = { ...process.env, CATALOG_CACHE_DIR: path.join(root, "cache"), ...mishap };
  const child = spawn("sh", limited, { env });
  t.after(() => child.kill("SIGKILL"));
  let stderr = "";
  child.stderr.on("data", (text) => (stderr += text));
  const ended = once(child, "close").then(([status, signal]) => ({ status, signal, stderr }));
  return { child, ended };
}

async function edit(desk, title) {
  desk.writeRecipe("carrot-soup", { title });
  desk.write("pictures/carrot-soup.png", await picture(title, 1200, 600).png().toBuffer());
}

/** A desk that has published "red", and has "green" ready. */
async function deskMidEdit(t) {
  const desk = createDesk(t);
  await edit(desk, "red");
  await desk.publish();
  await edit(desk, "green");
  return desk;
}

const lockOf = (desk) => path.join(desk.outDir, "catalog.lock");
const filesOf = (desk) => readdirSync(path.join(desk.outDir, "catalog"), { recursive: true });

async function takeOver(desk, title) {
  // Ages the lock, to save waiting for it to go stale.
  utimesSync(lockOf(desk), 0, 0);
  await edit(desk, title);
  return desk.publish();
}

async function assertServedWhole(desk, title, pageTitle = title) {
  const catalog = desk.catalog();
  const [recipe] = catalog.recipes;
  assert.deepEqual(checkCatalog(catalog, desk.manifest()), []);
  assert.equal(recipe.title, title);
  assert.match(desk.page(recipe.id), new RegExp(`<title>${pageTitle} ·.*</html>`, "s"));
  assert.match(String(desk.published(catalog.authors[0].siteUrl)), /<\/html>\n$/);
  for (const address of [recipe.imageUrl, recipe.thumbnailUrl]) {
    await assert.doesNotReject(sharp(desk.published(address)).raw().toBuffer());
  }
}

for (const AT_FILE of FILES) {
  test(`killed at file ${AT_FILE}, a publisher leaves the last version whole`, async (t) => {
    const desk = await deskMidEdit(t);
    const { signal } = await startPublisher(t, desk, { MISHAP: "kill", AT_FILE }).ended;
    assert.equal(signal, "SIGKILL");
    await assertServedWhole(desk, "red", AT_FILE === MANIFEST ? UPDATING : "red");

    const leftBehind = filesOf(desk);
    const { manifest } = await takeOver(desk, "blue");
    assert.ok(!leftBehind.includes(`v${manifest.version}.json`), "a number was used again");
    assert.ok(!filesOf(desk).some((name) => name.startsWith(".")), "a half-made file was kept");
    await assertServedWhole(desk, "blue");
  });

  test(`paused at file ${AT_FILE} and overtaken, a publisher says so and stops`, async (t) => {
    const desk = await deskMidEdit(t);
    const { child, ended } = startPublisher(t, desk, { MISHAP: "pause", AT_FILE });
    await once(child.stderr, "data");
    await takeOver(desk, "blue");
    const files = filesOf(desk);

    child.stdin.end();
    const { status, stderr } = await ended;
    assert.match(stderr, /^Paused\nStopped, with nothing published: Someone else took over .*\n$/);
    assert.equal(status, 1);
    assert.deepEqual(filesOf(desk), files);
    await assertServedWhole(desk, "blue");
  });
}

for (const [AT_FILE, title] of [
  [MANIFEST, "red"],
  [RECIPE_PAGE, "green"],
]) {
  test(`killed at file ${AT_FILE}, a publisher's notice goes even if nothing changes`, async (t) => {
    const desk = await deskMidEdit(t);
    await startPublisher(t, desk, { MISHAP: "kill", AT_FILE }).ended;
    await assertServedWhole(desk, title, UPDATING);
    assert.equal((await takeOver(desk, title)).isNewVersion, false);
    await assertServedWhole(desk, title);
  });
}

test("overtaken after its manifest, a publisher lands no older page", async (t) => {
  const desk = await deskMidEdit(t);
  const { child, ended } = startPublisher(t, desk, { MISHAP: "pause", AT_FILE: RECIPE_PAGE });
  await once(child.stderr, "data");
  await takeOver(desk, "blue");
  child.stdin.end();
  assert.match((await ended).stderr, /published, but not all of its pages\. Someone else took/);
  await assertServedWhole(desk, "blue");
});

test("a publisher that was overtaken while it waited does not undo later edits", async (t) => {
  const desk = await deskMidEdit(t);
  mkdirSync(lockOf(desk));
  const waiting = desk.publish();
  await edit(desk, "blue");
  rmdirSync(lockOf(desk));
  await Promise.all([desk.publish(), waiting]);
  await assertServedWhole(desk, "blue");
});

for (const [file, change, title] of [
  ["a picture", (desk) => edit(desk, "green"), "green"],
  ["a page", (desk) => desk.writeRecipe("carrot-soup", { title: "green" }), "green"],
  ["the catalog", (desk) => desk.writeRecipe("carrot-soup", { title: "red", cook: 5 }), "red"],
]) {
  test(`a disk that fills part of the way through ${file} leaves no cut file`, async (t) => {
    const desk = createDesk(t);
    await edit(desk, "red");
    await desk.publish();
    const files = filesOf(desk);
    await change(desk);

    const { status, stderr } = await startPublisher(t, desk, { blocks: 1 }).ended;
    assert.match(stderr, /^Stopped, with nothing published: The disk has no room left .*\n$/);
    assert.equal(status, 1);
    assert.deepEqual(filesOf(desk), files);

    assert.ok((await desk.publish()).isNewVersion);
    await assertServedWhole(desk, title);
  });
}

test("a programming error keeps its stack trace", async (t) => {
  const { stderr } = await startPublisher(t, createDesk(t), { MISHAP: "bug", AT_FILE: 1 }).ended;
  assert.match(stderr, /TypeError: A programming error\n +at /);
});
