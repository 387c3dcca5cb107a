// The kinds of field in the editor's files. Each starts from the text as typed.
import { foldText } from "@arrowroot/recipe-rules/foldText";
import * as v from "valibot";
import { suggestAmong } from "../text/suggest.js";

const MAX_TEXT_LENGTH = 1000;
const MAX_LIST_LENGTH = 100;

/** The ids of recipes and authors, which stand in addresses. */
export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const idFrom = (name) => (foldText(name).match(/[\p{L}\d]+/gu) ?? []).join("-");

export const isRecord = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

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
