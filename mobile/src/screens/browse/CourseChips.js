import { COURSES } from "@arrowroot/recipe-rules/vocabulary";
import X from "@lucide/icons/icons/x";
import { Fragment, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import ChipChoices from "../../components/controls/ChipChoices";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import { filtersChanged, selectFilters } from "../../store/finding/browse";
import { SPACE } from "../../theme/metrics";

/**
 * A strip of its children and then the courses. Those chosen stay in view: it scrolls to one, and
 * runs onto further lines for more.
 */
export default function CourseChips({ children }) {
  const dispatch = useDispatch();
  const { width, isWide } = useBreakpoints();
  const courses = useSelector((state) => selectFilters(state).courses);
  const strip = useRef(null);
  const scrolled = useRef(0);

  function bringIntoView(chip) {
    const least = chip.x + chip.width + SPACE.md - width;
    const x = Math.min(Math.max(scrolled.current, least), chip.x - SPACE.md);
    if (x !== scrolled.current) strip.current?.scrollTo({ x, animated: false });
  }

  const removableChip = (key, chip) => (
    <View key={key} onLayout={({ nativeEvent }) => chip.isOn && bringIntoView(nativeEvent.layout)}>
      <Chip endIcon={chip.isOn ? X : null} {...chip} />
    </View>
  );

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      style={styles.strip}
      contentContainerStyle={[styles.chips, (isWide || courses.length > 1) && styles.wrapped]}
    >
      {children}
      <ChipChoices
        as={Fragment}
        values={COURSES}
        chosen={courses}
        renderChip={removableChip}
        onChange={(chosen) => dispatch(filtersChanged({ courses: chosen }))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md },
  chips: { columnGap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 2 },
  wrapped: { width: "100%", flexWrap: "wrap" },
});
