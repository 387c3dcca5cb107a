import { Text } from "react-native";
import LiveText from "./LiveText";

export default function PlainText(props) {
  return props["aria-live"] ? <LiveText {...props} /> : <Text {...props} />;
}
