import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { createDesk, picture } from "./support/content.js";

async function publishPicture(desk, name, image, options) {
  desk.write(`pictures/${name}`, await image.toBuffer());
  const result = await desk.publish(options);
  return { ...result, ...desk.catalog().recipes[0] };
}

async function factsOf(bytes) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  return [format, width, height, exif];
}

test("a photograph is turned upright, stripped, and made in two sizes", async (t) => {
  const desk = createDesk(t);
  const onItsSide = picture("red", 2000, 1500).withMetadata({ orientation: 6 }).jpeg();
  const { imageUrl, thumbnailUrl } = await publishPicture(desk, "carrot-soup.JPG", onItsSide);
  assert.match(imageUrl, /^\/catalog\/images\/carrot-soup-[0-9a-f]+\.webp$/);
  assert.deepEqual(await factsOf(desk.published(imageUrl)), ["webp", 1200, 1600, undefined]);
  assert.deepEqual(await factsOf(desk.published(thumbnailUrl)), ["webp", 510, 680, undefined]);
});

test("a WebP of the full size is published as it is, unless it holds metadata", async (t) => {
  const desk = createDesk(t);
  const clean = picture("red", 1200, 900).webp({ quality: 33 });
  const first = await publishPicture(desk, "carrot-soup.webp", clean);
  assert.deepEqual(desk.published(first.imageUrl), await clean.toBuffer());

  const tagged = clean.clone().withExif({ IFD0: { Copyright: "Corner Kitchen" } });
  const second = await publishPicture(desk, "carrot-soup.webp", tagged);
  assert.deepEqual(await factsOf(desk.published(second.imageUrl)), ["webp", 1200, 900, undefined]);
});

test("a picture is made once, and a new one gets a new address", async (t) => {
  const desk = createDesk(t);
  const onProgress = t.mock.fn();
  const publishIn = (color) =>
    publishPicture(desk, "carrot-soup.png", picture(color).png(), { onProgress });
  const first = await publishIn("red");
  assert.deepEqual(onProgress.mock.calls[0].arguments, [{ done: 0, total: 1 }]);

  onProgress.mock.resetCalls();
  assert.equal((await publishIn("red")).isNewVersion, false);
  assert.equal(onProgress.mock.callCount(), 0);

  assert.notEqual((await publishIn("blue")).imageUrl, first.imageUrl);
  assert.ok(desk.published(first.imageUrl).length > 0, "phones on the old version still need it");
});

test("a cut-off picture is named, and the last version stays", async (t) => {
  const desk = createDesk(t);
  const { manifest } = await desk.publish();
  for (const format of ["jpeg", "webp"]) {
    const whole = await picture("red", 1200, 900).toFormat(format).toBuffer();
    desk.write(`pictures/carrot-soup.${format}`, whole.subarray(0, whole.length / 2));
    await assert.rejects(desk.publish(), /carrot-soup\.\w+: This picture cannot be read/);
    desk.remove("pictures");
  }
  assert.deepEqual(desk.manifest(), manifest);
});

test("an empty file or a folder in a picture's place is named", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew");
  desk.write("pictures/carrot-soup.png", "");
  desk.write("pictures/stew.png/inside.png", "");
  await assert.rejects(desk.publish(), /soup\.png: .* is empty.*stew\.png: .* cannot be read/s);
});

test("a photograph is refused if it is too small once upright", async (t) => {
  const desk = createDesk(t);
  const publishAt = (width, height, orientation) =>
    publishPicture(
      desk,
      "carrot-soup.jpg",
      picture("red", width, height).withMetadata({ orientation }).jpeg(),
    );
  await assert.rejects(publishAt(40, 30), /carrot-soup\.jpg: This picture is 40×30 pixels/);
  await assert.rejects(publishAt(1199, 900), /at least 1200 wide and 600 high/);
  await assert.rejects(publishAt(4000, 599), /is 4000×599/);
  await assert.rejects(publishAt(1200, 900, 6), /is 900×1200/);
  assert.ok((await publishAt(1200, 600)).isNewVersion);
  assert.ok((await publishAt(900, 1200, 6)).isNewVersion);
});

test("a misnamed picture gets a notice, and two for one recipe are refused", async (t) => {
  const desk = createDesk(t);
  const { notices } = await publishPicture(desk, "carot-soup.png", picture("red").png());
  assert.deepEqual(notices.at(-1).names, ["carot-soup.png"]);
  await publishPicture(desk, "carrot-soup.png", picture("red").png());
  await assert.rejects(publishPicture(desk, "carrot-soup.jpg", picture("red").jpeg()), /Keep one/);
});
