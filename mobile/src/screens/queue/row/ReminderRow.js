import { durationText } from "@arrowroot/recipe-rules/wording";
import AlarmClock from "@lucide/icons/icons/alarm-clock";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Icon from "../../../components/Icon";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { dayPhrase } from "../../../domain/plan/dayText";
import { selectRecipeSummary } from "../../../store/catalog/catalog";
import { selectToday } from "../../../store/today";
import { useGoTo } from "../../shared/routing/useGoTo";
import { PICTURE_SIZE } from "../DishPicture";
import RowLayout from "./RowLayout";

/** On the day that a later day's meal has to be started. */
export default function ReminderRow({ meal, date }) {
  const goTo = useGoTo();
  const today = useSelector(selectToday);
  const summary = useSelector((state) => selectRecipeSummary(state, meal.recipeId));
  // The grid drops a row a moment after an update has removed its recipe.
  if (!summary) return null;
  const title = `Start ${summary.title}`;
  return (
    <RowLayout
      date={date}
      picture={
        <View style={styles.icon}>
          <Icon icon={AlarmClock} tone="warning" />
        </View>
      }
      title={title}
      name={title}
      onPress={() => goTo.recipe(meal.recipeId)}
    >
      <Text type="small" tone="quiet">
        For {dayPhrase(meal.day, today)} · takes {durationText(summary.totalMin)}
      </Text>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", width: PICTURE_SIZE },
});
