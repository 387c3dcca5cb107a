import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Badge from "../../components/Badge";
import Touchable from "../../components/controls/Touchable";
import Wrap from "../../components/layout/Wrap";
import { isSwap, isSwappable } from "../../domain/catalog/swaps";
import { swapToOffer } from "../../domain/household/choice";
import { listMismatch } from "../../domain/plan/queue";
import { selectDiets } from "../../store/household";
import { queueItemEdited } from "../../store/queue";
import { selectListedRecipes } from "../../store/shopping";
import { SPACE } from "../../theme/metrics";
import { useAddToList } from "../shared/shopping/useAddToList";

// How far a target reaches above and below the badge drawn in it.
const OVERHANG = 11.5;

/** Whether the shopping list matches a queued recipe, and its swap; both can be changed here. */
export default function RowStatus({ summary, choice }) {
  const dispatch = useDispatch();
  const addToList = useAddToList();
  const recipeId = summary.id;
  const diets = useSelector(selectDiets);
  const isSwapped = isSwap(summary, choice.fat);
  const isListed = useSelector((state) => selectListedRecipes(state).has(recipeId));
  const mismatch = useSelector((state) => {
    const listed = selectListedRecipes(state).get(recipeId);
    return listed && listMismatch(summary, choice, listed);
  });

  return (
    <Wrap tight style={styles.badges}>
      {isListed && !mismatch ? (
        <Badge label="On list" icon={Check} />
      ) : (
        <Touchable onPress={() => addToList([{ recipeId, choice }])} style={styles.target}>
          {mismatch ? (
            <Badge label={`${mismatch} · Update`} tone="warning" />
          ) : (
            <Badge label="Add to list" icon={Plus} tone="quiet" />
          )}
        </Touchable>
      )}
      {isSwappable(summary) && (
        <Touchable
          role="switch"
          label="Use non-dairy swap"
          checked={isSwapped}
          onPress={() =>
            dispatch(
              queueItemEdited({ recipeId, fat: isSwapped ? null : swapToOffer(summary, diets) }),
            )
          }
          style={styles.target}
        >
          <Badge
            label={isSwapped ? "Non-dairy swap" : "Swap off"}
            icon={Repeat}
            tone={isSwapped ? "secondary" : "quiet"}
          />
        </Touchable>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: 3, rowGap: OVERHANG + SPACE.xs },
  target: {
    paddingVertical: OVERHANG,
    marginVertical: -OVERHANG,
    maxWidth: "100%",
  },
});
