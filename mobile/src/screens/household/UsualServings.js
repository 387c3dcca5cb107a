import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import Text from "../../components/Text";
import { householdChanged, selectHousehold } from "../../store/household";
import { row, SPACE } from "../../theme/metrics";

const MOST_SERVINGS = 20;

// Where each button lands while no size is set, so that most households are a tap or two away.
const FIRST_FEWER = 2;
const FIRST_MORE = 4;

export default function UsualServings() {
  const dispatch = useDispatch();
  const { servings } = useSelector(selectHousehold);
  const choose = (count) => dispatch(householdChanged({ servings: count > 0 ? count : null }));
  return (
    <Card padded style={styles.card}>
      <View style={styles.words}>
        <Text type="cardTitle">I usually cook for</Text>
        <Text type="small" tone="quiet" aria-live="polite">
          {servings ? `Meals open to feed ${servings}` : "Recipes keep their own size"}
        </Text>
      </View>
      <RoundButton
        repeatable
        look="tint"
        label="Fewer servings"
        icon={Minus}
        onPress={() => choose(servings ? servings - 1 : FIRST_FEWER)}
      />
      <Text
        aria-hidden
        type="section"
        tone={servings ? "text" : "quiet"}
        centered
        style={styles.count}
      >
        {servings ?? "?"}
      </Text>
      <RoundButton
        repeatable
        look="tint"
        label="More servings"
        icon={Plus}
        disabled={servings >= MOST_SERVINGS}
        onPress={() => choose(servings ? servings + 1 : FIRST_MORE)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row(SPACE.xs), paddingVertical: SPACE.snug },
  words: { flex: 1 },
  count: { minWidth: 32, flexShrink: 0 },
});
