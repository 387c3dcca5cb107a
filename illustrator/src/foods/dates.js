import { shadeWood, WOODS } from "../forms/materials.js";
import { shadeBacon } from "../forms/rasher.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, TURN } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const DATE = [0x2a0e0a, 0x54200f, 0x8a4018];

function paintDate(brush, colors) {
  const outline = { radiusX: 104, radiusY: 50, squareness: 2.5, wobble: 0.04 };
  return brush.blob({ ...outline, gloss: 0.9, translucency: 0.4 }, (pixel) => {
    const wrinkle = Math.abs(noise(pixel, 60, 17));
    pixel.height = 6 + 38 * dome(pixel.radial) + wrinkle * 4;
    pixel.color = ramp(colors, 0.2 + wrinkle * 0.7);
  });
}

export const medjoolDate = part({ depicts: ["date"] }, (brush) =>
  paintDate(brush.at({ size: 0.68 }), [0x3c140c, 0x7c3214, 0xb06024]),
);

export const baconWrappedDate = part({ depicts: ["date"], of: "bacon", vary: 0.05 }, (brush) => {
  const { random } = brush;
  const level = paintDate(brush, DATE);
  const toothpick = { angle: TURN / 4 + random.within(0.2), y: -22, path: line({ length: 230 }) };
  const radius = (along) => 1.5 + 3.5 * dome(along * 2 - 1);
  brush.tube({ ...toothpick, radius, level, lift: 26 }, (pixel) => shadeWood(pixel, WOODS.ash));
  const angle = TURN / 4 + random.between(0.14, 0.3);
  const wrap = { angle, radiusX: 60, radiusY: 39, corner: 17, rough: 3, roughScale: 26, level };
  for (const [lap, x] of [-25, 22].entries()) {
    brush.blob({ ...wrap, x, lift: lap * 5 }, (pixel) => {
      pixel.height = 18 + 36 * dome(pixel.along * 0.95) + 5 * bevel(pixel.inset, 7);
      shadeBacon(pixel, pixel.across);
    });
  }
});
