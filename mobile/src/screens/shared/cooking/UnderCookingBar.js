import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import View from "../../../components/primitives/View";
import { countsDown } from "../../../domain/cooking/timers";
import { selectDishes } from "../../../store/cooking/cooking";
import { selectTimers } from "../../../store/cooking/timers";
import { themedStyles } from "../../../theme/appearance";
import { column, SPACE } from "../../../theme/metrics";
import BackToCooking from "./BackToCooking";
import RunningTimers from "./RunningTimers";

/** Puts the timers and the way back to cooking above a screen, where they cover none of it. */
export default function UnderCookingBar({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dishes = useSelector(selectDishes);
  const hasTimers = useSelector((state) => selectTimers(state).some(countsDown));
  const hasBar = hasTimers || dishes.length > 0;

  return (
    <View style={styles.screen}>
      {hasBar && (
        <View
          role="region"
          aria-label="Cooking now"
          style={[styles.bar, { marginTop: insets.top }]}
        >
          {dishes.length > 0 && <BackToCooking dishes={dishes} isNarrow={hasTimers} />}
          {hasTimers && (
            <View style={styles.timers}>
              <RunningTimers hasIcons={dishes.length === 0} />
            </View>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  bar: { ...column(), flexDirection: "row", gap: 6, paddingTop: SPACE.sm, paddingBottom: 6 },
  timers: { flex: 1 },
}));
