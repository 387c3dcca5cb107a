import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { usePalette } from "../../theme/appearance";
import { disc } from "../../theme/metrics";

const SIZE = 108;
const THICKNESS = 10;
const GAP = 3;
const CENTER = SIZE / 2;
const RADIUS = CENTER - THICKNESS / 2;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: "none", strokeWidth: THICKNESS };

/** The `energy` figure, inside a ring of `parts`: each a `share` of it, in a palette `tone`. */
export default function EnergyRing({ energy, parts }) {
  const palette = usePalette();
  const startOf = (index) => parts.slice(0, index).reduce((sum, { share }) => sum + share, 0);
  return (
    <View accessible style={styles.ring}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {parts.length === 0 && <Circle {...RING} stroke={palette.hairline} />}
          {parts.map(({ share, tone }, index) => (
            <Circle
              key={tone}
              {...RING}
              stroke={palette[tone]}
              strokeDasharray={[Math.max(share * AROUND - GAP, 1), AROUND]}
              strokeDashoffset={-startOf(index) * AROUND}
            />
          ))}
        </Svg>
      </View>
      <Text type="recipeTitle" maxFontSizeMultiplier={1.2}>
        {energy.number}
      </Text>
      <Text type="small" tone="quiet" maxFontSizeMultiplier={1.4} style={styles.unit}>
        {energy.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: disc(SIZE),
  // A circle's stroke starts at three o'clock.
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  unit: { marginTop: -4 },
});
