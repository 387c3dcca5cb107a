import { themedStyles } from "../../theme/appearance";
import { RADIUS } from "../../theme/metrics";
import View from "../primitives/View";

/** One row of a card in a long list, where rows are drawn one by one. */
export default function CardSlice({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, isFirst ? styles.first : styles.later, isLast && styles.last, style]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slice: { backgroundColor: palette.card, overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  later: { borderTopWidth: 1, borderTopColor: palette.hairline },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
