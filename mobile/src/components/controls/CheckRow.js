import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MenuRow from "./MenuRow";

/** A menu row that a tap ticks or unticks. */
export default function CheckRow(props) {
  return <MenuRow role="checkbox" endIcon={props.checked ? CircleCheck : Circle} {...props} />;
}
