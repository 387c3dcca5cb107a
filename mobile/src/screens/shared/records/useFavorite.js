import { useDispatch, useSelector } from "react-redux";
import { tapLightly } from "../../../services/haptics";
import { addFavorite, removeFavorite, selectFavoriteIds } from "../../../store/favorites";
import { useSaveWithToast } from "./useSaveWithToast";

export function useFavorite(recipeId) {
  const dispatch = useDispatch();
  const saveWithToast = useSaveWithToast();
  const isFavorite = useSelector((state) => selectFavoriteIds(state).has(recipeId));

  /** `confirm` says so in words, for where no star is in view. */
  function toggleFavorite({ confirm = false } = {}) {
    tapLightly();
    if (isFavorite) saveWithToast(removeFavorite(recipeId), "Removed from Favorites");
    else if (confirm) saveWithToast(addFavorite(recipeId), "Added to Favorites");
    else dispatch(addFavorite(recipeId));
  }

  return { isFavorite, toggleFavorite };
}
