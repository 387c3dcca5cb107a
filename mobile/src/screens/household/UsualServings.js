import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Stepper from "../../components/controls/Stepper";
import Card from "../../components/layout/Card";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { householdChanged, selectHousehold } from "../../store/household/household";
import { row, SPACE } from "../../theme/metrics";

const MOST_SERVINGS = 20;
const LEAST_WORDS_WIDTH = 110;

// Where each button lands while no size is set, so that most households are a tap or two away.
const FIRST_FEWER = 2;
const FIRST_MORE = 4;

export default function UsualServings() {
  const dispatch = useDispatch();
  const { servings } = useSelector(selectHousehold);
  const { textScale } = useBreakpoints();
  const choose = (count) => dispatch(householdChanged({ servings: count > 0 ? count : null }));
  return (
    <Card padded style={styles.card}>
      <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }]}>
        <Text type="cardTitle">I usually cook for</Text>
        <Text type="small" tone="quiet">
          Recipes open at this size
        </Text>
      </View>
      <Stepper
        value={servings}
        placeholder="?"
        less={{
          label: "Fewer servings",
          onPress: () => choose(servings ? servings - 1 : FIRST_FEWER),
        }}
        more={{
          label: "More servings",
          disabled: servings >= MOST_SERVINGS,
          onPress: () => choose(servings ? servings + 1 : FIRST_MORE),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row(SPACE.xs), flexWrap: "wrap", paddingVertical: SPACE.snug },
  words: { flexGrow: 1, flexShrink: 1 },
});
