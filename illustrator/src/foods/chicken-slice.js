import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["chicken breast", "cooked chicken"];

const CRUST = [0xe2a648, 0xbc7020, 0x70340e];

/** A slice of seared breast that leans back to show its cut face. */
export function draw(brush) {
  brush.blob(
    {
      radiusX: 104,
      radiusY: 40,
      squareness: 2.8,
      wobble: 0.04,
      rest: 0.6,
      lift: 4,
      translucency: 0.6,
    },
    (pixel) => {
      const grain = noise(pixel, 7, 30);
      const crust = ease(
        -0.02,
        -0.14,
        pixel.across - pixel.along ** 2 * 0.55 + noise(pixel, 30) * 0.07,
      );
      const spice = noise(pixel, 5);
      pixel.height =
        8 +
        14 * bevel(pixel.inset, 8) -
        Math.abs(pixel.across + 0.25) * 11 +
        grain * 0.3 +
        crust * (1 + spice * 0.5);
      const meat = mix(0xfbeed6, 0xe9cfa4, 0.3 + grain * 0.3 + ease(0.7, 1, pixel.radial) * 0.5);
      pixel.color = mix(meat, ramp(CRUST, 0.42 + clouds(pixel, 30) * 0.4 + spice * 0.18), crust);
      pixel.gloss = 0.4 + crust * 0.35;
    },
  );
}
