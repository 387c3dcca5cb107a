import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import { usePresent } from "../../components/overlays/overlayContext";
import { isUpcoming } from "../../domain/plan/entries";
import { selectAvailableMeals } from "../../store/plan/planSelectors";
import { selectToday } from "../../store/today";
import { TOUCH_TARGET } from "../../theme/metrics";
import { useAddToList } from "../shared/shopping/useAddToList";
import AddAllSheet from "./AddAllSheet";
import { selectIsShoppingNext } from "./nextStep";

export default function AddAllButton() {
  const present = usePresent();
  const { listMeals } = useAddToList();
  const { isShort } = useBreakpoints();
  const today = useSelector(selectToday);
  const meals = useSelector(selectAvailableMeals);
  const planned = meals.filter((meal) => isUpcoming(meal, today));
  const isMixed = planned.length > 0 && planned.length < meals.length;
  const isNext = useSelector(selectIsShoppingNext);
  if (meals.length === 0) return null;

  async function addAll() {
    const wanted = isMixed ? await present(AddAllSheet, { meals, planned }) : meals;
    if (wanted) listMeals(wanted);
  }

  return (
    <Button
      label="Add all to shopping list"
      icon={ShoppingBasket}
      look={isNext ? "main" : "soft"}
      onPress={addAll}
      style={isShort && styles.low}
    />
  );
}

const styles = StyleSheet.create({
  low: { minHeight: TOUCH_TARGET },
});
