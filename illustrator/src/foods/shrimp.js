import { brown } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bell, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["shrimp"];
export const defaults = { vary: 0.06 };

const CORAL = [0xfff1e0, 0xfdcba6, 0xf98e56, 0xe9552a, 0xbf3016];
const SEGMENTS = 7;
const CURL = trace(60, (share) => polar(-2.5 + share * 4.1, 44 + 12 * share));

function paintTail(brush, level) {
  for (const angle of [-0.36, 0.36, 0]) {
    const fin = { x: 22, radiusX: 27, radiusY: 9, taper: (along) => 1 + 0.35 * along };
    brush.at({ angle }).blob({ ...fin, level, gloss: 0.9, translucency: 0.7 }, (pixel) => {
      pixel.height = 9 + 5 * dome(pixel.radial);
      pixel.color = ramp(CORAL, 0.72 + pixel.along * 0.2 + noise(pixel, 40, 2.5) * 0.12);
    });
  }
}

/** A cooked, peeled shrimp curled into a C, about 150 wide. */
export function draw(brush, { browning = 0 }) {
  const level = brush.levelUnder({ radius: 66, rest: 0.75 });
  paintTail(brush.at({ ...CURL.at(-1), angle: 3.35 }), level);
  const radius = (along) => 11 + 19 * ease(1.1, 0.2, along) - 7 * ease(0.16, 0, along);
  brush.tube({ path: CURL, radius, level, gloss: 0.8, translucency: 0.75 }, (pixel) => {
    const segment = fraction(pixel.along * SEGMENTS - dome(pixel.across) * 0.22);
    const joint = bell(segment - 0.5, 0.1);
    const band = bell(segment - 0.62, 0.24);
    const back = ease(0.9, -0.7, pixel.across);
    pixel.height = 7 + pixel.height * 0.8 - joint * 2 - bell(pixel.across + 0.68, 0.08) * 1.5;
    pixel.color = ramp(
      CORAL,
      0.06 + back * 0.36 + band * (0.16 + back * 0.2) + noise(pixel, 5) * 0.05,
    );
    brown(pixel, browning * ease(0, 0.8, clouds(pixel, 30)));
  });
}
