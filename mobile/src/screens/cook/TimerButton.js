import { secondsText } from "@arrowroot/recipe-rules/durationText";
import Clock from "@lucide/icons/icons/clock";
import TimerIcon from "@lucide/icons/icons/timer";
import VolumeOff from "@lucide/icons/icons/volume-off";
import X from "@lucide/icons/icons/x";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { countsDown, endTimeText, started, timerPurpose } from "../../domain/cooking/timers";
import { removeTimer, selectTimer, startTimer } from "../../store/cooking/timers";
import { selectSettings, settingsChanged } from "../../store/settings";
import { selectToday } from "../../store/today";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import { useClock } from "../shared/cooking/useClock";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

const TIMERS_ARE_SILENT = {
  icon: VolumeOff,
  title: "Timers make no sound",
  message:
    "Yours has started. When it ends it shows a banner and vibrates, but only while Arrowroot is open. If you walk away, set an alarm too.",
  yes: "Got it",
};

/** Starts one of a step's times. A long wait gives the time of day at which it would end. */
export default function TimerButton({ offer, isOnlyOne }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const today = useSelector(selectToday);
  const running = useSelector((state) => selectTimer(state, offer.id));
  const wasTold = useSelector((state) => selectSettings(state).knowsTimersAreSilent);
  const endTime = useClock((nowMs) => endTimeText(running ?? started(offer, nowMs), today));
  const isShort = countsDown(offer);
  const duration = secondsText(offer.seconds);

  function start() {
    dispatch(startTimer(offer));
    if (wasTold) return;
    dispatch(settingsChanged({ knowsTimersAreSilent: true }));
    present(Dialog, TIMERS_ARE_SILENT);
  }

  const face = (tone, words) => (
    <>
      <Icon icon={isShort ? TimerIcon : Clock} tone={tone} />
      <Text type="bodyBold" tone={tone}>
        {words}
      </Text>
    </>
  );

  if (running) {
    return (
      <View style={styles.pill}>
        {face(
          "quiet",
          isShort ? `${duration} started` : `${offer.action ?? "Wait"} until ${endTime}`,
        )}
        {!isShort && (
          <View style={styles.cancel}>
            <RoundButton
              label="Cancel this wait"
              icon={X}
              look="bare"
              onPress={() => saveWithToast(removeTimer(offer.id), "Timer canceled")}
            />
          </View>
        )}
      </View>
    );
  }
  const name = offer.action && !isOnlyOne ? timerPurpose(offer) : `Start ${duration}`;
  const label = isShort ? name : `${name} · until ${endTime}`;
  return (
    <Touchable label={`${label}, timer`} onPress={start} style={[styles.pill, styles.ready]}>
      {face("accent", label)}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    ...row(SPACE.sm),
    minHeight: 48,
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.edge,
  },
  ready: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  cancel: { marginLeft: -SPACE.sm, marginRight: -SPACE.snug },
}));
