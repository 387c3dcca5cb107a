import Sheet from "../../components/overlays/Sheet";
import IngredientList from "../../components/recipe/IngredientList";
import { ingredientLines } from "../../domain/catalog/recipeView";
import { countOf } from "../../domain/wording";

export default function AllIngredientsSheet({ recipe, choice, units }) {
  return (
    <Sheet title="All ingredients" subtitle={countOf(choice.servings, "serving")}>
      <IngredientList label="Ingredients" lines={ingredientLines(recipe, choice, units)} />
    </Sheet>
  );
}
