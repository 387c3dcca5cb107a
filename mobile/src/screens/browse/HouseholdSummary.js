import ChevronRight from "@lucide/icons/icons/chevron-right";
import Plus from "@lucide/icons/icons/plus";
import ShieldCheck from "@lucide/icons/icons/shield-check";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import TextButton from "../../components/controls/TextButton";
import Icon from "../../components/Icon";
import Card from "../../components/layout/Card";
import { usePresent } from "../../components/overlays/overlayContext";
import { dietLines } from "../../domain/household/people";
import { selectHouseholdDiets, selectPeopleNotEating } from "../../store/household/household";
import { SPACE } from "../../theme/metrics";
import EveryoneAvoidsSheet from "./EveryoneAvoidsSheet";

/** The household's diets at the top of the filter sheet, apart from the filters. */
export default function HouseholdSummary({ onOpen }) {
  const present = usePresent();
  const lines = dietLines(useSelector(selectHouseholdDiets), useSelector(selectPeopleNotEating));
  return (
    <Card>
      <MenuRow
        start={<Icon icon={ShieldCheck} tone="accent" />}
        label="Your household"
        detail={lines.join("\n") || "Set allergies once, and they always apply"}
        endIcon={ChevronRight}
        onPress={onOpen}
      />
      <TextButton
        label="Avoid an ingredient"
        icon={Plus}
        onPress={() => present(EveryoneAvoidsSheet)}
        style={styles.avoid}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  avoid: { paddingHorizontal: SPACE.md + 2, gap: SPACE.md },
});
