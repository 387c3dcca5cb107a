import ArrowLeft from "@lucide/icons/icons/arrow-left";
import ArrowRight from "@lucide/icons/icons/arrow-right";
import CircleCheck from "@lucide/icons/icons/circle-check";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Button from "../../components/controls/Button";
import ActionBar from "../../components/layout/ActionBar";
import View from "../../components/primitives/View";
import { GET_READY } from "../../domain/cooking/dishes";
import { goToStep } from "../../store/cooking/cooking";
import { SPACE } from "../../theme/metrics";

export default function StepButtons({ dish: { recipeId, recipe, step }, onFinish }) {
  const dispatch = useDispatch();
  const forward =
    step === recipe.steps.length
      ? { label: "Mark Cooked", icon: CircleCheck, onPress: onFinish }
      : {
          label: "Next step",
          icon: ArrowRight,
          repeatable: true,
          onPress: () => dispatch(goToStep(recipeId, step + 1)),
        };

  return (
    <ActionBar>
      <View style={styles.pair}>
        <Button
          large
          repeatable
          look="soft"
          label="Previous"
          icon={ArrowLeft}
          disabled={step === GET_READY}
          onPress={() => dispatch(goToStep(recipeId, step - 1))}
          style={styles.back}
        />
        <Button large {...forward} style={styles.forward} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACE.sm },
  back: { flex: 2 },
  forward: { flex: 3 },
});
