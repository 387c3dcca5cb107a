import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_YAML_MB = 1;
const utf8 = new TextDecoder("utf-8", { fatal: true });

const READ_FAILURES = {
  ENOENT: "There is no such file.",
  EISDIR: "This is a folder. Name the files in it.",
  ERR_ENCODING_INVALID_ENCODED_DATA: "This file is not UTF-8 text. Save it as UTF-8.",
};

export const isYaml = (file) => /\.ya?ml$/i.test(file);

/** The files of a folder in name order, without those that editors and file managers leave. */
export function listFiles(folder) {
  if (!existsSync(folder)) return [];
  const names = readdirSync(folder).filter((name) => !/^\.|~$|^thumbs\.db$/i.test(name));
  return names.sort().map((name) => path.join(folder, name));
}

/** A file as `{file, text}`, or null after adding to `problems`. */
export function readSource(file, problems, mostMB = MAX_YAML_MB) {
  try {
    if (statSync(file).size <= mostMB * 1_000_000) {
      return { file, text: utf8.decode(readFileSync(file)) };
    }
    problems.push({ file, message: `This file is over ${mostMB} MB. Make it smaller.` });
  } catch (error) {
    problems.push({ file, message: READ_FAILURES[error.code] ?? error.message });
  }
  return null;
}
