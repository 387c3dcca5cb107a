// A day is a local calendar day, "YYYY-MM-DD". It is never read off a time in UTC.
import { NAMED_SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { parseISO } from "date-fns/parseISO";

export const WEEKDAYS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

export const dayOf = (date) => formatISO(date, { representation: "date" });

export const dateOf = (day) => parseISO(day);

export function isDay(text) {
  const match = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return match !== null && isExists(Number(match[1]), match[2] - 1, Number(match[3]));
}

/** Only the ISO form, which every JavaScript engine reads alike. */
export const isMoment = (value) =>
  typeof value === "string" &&
  /^\d{4}-\d\d-\d\d[T ]/.test(value) &&
  !Number.isNaN(Date.parse(value));

/** Counted between two midnights of UTC, where no clock change makes a day longer or shorter. */
export const daysApart = (earlier, later) =>
  (Date.parse(later) - Date.parse(earlier)) / millisecondsInDay;

export const daysAfter = (day, count) => dayOf(addDays(dateOf(day), count));

export const weekdayOf = (day) => WEEKDAYS[dateOf(day).getDay()];

export const isWeekend = (day) => ["Saturday", "Sunday"].includes(weekdayOf(day));

/** Seven days, from `day` or from some weeks after it. */
export const weekFrom = (day, weeksLater = 0) =>
  WEEKDAYS.map((_, index) => daysAfter(day, 7 * weeksLater + index));

export function seasonOn(day, hemisphere) {
  const monthsSinceSpring = dateOf(day).getMonth() + (hemisphere === "south" ? 4 : 10);
  return NAMED_SEASONS[Math.floor(monthsSinceSpring / 3) % NAMED_SEASONS.length];
}

export const monthAndDayText = (day) => format(dateOf(day), "MMM d");

export const monthText = (day) => format(dateOf(day), "MMMM yyyy");

export const weekdayAndDateText = (day) => format(dateOf(day), "EEE, MMM d");

export const fullDateText = (day) => format(dateOf(day), "EEEE, MMMM d, yyyy");

/** "Jan 3", with the year when it is not that of `today`. */
export const shortDateText = (day, today) =>
  format(dateOf(day), day.slice(0, 4) === today.slice(0, 4) ? "MMM d" : "MMM d, yyyy");

export const momentText = (isoMoment) => format(new Date(isoMoment), "MMM d, yyyy, h:mm a");
