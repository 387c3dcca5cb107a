import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import Touchable from "../../../components/controls/Touchable";
import Text from "../../../components/Text";
import { needsListing } from "../../../domain/shopping/listStatus";
import { selectListStatus } from "../../../store/shopping/shopping";
import { useAddToList } from "../../shared/shopping/useAddToList";

const TONES = { unlisted: "accent", different: "warning", open: "warning", bought: "accent" };

/** How far a meal's shopping has come. While the list lacks the meal, a tap puts it there. */
export default function ListStatus({ meal }) {
  const { listMeals } = useAddToList();
  const status = useSelector((state) => selectListStatus(state, meal), shallowEqual);
  const words = (
    <Text type="smallBold" tone={TONES[status.stage]}>
      {status.label}
    </Text>
  );
  return needsListing(status) ? (
    <Touchable onPress={() => listMeals([meal])} style={styles.target}>
      {words}
    </Touchable>
  ) : (
    words
  );
}

// A full-size target around one line of text, reaching less toward the title than away from it.
const styles = StyleSheet.create({
  target: { paddingTop: 8, marginTop: -8, paddingBottom: 18, marginBottom: -18, maxWidth: "100%" },
});
