import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["cod"];
export const defaults = { vary: 0.03 };

const CRUMB = [0xfbe09a, 0xf0b446, 0xd6841f, 0x9c4c12];

function paintFlakes(brush, level) {
  for (let flake = 0; flake < 3; flake++) {
    const outline = {
      x: 10 - flake * 11,
      radiusX: 26,
      radiusY: 34 + flake * 3,
      squareness: 2.6,
      wobble: 0.14,
      wobbleRate: 1.6,
    };
    brush.blob(
      { ...outline, level, lift: 8 + flake * 7, gloss: 0.7, translucency: 0.9 },
      (pixel) => {
        pixel.height = 10 * bevel(pixel.inset, 9);
        pixel.color = mix(0xfffdf6, 0xf0e2c8, 0.25 + noise(pixel, 24, 4) * 0.3);
      },
    );
  }
}

/** A crumbed stick or, when `broken`, half of one with white flakes at its right end. */
export function draw(brush, { broken = false }) {
  const radiusX = broken ? 74 : 160;
  const outline = { radiusX, radiusY: 48, corner: 22, rough: 4.5, roughScale: 15 };
  const level = brush.blob({ ...outline, rest: 0.85, gloss: 0.35, translucency: 0.65 }, (pixel) => {
    const { fromCenter, shade } = cells(pixel, 7.5);
    pixel.height =
      14 + 24 * bevel(pixel.inset, 17) + noise(pixel, 36) * 1.5 + (1 - fromCenter) * shade * 2.6;
    pixel.color = ramp(
      CRUMB,
      0.32 + ease(6, 26, pixel.inset) * 0.26 + clouds(pixel, 70, 40) * 0.3 + (shade - 0.5) * 0.34,
    );
  });
  if (broken) paintFlakes(brush.at({ x: radiusX + 6 }), level);
}
