import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { SWAP_BADGE_LABEL } from "@arrowroot/recipe-rules/dish/claimWords";
import { isSwap } from "@arrowroot/recipe-rules/dish/swaps";
import { durationText } from "@arrowroot/recipe-rules/wording";
import Star from "@lucide/icons/icons/star";
import { useSelector } from "react-redux";
import Card from "../../components/layout/Card";
import NothingHere from "../../components/NothingHere";
import StarButton from "../../components/recipe/StarButton";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { selectChoice } from "../../store/household/choices";
import { selectFavorites } from "../../store/records/favorites";
import BrowseButton from "../shared/finding/BrowseButton";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import { useFavorite } from "../shared/records/useFavorite";
import SubPage from "../shared/routing/SubPage";
import { useGoTo } from "../shared/routing/useGoTo";

function FavoriteCard({ recipeId, recipeSnapshot }) {
  const goTo = useGoTo();
  const { toggleFavorite } = useFavorite(recipeId);
  const summary = useSelector((state) => selectRecipeSummary(state, recipeId));
  const isSwapped = useSelector(
    (state) => summary && isSwap(summary, selectChoice(state, summary).fat),
  );
  const { title } = summary ?? recipeSnapshot;
  return (
    <Card role="group" aria-label={title}>
      <WarnedRecipeLine
        record={{ recipeId, recipeSnapshot }}
        detail={
          summary && `${summary.authorName} · ${keepAmountsWhole(durationText(summary.totalMin))}`
        }
        remark={isSwapped ? SWAP_BADGE_LABEL : null}
        onPress={() => goTo.recipe(recipeId)}
      >
        <StarButton label={`Favorite ${title}`} isOn onPress={toggleFavorite} />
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
