import { Image } from "expo-image";
import mark from "../../assets/mark.png";

export default function BrandMark({ size }) {
  return (
    <Image
      source={mark}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
