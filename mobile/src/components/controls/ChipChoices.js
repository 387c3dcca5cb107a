import { toggled } from "@arrowroot/recipe-rules/collections";
import Check from "lucide-react-native/icons/check";
import { capitalize } from "../../domain/wording";
import Wrap from "../layout/Wrap";
import Chip from "./Chip";

/** Chips of which any number may be on. */
export default function ChipChoices({ values, chosen, labelOf = capitalize, onChange }) {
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
            onPress={() => onChange(toggled(chosen, value))}
          />
        );
      })}
    </Wrap>
  );
}
