import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { StyleSheet } from "react-native";
import TickBox from "../../components/controls/TickBox";
import Touchable from "../../components/controls/Touchable";
import View from "../../components/primitives/View";
import WarningLine from "../../components/recipe/WarningLine";
import Text from "../../components/Text";
import { RADIUS, row, SPACE } from "../../theme/metrics";

export default function TickRow({ item, amountWidth, foodWidth, hasLargeNote, isTicked, onPress }) {
  const { amount, measure, name, note, hint, warning } = item;
  const line = (words, type, tone) =>
    words ? (
      <Text type={type} tone={isTicked ? "quiet" : tone}>
        {keepAmountsWhole(words)}
      </Text>
    ) : null;
  const food = [amount, name].filter(Boolean).join(" ");

  return (
    <Touchable
      role="checkbox"
      label={[food, measure, note, hint, warning].filter(Boolean).join(", ")}
      checked={isTicked}
      onPress={onPress}
      style={styles.row}
    >
      <TickBox isTicked={isTicked} />
      <View style={styles.words}>
        {amountWidth > 0 && (
          <View style={{ minWidth: amountWidth }}>
            {line(amount.replace(" + ", "\n+ "), "section", "text")}
            {line(measure?.replace(" + ", "\n+ "), "detail", "quiet")}
          </View>
        )}
        <View style={{ flexGrow: 1, flexBasis: foodWidth }}>
          {line(name, "cookingLine", "text")}
          <View style={styles.notes}>
            {hasLargeNote ? line(note, "subtitle", "secondary") : line(note, "detail", "quiet")}
            {line(hint, "chip", "secondary")}
          </View>
          {warning && <WarningLine message={warning} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACE.snug,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  // Beside a very wide amount, the food moves to the next line.
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.snug },
  notes: { ...row(0), flexWrap: "wrap", columnGap: SPACE.sm },
});
