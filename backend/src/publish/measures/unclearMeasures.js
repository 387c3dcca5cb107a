// Measures that would come out wrong, or not at all, in metric.
import { NUMBER, UNCLEAR_FRACTION } from "@arrowroot/recipe-rules/numbers";
import { firstRefusal } from "../text/firstRefusal.js";
import { pattern } from "../text/pattern.js";
import { reword } from "../text/spans.js";
import { DEGREES } from "./measureKinds.js";
import { findMeasures } from "./measures.js";
import { metricWording, withoutSizes } from "./metricWording.js";

const IN_FIGURES = "cannot be converted. Give the size in figures, such as 1½ inches.";

const UNCLEAR = [
  [/\d+,\d+/, "can be read two ways. Write it without the comma (1.5, 1500)."],
  [/\b\d\d+\/[2348]\b/, UNCLEAR_FRACTION],
  [
    /(?<=\binto (?:\d+-)?)(?:[3-9]|\d\d) (?:[¼-¾⅐-⅞]|\d\/\d)-inch/i,
    "may be a count and a size. Write the size as one figure (4½-inch), or leave out the count.",
  ],
  [
    new RegExp(
      String.raw`${NUMBER}[- ]?(?:(?:[°º˚]|degrees) ?C(?:elsius)?\b|℃|(?<=\d\d ?)C\b|(?:[cm]m|ml|k?g|grams?|lit(?:er|re)s?)\b)`,
      "i",
    ),
    "is metric. Write the US measure; the metric one is worked out.",
  ],
  [/\band.a.(half|quarter).inch(es)?|\binch(es)? and a (half|quarter)\b/i, IN_FIGURES],
  [/\b((one|three).(half|quarter)|third|eighth|sixteenth)s?.(of an )?inch/i, IN_FIGURES],
];

const BARE_DEGREES = pattern(
  String.raw`(?<!\d)\d{2,3}[- ]?${DEGREES}|(?<=\b(?:at|to) )[2-5]\d[05](?=[.,;]| for\b| until\b)`,
);
const TURNING = /\b(rotat\w+|turn\w*|angle|ris\w+|climb\w*|drop\w*)\b/i;
const INCH = /\binch(es)?\b/i;

function temperatureWithoutScale(text) {
  const [degrees] = (BARE_DEGREES.test(text) && withoutSizes(text).match(BARE_DEGREES)) || [];
  const isAngle = parseInt(degrees) <= 180 && TURNING.test(text);
  return isAngle ? undefined : degrees;
}

/** The first such measure in the text, as a list of one problem or none. */
export function unclearMeasures(text) {
  const readInMetric = findMeasures(text).filter(({ hasOwnMetric }) => hasOwnMetric);
  const refusal = firstRefusal(
    UNCLEAR,
    reword(text, readInMetric, ({ us }) => us),
  );
  if (refusal) return [refusal];
  if (INCH.test(text) && INCH.test(metricWording(text))) return [`'inch' ${IN_FIGURES}`];
  const degrees = temperatureWithoutScale(text);
  return degrees ? [`'${degrees}' has no scale. Write it with °F.`] : [];
}
