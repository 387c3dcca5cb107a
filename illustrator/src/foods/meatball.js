import { mix, ramp } from "../paint/color.js";
import { distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = [
  "ground beef",
  "ground pork",
  "ground lamb",
  "ground turkey",
  "ground chicken",
];

export function draw(brush, { sauced = false }) {
  const outline = {
    radiusX: 58,
    radiusY: 55,
    angle: brush.random.angle(),
    wobble: 0.04,
    ragged: 0.018,
  };
  brush.blob({ ...outline, lift: -4, translucency: 0.25 }, (pixel) => {
    const pit = cells(pixel, 9).fromCenter;
    const crust = clouds(pixel, 18);
    const sauce = sauced
      ? ease(
          0,
          0.14,
          noise(pixel, 56) * 0.3 + crust * 0.08 + 0.52 - distance(pixel.along - 0.2, pixel.across),
        )
      : 0;
    pixel.height = 7 + 40 * dome(pixel.radial) + crust * 1.6 - pit * 1.6 * (1 - sauce) + sauce * 2;
    const meat = ramp([0xd08c44, 0x96491a, 0x4e200a], 0.6 + crust * 0.42 - pit * 0.3);
    pixel.color = mix(meat, mix(0xac2e0e, 0xd4501a, 0.5 + noise(pixel, 14) * 0.4), sauce * 0.92);
    pixel.gloss = 0.76 + sauce * 0.16;
  });
}
