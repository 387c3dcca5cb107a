import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line, sunflower, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { plumpedFruit } from "./cooked-fruit.js";
import { groundMeat } from "./ground-meat.js";
import { ring } from "./slices-and-rings.js";

const STRIP_RED = [0xb01410, 0xe02c18, 0xf8683a];

/** A flat, square-cut strip, hooked where the pepper's shoulder was. */
export const blisteredPepperStrip = part(
  { depicts: ["bell pepper"], vary: 0.12 },
  (brush, look) => {
    const { colors = STRIP_RED } = look;
    const hook = brush.random.between(26, 56);
    const path = trace(20, (share) => ({
      x: 200 * (share - 0.45) - 34 * share ** 6,
      y: hook * share ** 5 + 26 * (share - 0.5) ** 2 - 10,
    }));
    brush.tube({ path, radius: 15, stiffness: 60, gloss: 0.9, translucency: 0.7 }, (pixel) => {
      const blister = ease(0.3, 0.65, clouds(pixel, 34, 18)) * ease(0.5, 0.1, pixel.across);
      pixel.opacity = (0.5 - Math.abs(pixel.along - 0.5)) * 200;
      pixel.height = 4 + 8 * bevel(pixel.inset, 5) - pixel.across * 2 + blister;
      pixel.color = mix(
        ramp(colors, 0.35 + ease(0.1, 0.4, pixel.across) * 0.5 + noise(pixel, 40) * 0.15),
        0x38120a,
        blister * 0.85,
      );
    });
  },
);

export const thaiChili = part({ depicts: ["Thai chili"], vary: 0.1 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 80, radiusY: 20, rest: 0.95 });
  const pod = { path: line({ length: 140, bow: 16 }), radius: (along) => 14 - 12 * along ** 2.4 };
  brush.tube({ ...pod, level, gloss: 1, translucency: 0.5 }, (pixel) => {
    pixel.color = mix(0xc4140e, 0xec3416, 0.5 + noise(pixel, 50) * 0.5);
  });
  const stem = { path: line({ length: 48, bow: -7 }), radius: (along) => 3 + 8 * along ** 6 };
  brush.tube({ ...stem, x: -102, y: -2, level, lift: 4, translucency: 0.3 }, 0x4c8426);
});

const SHELL_RED = [0x9c100c, 0xd42816, 0xf65c2c];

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
      ramp(SHELL_RED, 0.45 + cutEdge * 0.45 + noise(pixel, 60) * 0.15),
      0x3a100a,
      blister * 0.75 + ease(28, 40, inset) * 0.7,
    );
  });
}

/** Half a red pepper with its stem on the left, heaped with picadillo. */
export const stuffedPepper = part(
  { depicts: ["bell pepper"], vary: 0.03, of: ["ground beef", "green olives", "raisins"] },
  (brush) => {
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
      groundMeat.draw(spot.at({ size: 0.95 }), {
        color: random.pick([0x8e4a24, 0xa4602e, 0x9a5022]),
      });
    overFilling(8, 0.9).forEach((spot, index) => {
      if (index % 2) plumpedFruit.draw(spot.at({ size: 0.3 }), { color: 0x3c1618, wrinkles: 3 });
      else ring.draw(spot, { radius: 19, thickness: 11, color: 0x7c9426, inner: 0xc4c860 });
    });
  },
);
