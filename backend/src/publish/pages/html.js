// The only way in which anything gets onto a page, so that an editor's text stays text.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

// Entities mean nothing inside a <script>, but JSON has escapes of its own.
const escapeJson = (data) =>
  JSON.stringify(data).replace(/[<>&]/g, (sign) => `\\u00${sign.charCodeAt(0).toString(16)}`);

function escaped(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(escaped).join("");
  if (value === null || value === undefined || value === false) return "";
  return typeof value === "object" ? escapeJson(value) : escapeHtml(value);
}

const unindented = weakMemo((parts) => ({ raw: parts.map((part) => part.replace(/\n +/g, "\n")) }));

/**
 * A template that escapes each value but another template's result. A list is joined, a plain
 * object is JSON for a <script>, and null, undefined and false are nothing.
 */
export const html = (parts, ...values) =>
  new Markup(String.raw(unindented(parts), ...values.map(escaped)));

/** For this program's own style sheets, which hold nothing that an editor wrote. */
export const styleElement = (css) => new Markup(`<style>${css.replace(/\s+/g, " ")}</style>`);
