import { Paths } from "expo-file-system";

// What shareFile wrote, and the folder where the picker copies a chosen backup.
const HOLDS_RECORDS = /\.(json|txt)$|^DocumentPicker$/;

/** Removes the backups and lists that sharing and restoring left in the app's cache. */
export async function deleteCachedFiles() {
  for (const entry of Paths.cache.list()) if (HOLDS_RECORDS.test(entry.name)) entry.delete();
}
