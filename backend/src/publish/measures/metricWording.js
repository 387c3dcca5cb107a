// Notes and other short texts, reworded for metric cooks. A step is worded from its parts.
import { reword, withoutOverlaps } from "../text/spans.js";
import { findKitchenWords } from "./kitchenWords.js";
import { findMeasures } from "./measures.js";

const rewording = (wordingOf) => (text) =>
  reword(text, withoutOverlaps([...findMeasures(text), ...findKitchenWords(text)]), wordingOf);

export const metricWording = rewording(({ metric }) => metric);

/** For text that both systems share: "about 6 oz (170 g) each". */
export const bothWordings = rewording(({ both }) => both);

/** The text with its temperatures, lengths and vessel sizes taken out. */
export const withoutSizes = (text) =>
  reword(text, findMeasures(text), ({ kind, words }) => (kind === "amount" ? words : "_"));
