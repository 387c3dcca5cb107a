import { Image } from "expo-image";
import Soup from "lucide-react-native/icons/soup";
import { useState } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/appearance";
import { CENTERED, FILL_PARENT, RADIUS } from "../../theme/metrics";
import { motionMs } from "../../theme/motion";
import Icon from "../Icon";
import { useOnForeground } from "../useOnForeground";

const FADE_MS = 160;

/**
 * A recipe's picture in a frame of fixed size, so nothing shifts when it arrives. The `full` size
 * fades in over the small one, which is usually cached. With neither, an empty plate shows.
 */
export default function RecipePicture({ summary, full = false, iconSize = 20, style, children }) {
  const styles = useStyles();
  const [failed, setFailed] = useState([]);
  useOnForeground(() => setFailed([]), failed.length > 0);
  const sizes = { small: summary?.thumbnailUrl, full: full && summary?.imageUrl };
  const layers = Object.entries(sizes).filter(([, uri]) => uri && !failed.includes(uri));

  return (
    <View style={[styles.frame, style]}>
      {layers.length === 0 && (
        <View testID="picture-placeholder" style={styles.plate}>
          <Icon icon={Soup} size={iconSize} tone="outline" />
        </View>
      )}
      {layers.map(([size, uri]) => (
        <Image
          key={size}
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          transition={motionMs(FADE_MS)}
          draggable={false}
          onError={() => setFailed((uris) => [...uris, uri])}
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
