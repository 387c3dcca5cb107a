import { shadeCrust } from "../forms/baking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

const PITCH = 78;
const SYRUP = [0xdc8618, 0xa84e0c, 0x702c06];

const offPocket = (position) => (fraction(position / PITCH) - 0.5) * PITCH;

function shadeSyrup(pixel, { syrup, pocket, fromPocket }) {
  const [x, y] = [offPocket(pixel.x), offPocket(pixel.y)];
  const fromCenter = distance(pixel.x, pixel.y) + noise(pixel, 120) * 45;
  const soaked = ease(syrup - 22, syrup - 30, fromCenter);
  pixel.color = mix(pixel.color, SYRUP[0], soaked * 0.6);
  pixel.gloss += soaked * 0.7;
  if (pocket < 0.25 || distance(pixel.x - x, pixel.y - y + 25) > syrup) return;
  pixel.height = 19 + 5 * (fromPocket / 28) ** 3;
  pixel.color = ramp(SYRUP, pocket * 0.65 - (x + y) / 130);
  pixel.gloss = 1;
}

/** A round waffle, with syrup standing in the pockets within `syrup` units of its center. */
export function draw(brush, { syrup = 0 }) {
  const outline = { radius: 262, wobble: 0.014, wobbleRate: 2, ragged: 0.005 };
  brush.blob({ ...outline, rest: 1, gloss: 0.25, translucency: 0.6 }, (pixel) => {
    const fromPocket = (offPocket(pixel.x) ** 8 + offPocket(pixel.y) ** 8) ** (1 / 8);
    const pocket = ease(33, 19, fromPocket) * ease(16, 30, pixel.inset);
    pixel.height = 14 + 14 * bevel(pixel.inset, 14) - pocket * 17;
    const ridge = (1 - pocket) * ease(0, 14, pixel.inset);
    shadeCrust(pixel, { tone: 0.27 + pocket * 0.34 + ridge * (0.14 + clouds(pixel, 150) * 0.24) });
    if (syrup > 0) shadeSyrup(pixel, { syrup, pocket, fromPocket });
  });
}
