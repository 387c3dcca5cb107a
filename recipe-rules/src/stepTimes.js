// The times in a step that a cook would set a timer for.
import { NUMBER, NUMBER_WORD, numberValue, RANGE_JOINER } from "./numbers.js";
import { lastSentenceOf } from "./wording.js";

/**
 * @typedef {object} StepTime
 * @property {number} seconds The lower end, if it is a range.
 * @property {string} [action] What goes on meanwhile: "Simmer".
 */

const SECONDS_BY_INITIAL = { s: 1, m: 60, h: 3600, d: 86400, w: 604800 };
const IN_WORDS = {
  "half an": 0.5,
  "a half": 0.5,
  "forty-five": 45,
  "twenty-five": 25,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  another: 1,
  an: 1,
  a: 1,
};

const FIGURE = `(?:${NUMBER}|${NUMBER_WORD})`;
const UNIT = String.raw`(?:sec(?:ond)?|min(?:ute)?|h(?:ou)?r|day|week)s?\b`;
const TIME = new RegExp(
  String.raw`(^|[\s(~–—])(${Object.keys(IN_WORDS).join("|")}|${FIGURE})(?:${RANGE_JOINER}${FIGURE})?( and a half)?` +
    String.raw`(?:[- ]?(?:more |full |further |additional )?(${UNIT})| more(?=[.,;]| until))` +
    String.raw`( and a half)?(?:,? (?:and )?(\d+) min(?:ute)?s?\b)?(?: (?:to|or) ${FIGURE} ${UNIT})?`,
  "gi",
);

// How often, how long it keeps, or how long before something else.
const NO_TIMER_BEFORE =
  /\b(every|once|twice|up to|within|the (last|final)|(more|longer) than|(keeps?|stores?|lasts?)( well)?( in the \w+)?( for)?)( about)? ?$/i;
const NO_TIMER_AFTER =
  /^ (ahead|in advance|early|earlier|old|mark\b|before (you|the|it)\b|before \w+,)/i;

const ACTION =
  /\b(bake|beat|blanch|blend|boil|braise|broil|brown|chill|churn|cook|cool|drain|ferment|freeze|fry|grill|grind|heat|knead|leave|marinate|poach|process|refrigerate|rest|roast|saut[eé]|scramble|sear|settle|simmer|soak|soften|stand|steam|steep|stew|stir-fry|stir|swirl|toast|toss|warm|whisk|wilt)(?![a-zé])/gi;
const VERB_FOLLOWS = /(^|[,;:] |\b(and|then|or|to|let|let \w+|let the \w+) )(\w+ly )?$/i;
const IS_A_CUE = /\buntil\b((?!\bthen\b)[^,;])*$/i;

function actionIn(opening) {
  if (/\bafter( about)? $/i.test(opening)) return "Check";
  const verbs = [...opening.matchAll(ACTION)].filter(({ index }) => {
    const before = opening.slice(0, index);
    return VERB_FOLLOWS.test(before) && !IS_A_CUE.test(before);
  });
  const verb = verbs.pop()?.[0];
  return verb && verb[0].toUpperCase() + verb.slice(1).toLowerCase();
}

/** Each StepTime of the text, with its `start` and `end`. */
export function findTimes(text) {
  const times = [];
  let unit;
  for (const match of text.matchAll(TIME)) {
    const [words, lead, figure, halfBefore, ownUnit, halfAfter, minutes = 0] = match;
    const [start, end] = [match.index + lead.length, match.index + words.length];
    const before = text.slice(0, start);
    // "Cook for 10 minutes, then for 25 more."
    unit = ownUnit ?? unit;
    const isArticle = /^an?$/i.test(figure) && !/^(minute|hour)$/i.test(ownUnit);
    if (!unit || isArticle) continue;
    if (NO_TIMER_BEFORE.test(before) || NO_TIMER_AFTER.test(text.slice(end))) continue;

    const whole = IN_WORDS[figure.toLowerCase()] ?? numberValue(figure);
    const count = whole + (halfBefore || halfAfter ? 0.5 : 0);
    const seconds = Math.round(count * SECONDS_BY_INITIAL[unit[0].toLowerCase()] + minutes * 60);
    const opening = lastSentenceOf(before);
    // "Bake for an hour. After an hour, turn it" is one wait.
    const isRepeat = /^after (the )?$/i.test(opening) && times.at(-1)?.seconds === seconds;
    const action = actionIn(opening);
    if (seconds > 0 && !isRepeat) times.push({ start, end, seconds, ...(action && { action }) });
  }
  return times;
}
