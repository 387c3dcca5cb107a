import { NUMBER, numberValue } from "@arrowroot/recipe-rules/numbers";
import { millilitersOf } from "../amounts/metricAmount.js";
import { unitNamed } from "../amounts/unitWords.js";
import { bothWordings } from "../measures/metricWording.js";

const VOLUME = new RegExp(`(${NUMBER}) ?(cups?|tbsps?|tablespoons?)\\b`, "i");
const POURED_COURSES = ["drink", "soup"];

function volumeIn(text) {
  const match = text.match(VOLUME);
  if (!match) return null;
  const [words, qty, unit] = match;
  return { words, qty: numberValue(qty), unit: unitNamed(unit) };
}

/** A metric cook pours by the milliliter, but weighs granola. */
export function checkServing({ serving = "", courses = POURED_COURSES }, place) {
  const isPoured = courses.some((course) => POURED_COURSES.includes(course));
  if (volumeIn(serving)?.unit === "cup" && !isPoured) {
    place.report("Only a drink or soup is served by the cup. Give oz, tbsp or a count.");
  }
}

export function servingNoteOf(serving) {
  const volume = volumeIn(serving);
  if (!volume) return `1 serving = ${bothWordings(serving)}`;
  const inBoth = `${volume.words} (${millilitersOf(volume)} ml)`;
  return `1 serving = ${serving.split(volume.words).map(bothWordings).join(inBoth)}`;
}
