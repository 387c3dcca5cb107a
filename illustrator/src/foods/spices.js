import { paintFleck } from "../forms/specks.js";
import { lighten, ramp } from "../paint/color.js";
import { dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const PEPPER = { radius: 2.2, colors: [0x2e1c12] };
const CHILI = { radius: 4.2, colors: [0xa81e0c, 0xc8380f, 0x7d180a] };
const SALT = { vary: 0.4, radius: 4, thickness: 2, colors: [0xffffff, 0xf1ece4] };
const fleckOf = (depicts, look) => part({ depicts, evenness: 1, ...look }, paintFleck);

export const blackPepper = fleckOf(["black pepper", "black peppercorn"], PEPPER);
export const pepperFlake = fleckOf(["red pepper flakes"], CHILI);
export const saltFlake = fleckOf(["salt"], SALT);

/** A sifted powder over its area: cocoa, cinnamon, paprika. */
export const dusting = part({}, (brush, { area, color, density = 0.5 }) => {
  brush.blob({ ...area.outline, coat: true, gloss: 0 }, (pixel) => {
    const fall = density * ease(1, 0.45, pixel.radial) * (1 + clouds(pixel, 60) * 0.7);
    pixel.opacity = fall * 0.45 + ease(0.95, 1.25, noise(pixel, 3) + fall) * 0.7;
    pixel.color = color;
  });
});

/** A mound of cocoa or ground spice over its area. */
export const powderHeap = part({}, (brush, { area, color }) => {
  const { radiusX, radiusY } = area.outline;
  brush.blob({ radiusX, radiusY, coat: true, gloss: 0, translucency: 0.5 }, (pixel) => {
    const grain = noise(pixel, 2.4);
    pixel.opacity = ease(0.94, 0.86, pixel.radial + grain * 0.07);
    pixel.height =
      ease(1, -0.3, pixel.radial) * (radiusY * 0.8 + clouds(pixel, 18) * 3) + grain * 0.3;
    pixel.color = lighten(color, grain * 0.07);
  });
});

const BARK = [0x5e2a10, 0x9c5226, 0xcc8a50];

/** A quill of bark, rolled in from both edges. */
export const cinnamonStick = part({ depicts: ["cinnamon stick"] }, (brush) => {
  const level = brush.levelUnder({ radiusX: 105, radiusY: 18, rest: 0.95 });
  for (const side of [-1, 1]) {
    const roll = { x: side * 3, y: side * 8, radiusX: 110, radiusY: 10 + side, corner: 4 };
    brush.blob({ ...roll, level, gloss: 0.2, translucency: 0.3 }, (pixel) => {
      const grain = noise(pixel, 70, 2);
      pixel.height = 6 + 11 * dome(pixel.across) + grain * 0.5;
      pixel.color = ramp(BARK, 0.5 + grain * 0.22 + ease(0.94, 1, Math.abs(pixel.along)) * 0.4);
    });
  }
});

const PODS = 8;

export const starAnise = part({ depicts: ["star anise"] }, (brush) => {
  const level = brush.levelUnder({ radius: 40, rest: 0.9 });
  const pod = {
    x: 24,
    radiusX: 24,
    radiusY: 10,
    taper: (along) => 1 - 0.7 * ease(-0.1, 1, along),
    level,
  };
  for (let index = 0; index < PODS; index++) {
    const frame = { angle: (index / PODS) * TURN, size: brush.random.between(0.9, 1.05) };
    brush.at(frame).blob({ ...pod, gloss: 0.5 }, (pixel) => {
      pixel.height = 2 + 7 * dome(pixel.radial);
      pixel.color = ramp([0xd89848, 0xb87030, 0x3c1a0c, 0x7c4020, 0x5c2c14], pixel.radial);
    });
  }
});
