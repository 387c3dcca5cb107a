import {
  GLASS_LEVEL,
  paintGlassBack,
  paintGlassFront,
  TILT,
  uprightBrush,
} from "../forms/glassware.js";
import { paintFootShadow } from "../forms/standing.js";
import { mix } from "../paint/color.js";
import { dome, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

// A stemmed dessert glass from the side.

const TOP = -50;
const DEPTH = 175;
const PROFILE = {
  top: TOP,
  bottom: TOP + DEPTH,
  fillLine: TOP,
  radiusAt: (y) => 0.1 + 190 * dome(Math.max(0, y - TOP) / DEPTH),
};

function shadeSolidGlass(pixel) {
  pixel.height = 3 * dome(pixel.radial);
  pixel.color = mix(pixel.under, 0xeef6f5, 0.35 + 0.55 * pixel.radial ** 6);
}

export function draw(brush, { area }) {
  const upright = uprightBrush(brush, area);
  const solid = { level: GLASS_LEVEL, gloss: 1 };
  paintFootShadow(upright, { y: 236, radius: 125 });
  upright.blob({ ...solid, y: 228, radiusX: 105, radiusY: 105 * TILT }, shadeSolidGlass);
  const radius = (along) => 11 + 8 * ease(0.2, 0.5, Math.abs(along - 0.5));
  upright.tube(
    { ...solid, y: 168, angle: TURN / 4, path: line({ length: 100 }), radius, lift: 3 },
    shadeSolidGlass,
  );
  return paintGlassBack(upright, PROFILE);
}

export const drawFront = (brush, { area }) => paintGlassFront(uprightBrush(brush, area), PROFILE);
