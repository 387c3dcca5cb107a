import { mix, ramp } from "../paint/color.js";
import { bell, dome, ease } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";

export const depicts = ["yellow onion", "shallot"];

const SKIN = [0xa0521a, 0xd88e38, 0xf2c474];

/** A whole bulb on its side, with its papery neck to the right. */
export function draw(brush) {
  const outline = { radiusX: 112, radiusY: 86, corner: 1 };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.5, translucency: 0.5 }, (pixel) => {
    const girth = Math.max(
      80 * dome((pixel.x + 20) / 76),
      pixel.x > 0 ? 5 + 70 * bell(pixel.x, 58) : 0,
    );
    const meridian = pixel.y / (girth + 0.01);
    const vein = noiseAt(meridian * 8 + pixel.seed, pixel.along * 0.4);
    pixel.opacity = girth - Math.abs(pixel.y);
    pixel.height = 4 + girth * 0.55 * dome(meridian) + vein * 0.35;
    const skin = ramp(SKIN, 0.55 + vein * 0.25 + clouds(pixel, 70) * 0.2);
    pixel.color = mix(skin, SKIN[0], ease(40, 110, pixel.x) * 0.7);
  });
}
