import { moved } from "@arrowroot/recipe-rules/collections";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import RoundButton from "../../components/controls/RoundButton";
import IconTile from "../../components/IconTile";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import Wrap from "../../components/layout/Wrap";
import Text from "../../components/Text";
import { capitalize } from "../../domain/wording";
import {
  selectAisleOrder,
  selectPantry,
  settingsChanged,
  stopKeepingAtHome,
} from "../../store/settings";
import { row, SPACE } from "../../theme/metrics";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import SubPage from "../shared/routing/SubPage";
import { iconOfAisle } from "../shopping/aisleIcons";

export default function PantryScreen() {
  const dispatch = useDispatch();
  const saveWithToast = useSaveWithToast();
  const pantry = useSelector(selectPantry);
  const aisles = useSelector(selectAisleOrder);
  const move = (from, to) => dispatch(settingsChanged({ aisleOrder: moved(aisles, from, to) }));

  return (
    <SubPage title="Pantry and aisle order">
      <Labeled label="Kept at home">
        <Text type="detail" tone="quiet">
          Choose “I keep this at home” on any food in your shopping list, and from then on it waits
          under “Check your pantry”.
        </Text>
        <Wrap>
          {pantry.map((name) => (
            <Chip
              key={name}
              label={capitalize(name)}
              spokenLabel={`Stop keeping ${name} at home`}
              endIcon={X}
              isOn
              onPress={() => saveWithToast(stopKeepingAtHome(name), `Removed ${name}`)}
            />
          ))}
        </Wrap>
      </Labeled>
      <Labeled label="Aisles, as you walk your shop">
        <Card role="list">
          {aisles.map((aisle, index) => (
            <View key={aisle} role="listitem" style={styles.aisle}>
              <IconTile icon={iconOfAisle(aisle)} tone="secondary" />
              <Text type="label" style={styles.name}>
                {aisle}
              </Text>
              <RoundButton
                label={`Move ${aisle} up`}
                icon={ArrowUp}
                look="bare"
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <RoundButton
                label={`Move ${aisle} down`}
                icon={ArrowDown}
                look="bare"
                disabled={index === aisles.length - 1}
                onPress={() => move(index, index + 1)}
              />
            </View>
          ))}
        </Card>
      </Labeled>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  aisle: { ...row(0), paddingVertical: 6, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  name: { flex: 1, paddingLeft: 14 },
});
