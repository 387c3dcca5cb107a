import { StyleSheet } from "react-native";
import { disc, row, SPACE } from "../../theme/metrics";
import Touchable from "../controls/Touchable";
import View from "../primitives/View";
import Text from "../Text";
import RecipePicture from "./RecipePicture";

/**
 * A recipe as a row of a list: picture, title, a quiet `detail` and the cook's own `remark`.
 * Without a `summary` it needs a `heading`, `{title, was}`. Its children are buttons.
 */
export default function RecipeLine({
  summary,
  heading = summary,
  eyebrow,
  detail,
  remark,
  onPress,
  children,
}) {
  const { title, was } = heading;
  const Main = onPress ? Touchable : View;
  return (
    <View style={styles.line}>
      <Main onPress={onPress} style={styles.main}>
        <RecipePicture summary={summary} style={styles.picture} />
        <View style={styles.words}>
          {eyebrow && (
            <Text type="eyebrow" tone="accent">
              {eyebrow}
            </Text>
          )}
          <Text type="cardTitle" tone={summary ? "secondary" : "quiet"}>
            {title}
          </Text>
          {[was, detail].filter(Boolean).map((line, index) => (
            <Text key={index} type="small" tone="quiet">
              {line}
            </Text>
          ))}
          {remark ? (
            <Text type="small" numberOfLines={4}>
              {remark}
            </Text>
          ) : null}
        </View>
      </Main>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row(0), paddingRight: SPACE.xs },
  main: {
    ...row(SPACE.snug),
    flex: 1,
    paddingVertical: 10,
    paddingLeft: SPACE.snug,
    paddingRight: SPACE.xs,
  },
  picture: disc(58),
  words: { flex: 1 },
});
