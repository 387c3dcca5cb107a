import ChevronRight from "@lucide/icons/icons/chevron-right";
import Plus from "@lucide/icons/icons/plus";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { usePresent } from "../../components/overlays/overlayContext";
import { NO_DIET } from "../../domain/household/diet";
import { selectHousehold, selectHouseholdDiets } from "../../store/household/household";
import { SPACE } from "../../theme/metrics";
import DietRow from "../shared/household/DietRow";
import DietSheet from "./DietSheet";
import FitCount from "./FitCount";

const NEW_PERSON = { ...NO_DIET, name: "" };

export default function Diets() {
  const present = usePresent();
  const { everyone, people } = useSelector(selectHousehold);
  const diets = useSelector(selectHouseholdDiets);
  const edit = (original) => present(DietSheet, { original });
  return (
    <Labeled label="Allergies and diets">
      <Card>
        {[everyone, ...people].map((diet) => (
          <DietRow
            key={diet.id ?? "everyone"}
            diet={diet}
            endIcon={ChevronRight}
            onPress={() => edit(diet)}
          />
        ))}
        <TextButton
          label="Add a person"
          icon={Plus}
          onPress={() => edit(NEW_PERSON)}
          style={styles.add}
        />
      </Card>
      <FitCount diets={diets} whom="everyone" />
    </Labeled>
  );
}

const styles = StyleSheet.create({
  // In line with the initials and names above.
  add: { minHeight: 52, paddingHorizontal: SPACE.md + 11, gap: 25 },
});
