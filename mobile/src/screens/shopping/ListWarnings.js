import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectRecipeSummary } from "../../store/catalog";
import { selectListedRecipes } from "../../store/shopping";
import { SPACE } from "../../theme/metrics";
import RecipeWarnings from "../shared/household/RecipeWarnings";

function ListedRecipeWarnings({ recipeId }) {
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  const swapped = useSelector((state) => selectListedRecipes(state).get(recipeId)?.swapped);
  return (
    summary && <RecipeWarnings named summary={summary} swapped={swapped} style={styles.warnings} />
  );
}

export default function ListWarnings() {
  const recipeIds = useSelector((state) => [...selectListedRecipes(state).keys()], shallowEqual);
  return recipeIds.map((recipeId) => <ListedRecipeWarnings key={recipeId} recipeId={recipeId} />);
}

const styles = StyleSheet.create({
  warnings: { marginTop: SPACE.sm },
});
