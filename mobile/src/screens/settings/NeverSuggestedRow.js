import { countOf } from "@arrowroot/recipe-rules/wording";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import EyeOff from "@lucide/icons/icons/eye-off";
import { useSelector } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import { useMenu } from "../../components/overlays/useMenu";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectNeverSuggest, toggleNeverSuggest } from "../../store/settings";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

const TITLE = "Never suggested";
const SUBTITLE = "Tap a recipe to have it suggested again.";

export default function NeverSuggestedRow() {
  const showMenu = useMenu();
  const saveWithToast = useSaveWithToast();
  const catalog = useSelector(selectCatalog);
  const items = useSelector(selectNeverSuggest)
    .flatMap((recipeId) => recipeSummaryIn(catalog, recipeId) ?? [])
    .map(({ id, title }) => ({
      label: title,
      onPress: () => saveWithToast(toggleNeverSuggest(id), `${title} can be suggested again`),
    }));
  if (items.length === 0) return null;

  return (
    <MenuRow
      icon={EyeOff}
      label={TITLE}
      detail={countOf(items.length, "recipe")}
      endIcon={ChevronRight}
      onPress={() => showMenu({ title: TITLE, subtitle: SUBTITLE, items })}
    />
  );
}
