import { shallowEqual, useSelector } from "react-redux";
import { selectRecipe } from "../../store/catalog";
import { selectChoice } from "../../store/choices";
import { selectUnits } from "../../store/settings";
import RemovedRecipe from "../recipe/RemovedRecipe";
import { pickedIn } from "../shared/routing/choiceParams";
import { UNIT_OPTIONS } from "../shared/unitOptions";
import CookingSteps from "./CookingSteps";

export default function CookScreen({ route }) {
  const { id, units } = route.params;
  const defaultUnits = useSelector(selectUnits);
  const recipe = useSelector((state) => selectRecipe(state, id));
  const choice = useSelector(
    (state) => recipe && selectChoice(state, recipe, pickedIn(route.params)),
    shallowEqual,
  );
  if (!recipe) return <RemovedRecipe recipeId={id} />;

  const knowsUnits = UNIT_OPTIONS.some(([value]) => value === units);
  return <CookingSteps recipe={recipe} choice={choice} units={knowsUnits ? units : defaultUnits} />;
}
