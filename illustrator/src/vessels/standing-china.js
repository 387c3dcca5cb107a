import { GLASS_LEVEL, uprightBrush } from "../forms/glassware.js";
import { shadeGlaze } from "../forms/materials.js";
import { CREAM_GLAZE } from "../forms/pottery.js";
import { paintFootShadow, rounded } from "../forms/standing.js";
import { mix, WHITE } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { arc } from "../paint/paths.js";
import { part } from "../scene/part.js";

const REACH = 290;
const LINING = 0xfaf6ee;

/** How far a point lies inside the boat's opening, and inside its body. */
function insetsAt(x, y) {
  const along = x / REACH;
  const drop = y + 60 + 80 * ease(0.1, -1.4, along);
  const girth = dome(along) * (0.3 + 0.7 * ease(-1.1, 0.1, along));
  return {
    opening: 108 * girth - Math.abs(drop),
    body: Math.min(drop + 108 * girth, 262 * girth - drop),
  };
}

/** A sauce boat from the side, with its spout to the left. */
export const sauceBoat = part({}, (brush, { area, color = LINING }) => {
  const upright = uprightBrush(brush, area);
  const china = { level: GLASS_LEVEL, gloss: 0.8 };
  paintFootShadow(upright.at({ x: 50 }), { y: 222, radius: 210 });
  const handle = { x: 290, y: 0, angle: 0.4, path: arc({ radiusX: 68, radiusY: 96 }), radius: 16 };
  upright.tube({ ...china, ...handle }, (pixel) => {
    pixel.height *= 0.6;
    pixel.color = color;
  });
  upright.blob({ ...china, x: 40, y: 205, radiusX: 135, radiusY: 40 }, (pixel) => {
    pixel.height = 5 * bevel(pixel.inset, 8);
    pixel.color = rounded(color, pixel.along);
  });
  upright.blob({ ...china, radius: REACH, corner: 1, lift: 6, replace: true }, (pixel) => {
    const { opening, body } = insetsAt(pixel.x, pixel.y);
    pixel.opacity = body;
    pixel.height = 7 * bevel(body, 18) * ease(16, 4, opening) + 3 * bell(opening - 3, 5);
    const glint = bell(opening + 52, 14) * bell(pixel.along + 0.12, 0.26);
    const outside = mix(rounded(color, pixel.along), WHITE, glint * 0.4);
    pixel.color = mix(outside, LINING, ease(-1, 1, opening) + ease(3, 2, Math.abs(opening + 18)));
  });
  const scale = upright.frame.size / brush.frame.size;
  const clip = (x, y) =>
    Math.min(insetsAt(x / scale, y / scale).opening, insetsAt(x / scale, y / scale - 14).opening) -
    9;
  return { y: -62 * scale, radiusX: 310 * scale, radiusY: 135 * scale, level: 16, clip };
});

const BOWL_RIM = { y: 115, radiusX: 340, radiusY: 118 };

/** A wide, low bowl from the side. */
export const shallowBowl = part(CREAM_GLAZE, (brush, { area, color, rim }) => {
  const upright = uprightBrush(brush, area);
  paintFootShadow(upright, { y: 205, radius: 290 });
  upright.blob({ ...BOWL_RIM, radiusY: 165, level: GLASS_LEVEL }, (pixel) => {
    pixel.opacity = pixel.y;
    pixel.height = 2;
    pixel.color = rounded(color, pixel.along);
  });
  upright.blob({ ...BOWL_RIM, level: GLASS_LEVEL, replace: true }, (pixel) => {
    pixel.height = 6 * ease(0.7, 0.97, pixel.radial) + 2 * bevel(pixel.inset, 4);
    shadeGlaze(pixel, { color, rim, lip: 4 });
  });
  const scale = upright.frame.size / brush.frame.size;
  return { y: 130 * scale, radiusX: 275 * scale, radiusY: 84 * scale, level: GLASS_LEVEL };
});
