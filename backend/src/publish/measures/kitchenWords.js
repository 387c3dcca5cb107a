// Words that a metric cook says differently. Their broiler is a grill.
import { inCaseOf, spanOf } from "../text/spans.js";

const METRIC_WORDS = {
  broil: "grill",
  broils: "grills",
  broiled: "grilled",
  broiling: "grilling",
  broiler: "grill",
};
// A broiler chicken and a London broil are foods.
const US_WORD = new RegExp(
  String.raw`(?<!London )\b(?:${Object.keys(METRIC_WORDS).join("|")})\b(?![- ](?:chicken|fryer))`,
  "gi",
);

/** The spans of such words in a text, each with its `metric` wording and one for `both` systems. */
export const findKitchenWords = (text) =>
  [...text.matchAll(US_WORD)].map(spanOf).map((span) => {
    const word = METRIC_WORDS[span.words.toLowerCase()];
    return { ...span, metric: inCaseOf(span.words, word), both: `${span.words} (${word})` };
  });
