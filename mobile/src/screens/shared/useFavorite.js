import { useDispatch, useSelector } from "react-redux";
import { tapLightly } from "../../services/haptics";
import { addFavorite, removeFavorite, selectFavoriteIds } from "../../store/favorites";
import { useChanges } from "./useChanges";

export function useFavorite(recipeId) {
  const dispatch = useDispatch();
  const changes = useChanges();
  const isFavorite = useSelector((state) => selectFavoriteIds(state).has(recipeId));

  /** `confirm` says so in words, for where no star is in view. */
  function toggleFavorite({ confirm = false } = {}) {
    tapLightly();
    if (isFavorite) changes.remove(removeFavorite(recipeId), "Removed from Favorites");
    else if (confirm) changes.save(addFavorite(recipeId), "Added to Favorites");
    else dispatch(addFavorite(recipeId));
  }

  return { isFavorite, toggleFavorite };
}
