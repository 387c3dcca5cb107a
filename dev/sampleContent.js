// The browser tests, the screenshots and the benchmark name a few recipes and their amounts. They
// get those from sample-recipes/, so that an editor can change or retire the real ones.
import { cp, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { DEFAULT_CONTENT_DIR } from "../backend/src/folders.js";

const SAMPLE_RECIPES = path.join(import.meta.dirname, "sample-recipes");

const idOf = (file) => path.parse(file).name;

/** Fills `folder` with the editor's content, and lays the sample recipes over it. */
export async function writeSampleContent(folder) {
  await rm(folder, { recursive: true, force: true });
  await cp(DEFAULT_CONTENT_DIR, folder, { recursive: true });
  await cp(SAMPLE_RECIPES, path.join(folder, "recipes"), { recursive: true });

  // A sample whose recipe was retired borrows another's picture.
  const pictureAt = (file) => path.join(folder, "pictures", file);
  const pictures = await readdir(pictureAt("."));
  const pictured = new Set(pictures.map(idOf));
  const lent = pictures.at(-1);
  for (const id of (await readdir(SAMPLE_RECIPES)).map(idOf)) {
    if (!pictured.has(id)) await cp(pictureAt(lent), pictureAt(id + path.extname(lent)));
  }
  return folder;
}
