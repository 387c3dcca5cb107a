import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const COCONUT = [0xfff6dc, 0xf8d88a, 0xe6a440, 0xbc6a1e, 0x844012];
const CRUMB = [0xfdeab4, 0xf8d070, 0xeca836, 0xcc781c, 0x9c4c12];
const NUGGET = { coating: COCONUT, flesh: [0xd0a870, 0xf0dab0, 0xfcf0d4], radiusY: 56, corner: 44 };
const STICK = { coating: CRUMB, flesh: [0xe8d8bc, 0xfcf6e8, 0xfffefa], radiusY: 49, corner: 22 };

function shadeCoating(pixel, colors) {
  const { fromCenter, shade } = cells(pixel, 7, 5, noise(pixel, 9) * 0.6);
  const toast = 0.58 + clouds(pixel, 44) * 0.2 + ease(16, 0, pixel.inset) * 0.18;
  pixel.height += clouds(pixel, 30) * 2.5 - fromCenter * 1.3;
  pixel.color = ramp(colors, toast - ease(0.6, 1, shade) * ease(0.6, 0.3, fromCenter) * 0.5);
}

/** A piece in a crust or, when `broken`, half of one with its `flesh` to the right. */
function paintCrumbed(brush, { coating, flesh, broken, ...outline }) {
  const body = { ...outline, roughScale: 64, rest: 0.9, gloss: 0.4, translucency: 0.6 };
  const level = brush.blob(body, (pixel) => {
    pixel.height = 8 + 24 * bevel(pixel.inset, 26);
    pixel.opacity = pixel.inset - 2 + noise(pixel, 5) * 2;
    shadeCoating(pixel, coating);
  });
  if (!broken) return;
  const face = { x: outline.radiusX - 20, radiusX: 42, radiusY: outline.radiusY + 2, corner: 40 };
  const torn = { rough: 4, roughScale: 24, level, lift: 30, replace: true };
  brush.blob({ ...face, ...torn, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const meat = ease(7, 10, pixel.inset);
    const fiber = noise(pixel, 34, 13) + noise(pixel, 20, 4) * 0.3;
    pixel.height = 8 * bevel(pixel.inset, 8) - pixel.along * 6 + fiber * meat * 1.8;
    if (meat < 1) shadeCoating(pixel, coating);
    pixel.color = mix(pixel.color, ramp(flesh, 0.62 + fiber * 0.36), meat);
  });
}

export const coconutNugget = part(
  { depicts: ["shredded coconut"], vary: 0.08, of: "chicken thighs" },
  (brush, { broken }) => {
    const radiusX = broken ? 54 : brush.random.between(72, 88);
    paintCrumbed(brush, { ...NUGGET, broken, radiusX, rough: broken ? 5 : 10 });
  },
);

export const fishStick = part({ depicts: ["cod"], vary: 0.03 }, (brush, { broken }) =>
  paintCrumbed(brush, { ...STICK, broken, radiusX: broken ? 84 : 160, rough: 3 }),
);
