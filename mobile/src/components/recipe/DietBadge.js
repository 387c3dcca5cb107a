import Repeat from "@lucide/icons/icons/repeat";
import Badge from "../Badge";

export default function DietBadge({ badge: { label, isSwap } }) {
  return isSwap ? <Badge label={label} icon={Repeat} tone="secondary" /> : <Badge label={label} />;
}
