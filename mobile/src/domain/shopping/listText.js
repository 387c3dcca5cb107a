// The list as plain text: whole for an e-mail, and what is left of it for a message.
import { countOf } from "@arrowroot/recipe-rules/wording";
import { weekdayAndDateText } from "../calendar";
import { isRowChecked, VIEW_LABELS } from "./groups";
import { amountWithNeed, rowText } from "./rowText";

const TITLE = "Shopping list";

// Half of an emoji, left by an edit, makes encodeURIComponent throw.
const LONE_SURROGATES = /\p{Surrogate}/gu;

/** "Garlic: 3 heads (21 cloves) — note" */
function rowLine(row, units) {
  const { label, notes, ...text } = rowText(row, units);
  const howMuch = amountWithNeed(text);
  return [howMuch ? `${label}: ${howMuch}` : label, ...notes].join(" — ");
}

function headingLine({ title, was, day }) {
  const details = [was, day && weekdayAndDateText(day)].filter(Boolean);
  return details.length > 0 ? `${title} (${details.join("; ")})` : title;
}

function asText(title, groups, markOf, { units, warnings }) {
  const paragraphs = [
    [title],
    warnings.map((warning) => `Warning: ${warning}`),
    ...groups.map((group) => [
      headingLine(group),
      ...group.rows.map((row) => `${markOf(row)} ${rowLine(row, units)}`),
    ]),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n")
    .replace(LONE_SURROGATES, "\uFFFD");
}

/** Grouped as on screen, with CRLF line ends. */
export function mailText(groups, { view, ...wording }) {
  const title = `${TITLE}, ${VIEW_LABELS[view].toLowerCase()}`;
  const markOf = (row) => (isRowChecked(row) ? "[x]" : "[ ]");
  return `${asText(title, groups, markOf, wording)}\n`.replace(/\r\n|\r|\n/g, "\r\n");
}

export const mailtoLink = (body) =>
  `mailto:?subject=${encodeURIComponent(TITLE)}&body=${encodeURIComponent(body)}`;

export function messageText(groups, wording) {
  const count = countOf(groups.flatMap(({ rows }) => rows).length, "item");
  return asText(`${TITLE}: ${count}`, groups, () => "•", wording);
}
