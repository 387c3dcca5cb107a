import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { secondsText } from "@arrowroot/recipe-rules/durationText";
import { findTimes } from "@arrowroot/recipe-rules/stepTimes";
import { format } from "date-fns/format";
import { dayOf, daysApart, weekdayAndDateText } from "../calendar";
import { knowsShares } from "./stepRows";

/**
 * @typedef {object} Timer It holds its end, so it loses no time while the app is closed.
 * @property {string} id The same each time that one time of one step is started.
 * @property {string} recipeId
 * @property {number} step
 * @property {?string} action "Simmer"
 * @property {number} seconds As the step states it.
 * @property {string} [endsAt] Once it is started.
 */

const LONGEST_COUNTDOWN_SECONDS = 2 * 60 * 60;
const JUST_NOW_SECONDS = 5;

export const endOf = ({ endsAt }) => Date.parse(endsAt);

export const hasEnded = (timer, nowMs) => endOf(timer) <= nowMs;

/** A longer wait is told as a time of day, and does not keep the screen on. */
export const countsDown = ({ seconds }) => seconds <= LONGEST_COUNTDOWN_SECONDS;

export const soonestFirst = (timers) => sortedBy(timers, endOf);

/** The Timers that the dish's step offers. */
export function timersOnOffer({ recipe, recipeId, recipeSnapshot, step }) {
  const { timers, textUS } = recipe.steps[step - 1];
  const times = timers ?? (knowsShares(recipe) ? [] : findTimes(textUS));
  const offers = times.map(({ seconds, action = null }) => {
    const id = [recipeId, step, action, seconds].join(" ");
    return [id, { id, recipeId, recipeSnapshot, step, action, seconds }];
  });
  return [...new Map(offers).values()];
}

const endingAt = (timer, endMs) => ({ ...timer, endsAt: new Date(endMs).toISOString() });

export const started = (timer, nowMs) => endingAt(timer, nowMs + timer.seconds * 1000);

/** One that has already ended gets its minute from now. */
export const withMinuteMore = (timer, nowMs) =>
  endingAt(timer, Math.max(endOf(timer), nowMs) + 60_000);

/** "4:12", "1:04:12" */
export function countdownText(timer, nowMs) {
  const left = Math.max(0, Math.ceil((endOf(timer) - nowMs) / 1000));
  const parts = [Math.floor(left / 3600), Math.floor(left / 60) % 60, left % 60];
  return parts
    .slice(left < 3600 ? 1 : 0)
    .map((part, index) => String(part).padStart(index > 0 ? 2 : 1, "0"))
    .join(":");
}

/** "6:40 PM", "6:40 AM tomorrow", "6:40 PM on Sat, Jan 16" */
export function endTimeText(timer, today) {
  const end = new Date(endOf(timer));
  const days = daysApart(today, dayOf(end));
  const day = ["", " tomorrow"][days] ?? ` on ${weekdayAndDateText(dayOf(end))}`;
  return format(end, "h:mm a") + day;
}

export function endedText(timer, nowMs) {
  const seconds = Math.floor((nowMs - endOf(timer)) / 1000);
  if (seconds < JUST_NOW_SECONDS) return "Ended just now";
  return `Ended ${secondsText(seconds < 60 ? seconds : seconds - (seconds % 60))} ago`;
}

export const timerName = ({ recipeSnapshot, step }) => `${recipeSnapshot.title}, step ${step}`;

/** "Simmer 15 min" */
export const timerPurpose = ({ action, seconds }) =>
  [action, secondsText(seconds)].filter(Boolean).join(" ");
