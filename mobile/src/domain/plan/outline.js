// The Queue screen's one list: today, the days gone by, later days, then To try.
import { groupBy, moved, sortedBy } from "@arrowroot/recipe-rules/collections";
import { daysAfter } from "../calendar";
import { recipeSummaryIn } from "../catalog/catalog";
import { isMeal, isPast, isToTry, isUpcoming } from "./entries";
import { daysOfHeadStart } from "./mealtimes";

/**
 * @typedef {object} OutlineRow
 * @property {string} key
 * @property {"heading" | "entry" | "reminder" | "overdue"} kind A reminder is to start a later
 * day's meal. The one overdue row holds all the meals whose days have passed.
 * @property {?string} day Null under To try.
 * @property {PlanEntry} [entry]
 * @property {number} [count] The rows under a heading, or the like meals that one row stands for.
 * @property {boolean} [isToday]
 * @property {boolean} [startsDay]
 * @property {boolean} [isFirst] With `isLast`, its place in its card.
 */

function entryRows(queue, today) {
  const current = queue.filter((entry) => !isPast(entry, today));
  const placeOf = (entry) => (isMeal(entry) ? `${entry.recipeId}/${entry.day}` : entry.id);
  return [...groupBy(current, placeOf).values()].map(([entry, ...twins]) => ({
    key: entry.id,
    kind: "entry",
    day: entry.day,
    entry,
    count: 1 + twins.length,
  }));
}

/** A row for each meal that must be started on an earlier day, from today on. */
const remindersIn = (queue, today, catalog) =>
  queue
    .filter((entry) => isMeal(entry) && isUpcoming(entry, today))
    .flatMap((entry) => {
      const summary = recipeSummaryIn(catalog, entry.recipeId);
      const headStart = summary ? daysOfHeadStart(entry, summary) : 0;
      if (headStart === 0) return [];
      const day = daysAfter(entry.day, -headStart);
      return day < today ? [] : { key: `start ${entry.id}`, kind: "reminder", day, entry };
    });

function cardOf(rows, { hasHeading, isToday = false }) {
  if (rows.length === 0) return [];
  const { day } = rows[0];
  return [
    ...(hasHeading ? [{ key: `heading ${day}`, kind: "heading", day, count: rows.length }] : []),
    ...rows.map((row, index) => ({
      ...row,
      startsDay: row.day !== rows[index - 1]?.day,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ].map((row) => ({ ...row, isToday }));
}

export function outlineOf(queue, today, catalog) {
  const rows = [...entryRows(queue, today), ...remindersIn(queue, today, catalog)];
  const ofToday = rows.filter(({ day }) => day === today);
  const hasOverdue = queue.some((entry) => isMeal(entry) && isPast(entry, today));
  const later = rows.filter((row) => !isToTry(row) && row.day > today);
  return [
    ...cardOf(ofToday, { hasHeading: true, isToday: true }),
    ...(hasOverdue ? [{ key: "overdue", kind: "overdue", day: today }] : []),
    ...cardOf(
      sortedBy(later, ({ day }) => day),
      { hasHeading: false },
    ),
    ...cardOf(rows.filter(isToTry), { hasHeading: true }),
  ];
}

/** The move that dragging row `from` to place `to` makes: it joins the day of the row it displaces. */
export function moveByDrag(rows, from, to) {
  const leavesToTry = to < from && rows[to].kind === "heading" && to > 0;
  const { day } = rows[leavesToTry ? to - 1 : to];
  const next = moved(rows, from, to)
    .slice(to + 1)
    .find((row) => row.kind === "entry" && row.day === day);
  return { id: rows[from].entry.id, day, beforeId: next?.entry.id };
}

/** The move that takes an entry one place up (-1) or down (1) within its day, or null at the end. */
export function moveByStep(rows, entryId, step) {
  const from = rows.findIndex(({ key }) => key === entryId);
  const neighbor = from >= 0 && rows[from + step];
  const canMove = neighbor?.kind === "entry" && neighbor.day === rows[from].day;
  return canMove ? moveByDrag(rows, from, from + step) : null;
}
