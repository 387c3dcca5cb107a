import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["shredded coconut"];
export const defaults = { vary: 0.08, of: "chicken thighs" };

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
  brush.blob(
    { ...outline, level, lift: 30, replace: true, gloss: 0.6, translucency: 0.7 },
    (pixel) => {
      const meat = ease(7, 10, pixel.inset);
      const fiber = noise(pixel, 34, 13) + noise(pixel, 20, 4) * 0.3;
      pixel.height = 8 * bevel(pixel.inset, 8) - pixel.along * 6 + fiber * meat * 1.8;
      if (meat < 1) shadeCoating(pixel);
      pixel.color = mix(pixel.color, ramp(CHICKEN, 0.62 + fiber * 0.36), meat);
    },
  );
}

/** A nugget in a crust of fine coconut or, when `broken`, half of one with its meat to the right. */
export function draw(brush, { broken = false }) {
  const radiusX = broken ? 54 : brush.random.between(72, 88);
  const outline = { radiusX, radiusY: 56, corner: 44, rough: broken ? 5 : 10, roughScale: 64 };
  const level = brush.blob({ ...outline, rest: 0.9, gloss: 0.4, translucency: 0.6 }, (pixel) => {
    pixel.height = 8 + 24 * bevel(pixel.inset, 26);
    pixel.opacity = pixel.inset - 2 + noise(pixel, 5) * 2;
    shadeCoating(pixel);
  });
  if (broken) paintTornFace(brush.at({ x: 34 }), level);
}
