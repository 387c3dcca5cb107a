import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Segments from "../../components/controls/Segments";
import SwitchTrack from "../../components/controls/SwitchTrack";
import Touchable from "../../components/controls/Touchable";
import InputFrame from "../../components/inputs/InputFrame";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { householdChanged, selectHousehold } from "../../store/household/household";
import { row, SPACE, TOUCH_TARGET } from "../../theme/metrics";

const TIME_LABEL = "Time on a weeknight";
const TIME_OPTIONS = [...[30, 45, 60].map((minutes) => [minutes, `${minutes} min`]), [null, "Any"]];

export default function DinnerLimits() {
  const dispatch = useDispatch();
  const { weeknightMinutes, hasChildren } = useSelector(selectHousehold);
  return (
    <Labeled label="When suggesting dinners">
      <Card padded style={styles.card}>
        <InputFrame label={TIME_LABEL}>
          <Segments
            label={TIME_LABEL}
            options={TIME_OPTIONS}
            value={weeknightMinutes}
            onChange={(minutes) => dispatch(householdChanged({ weeknightMinutes: minutes }))}
          />
        </InputFrame>
        <Touchable
          role="switch"
          label="Children are eating"
          checked={hasChildren}
          onPress={() => dispatch(householdChanged({ hasChildren: !hasChildren }))}
          style={styles.children}
        >
          <View style={styles.words}>
            <Text type="cardTitle">Children are eating</Text>
            <Text type="small" tone="quiet">
              Suggests mild, familiar dishes
            </Text>
          </View>
          <SwitchTrack isOn={hasChildren} />
        </Touchable>
      </Card>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug },
  children: { ...row(SPACE.sm), minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
