import { existsSync, readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { fullHashOf } from "../hashOf.js";
import { codeFilesIn, RULES_CODE } from "./codeFiles.js";

const SOURCE_FOLDERS = [new URL("../..", import.meta.url), RULES_CODE];

/** The package.json of each library that a package depends on, as it is installed. */
function librariesOf(packageFile) {
  const require = createRequire(packageFile);
  return Object.keys(require(packageFile).dependencies).flatMap((name) =>
    require.resolve
      .paths(name)
      .map((folder) => path.join(folder, name, "package.json"))
      .filter(existsSync),
  );
}

const filesOf = (folder) => [
  ...codeFilesIn(folder),
  ...librariesOf(fileURLToPath(new URL("../package.json", folder))),
];

/**
 * A hash of the running tool: its code, its libraries and Node. Null if a file has changed since
 * the tool started, as the code on disk may then not be the code that runs.
 */
export function toolHash() {
  const files = SOURCE_FOLDERS.flatMap(filesOf);
  const hash = fullHashOf(
    JSON.stringify(process.versions),
    ...files.flatMap((file) => [file, readFileSync(file)]),
  );
  return files.some((file) => statSync(file).mtimeMs > performance.timeOrigin) ? null : hash;
}
