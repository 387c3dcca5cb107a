import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["banana"];

const CRUST = [0xd08e40, 0xa05a20, 0x5e2c0e];

export function draw(brush) {
  brush.blob(
    {
      radiusX: 240,
      radiusY: 170,
      corner: 44,
      rough: 5,
      roughScale: 120,
      gloss: 0.45,
      translucency: 0.3,
    },
    (pixel) => {
      const lumps = clouds(pixel, 50);
      const crumb = noise(pixel, 4.5);
      const split = ease(
        34,
        22,
        Math.abs(pixel.y + noise(pixel, 110) * 12) + lumps * 14 + pixel.along ** 4 * 34,
      );
      pixel.height =
        52 * bevel(pixel.inset, 20) +
        38 * dome(pixel.across) +
        lumps * 1.8 -
        split * 9 +
        crumb * (0.22 + split * 0.8);
      const crust = ramp(
        CRUST,
        0.36 + lumps * 0.2 + ease(60, 0, pixel.inset) * 0.42 + crumb * 0.06,
      );
      pixel.color = mix(crust, mix(0xf4d28c, 0xd8a050, 0.4 + crumb * 0.5), split);
    },
  );
}
