import TimerIcon from "@lucide/icons/icons/timer";
import X from "@lucide/icons/icons/x";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../../../components/controls/RoundButton";
import TextButton from "../../../components/controls/TextButton";
import Touchable from "../../../components/controls/Touchable";
import Icon from "../../../components/Icon";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { countdownText, timerName } from "../../../domain/cooking/timers";
import { selectDish } from "../../../store/cooking/cooking";
import { addMinute, removeTimer } from "../../../store/cooking/timers";
import { row, SPACE, TOUCH_TARGET } from "../../../theme/metrics";
import { useSaveWithToast } from "../records/useSaveWithToast";
import { useGoTo } from "../routing/useGoTo";
import { useClock } from "./useClock";
import { useOpenDish } from "./useOpenDish";

export default function TimerRow({ timer, dishName, hasIcon }) {
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const openDish = useOpenDish();
  const saveWithToast = useSaveWithToast();
  const { isCramped } = useBreakpoints();
  const isCooking = useSelector((state) => Boolean(selectDish(state, timer.recipeId)));
  const countdown = useClock((nowMs) => countdownText(timer, nowMs));
  const name = timerName(timer);

  return (
    <View role="timer" aria-label={name} style={styles.row}>
      <Touchable
        label={`${countdown} left for ${name}`}
        onPress={() => (isCooking ? openDish : goTo.recipe)(timer.recipeId)}
        style={styles.main}
      >
        {hasIcon && !isCramped && <Icon icon={TimerIcon} size={22} tone="toastAction" />}
        <Text type="section" tone="onToast" maxFontSizeMultiplier={1.3} style={styles.countdown}>
          {countdown}
        </Text>
        <View style={styles.words}>
          <Text type="smallBold" tone="onToast" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {dishName}
          </Text>
          <Text type="caption" tone="onToast" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {[`Step ${timer.step}`, !isCramped && timer.action].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Touchable>
      <TextButton
        repeatable
        label="+1 min"
        spokenLabel={`+1 min for ${name}`}
        tone="toastAction"
        onPress={() => dispatch(addMinute(timer.id))}
      />
      <RoundButton
        label={`Cancel the timer for ${name}`}
        icon={X}
        look="bare"
        tone="onToast"
        onPress={() => saveWithToast(removeTimer(timer.id), "Timer canceled")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...row(0), paddingLeft: SPACE.snug },
  main: { ...row(SPACE.sm), flex: 1, minHeight: TOUCH_TARGET + 2, paddingRight: SPACE.xs },
  countdown: { flexShrink: 0, minWidth: 60, fontVariant: ["tabular-nums"] },
  words: { flex: 1 },
});
