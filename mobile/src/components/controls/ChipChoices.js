import { toggled } from "@arrowroot/recipe-rules/collections";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import Check from "@lucide/icons/icons/check";
import Wrap from "../layout/Wrap";
import Chip from "./Chip";

const tickedChip = (key, chip) => <Chip key={key} icon={chip.isOn ? Check : null} {...chip} />;

/** Chips of which any number may be on. */
export default function ChipChoices({
  as: Row = Wrap,
  values,
  chosen,
  labelOf = capitalize,
  renderChip = tickedChip,
  onChange,
}) {
  return (
    <Row>
      {values.map((value) =>
        renderChip(value, {
          role: "checkbox",
          label: labelOf(value),
          checked: chosen.includes(value),
          isOn: chosen.includes(value),
          onPress: () => onChange(toggled(chosen, value)),
        }),
      )}
    </Row>
  );
}
