// A week's proposal is a list of `{weekday, summary, reason}`, made beside the `planned` summaries.
import { dinnersAmong, planBeside, reasonFor, suggestMains } from "./suggestions";

const summariesOf = (proposals) => proposals.map(({ summary }) => summary);

/** A dinner that leaves the week may have been another one's reason. */
const withFreshReasons = (household, planned, proposals) =>
  proposals.map((proposal, index) => {
    const plan = planBeside(
      [...planned, ...summariesOf(proposals.slice(0, index))],
      proposal.weekday,
    );
    return { ...proposal, reason: reasonFor(proposal.summary, household, plan) };
  });

/**
 * A dinner for each of `weekdays`, or fewer if the mains run out. Those that are `waiting` in the
 * queue without a day come first.
 */
export function proposeWeek(household, { planned, waiting = [], weekdays }) {
  const proposals = dinnersAmong(waiting, household)
    .slice(0, weekdays.length)
    .map((summary, index) => ({ weekday: weekdays[index], summary }));
  for (const weekday of weekdays.slice(proposals.length)) {
    const beside = [...planned, ...summariesOf(proposals)];
    proposals.push(...suggestMains(household, { planned: beside, weekday, count: 1 }));
  }
  return withFreshReasons(household, planned, proposals);
}

const otherDays = (proposals, weekday) => proposals.filter((each) => each.weekday !== weekday);

export const skipProposal = (household, { planned, proposals, weekday }) =>
  withFreshReasons(household, planned, otherDays(proposals, weekday));

/** The proposals with another dinner on `weekday`, or null if there is no other. */
export function replaceProposal(household, { planned, proposals, weekday, passedOver }) {
  const beside = [...planned, ...summariesOf(otherDays(proposals, weekday))];
  const [next] = suggestMains(household, { planned: beside, weekday, passedOver, count: 1 });
  if (!next) return null;
  const week = proposals.map((proposal) => (proposal.weekday === weekday ? next : proposal));
  return withFreshReasons(household, planned, week);
}
