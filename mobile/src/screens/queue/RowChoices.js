import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import Wrap from "../../components/layout/Wrap";
import { usePresent } from "../../components/overlays/overlayContext";
import { useMenu } from "../../components/overlays/useMenu";
import { daysText } from "../../domain/queue";
import { countOf } from "../../domain/wording";
import { queueItemEdited, selectWeek } from "../../store/queue";
import RecipeDaysSheet from "./RecipeDaysSheet";

export default function RowChoices({ listing, choice, days }) {
  const dispatch = useDispatch();
  const present = usePresent();
  const showMenu = useMenu();
  const week = useSelector(selectWeek);
  const daysLabel = daysText(days, week) || "No day";
  const sizeLabel = countOf(choice.servings, "serving");

  function chooseSize() {
    const items = listing.servingOptions.map((servings) => ({
      label: countOf(servings, "serving"),
      isChosen: servings === choice.servings,
      onPress: () => dispatch(queueItemEdited({ recipeId: listing.id, servings })),
    }));
    showMenu({ title: "Servings", subtitle: listing.title, items });
  }

  return (
    <Wrap tight style={styles.chips}>
      <Chip
        small
        label={daysLabel}
        spokenLabel={`Days: ${daysLabel}`}
        endGlyph={ChevronDown}
        onPress={() => present(RecipeDaysSheet, { listing })}
      />
      <Chip
        small
        label={sizeLabel}
        spokenLabel={`Size: ${sizeLabel}`}
        endGlyph={ChevronDown}
        onPress={chooseSize}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
