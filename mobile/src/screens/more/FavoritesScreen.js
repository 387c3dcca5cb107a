import Star from "lucide-react-native/icons/star";
import { useSelector } from "react-redux";
import Card from "../../components/layout/Card";
import NothingHere from "../../components/NothingHere";
import StarButton from "../../components/recipe/StarButton";
import { SWAP_BADGE_LABEL } from "../../domain/household/badges";
import { startsSwapped } from "../../domain/household/diet";
import { durationText } from "../../domain/wording";
import { selectRecipeSummary } from "../../store/catalog";
import { selectFavorites } from "../../store/favorites";
import { selectDiet } from "../../store/settings";
import BrowseButton from "../shared/finding/BrowseButton";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import { useFavorite } from "../shared/records/useFavorite";
import SubPage from "../shared/routing/SubPage";
import { useGoTo } from "../shared/routing/useGoTo";

function FavoriteCard({ recipeId, recipeSnapshot }) {
  const goTo = useGoTo();
  const { toggleFavorite } = useFavorite(recipeId);
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  const diet = useSelector(selectDiet);
  const swapped = Boolean(summary) && startsSwapped(summary, diet);
  return (
    <Card>
      <WarnedRecipeLine
        record={{ recipeId, recipeSnapshot }}
        detail={summary && `${summary.authorName} · ${durationText(summary.totalMin)}`}
        remark={swapped ? SWAP_BADGE_LABEL : null}
        onPress={() => goTo.recipe(recipeId)}
      >
        <StarButton
          label={`Favorite ${(summary ?? recipeSnapshot).title}`}
          isOn
          onPress={toggleFavorite}
        />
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
      <NothingHere icon={Star} message="Star a recipe to keep it here.">
        <BrowseButton />
      </NothingHere>
    ),
  };
  return <SubPage title="Favorites" list={list} />;
}
