import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronUp from "@lucide/icons/icons/chevron-up";
import CircleCheck from "@lucide/icons/icons/circle-check";
import { StyleSheet } from "react-native";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { row, SPACE, TOUCH_TARGET } from "../../theme/metrics";
import { iconOfGroup } from "../shared/shopping/aisleIcons";

/** An aisle's heading, which folds it. */
export default function GroupHeading({ groupKey, title, isPantry, left, isOpen, onToggle }) {
  const isDone = left === 0;
  const ownIcon = iconOfGroup({ title, isPantry });
  return (
    <Touchable aria-expanded={isOpen} onPress={() => onToggle(groupKey)} style={styles.heading}>
      <Icon
        icon={isDone ? CircleCheck : ownIcon}
        size={17}
        tone={isDone ? "accent" : "secondary"}
      />
      <Text type="eyebrow" tone={isDone ? "quiet" : "secondary"} heading={2} style={styles.title}>
        {title}
      </Text>
      <Text type="smallBold" tone="quiet">
        {isDone ? "Done" : `${left} ${isPantry ? "to check" : "left"}`}
      </Text>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} tone="quiet" />
    </Touchable>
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
