import { StyleSheet } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import TextButton from "../../../components/controls/TextButton";
import Notice from "../../../components/Notice";
import View from "../../../components/primitives/View";
import { withdrawnText } from "../../../domain/household/choice";
import { selectVerdict } from "../../../store/household/choices";
import { selectDiners } from "../../../store/household/household";
import { acceptOfferedChoice } from "../../../store/plan/planActions";
import { selectQueueItem } from "../../../store/plan/queue";
import { acknowledgeChange, selectChangeText } from "../../../store/records/recipeChanges";
import { SPACE } from "../../../theme/metrics";

function selectWarnings(state, summary, fat) {
  const queued = selectQueueItem(state, summary.id);
  return {
    conflict: selectVerdict(state, summary, fat).warning?.long,
    change: selectChangeText(state, summary.id),
    withdrawn: queued && withdrawnText(summary, selectDiners(state), queued),
  };
}

/**
 * Where a recipe conflicts with the household's diet, and what an update took from it. Without
 * `fat` it is judged as it would open. `withSize` is for where its queued choice shows.
 */
export default function RecipeWarnings({ summary, fat, named, withSize, style }) {
  const dispatch = useDispatch();
  const warnings = useSelector((state) => selectWarnings(state, summary, fat), shallowEqual);
  const notices = [
    { message: warnings.conflict, tone: "danger" },
    { message: warnings.change, acknowledge: acknowledgeChange },
    { message: withSize && warnings.withdrawn, acknowledge: acceptOfferedChoice },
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
