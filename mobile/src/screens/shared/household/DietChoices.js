import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { useDispatch, useSelector } from "react-redux";
import ChipChoices from "../../../components/controls/ChipChoices";
import SwapSwitch from "../../../components/controls/SwapSwitch";
import { freeOfLabel } from "../../../domain/household/badges";
import { dietChanged, selectDiet } from "../../../store/settings";

/** The free-of toggles and the swap opt-in. `selectExtras` counts the recipes that the opt-in adds. */
export default function DietChoices({ selectExtras }) {
  const dispatch = useDispatch();
  const diet = useSelector(selectDiet);
  const isDairyFree = diet.freeOf.includes("dairy");
  const extras = useSelector((state) => (isDairyFree ? selectExtras(state) : 0));
  return (
    <>
      <ChipChoices
        values={FREE_OF_FLAGS}
        chosen={diet.freeOf}
        labelOf={freeOfLabel}
        onChange={(freeOf) => dispatch(dietChanged({ freeOf }))}
      />
      {isDairyFree && (extras > 0 || diet.includeSwaps) && (
        <SwapSwitch
          label={`Include ${extras} more with a non-dairy swap`}
          isOn={diet.includeSwaps}
          onChange={(includeSwaps) => dispatch(dietChanged({ includeSwaps }))}
        />
      )}
    </>
  );
}
