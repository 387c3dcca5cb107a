import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DEFAULT_CONTENT_DIR } from "../src/folders.js";
import { checkCatalog } from "./fixtures/validator-1.0/checkCatalog.js";
import { createDesk } from "./support/content.js";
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
