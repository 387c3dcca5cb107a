import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { useStore } from "react-redux";
import Dialog from "../../../components/overlays/Dialog";
import { usePresent } from "../../../components/overlays/overlayContext";
import { additionText } from "../../../domain/shopping/addRecipes";
import { addToList, hasEarlierChecks, selectListItems } from "../../../store/shopping";
import { useSaveWithToast } from "../records/useSaveWithToast";

const BUY_AGAIN = {
  icon: ShoppingBasket,
  title: "Buy checked items again?",
  message: "You checked off some of these ingredients on an earlier day.",
  yes: "Buy again",
  no: "I have them",
};

/** Gives a function that puts each `{recipeId, choice}` on the list, and says what it did. */
export function useAddToList() {
  const { dispatch, getState } = useStore();
  const saveWithToast = useSaveWithToast();
  const present = usePresent();

  return async (wanted) => {
    const recipeIds = wanted.map(({ recipeId }) => recipeId);
    const mustAsk = dispatch(hasEarlierChecks(recipeIds));
    const buyAgain = mustAsk ? await present(Dialog, BUY_AGAIN) : true;
    if (buyAgain === undefined) return;
    const before = selectListItems(getState());
    await saveWithToast(addToList(wanted, { buyAgain }), () =>
      additionText(recipeIds, before, selectListItems(getState())),
    );
  };
}
