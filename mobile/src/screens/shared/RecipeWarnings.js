import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import { dietWarning } from "../../domain/diet";
import { lostSizeText, offeredChoice } from "../../domain/queue";
import { queueItemEdited, selectQueueItem } from "../../store/queue";
import { selectChangeText } from "../../store/recipeChanges";
import { selectDiet } from "../../store/settings";
import { SPACE } from "../../theme/metrics";
import ChangeNotice from "./ChangeNotice";

/** Where a recipe conflicts with the household's diet, and what an update took from it. */
export default function RecipeWarnings({ listing, swapped = false, style }) {
  const dispatch = useDispatch();
  const diet = useSelector(selectDiet);
  const queued = useSelector((state) => selectQueueItem(state, listing.id));
  const hasChanged = useSelector((state) => selectChangeText(state, listing.id) !== null);
  const conflict = dietWarning(listing, diet, swapped);
  const lostSize = queued && lostSizeText(listing, queued);
  if (!conflict && !hasChanged && !lostSize) return null;

  function acceptNewSize() {
    const { servings } = offeredChoice(listing, queued);
    dispatch(queueItemEdited({ recipeId: listing.id, servings }));
  }

  return (
    <View style={[styles.warnings, style]}>
      {conflict && <Notice tone="red" message={conflict} />}
      <ChangeNotice listing={listing} />
      {lostSize && (
        <Notice message={lostSize}>
          <TextButton label="Got it" tone="amber" onPress={acceptNewSize} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: SPACE.sm },
});
