import { paintCap, paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { rounded } from "../forms/standing.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";

// A long-necked bottle from the side, with a screw cap and a blank label.

const PROFILE = {
  top: -228,
  bottom: 232,
  fillLine: -190,
  radiusAt: (y) => 46 + 74 * ease(-230, 30, y) - 10 * ease(190, 270, y),
};

export const draw = (brush, { area }) => paintGlassBack(uprightBrush(brush, area), PROFILE);

export function drawFront(brush, { area }) {
  const upright = uprightBrush(brush, area);
  paintGlassFront(upright, PROFILE);
  paintCap(upright, { y: -262, radius: 53, depth: 46, colors: [0xb0aca4, 0xf0ece4, 0xffffff] });
  upright.blob({ y: 105, radiusX: 92, radiusY: 100, squareness: 2.8, coat: true }, (pixel) => {
    pixel.height = 0.6;
    pixel.color = rounded(
      mix(0xfcf4de, 0x3f7a30, ease(3, 2, Math.abs(pixel.inset - 10))),
      pixel.along * 0.7,
    );
  });
}
