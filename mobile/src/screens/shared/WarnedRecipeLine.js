import { StyleSheet } from "react-native";
import RecipeLine from "../../components/recipe/RecipeLine";
import { SPACE } from "../../theme/metrics";
import RecipeWarnings from "./RecipeWarnings";

export default function WarnedRecipeLine(props) {
  return (
    <>
      <RecipeLine {...props} />
      {props.listing && <RecipeWarnings listing={props.listing} style={styles.warnings} />}
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { marginHorizontal: SPACE.snug, marginBottom: SPACE.snug },
});
