// npm run screenshots [-- --width 320 --scheme dark --text 200 PART...]:
// pictures of the release web build.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { DRAFTS_DIR } from "../backend/src/folders.js";
import { publishCatalog } from "../backend/src/publish/publishCatalog.js";
import { CHROMIUM, PHONE, PLACE, setTextSize, START_TIME } from "./chromium.js";
import { writeSampleContent } from "./sampleContent.js";
import { serveRelease } from "./serveRelease.js";
import { driveSteadily } from "./steadyDriver.js";
import { TOUR } from "./tour/parts.js";

const README_STRIP = ["browse", "recipe", "queue", "shopping"];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: "string", default: String(PHONE.width) },
    height: { type: "string", default: String(PHONE.height) },
    scheme: { type: "string", default: "light" },
    text: { type: "string", default: "100" },
    scale: { type: "string", default: "1" },
  },
});
const viewport = { width: Number(values.width), height: Number(values.height) };
const folder = path.join(import.meta.dirname, "output", `${values.width}-${values.scheme}`);

const sideBySide = (pictures, across) =>
  sharp(pictures, { join: { across, shim: 16 * values.scale, background: "#DFE3DA" } });

await mkdir(folder, { recursive: true });
const contentDir = await writeSampleContent(path.join(import.meta.dirname, "output", "content"));
await publishCatalog({ contentDir, isDraft: true });
const server = await serveRelease({ publishedDir: DRAFTS_DIR });
const browser = await chromium.launch(CHROMIUM);
const pictures = new Map();

for (const part of positionals.length > 0 ? positionals : Object.keys(TOUR)) {
  const page = await browser.newPage({
    ...PLACE,
    viewport,
    colorScheme: values.scheme,
    deviceScaleFactor: Number(values.scale),
    serviceWorkers: "block",
  });
  page.on("pageerror", (error) => console.error(error));
  await setTextSize(page, Number(values.text));
  await page.clock.install({ time: START_TIME });
  const app = driveSteadily(page, server.url);
  const ofThisPart = [];
  async function stop(name) {
    await app.settle();
    pictures.set(name, await page.screenshot());
    ofThisPart.push(pictures.get(name));
    await writeFile(path.join(folder, `${name}.png`), pictures.get(name));
  }
  await TOUR[part]({ page, app, stop });
  await sideBySide(ofThisPart, viewport.width > 1000 ? 3 : 4).toFile(
    path.join(folder, `all-${part}.png`),
  );
  await page.close();
}

if (README_STRIP.every((name) => pictures.has(name))) {
  const strip = README_STRIP.map((name) => pictures.get(name));
  await sideBySide(strip, strip.length).toFile(path.join(folder, "screens.webp"));
}
await browser.close();
server.close();
console.log(`${pictures.size} screenshots are in ${path.relative(".", folder)}.`);
