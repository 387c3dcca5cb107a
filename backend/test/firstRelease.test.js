import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DEFAULT_CONTENT_DIR } from "../src/folders.js";
import { checkCatalog } from "../src/publish/validator-1.0/checkCatalog.js";
import { createDesk } from "./support/content.js";
import { foodsText } from "./support/foods.js";
import { startHost } from "./support/host.js";

// One picture shows their fields, and the rest would only take time.
const isNeeded = (file) =>
  path.basename(path.dirname(file)) !== "pictures" || path.parse(file).name === "apple-rings";

test("a phone that runs 1.0 accepts the real catalog", async (t) => {
  const desk = createDesk(t);
  desk.remove(".");
  cpSync(DEFAULT_CONTENT_DIR, desk.contentDir, { recursive: true, filter: isNeeded });
  await desk.publish();

  const { url } = await startHost(t, desk);
  const download = async (name) => (await fetch(`${url}/catalog/${name}.json`)).json();
  const manifest = await download("manifest");
  const catalog = await download(`v${manifest.version}`);
  assert.deepEqual(checkCatalog(catalog, manifest), []);

  catalog.recipes[0].ingredients[0].name = "rice";
  assert.match(checkCatalog(catalog, manifest)[0].message, /The diet rules out "rice"/);
});

for (const name of ["pomegranate molasses", "pepper corns", "tonka bean"]) {
  test(`'${name}', which 1.0 refuses, is published only under another name`, async (t) => {
    const desk = createDesk(t);
    desk.writeRecipe("carrot-soup", {
      ingredients: [`4 oz ${name}`],
      steps: [`Warm the ${name}.`],
    });
    desk.write("foods/more.yaml", foodsText({ name, classes: "none" }));
    await assert.rejects(desk.publish(), /would refuse the whole catalog.*'spellings'/);

    desk.write("foods/more.yaml", foodsText({ name: "zing", spellings: [name], classes: "none" }));
    await desk.publish();
    assert.deepEqual(checkCatalog(desk.catalog(), desk.manifest()), []);
  });
}
