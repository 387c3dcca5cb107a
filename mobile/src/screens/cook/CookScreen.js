import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { dismissToast } from "../../components/overlays/showToast";
import { keepAwake } from "../../services/keepAwake";
import { selectRecipeSummary } from "../../store/catalog/catalog";
import { finishDish, selectDish, selectDishes, startDish } from "../../store/cooking/cooking";
import RemovedRecipe from "../recipe/RemovedRecipe";
import { useOpenDish } from "../shared/cooking/useOpenDish";
import { useMarkCooked } from "../shared/records/useMarkCooked";
import { pickedIn } from "../shared/routing/choiceParams";
import { useGoTo } from "../shared/routing/useGoTo";
import { UNIT_OPTIONS } from "../shared/unitOptions";
import DishPage from "./DishPage";

export default function CookScreen({ route: { params } }) {
  const { id } = params;
  const { dispatch, getState } = useStore();
  const goTo = useGoTo();
  const openDish = useOpenDish();
  const markCooked = useMarkCooked();
  const isFocused = useIsFocused();
  const isInCatalog = useSelector((state) => Boolean(selectRecipeSummary(state, id)));
  // The dish stays in view until Mark Cooked has asked its last question.
  const [finishing, setFinishing] = useState(null);
  const dish = useSelector((state) => selectDish(state, id)) ?? finishing;
  const hasDish = Boolean(dish);
  const shownId = useRef(null);

  const startFromAddress = useEffectEvent(() => {
    const [units] = UNIT_OPTIONS.find(([value]) => value === params.units) ?? [];
    dispatch(startDish(id, { ...pickedIn(params), units }));
  });
  useLayoutEffect(() => startFromAddress(), [id, isInCatalog]);

  const moveOn = useEffectEvent(() => {
    const [next] = selectDishes(getState());
    if (next) openDish(next.recipeId);
    else goTo.back();
  });
  useEffect(() => {
    if (hasDish) shownId.current = id;
    else if (isFocused && shownId.current === id) moveOn();
  }, [id, hasDish, isFocused]);

  useEffect(() => (hasDish && isFocused ? keepAwake() : undefined), [hasDish, isFocused]);

  // An Undo from the screen before would sit over the step, where a wet hand finds it.
  useEffect(() => {
    if (isFocused) dismissToast();
  }, [isFocused]);

  async function finish() {
    setFinishing(dish);
    if (await markCooked(id, dish)) dispatch(finishDish(id));
    setFinishing(null);
  }

  if (dish) return <DishPage dish={dish} onFinish={finish} />;
  return isInCatalog ? null : <RemovedRecipe recipeId={id} />;
}
