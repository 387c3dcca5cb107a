import { unique } from "@arrowroot/recipe-rules/collections";
import { Image } from "expo-image";
import Soup from "lucide-react-native/icons/soup";
import { Platform, View } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, FILL_PARENT, RADIUS } from "../../theme/metrics";
import { motionMs } from "../../theme/motion";
import Icon from "../Icon";
import { usePictureLayers } from "./usePictureLayers";

// In a browser each fade would cost two more renders and a layer, also for a cached picture.
const FADE_MS = Platform.OS === "web" ? 0 : 160;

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
        <Image
          key={layer.recyclingKey === small ? "small" : "large"}
          {...layer}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          transition={motionMs(FADE_MS)}
          loading="eager"
          draggable={false}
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
