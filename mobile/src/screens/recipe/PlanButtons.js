import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import ActionBar from "../../components/layout/ActionBar";
import { queueUpdateLabel } from "../../domain/plan/queue";
import { selectChoice } from "../../store/choices";
import { addToQueue } from "../../store/queue";
import { SPACE } from "../../theme/metrics";
import { useDequeue } from "../shared/plan/useDequeue";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useAddToList } from "../shared/shopping/useAddToList";

export default function PlanButtons({ recipe, choice, queued }) {
  const saveWithToast = useSaveWithToast();
  const addToList = useAddToList();
  const queuedChoice = useSelector((state) => selectChoice(state, recipe), shallowEqual);
  const updateLabel = queued && queueUpdateLabel(recipe, queuedChoice, choice);
  const enqueue = (message) => saveWithToast(addToQueue([{ summary: recipe, choice }]), message);
  const dequeue = useDequeue();

  return (
    <ActionBar>
      {updateLabel && (
        <Button
          look="soft"
          label={updateLabel}
          icon={CalendarSync}
          onPress={() => enqueue("Queue updated")}
        />
      )}
      <View style={styles.pair}>
        <Button
          look="soft"
          label={queued ? "Remove from Queue" : "Add to Queue"}
          icon={queued ? null : CalendarPlus}
          onPress={queued ? () => dequeue(recipe.id) : () => enqueue("Added to your queue")}
          style={styles.half}
        />
        <Button
          label="Add to Shopping List"
          icon={ShoppingBasket}
          onPress={() => addToList([{ recipeId: recipe.id, choice }])}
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
