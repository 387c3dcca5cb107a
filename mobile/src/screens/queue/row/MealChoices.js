import { shallowEqual, useSelector } from "react-redux";
import { selectChoice } from "../../../store/household/choices";
import FatChoice from "../../shared/plan/FatChoice";
import ServingSegments from "../../shared/plan/ServingSegments";
import { useQueueing } from "../../shared/plan/useQueueing";

/** A queued recipe's size and fat. */
export default function MealChoices({ summary }) {
  const { addToQueue } = useQueueing();
  const choice = useSelector((state) => selectChoice(state, summary), shallowEqual);
  return (
    <>
      <ServingSegments
        sizes={summary.servingOptions}
        value={choice.servings}
        onChange={(servings) => addToQueue(summary, { servings })}
      />
      <FatChoice
        summary={summary}
        value={choice.fat}
        onChange={(fat) => addToQueue(summary, { fat })}
      />
    </>
  );
}
