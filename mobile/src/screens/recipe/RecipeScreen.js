import { useSelector } from "react-redux";
import { selectRecipe } from "../../store/catalog";
import RecipePage from "./RecipePage";
import RemovedRecipe from "./RemovedRecipe";

export default function RecipeScreen({ route }) {
  const { id } = route.params;
  const recipe = useSelector((state) => selectRecipe(state, id));
  return recipe ? <RecipePage key={id} recipe={recipe} /> : <RemovedRecipe recipeId={id} />;
}
