import mark from "../../assets/mark.png";
import Picture from "./primitives/Picture";

export default function BrandMark({ size }) {
  return <Picture source={mark} style={{ width: size, height: size }} />;
}
