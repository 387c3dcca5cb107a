import { useState } from "react";
import { StyleSheet } from "react-native";
import TextButton from "../../components/controls/TextButton";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { SPACE } from "../../theme/metrics";

const FOLDED_LINES = 3;
const LONGEST_UNFOLDED = 200;

export default function MealComment({ comment }) {
  const [isOpen, setOpen] = useState(false);
  const isLong = comment.length > LONGEST_UNFOLDED || comment.split("\n").length > FOLDED_LINES + 1;
  return (
    <View style={[styles.comment, !isLong && styles.alone]}>
      <Text type="detail" numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined}>
        {comment}
      </Text>
      {isLong && (
        <TextButton
          type="smallBold"
          label={isOpen ? "Show less" : "Read all"}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: SPACE.md },
  alone: { paddingBottom: SPACE.snug },
});
