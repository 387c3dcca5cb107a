import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { daysText } from "../../domain/plan/queue";
import { countOf } from "../../domain/wording";
import { queueItemEdited, selectWeek } from "../../store/queue";
import RecipeDaysSheet from "./RecipeDaysSheet";

export default function RowChoices({ summary, choice, days }) {
  const dispatch = useDispatch();
  const present = usePresent();
  const showMenu = useMenu();
  const week = useSelector(selectWeek);
  const daysLabel = daysText(days, week) || "No day";
  const sizeLabel = countOf(choice.servings, "serving");

  function chooseSize() {
    const items = summary.servingOptions.map((servings) => ({
      label: countOf(servings, "serving"),
      isChosen: servings === choice.servings,
      onPress: () => dispatch(queueItemEdited({ recipeId: summary.id, servings })),
    }));
    showMenu({ title: "Servings", subtitle: summary.title, items });
  }

  return (
    <Wrap tight style={styles.chips}>
      <Chip
        small
        label={daysLabel}
        spokenLabel={`Days: ${daysLabel}`}
        endIcon={ChevronDown}
        onPress={() => present(RecipeDaysSheet, { summary })}
      />
      <Chip
        small
        label={sizeLabel}
        spokenLabel={`Size: ${sizeLabel}`}
        endIcon={ChevronDown}
        onPress={chooseSize}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
