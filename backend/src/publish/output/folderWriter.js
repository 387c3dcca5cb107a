import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import lockfile from "proper-lockfile";
import { PublishError } from "../PublishError.js";

// A killed or paused publisher leaves its lock behind. The next takes it over once it is stale.
const LOCK = { stale: 10_000, retries: { retries: 240, factor: 1, minTimeout: 250 } };
const STAGING_PREFIX = ".staging-";

const discard = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 5 });

/** Takes the folder's lock, and gives the function that releases it. */
async function lock(folder) {
  let isLost = false;
  try {
    const release = await lockfile.lock(folder, { ...LOCK, onCompromised: () => (isLost = true) });
    return () => isLost || release();
  } catch (error) {
    if (error.code !== "ELOCKED") throw error;
    throw new PublishError(
      "Someone else is publishing to this folder. Try again when they finish.",
    );
  }
}

/**
 * Makes this process the only one that can write to `folder`. Call `close` when done.
 *
 * A file is written in a staging folder and renamed into place, so it lands whole or not at all.
 * Each writer deletes the staging folders of those before it. One that wakes from a pause thus has
 * nothing left to rename, however late it learns that its lock is gone.
 */
export async function openWriter(folder) {
  const unlock = await lock(folder);
  const staging = path.join(folder, STAGING_PREFIX + randomUUID());
  await mkdir(staging);
  for (const name of await readdir(folder)) {
    const isAnothers = name.startsWith(STAGING_PREFIX) && name !== path.basename(staging);
    if (isAnothers) await discard(path.join(folder, name));
  }

  function explain(error) {
    if (existsSync(staging)) throw error;
    throw new PublishError(
      "Someone else took over this folder while this run was paused. Get their changes, and publish again.",
    );
  }

  /** Writes a file out of sight, and gives the function that lands it. */
  async function stage(name, content) {
    const staged = path.join(staging, randomUUID());
    await writeFile(staged, content, { flush: true }).catch(explain);
    return () => rename(staged, path.join(folder, name)).catch(explain);
  }

  return { stage, close: () => discard(staging).finally(unlock) };
}
