import ChevronRight from "@lucide/icons/icons/chevron-right";
import History from "@lucide/icons/icons/rotate-ccw-clock";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { cookedText } from "../../domain/records/history";
import { selectMealsOf } from "../../store/records/history";
import { selectToday } from "../../store/today";
import { useGoTo } from "../shared/routing/useGoTo";

export default function CookedLink({ recipeId, centered }) {
  const goTo = useGoTo();
  const today = useSelector(selectToday);
  const meals = useSelector((state) => selectMealsOf(state, recipeId));
  if (meals.length === 0) return null;
  return (
    <TextButton
      type="smallBold"
      label={cookedText(meals, today)}
      icon={History}
      endIcon={ChevronRight}
      onPress={() => goTo.tab("History", { recipe: recipeId })}
      style={centered ? styles.centered : styles.link}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: "center" },
  link: { alignSelf: "flex-start", marginVertical: -10 },
});
