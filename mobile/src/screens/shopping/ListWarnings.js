import { unique } from "@arrowroot/recipe-rules/collections";
import { shortListOf } from "@arrowroot/recipe-rules/wording";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../store/catalog/catalog";
import { correctionsRead, selectMealsInView } from "../../store/shopping/shopping";
import { SPACE } from "../../theme/metrics";
import MealWarnings from "./MealWarnings";

export default function ListWarnings() {
  const dispatch = useDispatch();
  const catalog = useSelector(selectCatalog);
  const meals = useSelector(selectMealsInView).filter(({ recipeId }) =>
    recipeSummaryIn(catalog, recipeId),
  );
  const corrected = unique(
    meals.filter(({ isCorrected }) => isCorrected).map((meal) => titleOf(meal, catalog).title),
  );

  return (
    <>
      {corrected.length > 0 && (
        <View style={styles.warnings}>
          <Notice message={`An update changed what to buy for ${shortListOf(corrected)}.`}>
            <TextButton label="Got it" tone="warning" onPress={() => dispatch(correctionsRead())} />
          </Notice>
        </View>
      )}
      <MealWarnings meals={meals} style={styles.warnings} />
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { marginTop: SPACE.sm },
});
