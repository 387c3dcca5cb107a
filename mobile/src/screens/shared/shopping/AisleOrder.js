import { moved } from "@arrowroot/recipe-rules/collections";
import ArrowDown from "@lucide/icons/icons/arrow-down";
import ArrowUp from "@lucide/icons/icons/arrow-up";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../../components/controls/RoundButton";
import IconTile from "../../../components/IconTile";
import Card from "../../../components/layout/Card";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { selectAisleOrder, settingsChanged } from "../../../store/settings";
import { row, SPACE } from "../../../theme/metrics";
import { iconOfGroup } from "./aisleIcons";

export default function AisleOrder() {
  const dispatch = useDispatch();
  const aisles = useSelector(selectAisleOrder);
  const move = (from, to) => dispatch(settingsChanged({ aisleOrder: moved(aisles, from, to) }));
  return (
    <Card role="list">
      {aisles.map((aisle, index) => (
        <View key={aisle} role="listitem" style={styles.aisle}>
          <IconTile icon={iconOfGroup({ title: aisle })} tone="secondary" />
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
  );
}

const styles = StyleSheet.create({
  aisle: { ...row(0), paddingVertical: 6, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  name: { flex: 1, paddingLeft: 14 },
});
