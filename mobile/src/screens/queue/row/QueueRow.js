import { countOf } from "@arrowroot/recipe-rules/wording";
import { useSelector } from "react-redux";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { isMeal } from "../../../domain/plan/entries";
import { selectTodaysDinner, selectTodaysMeals } from "../../../store/plan/planSelectors";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS, SPACE } from "../../../theme/metrics";
import StartCookingButton from "../../shared/plan/StartCookingButton";
import { selectIsShoppingNext } from "../nextStep";
import OverdueMeals from "../OverdueMeals";
import SectionHeading from "../SectionHeading";
import ExtraRow from "./ExtraRow";
import PlannedMealRow from "./PlannedMealRow";
import ReminderRow from "./ReminderRow";

const OUTLINE = 2;

function TodayHeading() {
  const styles = useStyles();
  const meals = useSelector(selectTodaysMeals);
  const dinner = useSelector(selectTodaysDinner);
  const isShoppingNext = useSelector(selectIsShoppingNext);
  return (
    <SectionHeading title="Today" tone="accent" style={[styles.slice, styles.today, styles.top]}>
      {meals.length > 0 && (
        <StartCookingButton meals={dinner.length > 0 ? dinner : meals} isNext={!isShoppingNext} />
      )}
    </SectionHeading>
  );
}

/** One OutlineRow. Rows are dragged one by one, so each draws its own slice of its card. */
export default function QueueRow({ kind, day, entry, count, isToday, startsDay, isFirst, isLast }) {
  const styles = useStyles();
  if (kind === "overdue") return <OverdueMeals />;
  if (kind === "heading" && isToday) return <TodayHeading />;
  if (kind === "heading") {
    return (
      <SectionHeading title="To try">
        <Text type="small" tone="quiet">
          {countOf(count, "recipe")}
        </Text>
      </SectionHeading>
    );
  }

  const date = day && !isToday ? { day, isShown: startsDay } : null;
  const edges = isToday
    ? [styles.today, isLast && styles.todayEnd]
    : [isFirst ? styles.first : (startsDay || !day) && styles.divided];
  return (
    <View style={isLast && styles.gap}>
      <View style={[styles.slice, ...edges, isLast && styles.last]}>
        {kind === "reminder" ? (
          <ReminderRow meal={entry} date={date} />
        ) : isMeal(entry) ? (
          <PlannedMealRow meal={entry} count={count} date={date} />
        ) : (
          <ExtraRow entry={entry} date={date} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const first = { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card };
  return {
    slice: { backgroundColor: palette.card, overflow: "hidden" },
    first,
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    divided: { borderTopWidth: 1, borderColor: palette.hairline },
    gap: { paddingBottom: SPACE.snug },
    today: { borderLeftWidth: OUTLINE, borderRightWidth: OUTLINE, borderColor: palette.accentFill },
    top: { ...first, borderTopWidth: OUTLINE, paddingHorizontal: 10, paddingTop: SPACE.xs },
    todayEnd: { borderBottomWidth: OUTLINE },
  };
});
