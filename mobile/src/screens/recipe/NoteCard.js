import PencilLine from "@lucide/icons/icons/pencil-line";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { selectNote } from "../../store/records/notes";
import { themedStyles } from "../../theme/appearance";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";

export default function NoteCard({ recipeId }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const note = useSelector((state) => selectNote(state, recipeId));
  if (!note) return null;
  return (
    <Touchable onPress={() => goTo.screen("Note", { id: recipeId })} style={styles.card}>
      <View style={styles.head}>
        <Text type="eyebrow" tone="secondary">
          My note
        </Text>
        <Icon icon={PencilLine} size={16} tone="secondary" />
      </View>
      <Text type="detail">{note.text.trim()}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.secondaryTint,
  },
  head: { ...row(SPACE.sm), justifyContent: "space-between" },
}));
