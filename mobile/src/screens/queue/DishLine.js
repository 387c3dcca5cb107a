import { StyleSheet } from "react-native";
import Touchable from "../../components/controls/Touchable";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { row } from "../../theme/metrics";
import RecipeWarnings from "../shared/household/RecipeWarnings";
import DishPicture, { PICTURE_SIZE } from "./DishPicture";

const PADDING = 10;

export const WORDS_INSET = PICTURE_SIZE + 2 * PADDING;

/**
 * A dish with one line of `facts`, and its warnings as cooked with `fat`. Without a `summary` it needs
 * a `heading`, `{title, was}`. Its children are buttons.
 */
export default function DishLine({
  summary,
  heading = summary,
  type = "meal",
  fat,
  facts = [],
  remark,
  onPress,
  children,
}) {
  const line = [heading.was, ...facts].filter(Boolean).join(" · ");
  return (
    <View>
      <View style={styles.line}>
        <Touchable onPress={onPress} style={[styles.main, children && styles.besideButtons]}>
          <DishPicture summary={summary} type={type} />
          <View style={styles.words}>
            <Text type="cardTitle" tone={summary ? "secondary" : "text"}>
              {heading.title}
            </Text>
            {line !== "" && (
              <Text type="small" tone="quiet">
                {line}
              </Text>
            )}
            {remark && <Text type="small">{remark}</Text>}
          </View>
        </Touchable>
        {children}
      </View>
      {summary && <RecipeWarnings summary={summary} fat={fat} style={styles.warnings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: row(0),
  main: { ...row(PADDING), flex: 1, padding: PADDING },
  besideButtons: { paddingRight: 2 },
  words: { flex: 1 },
  warnings: { marginHorizontal: PADDING, marginBottom: PADDING },
});
