import { isSwap, isSwappable } from "@arrowroot/recipe-rules/dish/swaps";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Check from "@lucide/icons/icons/check";
import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import { useSelector } from "react-redux";
import Chip from "../../../components/controls/Chip";
import SwapSwitch from "../../../components/controls/SwapSwitch";
import View from "../../../components/primitives/View";
import WarningLine from "../../../components/recipe/WarningLine";
import Text from "../../../components/Text";
import { fatOptions, swapToOffer } from "../../../domain/household/choice";
import { selectDiets } from "../../../store/household/household";
import { themedStyles } from "../../../theme/appearance";
import { RADIUS, row, SPACE } from "../../../theme/metrics";

/** The swap's switch: off, a quiet line beside butter and ghee; on, a panel over the swaps. */
export default function FatChoice({ summary, value, onChange }) {
  const styles = useStyles();
  const diets = useSelector(selectDiets);
  const hasSwitch = isSwappable(summary);
  const isOn = isSwap(summary, value);
  const options = fatOptions(summary, diets).filter((option) => option.isSwap === isOn);
  const hasChips = options.length > 1;
  if (!hasSwitch && !hasChips) return null;

  return (
    <View style={isOn ? styles.panel : styles.line}>
      {hasSwitch && (
        <SwapSwitch
          label="Use non-dairy swap"
          isOn={isOn}
          bare={!isOn}
          onChange={(turnsOn) => onChange(turnsOn ? swapToOffer(summary, diets) : null)}
        />
      )}
      {hasChips && (
        <View
          role="radiogroup"
          aria-label="Fat"
          style={[styles.chips, isOn ? styles.inset : styles.beside]}
        >
          {!hasSwitch && (
            <Text type="chip" tone="secondary">
              Cook with
            </Text>
          )}
          {options.map(({ fat, name, warning }) => (
            <Chip
              key={name}
              small
              role="radio"
              label={capitalize(name)}
              spokenLabel={[capitalize(name), warning].filter(Boolean).join(". ")}
              icon={fat === value && Check}
              endIcon={warning && TriangleAlert}
              checked={fat === value}
              isOn={fat === value}
              onPress={() => onChange(fat)}
            />
          ))}
        </View>
      )}
      {options
        .filter(({ fat, warning }) => warning && fat !== value)
        .map(({ name, warning }) => (
          <View key={name} style={[styles.warning, isOn && styles.inset]}>
            <WarningLine message={warning} />
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { borderRadius: RADIUS.control, backgroundColor: palette.secondaryTint },
  // Reversed, so that the switch stays under the finger as it turns on and off.
  line: { flexDirection: "row-reverse", flexWrap: "wrap", columnGap: SPACE.sm },
  chips: { ...row(0), flexWrap: "wrap", columnGap: 6, alignContent: "center" },
  beside: { flexGrow: 100, maxWidth: "100%" },
  inset: { paddingHorizontal: SPACE.snug, marginBottom: 2 },
  warning: { width: "100%", paddingBottom: 6 },
}));
