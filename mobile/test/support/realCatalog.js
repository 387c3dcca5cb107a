import { execFileSync } from "node:child_process";
import { openCatalog } from "../../src/domain/catalog/catalog";
import { CATALOG_URL } from "../fixtures/catalogs";

/** The editor's own content, as the app holds it. */
export function openRealCatalog() {
  const script = require.resolve("./printRealCatalog.mjs");
  const stored = execFileSync(process.execPath, [script], {
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  return openCatalog(stored, CATALOG_URL);
}
