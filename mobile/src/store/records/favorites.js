import { createSelector } from "@reduxjs/toolkit";
import { selectRecipeSnapshot } from "./recipeChanges";
import { createRecordSlice, ofRecipe } from "./recordSlice";
import { dispatchAndSave, removeRecords } from "./saving";

export const favoritesSlice = createRecordSlice("favorites", {
  reducers: {
    starred: (favorites, favorite) =>
      favorites.some(ofRecipe(favorite.recipeId)) ? favorites : [...favorites, favorite],
  },
});

export const selectFavorites = (state) => state.favorites;

export const selectFavoriteIds = createSelector(
  [selectFavorites],
  (favorites) => new Set(favorites.map(({ recipeId }) => recipeId)),
);

export const addFavorite =
  (recipeId) =>
  (dispatch, getState, { now }) => {
    const recipeSnapshot = selectRecipeSnapshot(getState(), recipeId);
    const favorite = { recipeId, recipeSnapshot, createdAt: now().toISOString() };
    return dispatch(dispatchAndSave(favoritesSlice.actions.starred(favorite)));
  };

export const removeFavorite = (recipeId) => removeRecords("favorites", ofRecipe(recipeId));
