import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Text from "../../components/Text";
import { tapLightly } from "../../services/haptics";
import { toggleTick } from "../../store/cooking/cooking";
import { SPACE } from "../../theme/metrics";
import TickRow from "./TickRow";

const LETTER_WIDTH = 11;
const MOST_LETTERS = 9;
const LEAST_FOOD_WIDTH = 110;

/** A dish's `rows` to tick off under a `label`, and quiet `footnotes` beneath them. */
export default function TickList({ dish, label, rows, footnotes = [], hasLargeNotes = false }) {
  const dispatch = useDispatch();
  const { textScale } = useBreakpoints();
  const letters = Math.min(
    MOST_LETTERS,
    Math.max(0, ...rows.map(({ amount = "" }) => amount.length)),
  );

  function toggle(key) {
    tapLightly();
    dispatch(toggleTick(dish.recipeId, key));
  }

  const footnote = footnotes.length > 0 && (
    <Text tone="quiet" style={styles.footnote}>
      {footnotes.join("\n")}
    </Text>
  );
  if (rows.length === 0) return footnote && <Card>{footnote}</Card>;

  return (
    <Labeled label={label}>
      <Card>
        {rows.map((row) => (
          <TickRow
            key={row.key}
            item={row}
            amountWidth={letters * LETTER_WIDTH * textScale}
            foodWidth={LEAST_FOOD_WIDTH * textScale}
            hasLargeNote={hasLargeNotes}
            isTicked={dish.ticks.includes(row.key)}
            onPress={() => toggle(row.key)}
          />
        ))}
        {footnote}
      </Card>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 14, paddingVertical: SPACE.snug },
});
