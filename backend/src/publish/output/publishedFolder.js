// Every file lands whole, by a rename, and none but the manifest is ever replaced. So whenever
// publishing stops, the manifest names a version that is complete.
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import lockfile from "proper-lockfile";
import writeFileAtomic from "write-file-atomic";
import { ContentError } from "../ContentError.js";

// A killed publisher leaves its lock behind. The next one takes it over once it has gone stale.
const LOCK = { stale: 10_000, retries: { retries: 240, factor: 1, minTimeout: 250 } };
// The two levels above this take many times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

async function readJson(file) {
  try {
    return JSON.parse(await readFile(file, "utf8"));
  } catch (error) {
    const message = `This published file cannot be read (${error.message}). Restore it, or delete manifest.json to publish afresh under a higher number.`;
    throw new ContentError([{ file, message }]);
  }
}

/** Opens `outDir/catalog` for one publisher at a time. Call `close` when done. */
export async function openPublishedFolder(outDir) {
  const folder = path.join(outDir, "catalog");
  const pathOf = (name) => path.join(folder, name);
  for (const name of ["images", "authors"]) await mkdir(pathOf(name), { recursive: true });
  const close = await lockfile.lock(folder, LOCK);

  /** The `{manifest, catalog}` now being served, or null. */
  async function readCurrent() {
    if (!existsSync(pathOf("manifest.json"))) return null;
    const manifest = await readJson(pathOf("manifest.json"));
    return { manifest, catalog: await readJson(pathOf(`v${manifest?.version}.json`)) };
  }

  /** Counts from the files, as a killed run may have left a version that no manifest named. */
  async function nextVersion() {
    const versions = (await readdir(folder)).map((name) => name.match(/^v(\d+)\.json$/)?.[1] ?? 0);
    return Math.max(...versions) + 1;
  }

  /** Makes a content-named file unless it is already there, and gives its address. */
  async function addOnce(name, makeContent) {
    if (!existsSync(pathOf(name))) await writeFileAtomic(pathOf(name), await makeContent());
    return `/catalog/${name}`;
  }

  async function release(json, manifest) {
    const file = pathOf(`v${manifest.version}.json`);
    await writeFileAtomic(file, json);
    await writeFileAtomic(`${file}.gz`, await gzip(json, { level: 9 }));
    await writeFileAtomic(`${file}.br`, await brotli(json, BROTLI));
    await writeFileAtomic(pathOf("manifest.json"), JSON.stringify(manifest));
  }

  return { readCurrent, nextVersion, addOnce, release, close };
}
