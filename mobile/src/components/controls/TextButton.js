import { StyleSheet } from "react-native";
import { row, TOUCH_TARGET } from "../../theme/metrics";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "./Touchable";

/** Tappable words. `spokenLabel` names it for a screen reader where the words alone would not. */
export default function TextButton({
  label,
  spokenLabel,
  icon,
  endIcon,
  tone = "accent",
  type = "cardTitle",
  style,
  ...props
}) {
  return (
    <Touchable label={spokenLabel} style={[styles.button, style]} {...props}>
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text type={type} tone={tone}>
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...row(6), minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: "100%" },
});
