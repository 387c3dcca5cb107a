import { StyleSheet, View } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import TextButton from "../../../components/controls/TextButton";
import Notice from "../../../components/Notice";
import { dietWarning, startsSwapped } from "../../../domain/household/diet";
import { lostSizeText } from "../../../domain/plan/queue";
import { acceptOfferedSize, selectQueueItem } from "../../../store/queue";
import { acknowledgeChange, selectChangeText } from "../../../store/recipeChanges";
import { selectDiet } from "../../../store/settings";
import { SPACE } from "../../../theme/metrics";

function selectWarnings(state, summary, swapped) {
  const diet = selectDiet(state);
  const queued = selectQueueItem(state, summary.id);
  return {
    conflict: dietWarning(
      summary,
      diet,
      swapped ?? queued?.swapped ?? startsSwapped(summary, diet),
    ),
    change: selectChangeText(state, summary.id),
    lostSize: queued && lostSizeText(summary, queued),
  };
}

/**
 * Where a recipe conflicts with the household's diet, and what an update took from it. Without
 * `swapped` it is judged as it would open. `withSize` is for where its queued size shows.
 */
export default function RecipeWarnings({ summary, swapped, named, withSize, style }) {
  const dispatch = useDispatch();
  const warnings = useSelector((state) => selectWarnings(state, summary, swapped), shallowEqual);
  const notices = [
    { message: warnings.conflict, tone: "danger" },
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
          message={named ? `${summary.title}\n${message}` : message}
        >
          {acknowledge && (
            <TextButton
              label="Got it"
              tone="warning"
              onPress={() => dispatch(acknowledge(summary))}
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
