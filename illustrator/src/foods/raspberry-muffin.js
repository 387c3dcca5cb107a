import { paintStain, shadeCrust } from "../forms/baking.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { draw as drawRaspberry } from "./raspberry.js";

export const depicts = ["raspberry"];

const LINER = [0xfffaf0, 0xf2dfb8, 0xd2a462];
const BERRIES = [
  { x: -90, y: 16 },
  { x: -28, y: -54 },
  { x: 78, y: -20 },
  { x: 14, y: 48 },
];

function paintLiner(brush) {
  const bounds = { y: 100, radiusX: 150, radiusY: 100, corner: 1 };
  return brush.blob({ ...bounds, rest: 1, translucency: 0.5 }, (pixel) => {
    const around = pixel.x / (122 - pixel.y * 0.24);
    const pleat = Math.abs(Math.sin(Math.asin(Math.max(-1, Math.min(1, around))) * 15));
    pixel.opacity = Math.min((1 - Math.abs(around)) * 120, 58 + 40 * dome(around) - pixel.y);
    pixel.height = 6 + 24 * dome(around) + pleat * 3;
    pixel.color = ramp(LINER, 0.75 - pleat * 0.55 + pixel.across * 0.12);
  });
}

/** A muffin from the front: a domed top with berries sunk in it, over a pleated liner. */
export function draw(brush) {
  const top = brush.at({ y: -20 });
  const behind = top.levelUnder({ radiusX: 165, radiusY: 130, rest: 1 });
  const level = Math.max(behind, paintLiner(brush) + 32 * brush.frame.size);
  const cap = { angle: Math.PI / 2, radiusX: 118, radiusY: 160, wobble: 0.035, wobbleRate: 1.8 };
  const taper = (along) => 0.98 + 0.15 * along;
  top.blob({ ...cap, taper, level, gloss: 0.3, translucency: 0.6 }, (pixel) => {
    pixel.height = 4 + 10 * bevel(pixel.inset, 14) + 36 * dome(pixel.radial);
    const tone = 0.4 - pixel.along * 0.08 + ease(0.7, 1, pixel.radial) * 0.2;
    shadeCrust(pixel, { tone, cracks: 0.9 });
  });
  const { random } = brush;
  for (const { x, y } of BERRIES) {
    const spot = { x: x + random.within(18), y: y + random.within(16) };
    const berry = top.at({ ...spot, size: random.between(0.75, 1) });
    paintStain(berry, { radius: 44, color: 0xa8244c });
    drawRaspberry(berry);
  }
}
