import { useSelector } from "react-redux";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import RecipePage from "./RecipePage";
import RemovedRecipe from "./RemovedRecipe";

export default function RecipeScreen({ route }) {
  const { id } = route.params;
  const summary = useSelector((state) => selectRecipeSummary(state, id));
  return summary ? <RecipePage key={id} summary={summary} /> : <RemovedRecipe recipeId={id} />;
}
