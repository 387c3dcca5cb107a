import { durationText } from "@arrowroot/recipe-rules/wording";
import EyeOff from "@lucide/icons/icons/eye-off";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/controls/Button";
import { useClose } from "../../../components/overlays/overlayContext";
import Sheet from "../../../components/overlays/Sheet";
import IngredientList from "../../../components/recipe/IngredientList";
import RecipePicture from "../../../components/recipe/RecipePicture";
import Text from "../../../components/Text";
import { markedLines } from "../../../domain/household/markedLines";
import { choiceFacts } from "../../../domain/plan/planText";
import { selectRecipe } from "../../../store/catalog/catalog";
import { selectDiets } from "../../../store/household/household";
import { selectUnits, toggleNeverSuggest } from "../../../store/settings";
import { RADIUS } from "../../../theme/metrics";
import { useSaveWithToast } from "../../shared/records/useSaveWithToast";

/** A look at a proposed dish, without leaving the proposal. */
export default function ProposalSheet({ summary, choice }) {
  const close = useClose();
  const saveWithToast = useSaveWithToast();
  const recipe = useSelector((state) => selectRecipe(state, summary.id));
  const units = useSelector(selectUnits);
  const diets = useSelector(selectDiets);

  function neverSuggest() {
    close();
    saveWithToast(toggleNeverSuggest(summary.id), "It won't be suggested. Settings can undo that.");
  }

  return (
    <Sheet
      title={summary.title}
      subtitle={[durationText(summary.totalMin), ...choiceFacts(summary, choice)].join(" · ")}
      footer={
        <Button look="soft" label="Never suggest this" icon={EyeOff} onPress={neverSuggest} />
      }
    >
      <RecipePicture full summary={summary} iconSize={40} style={styles.picture} />
      {recipe?.description ? <Text>{recipe.description}</Text> : null}
      {recipe && (
        <IngredientList label="Ingredients" lines={markedLines(recipe, choice, units, diets)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, borderRadius: RADIUS.card },
});
