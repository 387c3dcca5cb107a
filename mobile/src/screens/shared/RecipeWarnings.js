import { StyleSheet, View } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import TextButton from "../../components/controls/TextButton";
import Notice from "../../components/Notice";
import { dietWarning, startsSwapped } from "../../domain/diet";
import { lostSizeText } from "../../domain/queue";
import { acceptOfferedSize, selectQueueItem } from "../../store/queue";
import { acknowledgeChange, selectChangeText } from "../../store/recipeChanges";
import { selectDiet } from "../../store/settings";
import { SPACE } from "../../theme/metrics";

function selectWarnings(state, listing, swapped) {
  const diet = selectDiet(state);
  const queued = selectQueueItem(state, listing.id);
  return {
    conflict: dietWarning(
      listing,
      diet,
      swapped ?? queued?.swapped ?? startsSwapped(listing, diet),
    ),
    change: selectChangeText(state, listing.id),
    lostSize: queued && lostSizeText(listing, queued),
  };
}

/**
 * Where a recipe conflicts with the household's diet, and what an update took from it. Without
 * `swapped` it is judged as it would open. `withSize` is for where its queued size shows.
 */
export default function RecipeWarnings({ listing, swapped, named, withSize, style }) {
  const dispatch = useDispatch();
  const warnings = useSelector((state) => selectWarnings(state, listing, swapped), shallowEqual);
  const notices = [
    { message: warnings.conflict, tone: "red" },
    { message: warnings.change, acknowledge: acknowledgeChange },
    { message: withSize && warnings.lostSize, acknowledge: acceptOfferedSize },
  ].filter(({ message }) => message);
  if (notices.length === 0) return null;

  return (
    <View style={[styles.warnings, style]}>
      {notices.map(({ message, tone, acknowledge }) => (
        <Notice
          key={message}
          tone={tone}
          message={named ? `${listing.title}\n${message}` : message}
        >
          {acknowledge && (
            <TextButton
              label="Got it"
              tone="amber"
              onPress={() => dispatch(acknowledge(listing))}
            />
          )}
        </Notice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: SPACE.sm },
});
