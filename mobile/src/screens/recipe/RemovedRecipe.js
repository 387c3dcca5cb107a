import BookX from "@lucide/icons/icons/book-x";
import { useSelector } from "react-redux";
import NothingHere from "../../components/NothingHere";
import { REMOVED_TITLE, titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectRecipeSnapshot } from "../../store/records/recipeChanges";
import BrowseButton from "../shared/finding/BrowseButton";
import NotFoundScreen from "../shared/routing/NotFoundScreen";
import SubPage from "../shared/routing/SubPage";
import CookedLink from "./CookedLink";
import NoteCard from "./NoteCard";

export default function RemovedRecipe({ recipeId }) {
  const catalog = useSelector(selectCatalog);
  const recipeSnapshot = useSelector((state) => selectRecipeSnapshot(state, recipeId));
  if (!recipeSnapshot) return <NotFoundScreen message={REMOVED_TITLE} />;

  const { title, was } = titleOf({ recipeId, recipeSnapshot }, catalog);
  return (
    <SubPage title="Recipe">
      <NothingHere
        icon={BookX}
        message={title}
        detail={was ?? "Connect to the internet to download this recipe again."}
      >
        <BrowseButton />
        <CookedLink centered recipeId={recipeId} />
      </NothingHere>
      <NoteCard recipeId={recipeId} />
    </SubPage>
  );
}
