import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/metrics";
import Card from "../layout/Card";
import Text from "../Text";

/** `lines` as ingredientLines gives them. */
export default function IngredientList({ label, lines, large = false }) {
  return (
    <Card role="list" aria-label={label}>
      {lines.map((line) => (
        <IngredientRow key={line.id} {...line} large={large} />
      ))}
    </Card>
  );
}

function IngredientRow({ amount, name, note, swapText, isTotal, large }) {
  return (
    <View role="listitem" accessible style={styles.row}>
      <Text type={large ? "section" : "bodyBold"} style={styles.amount}>
        {`${amount} `}
        {isTotal && (
          <Text type="smallBold" tone="secondary">
            {"\nin all"}
          </Text>
        )}
      </Text>
      <View style={styles.food}>
        <Text type={large ? "cookingLine" : "body"}>
          {name}
          {note ? <Text type="detail" tone="quiet">{`, ${note}`}</Text> : null}
        </Text>
        {swapText && (
          <Text type="small" tone="secondary">
            {swapText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm, paddingHorizontal: 14, paddingVertical: 10 },
  amount: { width: "28%", flexShrink: 0 },
  food: { flex: 1 },
});
