import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { useDispatch } from "react-redux";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { tallyText } from "../../domain/shopping/addRecipes";
import { addToList, hasEarlierChecks } from "../../store/shopping";

const BUY_AGAIN = {
  glyph: ShoppingBasket,
  title: "Buy checked items again?",
  message: "You checked off some of these ingredients on an earlier day.",
  yes: "Buy again",
  no: "I have them",
};

/** Gives a function that puts each `{recipeId, choice}` on the list, and says what it did. */
export function useAddToList() {
  const dispatch = useDispatch();
  const present = usePresent();

  return async (wanted) => {
    const mustAsk = dispatch(hasEarlierChecks(wanted.map(({ recipeId }) => recipeId)));
    const buyAgain = mustAsk ? await present(Dialog, BUY_AGAIN) : true;
    if (buyAgain === undefined) return;
    const { saved, tally, undo } = await dispatch(addToList(wanted, { buyAgain }));
    const isSweeping = tally.added + tally.updated > 1;
    if (saved) showToast(tallyText(tally), isSweeping && (() => dispatch(undo)));
  };
}
