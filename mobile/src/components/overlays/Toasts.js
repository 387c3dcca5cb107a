import { View } from "react-native";
import Toast from "react-native-toast-message";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, row, SPACE } from "../../theme/metrics";
import { motionMs } from "../../theme/motion";
import TextButton from "../controls/TextButton";
import Text from "../Text";

const SLIDE_MS = 180;

function QuietToast({ text1: message, props: { action }, isVisible, hide }) {
  const styles = useStyles();
  function act() {
    hide();
    action.onPress();
  }

  return (
    <View role="status" style={styles.stage}>
      {isVisible && (
        <View style={[styles.toast, !action && styles.untouchable]}>
          <View style={styles.message}>
            <Text type="chip" tone="onToast" numberOfLines={3}>
              {message}
            </Text>
          </View>
          {action && <TextButton label={action.label} tone="toastAction" onPress={act} />}
        </View>
      )}
    </View>
  );
}

const TOAST_TYPES = { quiet: (toast) => <QuietToast {...toast} /> };

/** Where toasts appear: `clearance` above the foot of the screen, so they cover no main button. */
export default function Toasts({ clearance }) {
  return (
    <Toast
      config={TOAST_TYPES}
      type="quiet"
      position="bottom"
      bottomOffset={clearance}
      swipeable={false}
      animationConfig={{ type: "timing", duration: motionMs(SLIDE_MS) }}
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
