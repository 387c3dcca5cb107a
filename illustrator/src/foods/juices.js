import { tint } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

/** A clear film of fat or pan juices over its area. It needs a pale vessel. */
export function draw(brush, { area, color = 0xf6d490 }) {
  const { radiusX, radiusY, corner } = area.outline;
  brush.blob(
    { radiusX, radiusY, squareness: corner === undefined ? 2 : 3.4, coat: true, gloss: 0.7 },
    (pixel) => {
      const inset = pixel.inset - 10 + clouds(pixel, 50) * 12;
      pixel.opacity = ease(0, 4, inset);
      pixel.height = ease(0, 6, inset) * 0.6;
      pixel.color = tint(
        pixel.under,
        color,
        0.45 + clouds(pixel, 25) * 0.2 + ease(5, 25, inset) * 0.4,
      );
    },
  );
}
