import { checkCatalog } from "@arrowroot/recipe-rules";
import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { createDesk, MONDAY, TUESDAY } from "./support/content.js";
import { startHost } from "./support/host.js";

/** Publishes the soup with this cooking time, and gives the version. */
async function versionWith(desk, cook, options) {
  desk.writeRecipe("carrot-soup", { cook });
  return (await desk.publish(options)).manifest.version;
}

const assertRising = (versions) =>
  assert.deepEqual(
    versions,
    [...new Set(versions)].sort((a, b) => a - b),
  );

const overwrite = (desk, address, text) => writeFileSync(path.join(desk.outDir, address), text);

test("a version reads as its date and time, and its file names it", async (t) => {
  const desk = createDesk(t);
  const version = await versionWith(desk, 20, { now: new Date("2027-03-01T09:05:07-05:00") });
  assert.match(String(version), /^270301140507\d{4}$/);
  assert.equal(desk.catalog().version, version);
});

test("each fresh copy outranks the last, however soon, and a rollback does too", async (t) => {
  const versions = [3];
  for (const cook of [20, 99, 20, 5]) {
    versions.push(await versionWith(createDesk(t), cook, { now: new Date() }));
  }
  assertRising(versions);
});

test("two editors who publish apart in the same instant get different versions", async (t) => {
  assert.notEqual(await versionWith(createDesk(t), 20), await versionWith(createDesk(t), 25));
});

test("in one folder versions rise, though the clock stands still or goes back", async (t) => {
  const desk = createDesk(t);
  assertRising([
    await versionWith(desk, 20, { now: TUESDAY }),
    await versionWith(desk, 99, { now: TUESDAY }),
    await versionWith(desk, 20, { now: MONDAY }),
  ]);
  assert.equal(desk.catalog().recipes[0].cookMin, 20);
});

test("two publishers to one folder at once never share a version", async (t) => {
  const [desk, other] = [createDesk(t), createDesk(t)];
  const versions = await Promise.all([
    versionWith(desk, 20),
    versionWith(other, 25, { outDir: desk.outDir }),
  ]);
  assert.notEqual(...versions);
  assert.equal(desk.manifest().version, Math.max(...versions));
  assert.deepEqual(checkCatalog(desk.catalog(), desk.manifest()), []);
});

test("a clock that cannot be right is refused", async (t) => {
  for (const year of ["1970", "2001", "2099"]) {
    const publishing = createDesk(t).publish({ now: new Date(year) });
    await assert.rejects(publishing, new RegExp(`PublishError: .* clock says ${year}`));
  }
});

test("drafts rise, and stay below a release that is older than they are", async (t) => {
  const drafts = createDesk(t);
  assertRising([
    await versionWith(drafts, 25, { isDraft: true, now: TUESDAY }),
    await versionWith(drafts, 30, { isDraft: true, now: TUESDAY }),
    await versionWith(createDesk(t), 20, { now: MONDAY }),
  ]);
});

test("a folder that counted its versions from 1 is carried on, dates and all", async (t) => {
  const desk = createDesk(t);
  await desk.publish();
  overwrite(desk, "/catalog/v3.json", JSON.stringify({ ...desk.catalog(), version: undefined }));
  rmSync(path.join(desk.outDir, desk.catalogAddress()));
  overwrite(desk, "/catalog/manifest.json", JSON.stringify({ ...desk.manifest(), version: 3 }));
  assert.match(String(await versionWith(desk, 20, { now: TUESDAY })), /^270302/);
  assert.equal(desk.catalog().recipes[0].updatedAt, MONDAY.toJSON());
});

test("a damaged published file stops publishing until the manifest is deleted", async (t) => {
  const desk = createDesk(t);
  const first = await versionWith(desk, 20);
  for (const address of [desk.catalogAddress(), "/catalog/manifest.json"]) {
    for (const text of ["{", "null", "{}", '{"recipes":[null]}']) {
      overwrite(desk, address, text);
      const message = `${path.basename(address)}: This published file cannot be read`;
      await assert.rejects(desk.publish(), new RegExp(message));
    }
  }
  rmSync(path.join(desk.outDir, "catalog/manifest.json"));
  assertRising([first, await versionWith(desk, 20)]);
});

test("told what is live, a fresh copy follows on from it with a clock that is behind", async (t) => {
  const [live, fresh] = [createDesk(t), createDesk(t)];
  await live.publish({ now: TUESDAY });
  fresh.writeRecipe("stew");
  const { changes } = await fresh.publish({ liveUrl: (await startHost(t, live)).url, now: MONDAY });
  assertRising([live.manifest().version, fresh.manifest().version]);
  assert.deepEqual(changes[0], { title: "Added recipes", names: ["stew"] });
  assert.equal(fresh.catalog().recipes[0].updatedAt, TUESDAY.toJSON());
});

test("told what is live, an unchanged fresh copy writes that same version", async (t) => {
  const [live, fresh] = [createDesk(t), createDesk(t)];
  await live.publish();
  const { url } = await startHost(t, live);
  assert.equal((await fresh.publish({ liveUrl: `${url}/`, now: TUESDAY })).isNewVersion, false);
  for (const address of ["/catalog/manifest.json", live.catalogAddress()]) {
    assert.deepEqual(fresh.published(address), live.published(address));
  }
});

test("a live address that gives no catalog stops publishing", async (t) => {
  const desk = createDesk(t);
  for (const liveUrl of [(await startHost(t, createDesk(t))).url, "not an address"]) {
    await assert.rejects(
      desk.publish({ liveUrl }),
      /PublishError: .*manifest\.json cannot be read/,
    );
  }
});
