import { foodName, capitalize } from "@arrowroot/recipe-rules/wording";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import CheckRow from "../../components/controls/CheckRow";
import { useClose } from "../../components/overlays/overlayContext";
import SearchSheet from "../../components/overlays/SearchSheet";
import { findByName } from "../../domain/finding/words";
import { keptAs } from "../../domain/shopping/pantry";
import { foodsToKeep } from "../../domain/shopping/pantryFoods";
import { selectCatalog } from "../../store/catalog/catalog";
import { keepAtHome, selectPantry } from "../../store/settings";

export default function KeepFoodsSheet() {
  const dispatch = useDispatch();
  const close = useClose();
  const foods = foodsToKeep(useSelector(selectCatalog));
  const pantry = useSelector(selectPantry);
  return (
    <SearchSheet
      title="Add to your pantry"
      searchLabel="Search all foods"
      find={(query) => findByName(foods, query)}
      footer={<Button label="Done" onPress={close} />}
      renderMatch={(food) => (
        <CheckRow
          key={food.foodId}
          label={capitalize(foodName(food))}
          checked={Boolean(keptAs(food, pantry))}
          onPress={() => dispatch(keepAtHome([food], !keptAs(food, pantry)))}
        />
      )}
    />
  );
}
