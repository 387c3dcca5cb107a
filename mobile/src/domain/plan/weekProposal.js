// Fill my week. A proposal is `{day, role, summary, choice, reason}`, its role "main" or "side".
import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { daysApart, isWeekend } from "../calendar";
import { recipeSummaryIn } from "../catalog/catalog";
import { candidatesOf, proposedChoice, timeCheckFor } from "./candidates";
import { freshDaysOf, needsSide } from "./dishTraits";
import { isSide } from "./mealtimes";
import { plannedDishes, reasonFor, suggest } from "./suggestions";

/** Those of the `kept` proposals that today's catalog and household still allow. */
const stillAllowed = (kept, planner) =>
  kept
    .map((each) => ({ ...each, summary: recipeSummaryIn(planner.catalog, each.summary.id) }))
    .filter(
      ({ day, role, summary }) =>
        candidatesOf(planner)[role].includes(summary) && timeCheckFor(day, planner)(summary),
    );

/** A delicate main that fell late in the week changes days with an early one that keeps. */
function bringDelicateForward(mains, shopDay, planner) {
  const suits = (summary, day) =>
    daysApart(shopDay, day) <= freshDaysOf(summary) && timeCheckFor(day, planner)(summary);
  for (const late of mains.filter(({ summary, day }) => !suits(summary, day))) {
    const partners = mains.filter(
      (early) => suits(late.summary, early.day) && suits(early.summary, late.day),
    );
    const [early] = sortedBy(partners, ({ summary }) => summary.totalMin);
    if (early) [early.day, late.day] = [late.day, early.day];
  }
}

/**
 * A dinner for each of `days`, or fewer if the mains run out. The shop is taken to be on `shopDay`.
 * The `kept` proposals stay as long as they are allowed, and the ids in `passedOver` are left out.
 */
export function proposeWeek(planner, { days, shopDay = days[0], kept = [], passedOver = [] }) {
  const planned = plannedDishes(planner);
  const allowed = stillAllowed(kept, planner).filter(({ day }) => days.includes(day));
  const has = (proposals, role, day) =>
    proposals.some((each) => each.role === role && each.day === day);
  const week = allowed.filter(({ day }) => has(allowed, "main", day));

  function fill(role, day) {
    const dishes = [...planned, ...week];
    const [summary] = suggest(planner, { role, day, shopDay, dishes, passedOver });
    const added = summary ? [{ day, role, summary }] : [];
    week.push(...added);
    return added;
  }

  // Weeknights choose first, since fewer dishes are quick enough for them.
  const openDays = days.filter((day) => !has(week, "main", day));
  const mains = sortedBy(openDays, isWeekend).flatMap((day) => fill("main", day));
  bringDelicateForward(mains, shopDay, planner);
  for (const { day, summary } of mains) {
    const hasSide = planned.some((dish) => dish.day === day && isSide(dish.summary));
    if (!hasSide && needsSide(summary, planner.catalog)) fill("side", day);
  }

  return sortedBy(week, ({ day, role }) => `${day} ${role}`).map((proposal, index, all) => {
    const slot = { day: proposal.day, dishes: [...planned, ...all.slice(0, index)] };
    return {
      ...proposal,
      choice: proposedChoice(proposal.summary, planner),
      reason: reasonFor(proposal.summary, planner, slot),
    };
  });
}

/** The week with another dish in the place of `proposal`, or null if there is no other. */
export function replaceProposal(planner, week, proposal, { passedOver, ...request }) {
  const { day, role } = proposal;
  const others = week.filter((each) => each !== proposal);
  const dishes = [...plannedDishes(planner), ...others];
  const [summary] = suggest(planner, { role, day, shopDay: request.shopDay, dishes, passedOver });
  if (!summary) return null;
  // A day left without its main is filled anew, with a side if the new main needs one.
  const kept = role === "side" ? [...others, { day, role, summary }] : others;
  return proposeWeek(planner, { ...request, kept, passedOver });
}
