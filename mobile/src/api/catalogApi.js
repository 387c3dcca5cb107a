import { MAX_DOWNLOAD_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { CatalogFailure } from "../domain/catalog/updates";

const TIMEOUT_MS = 15_000;

/** Reads in pieces, so that an endless body is refused at the limit instead of filling memory. */
async function readBody(response) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let bytes = 0;
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    bytes += piece.value.length;
    if (bytes > MAX_DOWNLOAD_BYTES) throw new CatalogFailure("oversized");
    text += decoder.decode(piece.value, { stream: true });
  }
  return text + decoder.decode();
}

async function download(url, options) {
  try {
    const response = await fetch(url, { ...options, credentials: "omit" });
    if (!response.ok) throw new CatalogFailure("server");
    return JSON.parse(await readBody(response));
  } catch (cause) {
    if (cause instanceof CatalogFailure) throw cause;
    throw new CatalogFailure(cause instanceof SyntaxError ? "malformed" : "unreachable", { cause });
  }
}

async function getJson(url) {
  const request = new AbortController();
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new CatalogFailure("timeout")), TIMEOUT_MS);
  });
  try {
    // The app stores what it accepts. A browser's cache would only hold on to a bad answer.
    const options = { signal: request.signal, cache: "no-store" };
    return await Promise.race([download(url, options), deadline]);
  } finally {
    clearTimeout(timer);
    request.abort();
  }
}

/** Both functions reject with a CatalogFailure. */
export const createCatalogApi = (catalogUrl) => ({
  fetchManifest: () => getJson(`${catalogUrl}/catalog/manifest.json`),
  fetchCatalog: (version) => getJson(`${catalogUrl}/catalog/v${version}.json`),
});
