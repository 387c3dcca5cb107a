import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import { useBreakpoints } from "../../components/layout/useBreakpoints";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { kitchensOf } from "../../domain/finding/kitchens";
import { selectCatalog } from "../../store/catalog/catalog";
import { RADIUS, row, SPACE } from "../../theme/metrics";
import { useGoTo } from "../shared/routing/useGoTo";
import KitchenPicture from "./KitchenPicture";

const PICTURE_SIZE = 64;
const TILE_WIDTH = { phone: 82, wide: 176 };

/** The catalog's authors, each a way to its own page. */
export default function Kitchens() {
  const goTo = useGoTo();
  const { isWide, textScale } = useBreakpoints();
  const catalog = useSelector(selectCatalog);
  const kitchens = kitchensOf(catalog).filter(({ summaries }) => summaries.length > 0);
  if (kitchens.length < 2) return null;
  const width = TILE_WIDTH[isWide ? "wide" : "phone"] * textScale;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Kitchens"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.tiles, isWide && styles.wrapped]}
    >
      {kitchens.map((kitchen) => (
        <Touchable
          key={kitchen.id}
          label={`${kitchen.displayName}: ${kitchen.fewWords}`}
          onPress={() => goTo.screen("Author", { id: kitchen.id })}
          style={[isWide ? styles.wideTile : styles.tile, { width }]}
        >
          <KitchenPicture kitchen={kitchen} size={PICTURE_SIZE} />
          <View style={styles.words}>
            <Text type="smallBold" centered={!isWide} numberOfLines={3} style={styles.name}>
              {isWide ? kitchen.displayName : kitchen.displayName.replace(/ (?=\S+$)/, "\n")}
            </Text>
            <Text type="caption" tone="quiet" centered={!isWide} numberOfLines={2}>
              {kitchen.fewWords}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md, marginTop: SPACE.snug },
  tiles: { columnGap: 2, paddingHorizontal: SPACE.snug },
  wrapped: { flex: 1, flexWrap: "wrap", rowGap: SPACE.sm, paddingHorizontal: SPACE.md },
  tile: { alignItems: "center", gap: SPACE.xs, borderRadius: RADIUS.control },
  wideTile: { ...row(SPACE.sm), paddingRight: SPACE.sm, borderRadius: RADIUS.control },
  words: { flexShrink: 1, maxWidth: "100%" },
  name: { lineHeight: 16 },
});
