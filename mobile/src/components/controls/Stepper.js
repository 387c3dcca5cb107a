import Minus from "@lucide/icons/icons/minus";
import Plus from "@lucide/icons/icons/plus";
import { StyleSheet } from "react-native";
import { row, SPACE } from "../../theme/metrics";
import View from "../primitives/View";
import Text from "../Text";
import RoundButton from "./RoundButton";

/** A `value` between two buttons, whose props are `less` and `more`. */
export default function Stepper({ value, placeholder, less, more }) {
  return (
    <View style={styles.stepper}>
      <RoundButton repeatable look="tint" icon={Minus} {...less} />
      <Text
        aria-live="polite"
        type="section"
        tone={value ? "text" : "quiet"}
        centered
        style={styles.value}
      >
        {value ?? placeholder}
      </Text>
      <RoundButton repeatable look="tint" icon={Plus} {...more} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: row(SPACE.xs),
  value: { minWidth: 32, paddingHorizontal: SPACE.xs, flexShrink: 0 },
});
