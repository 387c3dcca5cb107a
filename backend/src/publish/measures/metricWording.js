// Notes and other short texts, with their measures reworded. A step is worded from its parts.
import { reword } from "../text/spans.js";
import { findMeasures } from "./measures.js";

const rewordMeasures = (wordingOf) => (text) => reword(text, findMeasures(text), wordingOf);

export const metricWording = rewordMeasures(({ metric }) => metric);

/** For text that both systems share: "about 6 oz (170 g) each". */
export const bothWordings = rewordMeasures(({ both }) => both);

/** The text with its temperatures, lengths and vessel sizes taken out. */
export const withoutSizes = rewordMeasures(({ kind, words }) => (kind === "amount" ? words : "_"));
