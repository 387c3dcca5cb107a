// Every file lands whole, and none but the manifest ever changes. The manifest lands last, so
// whenever publishing stops, it names a version that is complete.
import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { ContentError } from "../ContentError.js";
import { listFiles } from "../files/sourceFiles.js";
import { openWriter } from "./folderWriter.js";
import { readRelease } from "./readRelease.js";

// The two levels above this take many times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

const catalogIn = (outDir) => path.join(outDir, "catalog");

/** Goes by the files, as a killed run may have left a version that no manifest named. */
export function highestVersionIn(outDir) {
  const versionOf = (file) => path.basename(file).match(/^v(\d+)\.json$/)?.[1] ?? 0;
  return Math.max(0, ...listFiles(catalogIn(outDir)).map(versionOf));
}

/** Opens `outDir/catalog` for one publisher at a time. Call `close` when done. */
export async function openPublishedFolder(outDir) {
  const pathOf = (name) => path.join(catalogIn(outDir), name);
  for (const name of ["images", "authors"]) await mkdir(pathOf(name), { recursive: true });
  const { write, close } = await openWriter(catalogIn(outDir));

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
    if (!existsSync(pathOf(name))) await write(name, await makeContent());
    return `/catalog/${name}`;
  }

  async function release({ manifest, catalog }) {
    const [name, json] = [`v${manifest.version}.json`, JSON.stringify(catalog)];
    await write(name, json);
    await write(`${name}.gz`, await gzip(json, { level: 9 }));
    await write(`${name}.br`, await brotli(json, BROTLI));
    await write("manifest.json", JSON.stringify(manifest));
  }

  return { readCurrent, addOnce, release, close };
}
