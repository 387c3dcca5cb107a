import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import ChipChoices from "../../../components/controls/ChipChoices";
import SwapSwitch from "../../../components/controls/SwapSwitch";
import { freeOfLabel } from "../../../domain/household/badges";

/** The free-of toggles and the swap opt-in. `extras` counts the recipes that the opt-in adds. */
export default function DietChoices({ diet, extras, onChange }) {
  const isDairyFree = diet.freeOf.includes("dairy");
  return (
    <>
      <ChipChoices
        values={FREE_OF_FLAGS}
        chosen={diet.freeOf}
        labelOf={freeOfLabel}
        onChange={(freeOf) => onChange({ freeOf })}
      />
      {isDairyFree && (extras > 0 || diet.includeSwaps) && (
        <SwapSwitch
          label={`Include ${extras} more with a non-dairy swap`}
          isOn={diet.includeSwaps}
          onChange={(includeSwaps) => onChange({ includeSwaps })}
        />
      )}
    </>
  );
}
