import { lighten } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** A mound of cocoa or ground spice over its area. */
export function draw(brush, { area, color }) {
  const { radiusX, radiusY } = area.outline;
  brush.blob({ radiusX, radiusY, coat: true, gloss: 0, translucency: 0.5 }, (pixel) => {
    const grain = noise(pixel, 2.4);
    pixel.opacity = ease(0.94, 0.86, pixel.radial + grain * 0.07);
    pixel.height =
      ease(1, -0.3, pixel.radial) * (radiusY * 0.8 + clouds(pixel, 18) * 3) + grain * 0.3;
    pixel.color = lighten(color, grain * 0.07);
  });
}
