import { listOf } from "@arrowroot/recipe-rules/wording";
import Plus from "@lucide/icons/icons/plus";
import Utensils from "@lucide/icons/icons/utensils";
import { useSelector } from "react-redux";
import Touchable from "../../../components/controls/Touchable";
import Icon from "../../../components/Icon";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import RecipePicture from "../../../components/recipe/RecipePicture";
import Text from "../../../components/Text";
import { recipeSummaryIn } from "../../../domain/catalog/catalog";
import { dayNumber, dayTitle, shortWeekday } from "../../../domain/plan/dayText";
import { dinnerOn } from "../../../domain/plan/mealtimes";
import { entryTitle } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog/catalog";
import { themedStyles } from "../../../theme/appearance";
import { disc, RADIUS, SPACE } from "../../../theme/metrics";

/** A day and its dinner. A dot marks a day that has `entries` but no dinner yet. */
export default function DayPlate({ day, entries, isToday, isMarked, ...props }) {
  const styles = useStyles();
  const { isCramped } = useBreakpoints();
  const catalog = useSelector(selectCatalog);
  const dinner = dinnerOn(entries, day, catalog);
  const titles = listOf(entries.map((entry) => entryTitle(entry, catalog)));
  const name = isToday ? "Today" : shortWeekday(day);
  const date = isCramped ? `\n${dayNumber(day)}` : !isToday && ` ${dayNumber(day)}`;

  return (
    <Touchable
      label={`${isToday ? "Today, " : ""}${dayTitle(day)}: ${titles || "nothing planned"}`}
      style={[styles.day, isMarked && styles.marked]}
      {...props}
    >
      <Text
        type="smallBold"
        tone={isToday ? "accent" : "quiet"}
        centered
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {name}
        {date}
      </Text>
      {dinner?.recipeId ? (
        <RecipePicture
          summary={recipeSummaryIn(catalog, dinner.recipeId)}
          iconSize={12}
          style={styles.plate}
        />
      ) : (
        <View style={[styles.plate, dinner ? styles.note : styles.empty]}>
          <Icon icon={dinner ? Utensils : Plus} size={16} tone={dinner ? "secondary" : "quiet"} />
          {!dinner && entries.length > 0 && <View style={styles.dot} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingBottom: 10,
    borderRadius: RADIUS.control,
  },
  marked: { backgroundColor: palette.accentTint, boxShadow: `0 0 0 2px ${palette.accent}` },
  name: { fontSize: 12, lineHeight: 15 },
  plate: disc(36),
  empty: { borderWidth: 1, borderStyle: "dashed", borderColor: palette.outline },
  note: { backgroundColor: palette.secondaryTint },
  dot: {
    ...disc(10),
    position: "absolute",
    top: -1,
    right: -1,
    backgroundColor: palette.accentFill,
  },
}));
