// YAML takes all that follows an unquoted " #" for a comment, also in "Use a # 20 scoop".
import * as v from "valibot";
import { isMap, isSeq } from "yaml";

const COMMENT = /[ \t]*#|\s*\n( *)#/y;

const MESSAGE =
  "A # starts a comment and cuts this text short. Put the text in quotes, or the comment on a line above it.";

/** A comment on a later line counts if it is indented as the rest of the text would be. */
function runsIntoComment(scalar, parent, text) {
  COMMENT.lastIndex = scalar.range[1];
  const [comment, indent] = COMMENT.exec(text) ?? [];
  if (indent === undefined) return comment !== undefined;
  const [start] = parent.range;
  return indent.length > start - (text.lastIndexOf("\n", start) + 1);
}

/** The keys that lead from `node` to each unquoted value in it that a comment ends. */
export function commentedValues(node, parent, text) {
  const within = (key, child) => commentedValues(child, node, text).map((keys) => [key, ...keys]);
  if (isMap(node)) return node.items.flatMap(({ key, value }) => within(String(key), value));
  if (isSeq(node)) return node.items.flatMap((item, index) => within(index, item));
  return node?.type === "PLAIN" && runsIntoComment(node, parent, text) ? [[]] : [];
}

function withComment(value, [key, ...deeper]) {
  if (key === undefined) return `${value ?? ""} # more`;
  return Object.assign(structuredClone(value), { [key]: withComment(value[key], deeper) });
}

/**
 * Reports each comment that the field would also have taken as part of its value. "prep: 10 # or
 * so" can only be a comment, but the same words after a step may be the rest of the step.
 */
export function checkNothingIsCut(typed, field, place) {
  for (const keys of place.commentedValues()) {
    if (v.is(field, withComment(typed, keys))) place.at(...keys).report(MESSAGE);
  }
}
