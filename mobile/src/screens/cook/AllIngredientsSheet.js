import { countOf } from "@arrowroot/recipe-rules/wording";
import { useDispatch, useSelector } from "react-redux";
import Segments from "../../components/controls/Segments";
import Sheet from "../../components/overlays/Sheet";
import IngredientList from "../../components/recipe/IngredientList";
import { recipeOf } from "../../domain/cooking/dishes";
import { markedLines } from "../../domain/household/markedLines";
import { adjustDish, selectDish } from "../../store/cooking/cooking";
import { selectDiets } from "../../store/household/household";
import FatChoice from "../shared/plan/FatChoice";
import ServingSegments from "../shared/plan/ServingSegments";
import { UNIT_OPTIONS } from "../shared/unitOptions";

export default function AllIngredientsSheet({ dish: opened }) {
  const dispatch = useDispatch();
  const diets = useSelector(selectDiets);
  const dish = useSelector((state) => selectDish(state, opened.recipeId)) ?? opened;
  const recipe = recipeOf(dish);
  const adjust = (field) => (value) => dispatch(adjustDish(dish.recipeId, { [field]: value }));

  return (
    <Sheet
      title="All ingredients"
      subtitle={`${recipe.title} · ${countOf(dish.servings, "serving")}`}
    >
      <ServingSegments
        sizes={recipe.servingOptions}
        value={dish.servings}
        onChange={adjust("servings")}
      />
      <Segments
        label="Units"
        options={UNIT_OPTIONS}
        value={dish.units}
        onChange={adjust("units")}
      />
      <FatChoice summary={recipe} value={dish.fat} onChange={adjust("fat")} />
      <IngredientList label="Ingredients" lines={markedLines(recipe, dish, dish.units, diets)} />
    </Sheet>
  );
}
