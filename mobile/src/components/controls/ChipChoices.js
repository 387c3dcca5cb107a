import { toggled } from "@arrowroot/recipe-rules/collections";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Check from "lucide-react-native/icons/check";
import Wrap from "../layout/Wrap";
import Chip from "./Chip";

const ticked = (isOn) => ({ icon: isOn ? Check : null });

/** Chips of which any number may be on. `chipProps(isOn)` says how each shows that. */
export default function ChipChoices({
  as: Row = Wrap,
  values,
  chosen,
  labelOf = capitalize,
  chipProps = ticked,
  onChange,
}) {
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
            onPress={() => onChange(toggled(chosen, value))}
            {...chipProps(isOn)}
          />
        );
      })}
    </Row>
  );
}
