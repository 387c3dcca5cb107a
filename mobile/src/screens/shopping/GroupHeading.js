import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import House from "lucide-react-native/icons/house";
import { StyleSheet, View } from "react-native";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { row, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import { iconOfAisle } from "./aisleIcons";
import RecipeHeading from "./RecipeHeading";

function Words({ icon, title, count }) {
  return (
    <>
      <Icon icon={icon} size={17} tone="secondary" />
      <Text type="eyebrow" tone="secondary" heading={2} style={styles.title}>
        {title}
      </Text>
      <Text type="smallBold" tone="quiet">
        {count}
      </Text>
    </>
  );
}

export default function GroupHeading({ title, isPantry, left, isOpen, onOpenChange, ...meal }) {
  if (meal.mealId) return <RecipeHeading title={title} {...meal} />;
  if (isPantry) {
    return (
      <Touchable
        aria-expanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
        style={styles.heading}
      >
        <Words icon={House} title={title} count={left > 0 ? `${left} to check` : "Done"} />
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} tone="quiet" />
      </Touchable>
    );
  }
  return (
    <View style={styles.heading}>
      <Words icon={iconOfAisle(title)} title={title} count={left > 0 ? `${left} left` : "Done"} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...row(SPACE.sm),
    minHeight: TOUCH_TARGET,
    paddingTop: SPACE.sm,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
});
