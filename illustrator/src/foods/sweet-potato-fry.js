import { brown } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["sweet potato"];
export const defaults = { vary: 0.1 };

const FLESH = [0xd85a0c, 0xf07e18, 0xfba338];

export function draw(brush) {
  const { random } = brush;
  const tone = random.between(0.35, 0.75);
  const ridge = random.within(0.5);
  const outline = {
    radiusX: random.between(115, 165),
    radiusY: 18,
    corner: 6,
    rough: 3,
    roughScale: 50,
  };
  brush.blob({ ...outline, rest: 0.92, lift: -5, gloss: 0.5, translucency: 0.6 }, (pixel) => {
    const blister = clouds(pixel, 46, 20);
    const fromRidge = Math.abs(pixel.across - ridge);
    pixel.height = 14 + 6 * bevel(pixel.inset, 5) - fromRidge * 6 + blister * 1.3;
    pixel.color = ramp(FLESH, tone - blister * 0.25 + noise(pixel, 4) * 0.1);
    brown(
      pixel,
      0.85 * ease(0.1, 1.25, pixel.along ** 6 + bell(fromRidge, 0.25) * 0.3 + blister * 0.75),
    );
  });
}
