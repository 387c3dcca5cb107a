import { Image } from "expo-image";
import { motionMs } from "../../theme/motion";

const FADE_MS = 160;

/** Decoration that fills its box. With a new `recyclingKey`, the old picture goes at once. */
export default function Picture(props) {
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      transition={motionMs(FADE_MS)}
      {...props}
    />
  );
}
