import ChefHat from "lucide-react-native/icons/chef-hat";
import CircleCheck from "lucide-react-native/icons/circle-check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { StyleSheet } from "react-native";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import Card from "../../components/layout/Card";
import Text from "../../components/Text";
import { RADIUS, SPACE } from "../../theme/metrics";
import { useMarkCooked } from "../shared/records/useMarkCooked";
import { choiceParams } from "../shared/routing/choiceParams";
import { useGoTo } from "../shared/routing/useGoTo";

function Action({ label, icon, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} tone="secondary" />
      <Text type="smallBold" tone="secondary" centered>
        {label}
      </Text>
    </Touchable>
  );
}

export default function CookingActions({ recipeId: id, choice, units }) {
  const goTo = useGoTo();
  const markCooked = useMarkCooked();
  return (
    <Card padded style={styles.card}>
      <Action
        label="Start cooking"
        icon={ChefHat}
        onPress={() => goTo.screen("Cook", { id, ...choiceParams(choice), units })}
      />
      <Action label="Mark Cooked" icon={CircleCheck} onPress={() => markCooked(id, choice)} />
      <Action label="Notes" icon={NotebookPen} onPress={() => goTo.screen("Note", { id })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0, gap: 0 },
  action: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
