import ChevronDown from "@lucide/icons/icons/chevron-down";
import { useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import TextButton from "../../components/controls/TextButton";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { REMOVED_TITLE } from "../../domain/records/recipeSnapshot";
import { selectRecipeSnapshot } from "../../store/records/recipeChanges";
import CookedRecipesSheet from "./CookedRecipesSheet";

export default function RecipeFilter({ recipeId, onChange }) {
  const present = usePresent();
  const label = useSelector((state) =>
    recipeId ? (selectRecipeSnapshot(state, recipeId)?.title ?? REMOVED_TITLE) : "All recipes",
  );

  async function choose() {
    const chosenId = await present(CookedRecipesSheet);
    if (chosenId) onChange(chosenId);
  }

  return (
    <Wrap>
      <Chip
        label={label}
        spokenLabel={`Filter by recipe: ${label}`}
        endIcon={ChevronDown}
        isOn={Boolean(recipeId)}
        onPress={choose}
      />
      {recipeId ? <TextButton label="Show all" onPress={() => onChange(undefined)} /> : null}
    </Wrap>
  );
}
