import Ellipsis from "@lucide/icons/icons/ellipsis";
import List from "@lucide/icons/icons/list";
import Plus from "@lucide/icons/icons/plus";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import TextButton from "../../components/controls/TextButton";
import TopBar from "../../components/layout/TopBar";
import { usePresent } from "../../components/overlays/overlayContext";
import View from "../../components/primitives/View";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import { placeText } from "../../domain/cooking/dishes";
import { selectDishes } from "../../store/cooking/cooking";
import { column, row, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";
import AllIngredientsSheet from "./AllIngredientsSheet";
import DishTabs from "./DishTabs";
import { useDishActions } from "./useDishActions";

export default function DishHeader({ dish, onFinish }) {
  const goTo = useGoTo();
  const present = usePresent();
  const dishes = useSelector(selectDishes);
  const { addDish, openMenu } = useDishActions(dish, onFinish);
  const { recipeId, recipe, step } = dish;

  return (
    <>
      <TopBar
        title={recipe.title}
        middle={dishes.length > 1 && <DishTabs dishes={dishes} currentId={recipeId} />}
        onBack={goTo.back}
      >
        <RoundButton
          label="All ingredients"
          icon={List}
          onPress={() => present(AllIngredientsSheet, { dish })}
        />
      </TopBar>
      <View style={styles.progress}>
        <ProgressBar label="Steps" done={step} total={recipe.steps.length} />
        <View style={styles.line}>
          <Text
            type="eyebrow"
            tone="secondary"
            heading={dishes.length > 1 ? 1 : 2}
            style={styles.place}
          >
            {placeText(dish)}
          </Text>
          <TextButton type="smallBold" label="Add a dish" icon={Plus} onPress={addDish} />
          <RoundButton label="Cooking menu" icon={Ellipsis} look="bare" onPress={openMenu} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: column(),
  line: { ...row(SPACE.xs), marginTop: 2 },
  place: { flex: 1 },
});
