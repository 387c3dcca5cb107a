import { readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const RULES_CODE = new URL(".", import.meta.resolve("@arrowroot/recipe-rules"));

/** The source files under a folder's URL, in the same order on every run. */
export const codeFilesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.(js|json|css)$/.test(name))
    .sort()
    .map((name) => path.join(fileURLToPath(folder), name));
