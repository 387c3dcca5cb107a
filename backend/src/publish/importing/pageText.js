// A page's text is a stranger's. It must stay text: no markup, no control codes for the terminal,
// and none of the marks by which an editor vouches for something, such as ~not eaten~.
import { decodeHTML } from "entities";

const BREAKS = /<\/?(?:br|p|li|div|h\d)\b[^<>]*>/gi;
const TAGS = /<\/?[a-z][^<>]*>/gi;

const PLAIN_SIGNS = [
  [/\p{Cf}|[*™®]/gu, ""],
  [/\p{Cc}/gu, " "],
  [/(?<=\d ?)~(?= ?\d)/g, "-"],
  [/~ ?(?=[\d¼-¾⅐-⅞])/g, "about "],
  [/~/g, " "],
  [/(?<=[\d¼-¾])(''|’’)/g, '"'],
  [/ \| (?=\d+ ?(°|k?g\b|ml\b))/g, " / "],
  [/[[{]/g, "("],
  [/[\]}]/g, ")"],
  [/[-–—=]>|→/g, ", "],
  [/\s+/g, " "],
];

// Many sites escape their text twice.
const withoutMarkup = (html) =>
  decodeHTML(decodeHTML(html)).replace(BREAKS, "\n").replace(TAGS, "");

/** The paragraphs of a text or number from a page. Any other value has none. */
export function paragraphsOf(value) {
  if (typeof value !== "string" && typeof value !== "number") return [];
  return withoutMarkup(String(value))
    .split(/[\r\n]+/)
    .map((line) => PLAIN_SIGNS.reduce((text, rule) => text.replace(...rule), line))
    .map((line) => line.normalize("NFC").trim())
    .filter((line) => /[\p{L}\d]/u.test(line));
}

export const textOf = (value) => paragraphsOf(value).join(" ");

export const sentencesOf = (text) => text.split(/(?<=[.!?]) (?=\p{Lu})/u).filter(Boolean);
