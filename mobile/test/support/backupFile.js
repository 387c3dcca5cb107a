import { Buffer } from "node:buffer";
import { readBackupFile } from "../../src/domain/records/backup";

/** Reads text or bytes as the app reads a picked file. */
export function readAsBackup(contents) {
  const bytes = Buffer.from(contents);
  return readBackupFile({ size: bytes.length, readBytes: async () => bytes });
}
