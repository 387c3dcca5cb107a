import { groupBy } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronUp from "@lucide/icons/icons/chevron-up";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectVerdict } from "../../store/household/choices";
import { selectChangeText } from "../../store/records/recipeChanges";
import RecipeWarnings from "../shared/household/RecipeWarnings";

function selectCounts(state, dishes) {
  const count = (holds) => new Set(dishes.filter(holds).map(({ summary }) => summary.id)).size;
  return {
    unfit: count(({ summary, fat }) => selectVerdict(state, summary, fat).warning),
    changed: count(({ summary }) => selectChangeText(state, summary.id)),
  };
}

const countsText = ({ unfit, changed }) =>
  [
    unfit > 0 && `${countOf(unfit, "recipe doesn't", "recipes don't")} fit your household`,
    changed > 0 && `${countOf(changed, "recipe has", "recipes have")} changed`,
  ]
    .filter(Boolean)
    .join("\n");

/** The warnings of the listed `meals`. Several of a kind fold into one line, to keep the list in view. */
export default function MealWarnings({ meals, style }) {
  const catalog = useSelector(selectCatalog);
  const [isOpen, setOpen] = useState(false);
  const dishes = [...groupBy(meals, ({ recipeId, fat }) => `${recipeId}/${fat}`)].map(
    ([key, [{ recipeId, fat }]]) => ({ key, summary: recipeSummaryIn(catalog, recipeId), fat }),
  );
  const counts = useSelector((state) => selectCounts(state, dishes), shallowEqual);
  const folds = counts.unfit > 1 || counts.changed > 1;
  const tone = counts.unfit > 0 ? "danger" : "warning";

  return (
    <>
      {folds && (
        <View style={style}>
          <Notice tone={tone} message={countsText(counts)}>
            <TextButton
              type="smallBold"
              label={isOpen ? "Hide" : "Show"}
              spokenLabel={isOpen ? "Hide the warnings" : "Show the warnings"}
              endIcon={isOpen ? ChevronUp : ChevronDown}
              tone={tone}
              onPress={() => setOpen(!isOpen)}
            />
          </Notice>
        </View>
      )}
      {(isOpen || !folds) &&
        dishes.map(({ key, ...dish }) => (
          <RecipeWarnings key={key} named {...dish} style={style} />
        ))}
    </>
  );
}
