import { sizeCaveat, spoonNote } from "@arrowroot/recipe-rules/dish/recipeView";
import { durationText } from "@arrowroot/recipe-rules/wording";
import Scale from "@lucide/icons/icons/scale";
import { useSelector } from "react-redux";
import Notice from "../../components/Notice";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { choiceText } from "../../domain/cooking/dishes";
import { ovenRow, readyRows } from "../../domain/cooking/getReady";
import { selectDishes } from "../../store/cooking/cooking";
import { selectDiets } from "../../store/household/household";
import NoteCard from "../recipe/NoteCard";
import TickList from "./TickList";

export default function GetReady({ dish }) {
  const { toPrepare, toSetOut } = readyRows(dish, useSelector(selectDiets));
  const isOneOfSeveral = useSelector((state) => selectDishes(state).length > 1);
  const oven = ovenRow(dish);
  const caveat = sizeCaveat(dish.recipe, dish);
  const spoons = spoonNote([...toPrepare, ...toSetOut], dish.units);
  return (
    <>
      <View>
        {isOneOfSeveral && <Text type="section">{dish.recipe.title}</Text>}
        <Text tone="quiet">{`${choiceText(dish)} · ${durationText(dish.recipe.totalMin)}`}</Text>
      </View>
      {caveat && <Notice tone="secondary" icon={Scale} message={caveat} />}
      <NoteCard recipeId={dish.recipeId} />
      {oven && <TickList dish={dish} label="Oven" rows={[oven]} />}
      <TickList dish={dish} label="Chop and prepare" rows={toPrepare} hasLargeNotes />
      <TickList dish={dish} label="Set out" rows={toSetOut} />
      {spoons && (
        <Text type="detail" tone="quiet">
          {spoons}
        </Text>
      )}
    </>
  );
}
