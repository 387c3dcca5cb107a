import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Card from "../../components/layout/Card";
import View from "../../components/primitives/View";
import { selectOverdueMeals, selectTodaysMeals } from "../../store/plan/planSelectors";
import { confirmCooked } from "../../store/records/history";
import { RADIUS, SPACE } from "../../theme/metrics";
import { useRecordCooking } from "../shared/plan/useRecordCooking";
import OverdueMeal from "./OverdueMeal";
import SectionHeading from "./SectionHeading";

const TITLE = "Did you cook this?";

export default function OverdueMeals() {
  const dispatch = useDispatch();
  const recordCooking = useRecordCooking();
  const meals = useSelector(selectOverdueMeals);
  const hasMealToday = useSelector((state) => selectTodaysMeals(state).length > 0);
  const [showsAll, setShowsAll] = useState(false);
  // A week of unanswered days must not bury a week that is under way.
  const shown = meals.filter(({ day }) => showsAll || !hasMealToday || day === meals.at(-1).day);
  const confirm = (cooked) => recordCooking(cooked, () => dispatch(confirmCooked(cooked)));

  return (
    <View role="group" aria-label={TITLE} style={styles.section}>
      <SectionHeading title={TITLE} tone="warning">
        {shown.length > 1 && (
          <TextButton
            type="chip"
            label={shown.length === 2 ? "Cooked both" : "Cooked all"}
            onPress={() => confirm(shown)}
            style={styles.all}
          />
        )}
      </SectionHeading>
      <Card>
        {shown.map((meal) => (
          <OverdueMeal key={meal.id} meal={meal} onCooked={() => confirm([meal])} />
        ))}
        {shown.length < meals.length && (
          <TextButton
            type="chip"
            label={`Show ${meals.length - shown.length} from earlier days`}
            onPress={() => setShowsAll(true)}
            style={styles.earlier}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACE.snug },
  all: { marginVertical: -6 },
  earlier: { justifyContent: "center", borderRadius: RADIUS.card },
});
