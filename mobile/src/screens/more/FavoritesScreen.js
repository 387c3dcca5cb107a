import Star from "lucide-react-native/icons/star";
import { useSelector } from "react-redux";
import Card from "../../components/layout/Card";
import NothingHere from "../../components/NothingHere";
import StarButton from "../../components/recipe/StarButton";
import { SWAP_BADGE_LABEL } from "../../domain/badges";
import { startsSwapped } from "../../domain/diet";
import { durationText } from "../../domain/wording";
import { selectListing } from "../../store/catalog";
import { selectFavorites } from "../../store/favorites";
import { selectDiet } from "../../store/settings";
import BrowseButton from "../shared/BrowseButton";
import SubPage from "../shared/SubPage";
import { useFavorite } from "../shared/useFavorite";
import { useGoTo } from "../shared/useGoTo";
import WarnedRecipeLine from "../shared/WarnedRecipeLine";

function FavoriteCard({ recipeId, seen }) {
  const goTo = useGoTo();
  const { toggleFavorite } = useFavorite(recipeId);
  const listing = useSelector((state) => selectListing(state, recipeId));
  const diet = useSelector(selectDiet);
  const swapped = Boolean(listing) && startsSwapped(listing, diet);
  return (
    <Card>
      <WarnedRecipeLine
        listing={listing}
        seen={seen}
        detail={listing && `${listing.authorName} · ${durationText(listing.totalMin)}`}
        remark={swapped ? SWAP_BADGE_LABEL : null}
        onPress={() => goTo.recipe(recipeId)}
      >
        <StarButton label={`Favorite ${(listing ?? seen).title}`} isOn onPress={toggleFavorite} />
      </WarnedRecipeLine>
    </Card>
  );
}

export default function FavoritesScreen() {
  const favorites = useSelector(selectFavorites);
  const list = {
    data: [...favorites].reverse(),
    keyExtractor: ({ recipeId }) => recipeId,
    renderItem: ({ item }) => <FavoriteCard {...item} />,
    ListEmptyComponent: (
      <NothingHere glyph={Star} message="Star a recipe to keep it here.">
        <BrowseButton />
      </NothingHere>
    ),
  };
  return <SubPage title="Favorites" list={list} />;
}
