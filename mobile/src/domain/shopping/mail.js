import { weekdayAndDateText } from "../calendar";
import { isRowChecked, VIEW_LABELS } from "./groups";
import { rowText } from "./rowText";

const MAIL_SUBJECT = "Shopping list";

// Half of an emoji, left by an edit, makes encodeURIComponent throw.
const LONE_SURROGATES = /\p{Surrogate}/gu;

function rowLine(row, units) {
  const { amount, name, notes } = rowText(row, units);
  const line = [isRowChecked(row) ? "[x]" : "[ ]", amount, name].filter(Boolean).join(" ");
  return [line, ...notes].join(" — ");
}

function headingLine({ title, was, day }) {
  const details = [was, day && weekdayAndDateText(day)].filter(Boolean);
  return details.length > 0 ? `${title} (${details.join("; ")})` : title;
}

/** The list as plain text with CRLF line ends, grouped as on screen. */
export function listAsText(groups, { view, units }) {
  const sections = groups.map((group) =>
    [headingLine(group), ...group.rows.map((row) => rowLine(row, units))].join("\n"),
  );
  return `${[`${MAIL_SUBJECT}, ${VIEW_LABELS[view].toLowerCase()}`, ...sections].join("\n\n")}\n`
    .replace(/\r\n|\r|\n/g, "\r\n")
    .replace(LONE_SURROGATES, "\uFFFD");
}

export const mailtoLink = (body) =>
  `mailto:?subject=${encodeURIComponent(MAIL_SUBJECT)}&body=${encodeURIComponent(body)}`;
