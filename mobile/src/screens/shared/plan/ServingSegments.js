import { countOf } from "@arrowroot/recipe-rules/wording";
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Segments from "../../../components/controls/Segments";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import View from "../../../components/primitives/View";
import Text from "../../../components/Text";
import { RADIUS, row, TOUCH_TARGET } from "../../../theme/metrics";

/** Where the sizes do not all fit in `room`, half of one shows at the edge as a sign of more. */
function segmentWidth(count, room, least) {
  if (room < 2 * least || count * least <= room) return least;
  return room / (Math.floor(room / least - 0.5) + 0.5);
}

/** Any number of sizes, each a full touch target. They scroll sideways to keep `value` in view. */
export default function ServingSegments({ sizes, value, onChange, style }) {
  const { textScale } = useBreakpoints();
  const scroller = useRef(null);
  const offset = useRef(0);
  const [room, setRoom] = useState(0);
  const [trackWidth, setTrackWidth] = useState(0);
  const width = segmentWidth(sizes.length, room, TOUCH_TARGET * textScale);
  const start = sizes.indexOf(value) * width;

  useEffect(() => {
    const isInView = start >= offset.current && start + width <= offset.current + room;
    if (room === 0 || trackWidth <= room || isInView) return;
    scroller.current.scrollTo({ x: Math.max(0, start - width), animated: false });
  }, [start, width, room, trackWidth]);

  return (
    <View style={[styles.row, style]}>
      <Text type="smallBold" tone="quiet">
        Serves
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setTrackWidth(contentWidth)}
        style={styles.scroller}
        contentContainerStyle={[styles.track, { width: sizes.length * width }]}
      >
        <Segments
          label="Servings"
          options={sizes.map((size) => [size, size, countOf(size, "serving")])}
          value={value}
          onChange={onChange}
          style={styles.segments}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // With the short label, this leaves room for seven sizes at 390 points.
  row: row(6),
  scroller: { flex: 1, borderRadius: RADIUS.dialog },
  track: { minWidth: "100%" },
  segments: { flex: 1 },
});
