import Plus from "lucide-react-native/icons/plus";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { View } from "react-native";
import { useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Touchable from "../../components/controls/Touchable";
import CountDot from "../../components/CountDot";
import Icon from "../../components/Icon";
import Card from "../../components/layout/Card";
import { usePresent } from "../../components/overlays/overlayContext";
import RecipePicture from "../../components/recipe/RecipePicture";
import Text from "../../components/Text";
import { shortWeekday } from "../../domain/calendar";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { emptyDays, plannedOn } from "../../domain/plan/queue";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { listOf } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import { selectQueue, selectWeek } from "../../store/queue";
import { themedStyles } from "../../theme/appearance";
import { disc, RADIUS, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";
import DaySheet from "./DaySheet";
import FillWeekSheet from "./FillWeekSheet";

const PLATE = 38;

function Day({ weekday, isToday, items }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const present = usePresent();
  const catalog = useSelector(selectCatalog);
  const titles = items.map((entry) => titleOf(entry, catalog).title);

  async function open() {
    const recipeId = await present(DaySheet, { weekday });
    if (recipeId) goTo.recipe(recipeId);
  }

  return (
    <Touchable
      label={`${isToday ? "Today, " : ""}${weekday}: ${listOf(titles) || "nothing planned"}`}
      onPress={open}
      style={styles.day}
    >
      <Text type="smallBold" tone={isToday ? "accent" : "quiet"} maxFontSizeMultiplier={1.1}>
        {isToday ? "Today" : shortWeekday(weekday)}
      </Text>
      {items.length > 0 ? (
        <RecipePicture
          summary={recipeSummaryIn(catalog, items[0].recipeId)}
          iconSize={12}
          style={styles.plate}
        />
      ) : (
        <View style={[styles.plate, styles.empty]}>
          <Icon icon={Plus} size={16} tone="quiet" />
        </View>
      )}
      {items.length > 1 && <CountDot count={items.length} style={styles.count} />}
    </Touchable>
  );
}

export default function WeekStrip() {
  const styles = useStyles();
  const present = usePresent();
  const queue = useSelector(selectQueue);
  const week = useSelector(selectWeek);
  const weekdays = emptyDays(queue, week);
  return (
    <Card role="group" aria-label="This week" style={styles.card}>
      <View style={styles.days}>
        {week.map((weekday, index) => (
          <Day
            key={weekday}
            weekday={weekday}
            isToday={index === 0}
            items={plannedOn(queue, weekday)}
          />
        ))}
      </View>
      {weekdays.length > 0 && (
        <TextButton
          label="Fill my week"
          icon={WandSparkles}
          onPress={() => present(FillWeekSheet, { weekdays })}
          style={styles.fill}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: SPACE.snug },
  days: { flexDirection: "row", paddingHorizontal: SPACE.xs },
  day: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  plate: disc(PLATE),
  empty: { borderWidth: 1, borderStyle: "dashed", borderColor: palette.outline },
  count: { right: 0, bottom: 6 },
  fill: { justifyContent: "center", borderRadius: RADIUS.card },
}));
