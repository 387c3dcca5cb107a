import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, FILL_PARENT, SPACE } from "../../theme/metrics";
import Icon from "../Icon";
import View from "../primitives/View";
import Text from "../Text";
import Touchable from "./Touchable";

const ACTION_WIDTH = 76;

/** A browser ends a mouse swipe with a click on whatever it began on. Gives the ref to guard. */
function useClickGuard(isOn) {
  const view = useRef(null);
  useEffect(() => {
    if (Platform.OS !== "web" || !isOn) return undefined;
    const element = view.current;
    const swallow = (event) => event.stopPropagation();
    element.addEventListener("click", swallow, { capture: true });
    return () => element.removeEventListener("click", swallow, { capture: true });
  }, [isOn]);
  return view;
}

/**
 * A row that slides left to show `actions`, each `{label, icon, tone, onPress}`. A list may reuse it
 * for another `itemId`.
 */
export default function SwipeRow({ itemId, actions, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  // Closed, a row has no action buttons for the keyboard or a screen reader to stumble on.
  const [isAjar, setAjar] = useState(false);
  // Building the gestures anew is slow, so only a row that was left open starts afresh.
  const [shown, setShown] = useState({ itemId, key: 0 });
  if (shown.itemId !== itemId) {
    setShown({ itemId, key: shown.key + Number(isAjar) });
    setAjar(false);
  }
  const content = useClickGuard(isAjar);
  const close = () => swipeable.current.close();

  const renderActions = () => (
    <View style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
      {isAjar &&
        actions.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, styles[tone]]}
            onPress={() => {
              close();
              onPress();
            }}
          >
            <Icon icon={icon} tone={tone} />
            <Text type="smallBold" tone={tone} maxFontSizeMultiplier={1.1} centered>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      key={shown.key}
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setAjar(true)}
      onSwipeableWillOpen={() => setAjar(true)}
      onSwipeableClose={() => setAjar(false)}
    >
      <View ref={content}>{children}</View>
      {/* A tap on an open row only closes it. */}
      {isAjar && <View style={styles.shield} />}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  actions: { flexDirection: "row" },
  action: { ...CENTERED, flex: 1, gap: SPACE.xs },
  danger: { backgroundColor: palette.dangerTint },
  accent: { backgroundColor: palette.accentTint },
  warning: { backgroundColor: palette.warningTint },
  shield: FILL_PARENT,
}));
