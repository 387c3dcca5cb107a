// A recipe's `leftBehind` field: the share of a line, or of its fat, that nobody eats.
import { NUMBER, numberValue } from "@arrowroot/recipe-rules/numbers";
import { hasPhrase, phraseKey } from "@arrowroot/recipe-rules/phrases";
import * as v from "valibot";
import { isRecord, oneOf, text } from "../files/fields.js";

export const NOTHING = "nothing";
export const UNKNOWN = "unknown";

const SHARE_WORDS = new Map([
  ["all", 1],
  ["half", 1 / 2],
]);
const SHARE = new RegExp(`^(${NUMBER}) ?(%?)$`);
const LABEL = /^(?<fat>fat (?:from|of) )?(?:the )?(?<name>.+?)(?: for (?:the )?(?<purpose>.+))?$/i;

function shareValue(typed) {
  const [, number, percent] = typed.match(SHARE) ?? [];
  if (!number) return SHARE_WORDS.get(typed.toLowerCase());
  return numberValue(number) / (percent ? 100 : 1);
}

const share = v.pipe(
  text,
  v.transform(shareValue),
  v.check((value) => value > 0 && value <= 1, "Expected a share: all, half, 2/3 or 60%."),
);

export const LEFT_BEHIND = v.lazy((typed) =>
  isRecord(typed) ? v.record(text, share) : oneOf([NOTHING, UNKNOWN]),
);

const isFor = ({ note, group }, purpose) =>
  hasPhrase(group ?? "", purpose) ||
  hasPhrase(note ?? "", `for ${purpose}`) ||
  hasPhrase(note ?? "", `for the ${purpose}`);

/** The lines that a label means: those of a food, or all that are for one thing, as a marinade. */
function linesMeant(label, lines) {
  const { name, purpose } = label.match(LABEL).groups;
  const isAmong = (names) => names.map(phraseKey).includes(phraseKey(name));
  const candidates = purpose ? lines.filter((line) => isFor(line, purpose)) : lines;
  const readings = [
    candidates.filter(({ food }) => isAmong(food.names)),
    candidates.filter((line) => isFor(line, name)),
    candidates.filter(({ food }) => isAmong(food.short)),
  ];
  return readings.find((meant) => meant.length > 0) ?? [];
}

const entriesOf = (leftBehind) =>
  typeof leftBehind === "object" ? Object.entries(leftBehind) : [];

/** By line id, the shares that are lost: of the `whole` line, and of the `fat` in the rest. */
export function lossesOf(leftBehind, lines) {
  const losses = new Map();
  const entries = entriesOf(leftBehind).map(([label, lost]) => ({
    meant: linesMeant(label, lines),
    loss: { [label.match(LABEL).groups.fat ? "fat" : "whole"]: lost },
  }));
  // The narrowest label goes last, so that "sea salt for the marinade" outranks "marinade".
  for (const { meant, loss } of entries.sort((a, b) => b.meant.length - a.meant.length)) {
    meant.forEach(({ id }) => losses.set(id, { ...losses.get(id), ...loss }));
  }
  return losses;
}

export function checkLeftBehind({ leftBehind }, lines, place) {
  for (const [label] of entriesOf(leftBehind)) {
    if (linesMeant(label, lines).length > 0) continue;
    place
      .at(label)
      .report(`'${label}' is no line of this recipe. Name its food or heading as the list does.`);
  }
}
