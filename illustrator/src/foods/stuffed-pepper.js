import { paintRing } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line, sunflower } from "../paint/paths.js";
import { draw as drawGroundMeat } from "./ground-meat.js";

export const depicts = ["bell pepper"];
export const defaults = { vary: 0.03, of: ["ground beef", "green olives", "raisins"] };

const RED = [0x9c100c, 0xd42816, 0xf65c2c];

function paintShell(brush) {
  const taper = (along) => 1 - 0.12 * along;
  const outline = { radiusX: 156, radiusY: 122, squareness: 2.9, taper, wobble: 0.035 };
  return brush.blob({ ...outline, rest: 0.5, gloss: 0.95, translucency: 0.65 }, (pixel) => {
    const inset = pixel.inset - 15 * bell(pixel.y, 26);
    const cutEdge = bell(inset - 21, 6);
    const blister = ease(0.15, 0.65, clouds(pixel, 44)) * ease(26, 14, inset);
    pixel.opacity = inset;
    pixel.height = 14 + 36 * bevel(inset, 22) - 16 * ease(24, 38, inset) + noise(pixel, 30) * 1.2;
    pixel.color = mix(
      ramp(RED, 0.45 + cutEdge * 0.45 + noise(pixel, 60) * 0.15),
      0x3a100a,
      blister * 0.75 + ease(28, 40, inset) * 0.7,
    );
  });
}

function paintRaisin(brush) {
  brush.blob({ radiusX: 13, radiusY: 9, wobble: 0.12, gloss: 0.85, translucency: 0.3 }, (pixel) => {
    pixel.height = 3 + 8 * dome(pixel.radial) + noise(pixel, 14, 3);
    pixel.color = 0x3c1618;
  });
}

/** Half a red pepper with its stem on the left, heaped with picadillo. */
export function draw(brush) {
  const { random } = brush;
  const level = paintShell(brush);
  const stem = {
    x: -160,
    path: line({ length: 46, bow: random.within(8) }),
    radius: (along) => 10 + 9 * along ** 3,
  };
  brush.tube({ ...stem, level, lift: 38, gloss: 0.5, translucency: 0.3 }, (pixel) => {
    pixel.color = mix(0x3c6a1c, 0x7c9c34, 0.5 + noise(pixel, 30, 4) * 0.5);
  });
  const overFilling = (count, reach) =>
    sunflower(count, reach).map(({ x, y }) =>
      brush.at({
        x: x * 110 + random.within(9),
        y: y * 86 + random.within(9),
        angle: random.angle(),
      }),
    );
  for (const spot of overFilling(84, 1))
    drawGroundMeat(spot.at({ size: 0.95 }), { color: random.pick([0x8e4a24, 0xa4602e, 0x9a5022]) });
  overFilling(8, 0.9).forEach((spot, index) => {
    if (index % 2) paintRaisin(spot);
    else paintRing(spot, { radius: 19, thickness: 11, color: 0x7c9426, inner: 0xc4c860 });
  });
}
