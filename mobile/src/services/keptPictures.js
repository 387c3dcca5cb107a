// Pictures for offline use are files of the app's own. On iOS the image library's cache drops what
// has not been shown for a week, and its prefetch can refuse an address that has failed once.
import crc32 from "crc-32";
import { fetch } from "expo/fetch";
import { Directory, File, Paths } from "expo-file-system";

const LONGEST_DOWNLOAD_MS = 90_000;
// The second is what some hosts call a kind of file that they do not know.
const PICTURE_TYPE = /^image\/|octet-stream/i;

const folder = new Directory(Paths.cache, "recipe-pictures");

const nameOf = (url) => `${crc32.str(url) >>> 0}-${url.slice(-60).replace(/[^\w.]/g, "-")}`;
const fileOf = (url) => new File(folder, nameOf(url));

/** Where to show a picture from: its file if it is kept, else its address. */
export function sourceOf(url) {
  const file = fileOf(url);
  return file.exists ? file.uri : url;
}

async function fetchPicture(url) {
  const request = new AbortController();
  const deadline = setTimeout(() => request.abort(), LONGEST_DOWNLOAD_MS);
  try {
    const response = await fetch(url, { signal: request.signal, credentials: "omit" });
    const isPicture = response.ok && PICTURE_TYPE.test(response.headers.get("Content-Type"));
    if (!isPicture) throw new Error(`No picture at ${url}`);
    return new Uint8Array(await response.arrayBuffer());
  } finally {
    clearTimeout(deadline);
  }
}

/** Resolves to whether the picture is now on the device. */
export async function keepPicture(url) {
  // Lets taps and frames through between pictures that are already here.
  await new Promise((resolve) => setTimeout(resolve));
  try {
    const file = fileOf(url);
    if (file.exists) return true;
    const bytes = await fetchPicture(url);
    folder.create({ idempotent: true });
    // Under another name until it is whole, in case the disk fills or the app is killed.
    const draft = new File(folder, "draft");
    draft.write(bytes);
    draft.moveSync(file);
    return true;
  } catch {
    return false;
  }
}

export async function dropPicturesExcept(urls) {
  if (!folder.exists) return;
  const names = new Set(urls.map(nameOf));
  for (const name of folder.info().files) if (!names.has(name)) new File(folder, name).delete();
}
