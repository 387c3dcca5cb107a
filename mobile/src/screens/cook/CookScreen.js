import { useSelector } from "react-redux";
import { defaultChoice, offeredChoice } from "../../domain/queue";
import { selectRecipe } from "../../store/catalog";
import { selectDiet, selectUnits } from "../../store/settings";
import RemovedRecipe from "../recipe/RemovedRecipe";
import CookingSteps from "./CookingSteps";

export default function CookScreen({ route }) {
  const { id, units, ...picked } = route.params;
  const diet = useSelector(selectDiet);
  const defaultUnits = useSelector(selectUnits);
  const recipe = useSelector((state) => selectRecipe(state, id));
  if (!recipe) return <RemovedRecipe recipeId={id} />;

  const choice = offeredChoice(recipe, { ...defaultChoice(recipe, diet), ...picked });
  return <CookingSteps recipe={recipe} choice={choice} units={units ?? defaultUnits} />;
}
