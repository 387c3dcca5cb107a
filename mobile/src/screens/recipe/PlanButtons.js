import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import CalendarSync from "@lucide/icons/icons/calendar-sync";
import ShoppingBasket from "@lucide/icons/icons/shopping-basket";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import ActionBar from "../../components/layout/ActionBar";
import View from "../../components/primitives/View";
import { queueUpdateLabel } from "../../domain/plan/planText";
import { selectChoice } from "../../store/household/choices";
import { SPACE } from "../../theme/metrics";
import { useQueueing } from "../shared/plan/useQueueing";
import { useAddToList } from "../shared/shopping/useAddToList";

/** The green button is the next step: to queue, then to update the queue, or else to shop. */
export default function PlanButtons({ recipe, choice, queued }) {
  const { addToQueue, removeFromQueue } = useQueueing();
  const { listRecipe } = useAddToList();
  const updateLabel = useSelector(
    (state) => queued && queueUpdateLabel(recipe, selectChoice(state, recipe), choice),
  );
  const enqueue = () => addToQueue(recipe, choice);

  return (
    <ActionBar>
      {updateLabel && <Button label={updateLabel} icon={CalendarSync} onPress={enqueue} />}
      <View style={styles.pair}>
        <Button
          look={queued ? "soft" : "main"}
          label={queued ? "Remove from Queue" : "Add to Queue"}
          icon={queued ? null : CalendarPlus}
          onPress={queued ? () => removeFromQueue(recipe.id) : enqueue}
          style={styles.half}
        />
        <Button
          look={queued && !updateLabel ? "main" : "soft"}
          label="Add to Shopping List"
          icon={ShoppingBasket}
          onPress={() => listRecipe(recipe.id, choice)}
          style={styles.half}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACE.sm },
  half: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
