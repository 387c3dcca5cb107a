import NotebookPen from "lucide-react-native/icons/notebook-pen";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import Card from "../../components/layout/Card";
import NothingHere from "../../components/NothingHere";
import { sortedBy } from "../../domain/collections";
import { selectListing } from "../../store/catalog";
import { selectNotes } from "../../store/notes";
import BrowseButton from "../shared/BrowseButton";
import SubPage from "../shared/SubPage";
import { useGoTo } from "../shared/useGoTo";
import WarnedRecipeLine from "../shared/WarnedRecipeLine";

function NoteSummary({ recipeId, seen, text }) {
  const goTo = useGoTo();
  const listing = useSelector((state) => selectListing(state, recipeId));
  return (
    <Card>
      <WarnedRecipeLine
        listing={listing}
        seen={seen}
        remark={text.trim()}
        onPress={() => goTo.recipe(recipeId)}
      >
        <RoundButton
          label={`Edit the note on ${(listing ?? seen).title}`}
          glyph={PencilLine}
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
      <NothingHere glyph={NotebookPen} message="Notes you write on recipes gather here.">
        <BrowseButton />
      </NothingHere>
    ),
  };
  return <SubPage title="My notes" list={list} />;
}
