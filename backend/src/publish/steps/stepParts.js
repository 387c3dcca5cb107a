// A step is read into parts, and each of its wordings is put together from them.
import { findTimes } from "@arrowroot/recipe-rules/stepTimes";
import { findKitchenWords } from "../measures/kitchenWords.js";
import { findMeasures } from "../measures/measures.js";
import { wordsWithFat } from "../swaps/swapWording.js";
import { withoutOverlaps } from "../text/spans.js";
import { findAsides } from "./asides.js";
import { readMentions } from "./stepMentions.js";

/**
 * @typedef {object} Part A Mention, a Measure, a kitchen word or a StepTime, or the text between them.
 * @property {"text"|"word"|"aside"|"share"|"ingredient"|"timer"|"temperature"|"size"|"amount"} kind
 * @property {string} words As typed, unless they would be wrong for the cook in either system.
 * @property {string} [us]
 * @property {string} [metric]
 */

const ofKind = (kind, spans) => spans.map((span) => ({ ...span, kind }));

/** The `parts` that make up the text, and its `mentions`, those in square brackets included. */
export function readParts(text, reader) {
  const mentions = readMentions(text, reader.read(text).listed, reader.lines);
  const spans = withoutOverlaps([
    ...findAsides(text).map((span) => ({ ...span, kind: "aside", wording: "" })),
    ...ofKind(
      "share",
      mentions.flatMap(({ amount }) => amount ?? []),
    ),
    ...findMeasures(text),
    ...ofKind("ingredient", mentions),
    ...ofKind("timer", findTimes(text)),
    ...ofKind("word", findKitchenWords(text)),
  ]);
  const textBefore = (index) => ({
    kind: "text",
    words: text.slice(spans[index - 1]?.end ?? 0, spans[index]?.start),
  });
  const parts = spans.flatMap((span, index) => [
    textBefore(index),
    { ...span, words: span.wording ?? text.slice(span.start, span.end) },
  ]);
  return { parts: [...parts, textBefore(spans.length)], mentions };
}

/** The step in a `system` ("us" or "metric"; as typed without one), and with a `fat` if given. */
export const wordingOf = (parts, { system, fat }) =>
  parts
    .map((part) => (fat && wordsWithFat(part, fat)) ?? part[system] ?? part.words)
    .join("")
    .trim();
