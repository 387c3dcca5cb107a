import { daysApart, monthAndDayText, weekdayAndDateText, weekdayOf } from "../calendar";

const NEAR_DAYS = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

export const dayNumber = (day) => Number(day.slice(8));

export const shortWeekday = (day) => weekdayOf(day).slice(0, 3);

/** "Tuesday, Jan 12" */
export const dayTitle = (day) => `${weekdayOf(day)}, ${monthAndDayText(day)}`;

/** For a sentence: "tomorrow", "Tuesday" within the coming week, and otherwise "Tue, Jan 19". */
export function dayPhrase(day, today) {
  const ahead = daysApart(today, day);
  return NEAR_DAYS[ahead] ?? (ahead > 0 && ahead < 7 ? weekdayOf(day) : weekdayAndDateText(day));
}

/** "Jan 11–17", or "Jan 28–Feb 3". */
export function rangeText(days) {
  const [first, last] = [days[0], days.at(-1)];
  const isOneMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${monthAndDayText(first)}–${isOneMonth ? dayNumber(last) : monthAndDayText(last)}`;
}
