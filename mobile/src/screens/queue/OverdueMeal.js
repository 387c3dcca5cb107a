import Check from "@lucide/icons/icons/check";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Wrap from "../../components/layout/Wrap";
import View from "../../components/primitives/View";
import { dayPhrase } from "../../domain/plan/dayText";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog, selectRecipeSummary } from "../../store/catalog/catalog";
import { selectListStatus } from "../../store/shopping/shopping";
import { selectToday } from "../../store/today";
import { SPACE } from "../../theme/metrics";
import { useQueueing } from "../shared/plan/useQueueing";
import { useGoTo } from "../shared/routing/useGoTo";
import DishLine, { WORDS_INSET } from "./DishLine";

export default function OverdueMeal({ meal, onCooked }) {
  const goTo = useGoTo();
  const { isCramped } = useBreakpoints();
  const { move, pickDay } = useQueueing();
  const today = useSelector(selectToday);
  const summary = useSelector((state) => selectRecipeSummary(state, meal.recipeId));
  const isBought = useSelector((state) => selectListStatus(state, meal).stage === "bought");
  const heading = titleOf(meal, useSelector(selectCatalog));

  return (
    <View role="group" aria-label={heading.title}>
      <DishLine
        summary={summary}
        heading={heading}
        facts={[`Planned for ${dayPhrase(meal.day, today)}`, isBought && "bought"]}
        onPress={() => goTo.recipe(meal.recipeId)}
      />
      <Wrap style={[styles.answers, !isCramped && styles.underWords]}>
        <Chip label="Cooked" icon={Check} onPress={onCooked} />
        <Chip label="Move" onPress={() => pickDay(meal)} />
        <Chip label="To try" onPress={() => move(meal, null)} />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: -SPACE.xs, paddingLeft: 10, paddingBottom: SPACE.sm },
  underWords: { paddingLeft: WORDS_INSET },
});
