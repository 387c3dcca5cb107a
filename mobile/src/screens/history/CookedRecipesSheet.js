import { useSelector } from "react-redux";
import { useClose } from "../../components/overlays/overlayContext";
import SearchSheet from "../../components/overlays/SearchSheet";
import RecipeLine from "../../components/recipe/RecipeLine";
import { cookedText, findCookedRecipes } from "../../domain/records/history";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectHistoryByRecipe } from "../../store/records/history";
import { selectToday } from "../../store/today";

/** Closes with the id of the recipe that was tapped. */
export default function CookedRecipesSheet() {
  const close = useClose();
  const today = useSelector(selectToday);
  const catalog = useSelector(selectCatalog);
  const mealsByRecipe = useSelector(selectHistoryByRecipe);
  return (
    <SearchSheet
      title="Filter by recipe"
      searchLabel="Search cooked recipes"
      find={(query) => findCookedRecipes(mealsByRecipe, catalog, query)}
      renderMatch={({ recipeId, summary, meals }) => (
        <RecipeLine
          key={recipeId}
          summary={summary}
          heading={titleOf(meals[0], catalog)}
          detail={cookedText(meals, today)}
          onPress={() => close(recipeId)}
        />
      )}
    />
  );
}
