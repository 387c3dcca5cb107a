import { closeSync, existsSync, openSync, readSync, statSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { ContentError } from "../ContentError.js";
import { listFiles } from "../files/sourceFiles.js";
import { openWriter } from "./folderWriter.js";
import { readRelease } from "./readRelease.js";

const SUBFOLDERS = ["images", "fonts", "authors", "recipes"];

const catalogIn = (outDir) => path.join(outDir, "catalog");

/** Goes by the files, as a killed run may have left a version that no manifest named. */
export function highestVersionIn(outDir) {
  const versionOf = (file) => path.basename(file).match(/^v(\d+)\.json$/)?.[1] ?? 0;
  return Math.max(0, ...listFiles(catalogIn(outDir)).map(versionOf));
}

/** Opens `outDir/catalog` for one publisher at a time. Call `close` when done. */
export async function openPublishedFolder(outDir) {
  const pathOf = (name) => path.join(catalogIn(outDir), name);
  for (const name of SUBFOLDERS) await mkdir(pathOf(name), { recursive: true });
  const { stage, close } = await openWriter(catalogIn(outDir));

  function damaged(name, cause) {
    const message = `This published file cannot be read (${cause}). Restore it, or delete manifest.json to publish afresh.`;
    return new ContentError([{ file: pathOf(name), message }]);
  }

  /** The Release now being served, or null. */
  async function readCurrent() {
    if (!existsSync(pathOf("manifest.json"))) return null;
    return readRelease((name) => readFile(pathOf(name), "utf8"), damaged);
  }

  /** Makes a content-named file unless it is already there, and gives its address. */
  async function addOnce(name, makeContent) {
    if (!existsSync(pathOf(name))) {
      const land = await stage(name, await makeContent());
      await land();
    }
    return `/catalog/${name}`;
  }

  const pageIds = () =>
    listFiles(pathOf("recipes"))
      .filter((file) => file.endsWith(".html"))
      .map((file) => path.basename(file, ".html"));

  /** The last `length` bytes of a file, or null if there is no such file. */
  function endingOf(name, length) {
    const size = statSync(pathOf(name), { throwIfNoEntry: false })?.size;
    if (size === undefined) return null;
    const [file, bytes] = [openSync(pathOf(name)), Buffer.alloc(length)];
    readSync(file, bytes, { position: Math.max(0, size - length) });
    closeSync(file);
    return String(bytes);
  }

  return { pathOf, readCurrent, pageIds, endingOf, addOnce, stage, close };
}
