import { toggled } from "@arrowroot/recipe-rules/collections";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { useBreakpoints } from "../layout/useBreakpoints";
import Wrap from "../layout/Wrap";
import Chip from "./Chip";

const ticked = (isOn) => ({ icon: isOn ? Check : null });

/**
 * Chips of which any number may be on. `chipProps(isOn)` says how each shows that.
 * `inPairs`, none moves when another is ticked.
 */
export default function ChipChoices({
  as: Row = Wrap,
  values,
  chosen,
  labelOf = capitalize,
  chipProps = ticked,
  inPairs,
  onChange,
}) {
  const { isCramped } = useBreakpoints();
  return (
    <Row>
      {values.map((value) => {
        const isOn = chosen.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            label={labelOf(value)}
            checked={isOn}
            isOn={isOn}
            style={inPairs && !isCramped && styles.half}
            onPress={() => onChange(toggled(chosen, value))}
            {...chipProps(isOn)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: "40%", flexGrow: 1 },
});
