import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RecipeLine from "../../../components/recipe/RecipeLine";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { titleOf } from "../../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../../store/catalog/catalog";
import { SPACE } from "../../../theme/metrics";
import RecipeWarnings from "./RecipeWarnings";

/** The recipe that a `record` is about, as a row with its warnings for `fat`, if given. */
export default function WarnedRecipeLine({ record, fat, ...props }) {
  const catalog = useSelector(selectCatalog);
  const summary = recipeSummaryIn(catalog, record.recipeId);
  return (
    <>
      <RecipeLine summary={summary} heading={titleOf(record, catalog)} {...props} />
      {summary && <RecipeWarnings summary={summary} fat={fat} style={styles.warnings} />}
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { marginHorizontal: SPACE.snug, marginBottom: SPACE.snug },
});
