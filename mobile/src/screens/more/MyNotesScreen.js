import { sortedBy } from "@arrowroot/recipe-rules/collections";
import NotebookPen from "@lucide/icons/icons/notebook-pen";
import PencilLine from "@lucide/icons/icons/pencil-line";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import NothingHere from "../../components/NothingHere";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { selectNotes } from "../../store/records/notes";
import BrowseButton from "../shared/finding/BrowseButton";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import SubPage from "../shared/routing/SubPage";
import { useGoTo } from "../shared/routing/useGoTo";

function NoteSummary({ recipeId, recipeSnapshot, text }) {
  const goTo = useGoTo();
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  return (
    <Card>
      <WarnedRecipeLine
        record={{ recipeId, recipeSnapshot }}
        remark={text.trim()}
        onPress={() => goTo.recipe(recipeId)}
      >
        <RoundButton
          label={`Edit the note on ${(summary ?? recipeSnapshot).title}`}
          icon={PencilLine}
          look="bare"
          onPress={() => goTo.screen("Note", { id: recipeId })}
        />
      </WarnedRecipeLine>
    </Card>
  );
}

export default function MyNotesScreen() {
  const notes = useSelector(selectNotes);
  const list = {
    data: sortedBy(notes, ({ updatedAt }) => updatedAt).reverse(),
    keyExtractor: ({ recipeId }) => recipeId,
    renderItem: ({ item }) => <NoteSummary {...item} />,
    ListEmptyComponent: (
      <NothingHere icon={NotebookPen} message="Notes you write on recipes gather here.">
        <BrowseButton />
      </NothingHere>
    ),
  };
  return <SubPage title="My notes" list={list} />;
}
