import ChefHat from "@lucide/icons/icons/chef-hat";
import X from "@lucide/icons/icons/x";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../../components/controls/RoundButton";
import TextButton from "../../../components/controls/TextButton";
import Card from "../../../components/layout/Card";
import { usePresent } from "../../../components/overlays/overlayContext";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { choiceFor } from "../../../domain/household/choice";
import { isMeal } from "../../../domain/plan/entries";
import { cookingBehind } from "../../../domain/plan/leftovers";
import { forDinner } from "../../../domain/plan/mealtimes";
import { entryTitle, mealFacts } from "../../../domain/plan/planText";
import { titleOf } from "../../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../../store/catalog/catalog";
import { selectDiners } from "../../../store/household/household";
import { selectCookings } from "../../../store/plan/planSelectors";
import { RADIUS } from "../../../theme/metrics";
import { useQueueing } from "../../shared/plan/useQueueing";
import DishLine from "../DishLine";
import PlanNoteSheet from "./PlanNoteSheet";

export default function PlannedEntries({ entries, onOpenRecipe, onCook }) {
  const present = usePresent();
  const { remove } = useQueueing();
  const catalog = useSelector(selectCatalog);
  const diners = useSelector(selectDiners);
  const cookings = useSelector(selectCookings);
  const meals = entries.filter(
    (entry) => isMeal(entry) && recipeSummaryIn(catalog, entry.recipeId),
  );
  const dinner = forDinner(meals, catalog);

  function renderEntry(entry) {
    const summary = recipeSummaryIn(catalog, entry.recipeId);
    const heading = isMeal(entry) ? titleOf(entry, catalog) : { title: entryTitle(entry, catalog) };
    const hasFacts = isMeal(entry) && summary;
    return (
      <DishLine
        key={entry.id}
        type={entry.type}
        summary={summary}
        heading={heading}
        fat={entry.type === "leftovers" ? cookingBehind(entry, cookings)?.fat : entry.fat}
        facts={hasFacts ? mealFacts(entry, summary, choiceFor(summary, diners, entry)) : []}
        onPress={() =>
          entry.recipeId ? onOpenRecipe(entry.recipeId) : present(PlanNoteSheet, { note: entry })
        }
      >
        <RoundButton
          label={`Remove ${heading.title}`}
          icon={X}
          look="bare"
          onPress={() => remove([entry])}
        />
      </DishLine>
    );
  }

  return (
    <Card role="group" aria-label="Planned">
      {entries.map(renderEntry)}
      {meals.length > 0 && (
        <TextButton
          label="Start cooking"
          icon={ChefHat}
          onPress={() => onCook(dinner.length > 0 ? dinner : meals)}
          style={styles.cook}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cook: { justifyContent: "center", borderRadius: RADIUS.card },
});
