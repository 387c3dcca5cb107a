import { durationText } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import { dayPhrase } from "../../../domain/plan/dayText";
import { isMain } from "../../../domain/plan/dishTraits";
import { mealToMove } from "../../../domain/plan/entries";
import { choiceFacts } from "../../../domain/plan/planText";
import { selectQueue } from "../../../store/plan/queue";
import { selectToday } from "../../../store/today";
import DishLine from "../DishLine";

export default function OfferLine({ offer: { summary, choice, reason, cooking }, day, onPlan }) {
  const today = useSelector(selectToday);
  const plannedDay = useSelector((state) => mealToMove(selectQueue(state), summary.id)?.day);
  if (cooking) {
    return (
      <DishLine
        type="leftovers"
        summary={summary}
        fat={cooking.fat}
        facts={[
          `${cooking.cookedOn ? "Cooked" : "Planned for"} ${dayPhrase(cooking.day, today)}`,
          ...choiceFacts(summary, cooking),
        ]}
        onPress={() => onPlan({ cooking })}
      />
    );
  }

  // A frittata that is picked here is not to be taken for a breakfast.
  const dish = { summary, choice, day, mealtime: isMain(summary) ? "dinner" : null };
  const move =
    plannedDay && plannedDay !== day && `Moves here from ${dayPhrase(plannedDay, today)}`;
  return (
    <DishLine
      summary={summary}
      fat={choice.fat}
      facts={[durationText(summary.totalMin), ...choiceFacts(summary, choice)]}
      remark={move || reason}
      onPress={() => onPlan({ dish })}
    />
  );
}
