import { useSelector } from "react-redux";
import Sheet from "../../components/overlays/Sheet";
import IngredientList from "../../components/recipe/IngredientList";
import { markedLines } from "../../domain/household/markedLines";
import { countOf } from "../../domain/wording";
import { selectDiets } from "../../store/household";

export default function AllIngredientsSheet({ recipe, choice, units }) {
  const diets = useSelector(selectDiets);
  return (
    <Sheet title="All ingredients" subtitle={countOf(choice.servings, "serving")}>
      <IngredientList label="Ingredients" lines={markedLines(recipe, choice, units, diets)} />
    </Sheet>
  );
}
