import { ScrollView } from "react-native";
import { useSelector } from "react-redux";
import { shortName } from "../../../domain/cooking/dishes";
import { countsDown } from "../../../domain/cooking/timers";
import { selectDishes } from "../../../store/cooking/cooking";
import { selectTimers } from "../../../store/cooking/timers";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS } from "../../../theme/metrics";
import TimerRow from "./TimerRow";

// Half of a fourth row shows that there are more.
const MAX_HEIGHT = 162;

export default function RunningTimers({ hasIcons = true, style }) {
  const styles = useStyles();
  const timers = useSelector(selectTimers).filter(countsDown);
  const dishes = useSelector(selectDishes);
  if (timers.length === 0) return null;

  const titles = [...timers, ...dishes].map(({ recipeSnapshot }) => recipeSnapshot.title);
  return (
    <ScrollView bounces={false} style={[styles.timers, style]}>
      {timers.map((timer) => (
        <TimerRow
          key={timer.id}
          timer={timer}
          dishName={shortName(timer.recipeSnapshot.title, titles)}
          hasIcon={hasIcons}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  timers: {
    flexGrow: 0,
    maxHeight: MAX_HEIGHT,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
  },
}));
