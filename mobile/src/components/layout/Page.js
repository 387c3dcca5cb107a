import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/appearance";
import View from "../primitives/View";

/** The ground of a screen, clear of the status bar unless it is `fullBleed`. */
export default function Page({ centered = false, fullBleed = false, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: fullBleed ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.page, insets, centered && styles.centered]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  centered: { justifyContent: "center" },
}));
