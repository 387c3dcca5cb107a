import Utensils from "@lucide/icons/icons/utensils";
import { StyleSheet } from "react-native";
import Icon from "../../components/Icon";
import View from "../../components/primitives/View";
import RecipePicture from "../../components/recipe/RecipePicture";
import { CENTERED } from "../../theme/metrics";

export const PICTURE_SIZE = 46;

/** The picture for a plan entry of this `type`. Leftovers are faded. */
export default function DishPicture({ summary, type }) {
  return type === "note" ? (
    <View style={styles.note}>
      <Icon icon={Utensils} tone="quiet" />
    </View>
  ) : (
    <RecipePicture
      summary={summary}
      iconSize={14}
      style={[styles.picture, type === "leftovers" && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: 10 },
  faded: { opacity: 0.55 },
  note: { ...CENTERED, width: PICTURE_SIZE },
});
