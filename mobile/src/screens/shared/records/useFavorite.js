import { useDispatch, useSelector } from "react-redux";
import { tapLightly } from "../../../services/haptics";
import { addFavorite, removeFavorite, selectFavoriteIds } from "../../../store/records/favorites";
import { useSaveWithToast } from "./useSaveWithToast";

/** One toggle for all the stars of a list. `confirm` says so in words, where no star is in view. */
export function useFavoriteToggle() {
  const dispatch = useDispatch();
  const saveWithToast = useSaveWithToast();

  return (recipeId, isFavorite, { confirm = false } = {}) => {
    tapLightly();
    if (isFavorite) saveWithToast(removeFavorite(recipeId), "Removed from Favorites");
    else if (confirm) saveWithToast(addFavorite(recipeId), "Added to Favorites");
    else dispatch(addFavorite(recipeId));
  };
}

export function useFavorite(recipeId) {
  const toggle = useFavoriteToggle();
  const isFavorite = useSelector((state) => selectFavoriteIds(state).has(recipeId));
  return { isFavorite, toggleFavorite: (options) => toggle(recipeId, isFavorite, options) };
}
