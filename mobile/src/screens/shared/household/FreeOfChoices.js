import { freeOfLabel } from "@arrowroot/recipe-rules/dish/claimWords";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import ChipChoices from "../../../components/controls/ChipChoices";
import SwapSwitch from "../../../components/controls/SwapSwitch";
import Labeled from "../../../components/layout/Labeled";
import Text from "../../../components/Text";
import { isDairyFree } from "../../../domain/household/diet";

/** The free-of toggles of a diet or of the filters, and the opt-in that adds `swapExtras` recipes. */
export default function FreeOfChoices({ diet, swapExtras, onFlags, onIncludeSwaps, children }) {
  return (
    <Labeled label="Free of">
      <ChipChoices
        inPairs
        values={FREE_OF_FLAGS}
        chosen={diet.freeOf}
        labelOf={freeOfLabel}
        onChange={onFlags}
      />
      <Text type="small" tone="quiet">
        FODMAP-free: one serving is low in the sugars that can upset a sensitive gut.
      </Text>
      {isDairyFree(diet) && (swapExtras > 0 || diet.includeSwaps) && (
        <SwapSwitch
          label={`Include ${swapExtras > 0 ? `${swapExtras} more` : "recipes"} with a non-dairy swap`}
          isOn={diet.includeSwaps}
          onChange={onIncludeSwaps}
        />
      )}
      {children}
    </Labeled>
  );
}
