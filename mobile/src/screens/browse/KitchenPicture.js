import { StyleSheet } from "react-native";
import View from "../../components/primitives/View";
import RecipePicture from "../../components/recipe/RecipePicture";
import { usePalette } from "../../theme/appearance";
import { disc } from "../../theme/metrics";

const RING = 2;
const GAP = 2;

/** A kitchen's dish in a ring of its color. */
export default function KitchenPicture({ kitchen, size }) {
  const { accentFill } = usePalette();
  return (
    <View style={[styles.ring, disc(size), { borderColor: kitchen.color ?? accentFill }]}>
      <RecipePicture summary={kitchen} style={disc(size - 2 * (RING + GAP))} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: RING },
});
