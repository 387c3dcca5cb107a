// The manifest lands after its version, so whenever publishing stops, it names one that is whole.
// Pages cannot land in the same instant. One whose recipe changes gives way to a notice first, so
// that at no moment does a page say other than what phones get.
import { promisify } from "node:util";
import zlib from "node:zlib";
import pLimit from "p-limit";
import { ContentError } from "../ContentError.js";

// The two levels above this take many times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
const FILES_AT_ONCE = 16;

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

function filesOf({ manifest, catalog }, pages) {
  const [name, json] = [`v${manifest.version}.json`, JSON.stringify(catalog)];
  return [
    { name, make: () => json },
    { name: `${name}.gz`, make: () => gzip(json, { level: 9 }) },
    { name: `${name}.br`, make: () => brotli(json, BROTLI) },
    ...pages.flatMap((page) => (page.interim ? { ...page, make: () => page.interim } : [])),
    { name: "manifest.json", make: () => JSON.stringify(manifest) },
  ];
}

async function stageAll(files, folder) {
  const limit = pLimit(FILES_AT_ONCE);
  const stage = async ({ name, make }) => folder.stage(name, await make());
  return Promise.all(files.map((file) => limit(stage, file))).finally(limit.clearQueue);
}

/**
 * Puts the PageUpdates in service, and with them a `release` unless it is null. All is written
 * before anything lands, so a full disk changes nothing.
 */
export async function writeRelease(release, pages, folder) {
  const files = release ? filesOf(release, pages) : [];
  const landings = await stageAll([...files, ...pages], folder);
  for (const land of landings.slice(0, files.length)) await land();
  try {
    for (const land of landings.slice(files.length)) await land();
  } catch (error) {
    const message = `The catalog was published, but not all of its pages. ${error.message}`;
    throw new ContentError([{ file: folder.pathOf("recipes"), message }]);
  }
}
