import { freeOfLabel } from "@arrowroot/recipe-rules/dish/claimWords";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import Check from "@lucide/icons/icons/check";
import Plus from "@lucide/icons/icons/plus";
import Chip from "../../../components/controls/Chip";
import ChipChoices from "../../../components/controls/ChipChoices";
import SwapSwitch from "../../../components/controls/SwapSwitch";
import Labeled from "../../../components/layout/Labeled";
import { useBreakpoints } from "../../../components/layout/useBreakpoints";
import Text from "../../../components/Text";
import { isDairyFree } from "../../../domain/household/diet";

// Neither look changes width with its tick, so the next allergy never moves from under the thumb.
const HALF = { flexBasis: "40%", flexGrow: 1 };
const inPairs = (key, chip) => (
  <Chip key={key} icon={chip.isOn ? Check : null} style={HALF} {...chip} />
);
const alwaysMarked = (key, chip) => <Chip key={key} icon={chip.isOn ? Check : Plus} {...chip} />;

/** The free-of toggles of a diet or of the filters, and the opt-in that adds `swapExtras` recipes. */
export default function FreeOfChoices({ diet, swapExtras, onFlags, onIncludeSwaps, children }) {
  const { isCramped } = useBreakpoints();
  return (
    <Labeled label="Free of">
      <ChipChoices
        renderChip={isCramped ? alwaysMarked : inPairs}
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
