import { countOf } from "@arrowroot/recipe-rules/wording";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import View from "../../components/primitives/View";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import { selectProgress } from "../../store/catalog/catalog";
import { usePalette } from "../../theme/appearance";
import { SPACE } from "../../theme/metrics";

/** A spinner until the first recipe arrives, then a count of them, which is too busy to be spoken. */
export default function DownloadProgress() {
  const palette = usePalette();
  const progress = useSelector(selectProgress);
  return (
    <View aria-live="off" style={styles.progress}>
      {progress ? (
        <>
          <ProgressBar label="Downloading" done={progress.done} total={progress.total} />
          <Text type="label" centered>
            {`Received ${progress.done} of ${countOf(progress.total, "recipe")}`}
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-label="Downloading" color={palette.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 44, justifyContent: "center", gap: SPACE.snug },
});
