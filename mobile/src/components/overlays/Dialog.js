import { ScrollView, View } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, SPACE } from "../../theme/metrics";
import Button from "../controls/Button";
import IconTile from "../IconTile";
import Text from "../Text";
import { useClose, useExit } from "./overlayContext";
import OverlayLayer from "./OverlayLayer";
import Scrim from "./Scrim";

/** A question. Closes with true for `yes`, the default, and false for `no`, if there is one. */
export default function Dialog({ glyph, title, message, yes, no, isDestructive = false }) {
  const styles = useStyles();
  const close = useClose();
  useExit(0);

  return (
    <OverlayLayer label={title} onDismiss={() => close()}>
      <View style={styles.stage}>
        <Scrim onPress={close} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <IconTile glyph={glyph} size={56} tone={isDestructive ? "red" : "brown"} />
          <Text type="subtitle" heading={2} centered>
            {title}
          </Text>
          <Text type="detail" tone="quiet" centered>
            {message}
          </Text>
          {/* The default comes first, so that it takes the focus, and is drawn at the right. */}
          <View style={styles.buttons}>
            <Button
              label={yes}
              look={isDestructive ? "danger" : "main"}
              style={styles.button}
              onPress={() => close(true)}
            />
            {no && (
              <Button label={no} look="plain" style={styles.button} onPress={() => close(false)} />
            )}
          </View>
        </ScrollView>
      </View>
    </OverlayLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { ...CENTERED, flex: 1, padding: SPACE.md },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 320,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  content: { alignItems: "center", gap: SPACE.snug, padding: SPACE.lg },
  buttons: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignSelf: "stretch",
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
  button: {
    flexGrow: 1,
    minWidth: 112,
    maxWidth: "100%",
    minHeight: 48,
    borderRadius: RADIUS.dialog,
  },
}));
