import { WHITE } from "../paint/color.js";
import { bell, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { zone: "mouth" };

/** Wisps that rise from a hot drink, seen from the side. */
export function draw(brush) {
  brush.blob({ y: -170, radiusX: 170, radiusY: 160, corner: 1, coat: true, gloss: 0 }, (pixel) => {
    const sway = pixel.x + 22 * Math.sin(pixel.y / 36 + pixel.x / 90) + 14 * noise(pixel, 90);
    const width = 15 - pixel.across * 7;
    const wisps = bell(sway, width) + 0.7 * bell(Math.abs(sway) - 78, width);
    pixel.opacity = 0.42 * wisps * ease(1, 0.2, Math.abs(pixel.across));
    pixel.color = WHITE;
  });
}
