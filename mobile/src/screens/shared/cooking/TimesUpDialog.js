import AlarmClock from "@lucide/icons/icons/alarm-clock";
import { useEffect } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Icon from "../../../components/Icon";
import { useClose, useExit } from "../../../components/overlays/overlayContext";
import OverlayLayer from "../../../components/overlays/OverlayLayer";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { hasEnded, soonestFirst } from "../../../domain/cooking/timers";
import { keepVibrating } from "../../../services/vibration";
import { removeTimer, selectTimers } from "../../../store/cooking/timers";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS, row, SPACE } from "../../../theme/metrics";
import EndedTimer from "./EndedTimer";
import { useClock } from "./useClock";

const TITLE = "Time's up";

/** The banner for the timers that have ended. It stays, and vibrates, until none is left. */
export default function TimesUpDialog() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const close = useClose();
  const { top } = useSafeAreaInsets();
  const timers = useSelector(selectTimers);
  const count = useClock((nowMs) => timers.filter((timer) => hasEnded(timer, nowMs)).length);
  const ended = soonestFirst(timers).slice(0, count);

  useExit(0, { outlastsScreen: true });
  useEffect(() => keepVibrating(), []);
  useEffect(() => {
    if (count === 0) close();
  }, [count, close]);

  return (
    <OverlayLayer
      label={TITLE}
      onDismiss={() => ended.forEach(({ id }) => dispatch(removeTimer(id)))}
    >
      <View style={[styles.stage, { paddingTop: top + SPACE.md }]}>
        {/* It takes the focus, or someone who was typing would press a button with the next space. */}
        <ScrollView tabIndex={-1} bounces={false} style={styles.banner}>
          <View style={styles.head}>
            <Icon icon={AlarmClock} size={34} tone="onAccentFill" />
            <Text type="title" tone="onAccentFill" heading={2}>
              {TITLE}
            </Text>
          </View>
          {ended.map((timer) => (
            <EndedTimer key={timer.id} timer={timer} />
          ))}
        </ScrollView>
      </View>
    </OverlayLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, alignItems: "center", padding: SPACE.md, backgroundColor: palette.scrim },
  banner: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 480,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  head: { ...row(SPACE.snug), padding: SPACE.lg, backgroundColor: palette.accentFill },
}));
