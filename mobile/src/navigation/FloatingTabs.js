import BookOpen from "@lucide/icons/icons/book-open";
import CalendarDays from "@lucide/icons/icons/calendar-days";
import Ellipsis from "@lucide/icons/icons/ellipsis";
import History from "@lucide/icons/icons/rotate-ccw-clock";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../components/controls/Touchable";
import CountDot from "../components/CountDot";
import Icon from "../components/Icon";
import { useTabLift } from "../components/layout/useTabClearance";
import View from "../components/primitives/View";
import Text from "../components/Text";
import { selectQueuedIds } from "../store/plan/queue";
import { selectCountToBuy } from "../store/shopping/shopping";
import { themedStyles } from "../theme/appearance";
import { CENTERED, column, FLOATING_TABS, RADIUS, SPACE } from "../theme/metrics";
import { releaseTab, touchTab } from "./touchedTab";

const GLYPHS = {
  Browse: BookOpen,
  Queue: CalendarDays,
  Shopping: ShoppingBasket,
  History,
  More: Ellipsis,
};

// VoiceOver has no word for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const COUNTS = {
  Queue: { noun: "queued", select: (state) => selectQueuedIds(state).size },
  Shopping: {
    noun: "to buy",
    select: selectCountToBuy,
  },
};

function TabButton({ route, isCurrent, navigation }) {
  const styles = useStyles();
  const { name } = route;
  const count = useSelector((state) => COUNTS[name]?.select(state) ?? 0);
  const tone = isCurrent ? "accent" : "quiet";

  function press() {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(name);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      label={count > 0 ? `${name}, ${count} ${COUNTS[name].noun}` : name}
      aria-selected={isCurrent}
      repeatable
      onPressIn={() => touchTab(name)}
      onPressOut={releaseTab}
      onPress={press}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isCurrent && styles.currentPill]}>
        <Icon icon={GLYPHS[name]} size={22} tone={tone} />
        {count > 0 && <CountDot count={count} style={styles.count} />}
      </View>
      <Text type="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
}

export default function FloatingTabs({ state, navigation }) {
  const styles = useStyles();
  const bottom = useTabLift();
  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            isCurrent={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { ...column(520), position: "absolute", pointerEvents: "box-none" },
  bar: {
    flexDirection: "row",
    height: FLOATING_TABS.height,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  tab: { ...CENTERED, flex: 1, gap: 1, borderRadius: RADIUS.sheet },
  iconPill: { ...CENTERED, width: 48, height: 30, borderRadius: 15, backgroundColor: palette.card },
  currentPill: { backgroundColor: palette.accentTint },
  count: { top: -6, left: 28 },
}));
