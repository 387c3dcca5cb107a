import { unique } from "@arrowroot/recipe-rules/collections";
import Soup from "@lucide/icons/icons/soup";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, FILL_PARENT, RADIUS } from "../../theme/metrics";
import Icon from "../Icon";
import Picture from "../primitives/Picture";
import View from "../primitives/View";
import { usePictureLayers } from "./usePictureLayers";

/**
 * A recipe's picture in a frame of fixed size, so nothing shifts when it arrives. The `full` size
 * is drawn over the small one, which is usually cached. With neither, an empty plate shows.
 */
export default function RecipePicture({ summary, full = false, iconSize = 20, style, children }) {
  const styles = useStyles();
  const small = summary?.thumbnailUrl;
  const large = full && summary?.imageUrl;
  const urls = unique([small, large]).filter(Boolean);
  const { layers, isEmpty } = usePictureLayers(urls);

  return (
    <View style={[styles.frame, style]}>
      {isEmpty && (
        <View testID="picture-placeholder" style={styles.plate}>
          <Icon icon={Soup} size={iconSize} tone="outline" />
        </View>
      )}
      {layers.map((layer) => (
        <Picture
          key={layer.recyclingKey === small ? "small" : "large"}
          {...layer}
          style={styles.layer}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { ...CENTERED, overflow: "hidden", backgroundColor: palette.secondaryTint },
  plate: {
    ...CENTERED,
    height: "66%",
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  layer: FILL_PARENT,
}));
