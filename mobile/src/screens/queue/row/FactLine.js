import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { themedStyles } from "../../../theme/appearance";

const GAP = 10;

/** Facts with dots between them, and then its child. The line wraps between facts, not inside one. */
export default function FactLine({ facts, children }) {
  const styles = useStyles();
  const texts = facts.map((fact) => (
    <Text key={fact} type="small" tone="quiet">
      {fact}
    </Text>
  ));
  return (
    <View style={styles.line}>
      {[...texts, children].filter(Boolean).map((part, index) => (
        <View key={index} style={styles.part}>
          {index > 0 && (
            <Text
              aria-hidden
              type="small"
              tone="quiet"
              maxFontSizeMultiplier={1}
              style={styles.dot}
            >
              {" · "}
            </Text>
          )}
          {part}
        </View>
      ))}
      {/* Each dot hangs in the gap before its fact, so this hides those that would start a line. */}
      <View style={styles.margin} />
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const inTheGap = { position: "absolute", left: -GAP, width: GAP, pointerEvents: "none" };
  return {
    line: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP, pointerEvents: "box-none" },
    part: { maxWidth: "100%" },
    dot: inTheGap,
    margin: { ...inTheGap, top: 0, bottom: 0, backgroundColor: palette.card },
  };
});
