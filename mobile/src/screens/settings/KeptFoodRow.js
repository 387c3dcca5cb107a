import { foodName, capitalize } from "@arrowroot/recipe-rules/wording";
import X from "@lucide/icons/icons/x";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Chip from "../../components/controls/Chip";
import RoundButton from "../../components/controls/RoundButton";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { isRefill } from "../../domain/shopping/pantry";
import { keepAtHome } from "../../store/settings";
import { refill } from "../../store/shopping/listActions";
import { selectList } from "../../store/shopping/shopping";
import { row, SPACE } from "../../theme/metrics";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

export default function KeptFoodRow({ food }) {
  const saveWithToast = useSaveWithToast();
  const isListed = useSelector((state) =>
    selectList(state).some(
      (item) => isRefill(item) && item.foodId === food.foodId && !item.checked,
    ),
  );
  const name = foodName(food);
  return (
    <View role="listitem" style={styles.row}>
      <Text type="label" style={styles.name}>
        {capitalize(name)}
      </Text>
      {isListed ? (
        <Text type="smallBold" tone="accent">
          On your list
        </Text>
      ) : (
        <Chip
          small
          label="Ran out"
          spokenLabel={`Ran out of ${name}`}
          onPress={() => saveWithToast(refill([food]), `Added ${name} to your list`)}
        />
      )}
      <RoundButton
        label={`Stop keeping ${name} at home`}
        icon={X}
        look="bare"
        onPress={() => saveWithToast(keepAtHome([food], false), `Removed ${name}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...row(SPACE.xs), padding: SPACE.xs, paddingLeft: SPACE.md },
  name: { flex: 1 },
});
