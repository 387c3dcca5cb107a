import { ScrollView } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, RADIUS, SPACE } from "../../theme/metrics";
import Button from "../controls/Button";
import IconTile from "../IconTile";
import View from "../primitives/View";
import Text from "../Text";
import { useClose, useExit } from "./overlayContext";
import OverlayLayer from "./OverlayLayer";
import OverlayToast from "./OverlayToast";
import Scrim from "./Scrim";

/** A question. Closes with true for `yes`, and false for `no`, if there is one. */
export default function Dialog({ icon, title, message, yes, no, isDestructive = false }) {
  const styles = useStyles();
  const close = useClose();
  useExit(0);

  // The first answer takes the focus, so it is never one that destroys. Yes is drawn at the right.
  const refusal = { answer: false, label: no, look: "plain" };
  const answers = isDestructive
    ? [refusal, { answer: true, label: yes, look: "danger" }]
    : [{ answer: true, label: yes }, refusal];

  return (
    <OverlayLayer label={title} onDismiss={() => close()}>
      <View style={styles.stage}>
        <Scrim onPress={close} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <IconTile icon={icon} size={56} tone={isDestructive ? "danger" : "secondary"} />
          <Text type="subtitle" heading={2} centered>
            {title}
          </Text>
          <Text type="detail" tone="quiet" centered>
            {message}
          </Text>
          <View style={[styles.buttons, !isDestructive && styles.mirrored]}>
            {answers
              .filter(({ label }) => label)
              .map(({ answer, ...button }) => (
                <Button
                  key={button.label}
                  {...button}
                  style={styles.button}
                  onPress={() => close(answer)}
                />
              ))}
          </View>
        </ScrollView>
      </View>
      <OverlayToast />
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
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "stretch",
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
  mirrored: { flexDirection: "row-reverse" },
  button: {
    flexGrow: 1,
    minWidth: 112,
    maxWidth: "100%",
    minHeight: 48,
    borderRadius: RADIUS.dialog,
  },
}));
