import { Animated, View } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, row, SPACE } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import TextButton from "../controls/TextButton";
import { useSharedState } from "../sharedState";
import Text from "../Text";
import { currentToast, hideToast } from "./showToast";

/** A place for the current toast, which shows there while it `isActive`. */
export default function Toast({ isActive, style }) {
  const styles = useStyles();
  const toast = useSharedState(currentToast);
  // Sliding in, a toast would pass over the buttons below it and catch a tap. It fades in instead.
  const opacity = useGlide(toast ? 1 : 0);

  function choose(action) {
    hideToast();
    action.onPress();
  }

  return (
    <View role="status" style={[styles.stage, style]}>
      {isActive && toast && (
        <Animated.View
          style={[styles.toast, toast.actions.length === 0 && styles.untouchable, { opacity }]}
        >
          <View style={styles.message}>
            <Text type="chip" tone="onToast" numberOfLines={3}>
              {toast.message}
            </Text>
          </View>
          {toast.actions.map((action) => (
            <TextButton
              key={action.label}
              label={action.label}
              tone="toastAction"
              onPress={() => choose(action)}
              style={styles.action}
            />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { ...column(480), position: "absolute", alignItems: "center", pointerEvents: "box-none" },
  toast: {
    ...row(SPACE.md),
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
    boxShadow: palette.floatShadow,
  },
  untouchable: { pointerEvents: "none" },
  action: { maxWidth: "35%", justifyContent: "center" },
  message: { flexShrink: 1, paddingVertical: SPACE.snug },
}));
