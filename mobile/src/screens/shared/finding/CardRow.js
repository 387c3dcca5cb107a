import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import View from "../../../components/primitives/View";
import RecipeCard from "../../../components/recipe/RecipeCard";
import { wordCountText } from "../../../domain/finding/nearMatches";
import { matchNote } from "../../../domain/finding/search";
import { selectCardMarks } from "../../../store/finding/cards";

const notesOn = (summary, search) =>
  search && [wordCountText(summary, search), matchNote(summary, search)].filter(Boolean).join("\n");

/** One row of a RecipeGrid. It follows the store itself, so that the list need not measure again. */
export default function CardRow({ summaries, columns, search, isRoomy, actions }) {
  const marksOf = useSelector(selectCardMarks);
  const cell = { width: `${100 / columns}%` };
  return (
    <View style={styles.row}>
      {summaries.map((summary, column) => (
        <View key={column} style={cell}>
          <RecipeCard
            summary={summary}
            notes={notesOn(summary, search)}
            {...marksOf(summary)}
            isRoomy={isRoomy}
            actions={actions}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
