import { PublishError } from "../PublishError.js";
import { readRelease } from "./readRelease.js";

const TIMEOUT_MS = 60_000;

/** The Release that phones now get from `origin`. */
export function fetchLiveRelease(origin) {
  const addressOf = (name) => `${origin.replace(/\/+$/, "")}/catalog/${name}`;

  async function download(name) {
    const response = await fetch(addressOf(name), { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return response.text();
  }
  const errorFor = (name, cause) =>
    new PublishError(
      `${addressOf(name)} cannot be read (${cause}). Check the live address, or leave it out if nothing is online yet.`,
    );
  return readRelease(download, errorFor);
}
