import { countOf } from "@arrowroot/recipe-rules/wording";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import SwipeRow from "../../../components/controls/SwipeRow";
import View from "../../../components/primitives/View";
import { mealFacts } from "../../../domain/plan/planText";
import { titleOf } from "../../../domain/records/recipeSnapshot";
import { selectCatalog, selectRecipeSummary } from "../../../store/catalog/catalog";
import { selectMealChoice } from "../../../store/household/choices";
import RecipeWarnings from "../../shared/household/RecipeWarnings";
import { useGoTo } from "../../shared/routing/useGoTo";
import DishPicture from "../DishPicture";
import FactLine from "./FactLine";
import ListStatus from "./ListStatus";
import RowLayout from "./RowLayout";
import { useEntryActions } from "./useEntryActions";

export default function PlannedMealRow({ meal, count, date }) {
  const goTo = useGoTo();
  const summary = useSelector((state) => selectRecipeSummary(state, meal.recipeId));
  const choice = useSelector((state) => selectMealChoice(state, meal), shallowEqual);
  const { swipeActions, showActions } = useEntryActions(meal);
  const { title, was } = titleOf(meal, useSelector(selectCatalog));
  const facts = summary
    ? mealFacts(meal, summary, choice, count)
    : [was ?? countOf(meal.servings, "serving")];

  return (
    <View testID="queue-row" role="group" aria-label={title}>
      <SwipeRow actions={swipeActions}>
        <RowLayout
          date={date}
          picture={<DishPicture summary={summary} />}
          title={title}
          name={title}
          isDish={!was}
          onPress={() => goTo.recipe(meal.recipeId)}
          onActions={showActions}
        >
          <FactLine facts={facts}>{summary && <ListStatus meal={meal} />}</FactLine>
        </RowLayout>
      </SwipeRow>
      {summary && <RecipeWarnings withSize summary={summary} style={styles.warnings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { paddingHorizontal: 10, paddingBottom: 10 },
});
