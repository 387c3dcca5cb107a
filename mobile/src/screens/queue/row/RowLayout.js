import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import GripVertical from "@lucide/icons/icons/grip-vertical";
import { Platform } from "react-native";
import Sortable from "react-native-sortables";
import RoundButton from "../../../components/controls/RoundButton";
import Touchable from "../../../components/controls/Touchable";
import Icon from "../../../components/Icon";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { dayNumber, dayTitle, shortWeekday } from "../../../domain/plan/dayText";
import { themedStyles } from "../../../theme/appearance";
import { row, SPACE, TOUCH_TARGET } from "../../../theme/metrics";

// A one-line title is padded up to a full target, and takes no more room for it.
const TITLE_OVERHANG = 12;

/**
 * The columns of a row: its `date`, if it has that column, a picture, a title over its children and,
 * given `onActions`, a menu and a drag handle.
 */
export default function RowLayout({
  date,
  picture,
  title,
  name,
  isDish,
  onPress,
  onActions,
  children,
}) {
  const styles = useStyles();
  const { isCramped } = useBreakpoints();
  return (
    <View style={styles.row}>
      {date && (
        <View aria-hidden style={styles.date}>
          {date.isShown && (
            <>
              <Text type="badge" tone="quiet" maxFontSizeMultiplier={1.2} style={styles.weekday}>
                {shortWeekday(date.day)}
              </Text>
              <Text type="subtitle" maxFontSizeMultiplier={1.2}>
                {dayNumber(date.day)}
              </Text>
            </>
          )}
        </View>
      )}
      {/* The title is the same link, so keyboards and screen readers skip this one. */}
      {!(date && isCramped) && (
        <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.picture}>
          {picture}
        </Touchable>
      )}
      <View style={styles.words}>
        <Touchable
          label={date ? `${name}, ${dayTitle(date.day)}` : name}
          onPress={onPress}
          style={styles.title}
        >
          <Text type={isDish ? "cardTitle" : "label"} tone={isDish ? "secondary" : "text"}>
            {title}
          </Text>
        </Touchable>
        {children}
      </View>
      {onActions && (
        <>
          <RoundButton
            label={`Actions for ${name}`}
            icon={EllipsisVertical}
            look="bare"
            onPress={onActions}
          />
          <Sortable.Handle style={styles.handleSlot}>
            <View testID="drag-handle" style={styles.handle}>
              <Icon icon={GripVertical} tone="quiet" />
            </View>
          </Sortable.Handle>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...row(0), minHeight: 48, paddingLeft: 10, backgroundColor: palette.card },
  date: { alignItems: "center", width: 34, marginLeft: -2, marginRight: SPACE.sm },
  weekday: { textTransform: "uppercase" },
  picture: { justifyContent: "center", minHeight: TOUCH_TARGET, marginRight: 10 },
  words: { flex: 1, paddingVertical: TITLE_OVERHANG },
  title: { paddingVertical: TITLE_OVERHANG, marginVertical: -TITLE_OVERHANG },
  handleSlot: { marginLeft: -SPACE.sm },
  handle: {
    ...row(0),
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingLeft: 14,
    ...Platform.select({ web: { touchAction: "none", cursor: "grab" } }),
  },
}));
