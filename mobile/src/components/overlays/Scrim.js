import { themedStyles } from "../../theme/appearance";
import { FILL_PARENT } from "../../theme/metrics";
import { recordTap } from "../controls/recentTap";
import View from "../primitives/View";

/** The shade behind a sheet or dialog. It takes taps but never the focus. */
export default function Scrim({ onPress }) {
  const styles = useStyles();

  function press(event) {
    recordTap(event);
    onPress();
  }

  return (
    <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={press} />
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { ...FILL_PARENT, backgroundColor: palette.scrim },
}));
