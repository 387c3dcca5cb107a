import { toggled } from "@arrowroot/recipe-rules/collections";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { useBreakpoints } from "../layout/useBreakpoints";
import Wrap from "../layout/Wrap";
import Chip from "./Chip";

/** Chips of which any number may be on. `inPairs`, none moves when another is ticked. */
export default function ChipChoices({ values, chosen, labelOf = capitalize, inPairs, onChange }) {
  const { isCramped } = useBreakpoints();
  return (
    <Wrap>
      {values.map((value) => {
        const isOn = chosen.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            label={labelOf(value)}
            icon={isOn ? Check : null}
            checked={isOn}
            isOn={isOn}
            style={inPairs && !isCramped && styles.half}
            onPress={() => onChange(toggled(chosen, value))}
          />
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: "40%", flexGrow: 1 },
});
