import { useSelector } from "react-redux";
import { recipeIn, recipePageIn } from "../../domain/catalog/catalog";
import { recipeMessage } from "../../domain/catalog/recipeMessage";
import { selectCatalog } from "../../store/catalog/catalog";
import { offerText } from "../shared/externalActions";

/** Gives the function that offers the recipe to another app, as it now shows. */
export function useRecipeSharing(recipeId, choice, units) {
  const catalog = useSelector(selectCatalog);
  return () => {
    const pageUrl = recipePageIn(catalog, recipeId);
    const text = recipeMessage(recipeIn(catalog, recipeId), choice, units, pageUrl);
    return offerText({ name: `${recipeId}.txt`, text });
  };
}
