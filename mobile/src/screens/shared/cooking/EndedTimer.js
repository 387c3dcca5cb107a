import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Button from "../../../components/controls/Button";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { endedText, timerName, timerPurpose } from "../../../domain/cooking/timers";
import { addMinute, removeTimer } from "../../../store/cooking/timers";
import { SPACE } from "../../../theme/metrics";
import { useClock } from "./useClock";

export default function EndedTimer({ timer }) {
  const dispatch = useDispatch();
  const name = timerName(timer);
  const since = useClock((nowMs) => endedText(timer, nowMs));
  useAnnouncement(`Time's up for ${name}`);

  return (
    <View role="group" aria-label={name} style={styles.timer}>
      <Text type="section">{name}</Text>
      <Text tone="quiet">{`${timerPurpose(timer)} · ${since}`}</Text>
      <View style={styles.buttons}>
        <Button
          large
          look="soft"
          label="+1 min"
          onPress={() => dispatch(addMinute(timer.id))}
          style={styles.more}
        />
        <Button
          large
          label="Dismiss"
          onPress={() => dispatch(removeTimer(timer.id))}
          style={styles.dismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: SPACE.xs, padding: SPACE.md },
  buttons: { flexDirection: "row", gap: SPACE.sm, marginTop: SPACE.snug },
  more: { flex: 2 },
  dismiss: { flex: 3 },
});
