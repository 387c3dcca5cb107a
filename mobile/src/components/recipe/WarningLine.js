import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";
import Text from "../Text";

/** Says, right under a food, who cannot eat it. */
export default function WarningLine({ message }) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={TriangleAlert} size={14} tone="danger" />
      </View>
      <Text type="smallBold" tone="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACE.xs },
  icon: { paddingTop: 2 },
});
