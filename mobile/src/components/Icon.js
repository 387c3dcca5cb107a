import { usePalette } from "../theme/appearance";
import { ICON_STROKE } from "../theme/metrics";

const KEEPS_ITS_SIZE = { flexShrink: 0 };

/** Decoration: the words beside an icon, or its button's label, carry the meaning. */
export default function Icon({ icon: LucideIcon, size = 20, tone = "text", filled = false }) {
  const color = usePalette()[tone];
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : "none"}
      strokeWidth={ICON_STROKE}
      style={KEEPS_ITS_SIZE}
    />
  );
}
