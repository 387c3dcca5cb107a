import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { listOf } from "@arrowroot/recipe-rules/wording";
import ShieldPlus from "@lucide/icons/icons/shield-plus";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import { selectSwapExtras } from "../../store/finding/browse";
import {
  freeOfFilterChanged,
  keepFilterForHousehold,
  selectFreeOfFilter,
} from "../../store/household/freeOfFilter";
import { selectEatersTakeSwaps } from "../../store/household/household";
import FreeOfChoices from "../shared/household/FreeOfChoices";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

export default function FreeOfFilters() {
  const dispatch = useDispatch();
  const saveWithToast = useSaveWithToast();
  const filter = useSelector(selectFreeOfFilter);
  // The filter's opt-in adds nothing while someone at the table takes no swaps.
  const extras = useSelector((state) =>
    selectEatersTakeSwaps(state) ? selectSwapExtras(state) : 0,
  );
  const words = listOf(filter.freeOf.map(freeOfWord));
  return (
    <FreeOfChoices
      diet={filter}
      swapExtras={extras}
      onFlags={(freeOf) => dispatch(freeOfFilterChanged({ freeOf }))}
      onIncludeSwaps={(includeSwaps) => dispatch(freeOfFilterChanged({ includeSwaps }))}
    >
      {filter.freeOf.length > 0 && (
        <TextButton
          label="Keep for my household"
          icon={ShieldPlus}
          onPress={() => saveWithToast(keepFilterForHousehold(), `Your household is now ${words}`)}
        />
      )}
    </FreeOfChoices>
  );
}
