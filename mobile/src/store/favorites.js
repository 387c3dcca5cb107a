import { createSelector } from "@reduxjs/toolkit";
import { selectSeen } from "./recipeChanges";
import { createRecordList, ofRecipe } from "./recordList";
import { commit, removeRecords } from "./saving";

export const favoritesSlice = createRecordList("favorites", {
  starred: (favorites, favorite) =>
    favorites.some(ofRecipe(favorite.recipeId)) ? favorites : [...favorites, favorite],
});

export const selectFavorites = (state) => state.favorites;

export const selectFavoriteIds = createSelector(
  [selectFavorites],
  (favorites) => new Set(favorites.map(({ recipeId }) => recipeId)),
);

export const addFavorite =
  (recipeId) =>
  (dispatch, getState, { now }) => {
    const seen = selectSeen(getState(), recipeId);
    const favorite = { recipeId, seen, createdAt: now().toISOString() };
    return dispatch(commit(favoritesSlice.actions.starred(favorite)));
  };

export const removeFavorite = (recipeId) => removeRecords("favorites", ofRecipe(recipeId));
