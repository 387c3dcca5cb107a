import { MAX_DOWNLOAD_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { CatalogFailure } from "../domain/catalog/updates";

const LONGEST_SILENCE_MS = 15_000;
const LONGEST_DOWNLOAD_MS = 5 * 60_000;
const NETWORK_NEEDS_SIGN_IN = 511;

/** Reads in pieces, so that an endless body is refused at the limit instead of filling memory. */
async function readBody(response, onText) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let body = "";
  let bytes = 0;
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    bytes += piece.value.length;
    if (bytes > MAX_DOWNLOAD_BYTES) throw new CatalogFailure("oversized");
    const text = decoder.decode(piece.value, { stream: true });
    body += text;
    onText(text);
  }
  return body + decoder.decode();
}

async function download(url, signal, onText) {
  try {
    // The app stores what it accepts. A browser's cache would only hold on to a bad answer.
    const response = await fetch(url, { signal, cache: "no-store", credentials: "omit" });
    if (response.status === NETWORK_NEEDS_SIGN_IN) throw new CatalogFailure("malformed");
    if (!response.ok) throw new CatalogFailure("server");
    onText("");
    return JSON.parse(await readBody(response, onText));
  } catch (cause) {
    if (cause instanceof CatalogFailure) throw cause;
    throw new CatalogFailure(cause instanceof SyntaxError ? "malformed" : "unreachable", { cause });
  }
}

/** Gives `onText` each piece of the body as it arrives. Rejects with a CatalogFailure. */
export function getJson(url, onText) {
  const request = new AbortController();
  let silence, deadline;
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new CatalogFailure("timeout"));
    deadline = setTimeout(giveUp, LONGEST_DOWNLOAD_MS);
    silence = setTimeout(giveUp, LONGEST_SILENCE_MS);
    download(url, request.signal, (text) => {
      clearTimeout(silence);
      silence = setTimeout(giveUp, LONGEST_SILENCE_MS);
      onText?.(text);
    }).then(resolve, reject);
  }).finally(() => {
    clearTimeout(silence);
    clearTimeout(deadline);
    request.abort();
  });
}
