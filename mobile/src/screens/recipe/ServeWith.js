import { fatName } from "@arrowroot/recipe-rules/dish/swaps";
import { countOf, durationText } from "@arrowroot/recipe-rules/wording";
import CalendarCheck from "@lucide/icons/icons/calendar-check";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import View from "../../components/primitives/View";
import RecipeLine from "../../components/recipe/RecipeLine";
import Text from "../../components/Text";
import { dayPhrase } from "../../domain/plan/dayText";
import {
  selectFittingLinked,
  selectLinked,
  selectNextMeal,
} from "../../store/catalog/linkedRecipes";
import { selectChoice } from "../../store/household/choices";
import { selectQueuedMeals } from "../../store/plan/queue";
import { selectToday } from "../../store/today";
import { SPACE } from "../../theme/metrics";
import { useQueueing } from "../shared/plan/useQueueing";
import { useGoTo } from "../shared/routing/useGoTo";
import { useSidePlanning } from "./useSidePlanning";

function Side({ summary, day, onPlan }) {
  const goTo = useGoTo();
  const { remove } = useQueueing();
  const today = useSelector(selectToday);
  const fat = useSelector((state) => selectChoice(state, summary).fat);
  const meals = useSelector((state) => selectQueuedMeals(state, summary.id));
  const withMain = meals.filter((meal) => meal.day === day);
  const isPlanned = withMain.length > 0;
  const facts = [durationText(summary.totalMin), fat && `with ${fatName(summary, fat)}`];
  return (
    <RecipeLine
      summary={summary}
      eyebrow={isPlanned && dayPhrase(day, today)}
      detail={facts.filter(Boolean).join(" · ")}
      onPress={() => goTo.linkedRecipe(summary.id)}
    >
      <View style={styles.plan}>
        <RoundButton
          role="checkbox"
          repeatable={false}
          checked={isPlanned}
          label={`Plan ${summary.title} on the same day`}
          look={isPlanned ? "main" : "tint"}
          icon={isPlanned ? CalendarCheck : CalendarPlus}
          onPress={() => (isPlanned ? remove(withMain) : onPlan(summary))}
        />
      </View>
    </RecipeLine>
  );
}

export default function ServeWith({ recipe, choice }) {
  const planSide = useSidePlanning(recipe, choice);
  const day = useSelector((state) => selectNextMeal(state, recipe.id)?.day);
  const count = useSelector((state) => selectLinked(state, recipe.serveWith).length);
  const sides = useSelector((state) => selectFittingLinked(state, recipe.serveWith), shallowEqual);
  if (count === 0) return null;

  return (
    <View role="group" aria-label="Serve with" style={styles.section}>
      <Text type="section" heading={2}>
        Serve with
      </Text>
      {sides.length > 0 && (
        <Card>
          {sides.map((side) => (
            <Side key={side.id} summary={side} day={day} onPlan={planSide} />
          ))}
        </Card>
      )}
      {count > sides.length && (
        <Text type="small" tone="quiet">
          {`${countOf(count - sides.length, "suggestion doesn't", "suggestions don't")} fit your household.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  plan: { marginRight: SPACE.sm },
});
