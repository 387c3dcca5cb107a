import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../../components/controls/RoundButton";
import Card from "../../../components/layout/Card";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { weekFrom } from "../../../domain/calendar";
import { dayTitle, rangeText } from "../../../domain/plan/dayText";
import { entriesOn, WEEKS_AHEAD } from "../../../domain/plan/entries";
import { selectCalendar } from "../../../store/plan/planSelectors";
import { selectToday } from "../../../store/today";
import { row, SPACE, WIDTH } from "../../../theme/metrics";
import DayPlate from "./DayPlate";

const dropText = ({ day }) => (day ? dayTitle(day) : "Drop it on a day");

/**
 * A card of `weekCount` weeks of the plan, from the one that starts `week` weeks after today.
 * `drop` is `{day}` while a dish is being dragged.
 */
export default function WeekStrip({
  ref,
  drop,
  week,
  weekCount = 1,
  isTaken,
  onWeek,
  onDay,
  style,
  children,
}) {
  // Seven full touch targets need the whole width of a small phone.
  const isNarrow = useBreakpoints().width < WIDTH.cramped;
  const today = useSelector(selectToday);
  const calendar = useSelector(selectCalendar);
  const weeks = Array.from({ length: weekCount }, (_, index) => weekFrom(today, week + index));
  const firstWeek = useRef(null);
  useImperativeHandle(ref, () => ({
    findDay: (x, y, onFound) =>
      firstWeek.current.measure((_x, _y, width, height, left, top) => {
        const day = weeks[0][Math.floor(((x - left) / width) * weeks[0].length)];
        onFound(day && y >= top && y <= top + height ? day : null);
      }),
  }));
  const turn = (label, icon, to) => (
    <RoundButton
      repeatable
      label={weekCount > 1 ? `${label}s` : label}
      icon={icon}
      look="bare"
      tone="text"
      disabled={to < 0 || to >= WEEKS_AHEAD}
      onPress={() => onWeek(to)}
    />
  );

  return (
    <Card style={[isNarrow && styles.edgeToEdge, style]}>
      <View role="group" aria-label="Days">
        <View style={styles.pager}>
          {turn("Previous week", ChevronLeft, week - weekCount)}
          <Text type="cardTitle" aria-live="polite">
            {drop ? dropText(drop) : rangeText(weeks.flat())}
          </Text>
          {turn("Next week", ChevronRight, week + weekCount)}
        </View>
        {weeks.map((days, index) => (
          <View
            key={days[0]}
            ref={index === 0 ? firstWeek : null}
            collapsable={false}
            style={styles.days}
          >
            {days.map((day) => (
              <DayPlate
                key={day}
                day={day}
                entries={entriesOn(calendar, day)}
                isToday={day === today}
                isMarked={day === drop?.day}
                disabled={isTaken?.(day)}
                onPress={() => onDay(day)}
              />
            ))}
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.md, borderRadius: 0 },
  pager: { ...row(0), justifyContent: "space-between" },
  days: { flexDirection: "row", paddingHorizontal: SPACE.xs },
});
