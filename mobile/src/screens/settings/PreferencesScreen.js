import { countOf } from "@arrowroot/recipe-rules/wording";
import House from "@lucide/icons/icons/house";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Segments from "../../components/controls/Segments";
import InputFrame from "../../components/inputs/InputFrame";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { selectPantry, selectSettings, settingsChanged } from "../../store/settings";
import { SPACE } from "../../theme/metrics";
import HouseholdRow from "../shared/household/HouseholdRow";
import ScreenRow from "../shared/routing/ScreenRow";
import SubPage from "../shared/routing/SubPage";
import { UNIT_OPTIONS } from "../shared/unitOptions";
import BackupRows from "./BackupRows";
import CatalogRows from "./CatalogRows";
import DeleteDataRow from "./DeleteDataRow";
import NeverSuggestedRow from "./NeverSuggestedRow";

const APPEARANCE_OPTIONS = Object.entries({ system: "System", light: "Light", dark: "Dark" });
const HEMISPHERE_OPTIONS = Object.entries({ north: "Northern", south: "Southern" });

function Preference({ field, label, options }) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[field]);
  return (
    <InputFrame label={label}>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => dispatch(settingsChanged({ [field]: chosen }))}
      />
    </InputFrame>
  );
}

export default function PreferencesScreen() {
  const pantry = useSelector(selectPantry);
  return (
    <SubPage title="Settings">
      <Labeled label="Preferences">
        <Card padded style={styles.preferences}>
          <Preference field="units" label="Default units" options={UNIT_OPTIONS} />
          <Preference field="appearance" label="Appearance" options={APPEARANCE_OPTIONS} />
          <Preference
            field="hemisphere"
            label="Hemisphere, for the seasons"
            options={HEMISPHERE_OPTIONS}
          />
        </Card>
      </Labeled>
      <Labeled label="Your kitchen">
        <Card>
          <HouseholdRow />
          <ScreenRow
            screen="Pantry"
            icon={House}
            label="Pantry and aisle order"
            detail={`${countOf(pantry.length, "food")} kept at home`}
          />
          <NeverSuggestedRow />
        </Card>
      </Labeled>
      <Labeled label="Recipes">
        <CatalogRows />
      </Labeled>
      <Labeled label="Your data">
        <BackupRows />
      </Labeled>
      <Card>
        <DeleteDataRow />
      </Card>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  preferences: { gap: SPACE.md },
});
