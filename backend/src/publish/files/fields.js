// The kinds of field in the editor's files. Each starts from the text as typed.
import { foldText } from "@arrowroot/recipe-rules/foldText";
import * as v from "valibot";
import { suggestAmong } from "../text/suggest.js";
import { checkNothingIsCut } from "./cutText.js";
import { readSource } from "./sourceFiles.js";
import { parseYaml } from "./yamlFile.js";

const MAX_TEXT_LENGTH = 1000;
const MAX_LIST_LENGTH = 100;

/** The ids of recipes and authors, which stand in addresses. */
export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const idFrom = (name) => (foldText(name).match(/[\p{L}\d]+/gu) ?? []).join("-");

const isRecord = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

const tidy = (typed) =>
  typed
    .normalize("NFC")
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();

export const text = v.pipe(
  v.string("Expected text. Put it in quotes if it starts with { or [, or holds ': '."),
  v.transform(tidy),
  v.nonEmpty("This is empty. Fill it in or remove it."),
  v.maxLength(MAX_TEXT_LENGTH, `This is over ${MAX_TEXT_LENGTH} characters. Shorten it.`),
);

export const shortText = (most) =>
  v.pipe(
    text,
    v.maxLength(most, ({ input }) => `'${input}' is over ${most} characters. Shorten it.`),
  );

export const textLike = (pattern, wanted) =>
  v.pipe(
    text,
    v.regex(pattern, ({ input }) => `Expected ${wanted}, not '${input}'.`),
  );

export const identifier = textLike(ID_PATTERN, "lower-case words joined by hyphens");

export const wholeNumber = (least, wanted) =>
  v.pipe(
    textLike(/^\d{1,6}$/, wanted),
    v.transform(Number),
    v.minValue(least, `Expected ${least} or more.`),
  );

export const yesOrNo = v.pipe(
  textLike(/^(true|false|yes|no)$/i, "true or false"),
  v.transform((typed) => /^(true|yes)$/i.test(typed)),
);

export const webAddress = v.pipe(
  textLike(/^https?:\/\/\S+$/i, "an address that starts with https://"),
  v.url("This is not a web address."),
);

export const color = v.pipe(
  textLike(/^#?[\da-f]{6}$/i, "six hex digits, such as e4572e"),
  v.transform((typed) => `#${typed.slice(-6).toLowerCase()}`),
);

export function oneOf(choices) {
  const byFolded = new Map(choices.map((choice) => [foldText(choice), choice]));
  return v.pipe(
    text,
    v.transform((typed) => byFolded.get(foldText(typed)) ?? typed),
    v.picklist(choices, ({ input }) => `'${input}' is not known. ${suggestAmong(input, choices)}`),
  );
}

export const linesOf = (item) =>
  v.pipe(
    v.array(item, "Expected a list, with each item on a line that starts with '- '."),
    v.maxLength(MAX_LIST_LENGTH, `This list is over ${MAX_LIST_LENGTH} items. Shorten it.`),
  );

/** A short list in any order, with or without its brackets. */
export const setOf = (item) =>
  v.pipe(
    v.unknown(),
    v.transform((typed) => (typeof typed === "string" ? typed.split(",") : typed)),
    linesOf(item),
    v.transform((items) => [...new Set(items)]),
  );

/** Some of the choices, each with a reason. */
export function reasonsFor(choices) {
  const wanted = `Give each with its reason, on an indented line: '${choices[0]}: …'.`;
  return v.pipe(v.custom(isRecord, wanted), v.record(oneOf(choices), text));
}

/** One of the choices for the whole, or one for each named part on an indented line. */
export const oneOrEachOf = (choices) =>
  v.lazy((typed) => (isRecord(typed) ? v.record(text, oneOf(choices)) : oneOf(choices)));

export const atLeast = (count, list) => v.pipe(list, v.minLength(count, `Give ${count} or more.`));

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

/** The entries of a file that is a list of records, each with its `place`. Null if unreadable. */
export function readEntries(file, fields, problems) {
  const source = readSource(file, problems);
  const read = source && parseYaml(source, problems);
  if (!read) return null;
  if (!read.value) return [];
  if (!Array.isArray(read.value)) {
    read.place.report("Expected a list, with each entry starting with '- '.");
    return null;
  }
  return read.value.map((value, index) => {
    const place = read.place.at(index);
    return { ...readFields({ value, place }, fields), place };
  });
}
