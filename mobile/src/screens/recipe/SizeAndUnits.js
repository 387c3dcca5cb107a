import { StyleSheet, View } from "react-native";
import Segments from "../../components/controls/Segments";
import InputFrame from "../../components/inputs/InputFrame";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Text from "../../components/Text";
import { SPACE, TOUCH_TARGET } from "../../theme/metrics";
import ServingSegments from "../shared/plan/ServingSegments";
import { UNIT_OPTIONS } from "../shared/unitOptions";

const UNITS_WIDTH = 132;

export default function SizeAndUnits({ recipe, choice, units, onChoose, onUnits }) {
  const { textScale } = useBreakpoints();
  const sizes = recipe.servingOptions;
  const sized = (width) => ({ width: width * textScale, maxWidth: "100%" });
  return (
    <View style={styles.controls}>
      <ServingSegments
        sizes={sizes}
        value={choice.servings}
        onChange={(servings) => onChoose({ servings })}
        style={sized(sizes.length * TOUCH_TARGET)}
      />
      <InputFrame label="Units" style={sized(UNITS_WIDTH)}>
        <Segments label="Units" options={UNIT_OPTIONS} value={units} onChange={onUnits} />
      </InputFrame>
      {recipe.servingNote && (
        <Text type="small" tone="quiet" style={styles.note}>
          {recipe.servingNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  note: { width: "100%" },
});
