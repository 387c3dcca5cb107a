import { StyleSheet } from "react-native";
import { row, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import IconTile from "../IconTile";
import View from "../primitives/View";
import Text from "../Text";
import Touchable from "./Touchable";

/**
 * A row of a menu or of Settings. `start` and `end` stand in for its icons.
 * Without `onPress` it only informs.
 */
export default function MenuRow({
  icon,
  start,
  label,
  detail,
  endIcon,
  end,
  isDestructive,
  ...props
}) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...props}>
      {start}
      {icon && <IconTile icon={icon} tone={isDestructive ? "danger" : "secondary"} />}
      <View style={styles.words}>
        <Text type="label" tone={isDestructive ? "danger" : "text"}>
          {label}
        </Text>
        {detail ? (
          <Text type="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {endIcon && <Icon icon={endIcon} size={18} tone={props.checked ? "accent" : "quiet"} />}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...row(14), minHeight: 56, paddingHorizontal: SPACE.md, paddingVertical: 11 },
  words: { flex: 1 },
});
