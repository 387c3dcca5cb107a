import BookX from "lucide-react-native/icons/book-x";
import { useSelector } from "react-redux";
import NothingHere from "../../components/NothingHere";
import { REMOVED_TITLE, titleOf } from "../../domain/recipeChanges";
import { selectSeen } from "../../store/recipeChanges";
import BrowseButton from "../shared/BrowseButton";
import NotFoundScreen from "../shared/NotFoundScreen";
import SubPage from "../shared/SubPage";
import CookedLink from "./CookedLink";
import NoteCard from "./NoteCard";

export default function RemovedRecipe({ recipeId }) {
  const seen = useSelector((state) => selectSeen(state, recipeId));
  if (!seen) return <NotFoundScreen message={REMOVED_TITLE} />;

  const { title, was } = titleOf(undefined, seen);
  return (
    <SubPage title="Recipe">
      <NothingHere glyph={BookX} message={title} detail={was}>
        <BrowseButton />
      </NothingHere>
      <NoteCard recipeId={recipeId} />
      <CookedLink recipeId={recipeId} />
    </SubPage>
  );
}
