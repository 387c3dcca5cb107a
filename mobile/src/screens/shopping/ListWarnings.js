import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectRecipeSummary } from "../../store/catalog";
import { selectListedRecipes } from "../../store/shopping";
import { SPACE } from "../../theme/metrics";
import RecipeWarnings from "../shared/household/RecipeWarnings";

function ListedRecipeWarnings({ recipeId }) {
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  const fat = useSelector((state) => selectListedRecipes(state).get(recipeId)?.fat);
  return summary && <RecipeWarnings named summary={summary} fat={fat} style={styles.warnings} />;
}

export default function ListWarnings() {
  const recipeIds = useSelector((state) => [...selectListedRecipes(state).keys()], shallowEqual);
  return recipeIds.map((recipeId) => <ListedRecipeWarnings key={recipeId} recipeId={recipeId} />);
}

const styles = StyleSheet.create({
  warnings: { marginTop: SPACE.sm },
});
