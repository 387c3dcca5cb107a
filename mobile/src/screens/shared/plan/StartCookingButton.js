import ChefHat from "@lucide/icons/icons/chef-hat";
import { useSelector } from "react-redux";
import Chip from "../../../components/controls/Chip";
import { selectDish } from "../../../store/cooking/cooking";
import { useStartCooking } from "../cooking/useStartCooking";

/** Green while it `isNext`. Once the meals are under way, the bar above the screen is. */
export default function StartCookingButton({ meals, hasIcon = true, isNext = true }) {
  const startCooking = useStartCooking();
  const isCooking = useSelector((state) =>
    meals.every(({ recipeId }) => selectDish(state, recipeId)),
  );
  return (
    <Chip
      isOn={isNext && !isCooking}
      tint="accent"
      label={isCooking ? "Keep cooking" : "Start cooking"}
      icon={hasIcon ? ChefHat : null}
      onPress={() => startCooking(meals)}
    />
  );
}
