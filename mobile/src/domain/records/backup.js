import { pick } from "@arrowroot/recipe-rules/collections";
import { parseJson } from "@arrowroot/recipe-rules/parseJson";
import { listOf } from "@arrowroot/recipe-rules/wording";
import { dayOf, isMoment } from "../calendar";
import { hasKind, isKnownFormat, isNewerFormat, migrate, RECORDS_FORMAT } from "./migrate";
import { KINDS, BACKED_UP_KINDS } from "./recordKinds";

const SIGNATURE = "arrowroot-backup";

/** More than all kinds of record at their limits, so every backup that the app writes is let in. */
export const MAX_BACKUP_MEGABYTES = 40;

export const backupOf = (records, now) => ({
  type: SIGNATURE,
  format: RECORDS_FORMAT,
  createdAt: now.toISOString(),
  data: pick(records, BACKED_UP_KINDS),
});

export const backupFile = (records, now) => ({
  name: `${SIGNATURE}-${dayOf(now)}.json`,
  text: JSON.stringify(backupOf(records, now)),
});

/** `{records, createdAt}` from a parsed backup of any released format, or `{problem}` in words. */
export function readBackup(backup) {
  if (backup?.type !== SIGNATURE) return { problem: "This file is not an Arrowroot backup." };
  const { format, createdAt, data } = backup;
  if (isNewerFormat(format)) {
    return { problem: "This backup is from a newer Arrowroot. Update the app, then try again." };
  }
  if (!isKnownFormat(format) || !isMoment(createdAt)) {
    return { problem: "This backup is damaged: its format or date can't be read." };
  }
  const records = {};
  for (const kind of BACKED_UP_KINDS) {
    const { label, empty } = KINDS[kind];
    const { value, isWhole } = hasKind(format, kind)
      ? migrate(kind, format, data?.[kind])
      : { value: empty, isWhole: true };
    if (!isWhole) return { problem: `This backup is damaged: its ${label} can't be read.` };
    records[kind] = value;
  }
  return { records, createdAt };
}

/** Null if the bytes are not UTF-8. Guessing at another encoding could spoil accents unnoticed. */
function decode(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** As readBackup, from a picked file: `{size, readBytes}`. */
export async function readBackupFile({ size, readBytes }) {
  if (size > MAX_BACKUP_MEGABYTES * 1_000_000) {
    return { problem: `This file is too large. A backup is at most ${MAX_BACKUP_MEGABYTES} MB.` };
  }
  const text = decode(await readBytes());
  // Plain letters in UTF-16 are also valid UTF-8, with a zero byte beside each.
  if (text === null || text.includes("\0")) {
    return {
      problem:
        "This file is not UTF-8 text. If it is a backup that was saved again as UTF-16 or Windows-1252, save it as UTF-8.",
    };
  }
  const backup = parseJson(text);
  if (backup === undefined && text.includes(SIGNATURE)) {
    return { problem: "This backup is damaged: it was cut short or changed after it was saved." };
  }
  return readBackup(backup);
}

export const contentsText = (records) =>
  listOf(BACKED_UP_KINDS.flatMap((kind) => KINDS[kind].contents(records[kind])));

/** What `ours` holds that `theirs` lacks or has otherwise, in words. Empty if there is nothing. */
export const lossText = (ours, theirs) =>
  listOf(BACKED_UP_KINDS.flatMap((kind) => KINDS[kind].losses(ours[kind], theirs[kind])));
