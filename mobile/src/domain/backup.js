import { fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { dayOf, isMoment } from "./calendar";
import { KIND_LABELS, RECORD_KINDS, RECORDS_FORMAT, siftRecords } from "./records";
import { isNewerFormat, parseJson, toStoredText } from "./storedValue";
import { countOf, listOf } from "./wording";

const SIGNATURE = "arrowroot-backup";
const MAX_BACKUP_MEGABYTES = 10;

export function writeBackup(records, now) {
  const data = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records[kind]]));
  const backup = { type: SIGNATURE, format: RECORDS_FORMAT, createdAt: now.toISOString(), data };
  return { name: `${SIGNATURE}-${dayOf(now)}.json`, text: JSON.stringify(backup) };
}

function readRecords(data) {
  const records = {};
  for (const kind of RECORD_KINDS) {
    const { value, isWhole } = siftRecords(kind, data?.[kind]);
    const label = KIND_LABELS[kind];
    if (!isWhole) return { problem: `This backup is damaged: its ${label} can't be read.` };
    if (!fitsInStorage(toStoredText(value))) {
      return { problem: `This backup is too large: its ${label} won't fit on this device.` };
    }
    records[kind] = value;
  }
  return { records };
}

/** `{records, createdAt}` from a picked file, `{size, readText}`, or `{problem}` in words. */
export async function readBackup({ size, readText }) {
  if (size > MAX_BACKUP_MEGABYTES * 1_000_000) {
    return { problem: `This file is too large. A backup is at most ${MAX_BACKUP_MEGABYTES} MB.` };
  }
  const text = await readText();
  const backup = parseJson(text);
  if (backup === undefined && text.includes(SIGNATURE)) {
    return { problem: "This backup is damaged: it was cut short or changed after it was saved." };
  }
  if (backup?.type !== SIGNATURE) return { problem: "This file is not an Arrowroot backup." };
  if (isNewerFormat(backup.format)) {
    return { problem: "This backup is from a newer Arrowroot. Update the app, then try again." };
  }
  if (backup.format !== RECORDS_FORMAT || !isMoment(backup.createdAt)) {
    return { problem: "This backup is damaged: its format or date can't be read." };
  }
  return { ...readRecords(backup.data), createdAt: backup.createdAt };
}

export const contentsText = ({ favorites, notes, queue, history, shopping }) =>
  listOf([
    countOf(favorites.length, "favorite"),
    countOf(notes.length, "note"),
    countOf(queue.length, "queued recipe"),
    countOf(history.length, "cooked meal"),
    countOf(shopping.length, "list item"),
    "its own settings and household diet",
  ]);
