import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const TOASTED = [0xfff6dc, 0xf8d88a, 0xe6a440, 0xbc6a1e, 0x844012];
const CHICKEN = [0xd0a870, 0xf0dab0, 0xfcf0d4];

function shadeCoating(pixel) {
  const { fromCenter, shade } = cells(pixel, 7, 5, noise(pixel, 9) * 0.6);
  const toast = 0.58 + clouds(pixel, 44) * 0.2 + ease(16, 0, pixel.inset) * 0.18;
  pixel.height += clouds(pixel, 30) * 2.5 - fromCenter * 1.3;
  pixel.color = ramp(TOASTED, toast - ease(0.6, 1, shade) * ease(0.6, 0.3, fromCenter) * 0.5);
}

function paintTornFace(brush, level) {
  const outline = { radiusX: 42, radiusY: 58, corner: 40, rough: 4, roughScale: 24 };
  const shape = { ...outline, level, lift: 30, replace: true, gloss: 0.6, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const meat = ease(7, 10, pixel.inset);
    const fiber = noise(pixel, 34, 13) + noise(pixel, 20, 4) * 0.3;
    pixel.height = 8 * bevel(pixel.inset, 8) - pixel.along * 6 + fiber * meat * 1.8;
    if (meat < 1) shadeCoating(pixel);
    pixel.color = mix(pixel.color, ramp(CHICKEN, 0.62 + fiber * 0.36), meat);
  });
}

/** A nugget in a crust of fine coconut or, when `broken`, half of one with its meat to the right. */
export const coconutNugget = part(
  { depicts: ["shredded coconut"], vary: 0.08, of: "chicken thighs" },
  (brush, look) => {
    const { broken = false } = look;
    const radiusX = broken ? 54 : brush.random.between(72, 88);
    const outline = { radiusX, radiusY: 56, corner: 44, rough: broken ? 5 : 10, roughScale: 64 };
    const level = brush.blob({ ...outline, rest: 0.9, gloss: 0.4, translucency: 0.6 }, (pixel) => {
      pixel.height = 8 + 24 * bevel(pixel.inset, 26);
      pixel.opacity = pixel.inset - 2 + noise(pixel, 5) * 2;
      shadeCoating(pixel);
    });
    if (broken) paintTornFace(brush.at({ x: 34 }), level);
  },
);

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
    const shape = { ...outline, level, lift: 8 + flake * 7, gloss: 0.7, translucency: 0.9 };
    brush.blob(shape, (pixel) => {
      pixel.height = 10 * bevel(pixel.inset, 9);
      pixel.color = mix(0xfffdf6, 0xf0e2c8, 0.25 + noise(pixel, 24, 4) * 0.3);
    });
  }
}

/** A crumbed stick or, when `broken`, half of one with white flakes at its right end. */
export const fishStick = part({ depicts: ["cod"], vary: 0.03 }, (brush, { broken = false }) => {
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
});
