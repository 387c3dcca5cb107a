import { countOf, withCommas } from "@arrowroot/recipe-rules/wording";
import ShieldAlert from "@lucide/icons/icons/shield-exclamation-point";
import { StyleSheet } from "react-native";
import Icon from "../../components/Icon";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { row, SPACE, TOUCH_TARGET } from "../../theme/metrics";

function wording(count, followsCards) {
  if (followsCards) return `${withCommas(count)} more ${count === 1 ? "doesn't" : "don't"} fit`;
  return `Found ${countOf(count, "recipe")}, but ${count === 1 ? "it doesn't" : "they don't"} fit`;
}

/** Counts the recipes that a diet rules out. Its children are buttons at the right. */
export default function UnfitHeading({ count, followsCards, ruledOutBy = "household", children }) {
  return (
    <View style={styles.line}>
      <Icon icon={ShieldAlert} size={18} tone="danger" />
      <Text type="cardTitle" heading={2} style={styles.words}>
        {`${wording(count, followsCards)} your ${ruledOutBy}`}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row(SPACE.sm), minHeight: TOUCH_TARGET, marginTop: SPACE.xs },
  words: { flex: 1, paddingVertical: SPACE.sm },
});
