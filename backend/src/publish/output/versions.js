// A phone takes only a higher version, and a fresh clone knows no earlier one. So a version is the
// time, as YYMMDDhhmmss in UTC, then four digits of the content's hash, which tell apart what two
// editors publish in the same second: 270301 090000 4821.
import { setTimeout as sleep } from "node:timers/promises";
import { hashOf } from "../hashOf.js";
import { PublishError } from "../PublishError.js";

const STAMP_DIGITS = 12;
const HASH_RANGE = 10_000;
// Earlier is a clock that was never set. Later, a version would not be a safe integer.
const YEARS = { first: 2025, last: 2089 };

const stampAt = (date) => Number(date.toISOString().slice(2, 19).replace(/\D/g, ""));
const stampOf = (version) => Number(String(version).slice(0, STAMP_DIGITS));

/**
 * The version for `catalog`: above `highest`, even if the clock is behind it. A draft's lacks the
 * last four digits, which puts it below every release.
 */
export function nextVersion({ catalog, highest, now, isDraft }) {
  const year = now.getUTCFullYear();
  if (year < YEARS.first || year > YEARS.last) {
    throw new PublishError(`This computer's clock says ${year}. Set it, and publish again.`);
  }
  const stamp = Math.max(stampAt(now), stampOf(highest) + 1);
  if (isDraft) return stamp;
  return stamp * HASH_RANGE + (parseInt(hashOf(JSON.stringify(catalog)), 16) % HASH_RANGE);
}

/** Waits out the version's second, so that the next one is higher whichever folder it goes to. */
export async function outlast(version) {
  const now = new Date();
  if (stampAt(now) === stampOf(version)) await sleep(1001 - now.getMilliseconds());
}
