import { StyleSheet, View } from "react-native";
import { row, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import IconTile from "../IconTile";
import Text from "../Text";
import Touchable from "./Touchable";

/** A row of a menu or of Settings. Without `onPress` it only informs. */
export default function MenuRow({ glyph, label, detail, endGlyph, isDestructive, ...props }) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...props}>
      {glyph && <IconTile glyph={glyph} tone={isDestructive ? "red" : "brown"} />}
      <View style={styles.words}>
        <Text type="label" tone={isDestructive ? "red" : "text"}>
          {label}
        </Text>
        {detail ? (
          <Text type="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {endGlyph && <Icon glyph={endGlyph} size={18} tone={props.checked ? "green" : "quiet"} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...row(14), minHeight: 56, paddingHorizontal: SPACE.md, paddingVertical: 11 },
  words: { flex: 1 },
});
