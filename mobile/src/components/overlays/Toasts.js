import { Animated, View } from "react-native";
import Toast from "react-native-toast-message";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, row, SPACE } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import TextButton from "../controls/TextButton";
import Text from "../Text";

// Sliding in, a toast would pass over the buttons below it and catch a tap. It fades in instead.
const NO_SLIDE = { type: "timing", duration: 0 };

function QuietToast({ text1: message, props: { onUndo }, isVisible, hide, clearance }) {
  const styles = useStyles();
  const opacity = useGlide(isVisible ? 1 : 0);
  function undo() {
    hide();
    onUndo();
  }

  return (
    <View role="status" style={[styles.stage, { paddingBottom: clearance }]}>
      {isVisible && (
        <Animated.View style={[styles.toast, !onUndo && styles.untouchable, { opacity }]}>
          <View style={styles.message}>
            <Text type="chip" tone="onToast" numberOfLines={3}>
              {message}
            </Text>
          </View>
          {onUndo && <TextButton label="Undo" tone="toastAction" onPress={undo} />}
        </Animated.View>
      )}
    </View>
  );
}

/** Where toasts appear: `clearance` above the foot of the screen, so they cover no main button. */
export default function Toasts({ clearance }) {
  return (
    <Toast
      config={{ quiet: (toast) => <QuietToast {...toast} clearance={clearance} /> }}
      type="quiet"
      position="bottom"
      // This offset is fixed when a toast appears, and would not follow to the next screen.
      bottomOffset={0}
      swipeable={false}
      animationConfig={NO_SLIDE}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { ...column(480), alignItems: "center", pointerEvents: "box-none" },
  toast: {
    ...row(SPACE.lg),
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
    boxShadow: palette.floatShadow,
  },
  untouchable: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: SPACE.snug },
}));
