import Plus from "@lucide/icons/icons/plus";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { usePresent } from "../../components/overlays/overlayContext";
import Text from "../../components/Text";
import { pantryFoods } from "../../domain/shopping/pantryFoods";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectPantry } from "../../store/settings";
import SubPage from "../shared/routing/SubPage";
import AisleOrder from "../shared/shopping/AisleOrder";
import KeepFoodsSheet from "./KeepFoodsSheet";
import KeptFoodRow from "./KeptFoodRow";

export default function PantryScreen() {
  const present = usePresent();
  const catalog = useSelector(selectCatalog);
  const foods = pantryFoods(useSelector(selectPantry), catalog);

  return (
    <SubPage title="Pantry and aisle order">
      <Labeled label="Kept at home">
        <Text type="detail" tone="quiet">
          Your list sets these foods aside, under “Check your pantry”. Tap Ran out to buy one again.
        </Text>
        {!catalog.isMissing && (
          <Button
            look="soft"
            icon={Plus}
            label="Add a food"
            onPress={() => present(KeepFoodsSheet)}
          />
        )}
        {foods.length > 0 && (
          <Card role="list">
            {foods.map((food) => (
              <KeptFoodRow key={food.foodId} food={food} />
            ))}
          </Card>
        )}
      </Labeled>
      <Labeled label="Aisles, as you walk your shop">
        <AisleOrder />
      </Labeled>
    </SubPage>
  );
}
