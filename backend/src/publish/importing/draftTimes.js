// A draft's times, as `fields`, and what was `assumed`.
import { findTimes } from "@arrowroot/recipe-rules/stepTimes";
import { sentencesOf } from "./pageText.js";

const DURATION = /^P(?:0Y)?(?:0M)?(?:(\d+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i;
const HEAT =
  /°|\b(oven|(pre)?heat|bake|roast|cook|boil|simmer|fry|saut[eé]|sear|grill|broil|steam|toast|melt|microwave|smoker?)(?!\p{L})/iu;
const USUAL_PREP_MINUTES = 15;
const WAITS = /^(marinate|chill|refrigerate|soak|freeze|rest|stand)/i;
const IS_LEFT = /\b(refrigerator|fridge|aside|sit) for at least $/i;
const LEAST_WAIT_MINUTES = 30;
const OVERNIGHT =
  /\b(marinate|chill|refrigerate|soak|freeze|rest|stand|sit|fridge|refrigerator)\b.*\bovernight/i;
const IS_NO_ORDER =
  /\b(can|may|or|if|up to|even|preferably|ideally|not|never|no|leftovers?|thaw|store|keeps?|ahead)\b|n['’]t\b/i;
const OVERNIGHT_SECONDS = 8 * 3600;
// A wait that is this much of the stated time was counted in it.
const TELLING_SHARE = 2 / 3;

export const hasHeat = ({ steps }) => steps.some((step) => HEAT.test(step));

function minutesOf(duration) {
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = duration.match(DURATION) ?? [];
  return Math.round(days * 1440 + hours * 60 + minutes * 1 + seconds / 60) || 0;
}

function statedTimes(page) {
  const [prep, cook, total] = [page.times.prep, page.times.cook, page.times.total].map(minutesOf);
  if (prep + cook + total === 0) return { fields: hasHeat(page) ? {} : { cook: 0 } };
  const rest = Math.max(0, total - prep - cook);
  if (cook > 0) return { fields: { prep, cook, wait: rest || undefined } };
  if (!hasHeat(page))
    return { fields: { prep: prep || rest, cook, wait: (prep && rest) || undefined } };
  if (prep > 0 && rest > 0)
    return {
      fields: { prep, cook: rest },
      assumed: `the ${rest} minutes after the prep are cooking`,
    };

  const share = Math.min(USUAL_PREP_MINUTES, Math.floor((prep + rest) / 2));
  return {
    fields: { prep: share, cook: prep + rest - share },
    assumed: `${share} of its ${prep + rest} minutes are prep`,
  };
}

function waitsIn(sentence) {
  const times = findTimes(sentence);
  if (times.length === 0 && OVERNIGHT.test(sentence) && !IS_NO_ORDER.test(sentence))
    return [{ seconds: OVERNIGHT_SECONDS }];
  return times.filter(
    ({ start, seconds, action = "" }) =>
      (WAITS.test(action) || IS_LEFT.test(sentence.slice(0, start))) &&
      seconds >= LEAST_WAIT_MINUTES * 60,
  );
}

const minutesOfWaiting = ({ steps }) =>
  steps
    .flatMap(sentencesOf)
    .filter((sentence) => !/^optional/i.test(sentence))
    .flatMap(waitsIn)
    .reduce((sum, { seconds }) => sum + Math.round(seconds / 60), 0);

/** Pages count marinating and chilling as work, or not at all. */
export function timesOf(page) {
  const stated = statedTimes(page);
  const { prep = 0, cook = 0 } = stated.fields;
  const wait = minutesOfWaiting(page);
  const stage = cook > prep && !minutesOf(page.times.cook) ? "cook" : "prep";
  const left = stated.fields[stage] - wait;
  const isCounted = left >= 0 && wait > TELLING_SHARE * (prep + cook);
  // A shorter wait may pass beside the other work.
  if (stated.fields.wait || (!isCounted && wait <= prep + cook)) return stated;
  return {
    fields: { ...stated.fields, wait, ...(isCounted && { [stage]: left }) },
    assumed: `its steps' ${wait} minutes of waiting are ${isCounted ? "part of" : "on top of"} the page's times`,
  };
}
