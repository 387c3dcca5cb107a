import { toggled } from "@arrowroot/recipe-rules/collections";
import { COURSES } from "@arrowroot/recipe-rules/vocabulary";
import X from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Wrap from "../../components/layout/Wrap";
import { capitalize } from "../../domain/wording";
import {
  filtersChanged,
  selectDietChips,
  selectFilterChips,
  selectFilters,
} from "../../store/browse";
import { freeOfFilterChanged } from "../../store/freeOfFilter";
import { SPACE } from "../../theme/metrics";

function Strip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** Each active filter as a removable chip, then the courses, which keep their places when tapped. */
export default function QuickChips() {
  const dispatch = useDispatch();
  const Row = useBreakpoints().isWide ? Wrap : Strip;
  const { courses } = useSelector(selectFilters);
  const dietChips = useSelector(selectDietChips);
  const filterChips = useSelector(selectFilterChips).filter(({ field }) => field !== "courses");
  const active = [
    ...dietChips.map((chip) => ({
      ...chip,
      remove: () => dispatch(freeOfFilterChanged(chip.change)),
    })),
    ...filterChips.map((chip) => ({
      ...chip,
      remove: () => dispatch(filtersChanged(chip.change)),
    })),
  ];

  return (
    <Row>
      {active.map(({ label, remove }) => (
        <Chip
          key={label}
          label={label}
          spokenLabel={`Remove filter: ${label}`}
          endIcon={X}
          isOn
          onPress={remove}
        />
      ))}
      {COURSES.map((course) => {
        const isOn = courses.includes(course);
        return (
          <Chip
            key={course}
            role="checkbox"
            label={capitalize(course)}
            endIcon={isOn ? X : null}
            checked={isOn}
            isOn={isOn}
            onPress={() => dispatch(filtersChanged({ courses: toggled(courses, course) }))}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 2 },
});
