// Reads the records in the editor's files, field by field.
import * as v from "valibot";
import { NO_CACHE, readThrough } from "../cache/cache.js";
import { suggestAmong } from "../text/suggest.js";
import { checkNothingIsCut } from "./cutText.js";
import { isRecord } from "./fields.js";
import { readSource } from "./sourceFiles.js";
import { parseYaml, placeOf } from "./yamlFile.js";

/** Reads each field on its own, so one bad field (left undefined) hides no other problem. */
export function readFields({ value, place }, fields) {
  const names = Object.keys(fields);
  if (!isRecord(value)) {
    place.report(`Expected fields here, starting with '${names[0]}: …'.`);
    return {};
  }

  const typed = new Map();
  for (const [key, content] of Object.entries(value)) {
    const name = names.find((each) => each.toLowerCase() === key.toLowerCase());
    if (!name) place.at(key).report(`Unknown field '${key}'. ${suggestAmong(key, names)}`);
    else if (typed.has(name)) place.at(key).report(`'${name}' is given twice. Keep one.`);
    else typed.set(name, content || undefined);
  }

  const record = {};
  for (const name of names) {
    const result = v.safeParse(fields[name], typed.get(name), { abortPipeEarly: true });
    if (typed.has(name)) checkNothingIsCut(typed.get(name), fields[name], place.at(name));
    if (result.success) record[name] = result.output;
    else if (!typed.get(name)) place.at(name).report(`'${name}' is missing. Add '${name}: …'.`);
    else {
      for (const { path = [], message } of result.issues) {
        place.at(name, ...path.map(({ key }) => key)).report(`${name}: ${message}`);
      }
    }
  }
  return record;
}

function parseEntries(source, fields, problems) {
  const read = parseYaml(source, problems);
  if (!read) return null;
  if (!read.value) return [];
  if (!Array.isArray(read.value)) {
    read.place.report("Expected a list, with each entry starting with '- '.");
    return null;
  }
  return read.value.map((value, index) =>
    readFields({ value, place: read.place.at(index) }, fields),
  );
}

/** The entries of a file that is a list of records, each with its `place`. Null if unreadable. */
export function readEntries(file, fields, problems, shelf = NO_CACHE.shelfFor()) {
  const source = readSource(file, problems);
  if (!source) return null;
  const parse = () => parseEntries(source, fields, problems);
  const entries = readThrough(shelf.entryFor(file, source.text), problems, parse);
  const place = placeOf(source, problems);
  return entries && entries.map((entry, index) => ({ ...entry, place: place.at(index) }));
}
