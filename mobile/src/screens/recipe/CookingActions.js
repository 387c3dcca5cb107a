import ChefHat from "@lucide/icons/icons/chef-hat";
import CircleCheck from "@lucide/icons/icons/circle-check";
import NotebookPen from "@lucide/icons/icons/notebook-pen";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import Card from "../../components/layout/Card";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import Text from "../../components/Text";
import { selectDish } from "../../store/cooking/cooking";
import { CENTERED, RADIUS, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import { useStartCooking } from "../shared/cooking/useStartCooking";
import { useMarkCooked } from "../shared/records/useMarkCooked";
import { useGoTo } from "../shared/routing/useGoTo";

function Action({ label, icon, tone = "secondary", onPress }) {
  const { isCramped } = useBreakpoints();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, isCramped ? styles.stacked : styles.inline]}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Text type={isCramped ? "smallBold" : "cardTitle"} tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export default function CookingActions({ recipeId: id, choice, units }) {
  const goTo = useGoTo();
  const startCooking = useStartCooking();
  const isCooking = useSelector((state) => Boolean(selectDish(state, id)));
  const markCooked = useMarkCooked();
  return (
    <Card padded style={styles.card}>
      <Action
        label={isCooking ? "Keep cooking" : "Start cooking"}
        icon={ChefHat}
        tone="accent"
        onPress={() => startCooking([{ recipeId: id, ...choice, units }])}
      />
      <Action label="Mark Cooked" icon={CircleCheck} onPress={() => markCooked(id, choice)} />
      <Action label="Notes" icon={NotebookPen} onPress={() => goTo.screen("Note", { id })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: 0, paddingHorizontal: SPACE.xs, gap: 0 },
  action: { ...CENTERED, minHeight: TOUCH_TARGET, borderRadius: RADIUS.card },
  inline: { flexDirection: "row", flexGrow: 1, gap: 5 },
  stacked: { flex: 1, gap: 2, paddingVertical: SPACE.sm },
});
