import { Animated } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { column, RADIUS, row, SPACE } from "../../theme/metrics";
import { useGlide } from "../../theme/motion";
import TextButton from "../controls/TextButton";
import { useBreakpoints } from "../layout/useBreakpoints";
import View from "../primitives/View";
import Text from "../Text";

const MOST_LINES = 3;
const ACTION_WIDTH = 140;
const LETTER_WIDTH = 7;

export default function QuietToast({
  text1: message,
  props: { actions },
  isVisible,
  hide,
  onHeight,
}) {
  const styles = useStyles();
  const { isCramped, textScale } = useBreakpoints();
  const opacity = useGlide(isVisible ? 1 : 0);
  if (!isVisible) return null;

  const isCrowded = actions.length > (isCramped ? 0 : 1);
  // The actions go beneath words that would take more than two lines beside them.
  const twoLines = { flexBasis: (message.length * LETTER_WIDTH * textScale) / 2 };

  function choose(action) {
    hide();
    action.onPress();
  }

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
    >
      <Animated.View
        style={[
          styles.toast,
          isCrowded && styles.wrapping,
          actions.length === 0 && styles.untouchable,
          { opacity },
        ]}
      >
        <View style={[styles.message, isCrowded && twoLines]}>
          <Text type="chip" tone="onToast" numberOfLines={Math.ceil(MOST_LINES * textScale)}>
            {message}
          </Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton
                key={action.label}
                label={action.label}
                tone="toastAction"
                onPress={() => choose(action)}
                style={[styles.action, { maxWidth: ACTION_WIDTH * textScale }]}
              />
            ))}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { ...column(480), alignItems: "center", pointerEvents: "box-none" },
  toast: {
    ...row(SPACE.snug),
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
    boxShadow: palette.floatShadow,
  },
  wrapping: { width: "100%", flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  untouchable: { pointerEvents: "none" },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.snug },
  actions: { ...row(SPACE.snug), maxWidth: "100%" },
  action: { flexShrink: 1, justifyContent: "center" },
}));
