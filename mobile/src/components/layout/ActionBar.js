import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/appearance";
import { column, SPACE } from "../../theme/metrics";
import View from "../primitives/View";
import ScreenFooter from "./ScreenFooter";

/** The main buttons at the foot of a screen or sheet, clear of the home bar. */
export default function ActionBar({ children, ...props }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFooter style={[styles.bar, { paddingBottom: Math.max(bottom, SPACE.md) }]} {...props}>
      <View style={styles.buttons}>{children}</View>
    </ScreenFooter>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingTop: SPACE.snug,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  buttons: { ...column(), gap: SPACE.sm },
}));
