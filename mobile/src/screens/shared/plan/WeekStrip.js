import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../../components/controls/RoundButton";
import Text from "../../../components/Text";
import { weekFrom } from "../../../domain/calendar";
import { rangeText } from "../../../domain/plan/dayText";
import { entriesOn, WEEKS_AHEAD } from "../../../domain/plan/entries";
import { selectCalendar } from "../../../store/plan";
import { selectToday } from "../../../store/today";
import { row, SPACE } from "../../../theme/metrics";
import DayPlate from "./DayPlate";

/** `weekCount` weeks of the plan, from the one that starts `week` weeks after today. */
export default function WeekStrip({ week, weekCount = 1, takenDays = [], onWeek, onDay }) {
  const today = useSelector(selectToday);
  const calendar = useSelector(selectCalendar);
  const weeks = Array.from({ length: weekCount }, (_, index) => weekFrom(today, week + index));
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
    <View role="group" aria-label="Days">
      <View style={styles.pager}>
        {turn("Previous week", ChevronLeft, week - weekCount)}
        <Text type="cardTitle" aria-live="polite">
          {rangeText(weeks.flat())}
        </Text>
        {turn("Next week", ChevronRight, week + weekCount)}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.days}>
          {days.map((day) => (
            <DayPlate
              key={day}
              day={day}
              entries={entriesOn(calendar, day)}
              isToday={day === today}
              disabled={takenDays.includes(day)}
              onPress={() => onDay(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...row(0), justifyContent: "space-between" },
  days: { flexDirection: "row", paddingHorizontal: SPACE.xs },
});
