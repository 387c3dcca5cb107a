import { LEAF_GREENS } from "../forms/leaves.js";
import { ramp } from "../paint/color.js";
import { bell, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["arugula"];
export const defaults = { vary: 0.16 };

/** A long leaf, cut almost to the midrib into lobes that lean toward its tip. */
export function draw(brush) {
  const { random } = brush;
  const bend = random.within(20);
  const tone = random.between(0.12, 0.62);
  brush.blob(
    { radiusX: 104, radiusY: 46, corner: 1, rest: 0.8, gloss: 0.45, translucency: 0.5 },
    (pixel) => {
      const fromMidrib = Math.abs(pixel.y - bend * (pixel.along ** 2 - 0.3));
      const reach = pixel.x - fromMidrib * 0.55;
      const lobe = Math.abs(Math.sin(reach / 10.5));
      const lobes = (8 + 26 * lobe ** 1.5) * ease(-85, -10, reach) * ease(36, 30, reach);
      const halfWidth = Math.max(lobes, 24 * dome((pixel.x - 66) / 37), pixel.x < 60 ? 3.4 : 0);
      pixel.opacity = halfWidth - fromMidrib;
      pixel.height =
        4 + Math.sqrt(fromMidrib) * 0.9 + 4 * dome(pixel.along) + noise(pixel, 36) * 1.5;
      pixel.color = ramp(
        LEAF_GREENS,
        tone + bell(fromMidrib, 2.4) * 0.6 + ease(0.97, 1, lobe) * 0.14,
      );
    },
  );
}
