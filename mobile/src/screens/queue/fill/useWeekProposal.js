import { useState } from "react";
import { useSelector } from "react-redux";
import { showToast } from "../../../components/overlays/showToast";
import { proposeWeek, replaceProposal } from "../../../domain/plan/weekProposal";
import { selectPlanner } from "../../../store/plan/planSelectors";

/**
 * A proposal for `allDays`, and the ways to change it. Only the cook's decisions are state, so an
 * update that removes a dish, or makes it unfit, replaces it at once.
 */
export function useWeekProposal(allDays, servings) {
  const household = useSelector(selectPlanner);
  const planner = { ...household, servings };
  const [request, setRequest] = useState(() => {
    const start = { days: allDays, shopDay: allDays[0], passedOver: [] };
    return { ...start, kept: proposeWeek(planner, start) };
  });
  const week = proposeWeek(planner, request);

  function replace(proposal) {
    const passedOver = [...request.passedOver, proposal.summary.id];
    const next = replaceProposal(planner, week, proposal, { ...request, passedOver });
    if (!next) showToast("Nothing else fits that day");
    // Once every dish has been passed over, they come round again.
    setRequest({ ...request, kept: next ?? week, passedOver: next ? passedOver : [] });
  }

  /** A main takes its whole day with it. */
  const skip = (proposal) =>
    setRequest({
      ...request,
      days: request.days.filter((day) => day !== proposal.day || proposal.role === "side"),
      kept: week.filter((each) => each !== proposal),
    });

  const dinners = week.filter(({ role }) => role === "main").length;
  const daysLeft = request.days.filter((day) => day >= planner.today).length;
  return { week, dinners, hasRunOut: dinners < daysLeft, replace, skip };
}
