import { useSelector } from "react-redux";
import { startsSwapped } from "../../domain/household/diet";
import { offeredChoice } from "../../domain/plan/queue";
import { selectRecipe } from "../../store/catalog";
import { selectDiet, selectUnits } from "../../store/settings";
import RemovedRecipe from "../recipe/RemovedRecipe";
import { UNIT_OPTIONS } from "../shared/unitOptions";
import CookingSteps from "./CookingSteps";

export default function CookScreen({ route }) {
  const { id, units, servings, swapped } = route.params;
  const diet = useSelector(selectDiet);
  const defaultUnits = useSelector(selectUnits);
  const recipe = useSelector((state) => selectRecipe(state, id));
  if (!recipe) return <RemovedRecipe recipeId={id} />;

  // These come from the address, so any of them may be missing or nonsense.
  const choice = offeredChoice(recipe, {
    servings,
    swapped: swapped ?? startsSwapped(recipe, diet),
  });
  const knowsUnits = UNIT_OPTIONS.some(([value]) => value === units);
  return <CookingSteps recipe={recipe} choice={choice} units={knowsUnits ? units : defaultUnits} />;
}
