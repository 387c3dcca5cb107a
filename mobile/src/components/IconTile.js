import { usePalette } from "../theme/appearance";
import { disc } from "../theme/metrics";
import Icon from "./Icon";
import View from "./primitives/View";

/** An icon on a pale disc or, if `square`, a rounded tile. */
export default function IconTile({ icon, tone = "accent", size = 38, square = false }) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[disc(size), { backgroundColor }, square && { borderRadius: size * 0.3 }]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
