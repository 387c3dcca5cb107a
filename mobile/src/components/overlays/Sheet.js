import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import X from "@lucide/icons/icons/x";
import { StyleSheet } from "react-native";
import { row, SPACE } from "../../theme/metrics";
import { motionMs, SLIDE_MS } from "../../theme/motion";
import RoundButton from "../controls/RoundButton";
import Later from "../Later";
import View from "../primitives/View";
import Text from "../Text";
import { useClose, useExit } from "./overlayContext";
import OverlayLayer from "./OverlayLayer";
import Scrim from "./Scrim";

/**
 * A bottom sheet, as high as its content unless `tall`. `action` stands beside the title and `footer`
 * stays in view. With `onDismiss` the sheet cannot be pulled away, and asks that instead of closing.
 */
export default function Sheet({
  title,
  subtitle,
  action,
  footer,
  tall,
  pullsByGripOnly = false,
  onOpened,
  onDismiss,
  children,
}) {
  const close = useClose();
  const isClosing = useExit(motionMs(SLIDE_MS), { outlastsScreen: Boolean(onDismiss) });

  function dismiss() {
    if (!isClosing) (onDismiss ?? close)();
  }

  const head = (
    <View style={styles.head}>
      <View style={styles.titles}>
        <Text type="section" heading={1}>
          {keepAmountsWhole(title)}
        </Text>
        {subtitle ? (
          <Text type="small" tone="quiet">
            {keepAmountsWhole(subtitle)}
          </Text>
        ) : null}
      </View>
      {action}
      <RoundButton label="Close" icon={X} onPress={dismiss} />
    </View>
  );

  return (
    <OverlayLayer label={title} onDismiss={dismiss}>
      <Later
        part="SheetFrame"
        meanwhile={<Scrim onPress={dismiss} />}
        head={head}
        footer={footer}
        tall={tall}
        pullsByGripOnly={pullsByGripOnly}
        pullsAway={!onDismiss}
        isClosing={isClosing}
        onOpened={onOpened}
        onDismiss={dismiss}
      >
        {children}
      </Later>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  head: row(SPACE.snug),
  titles: { flex: 1 },
});
