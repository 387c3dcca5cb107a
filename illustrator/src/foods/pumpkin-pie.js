import { shadeCrust } from "../forms/baking.js";
import { paintSlab, sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bevel, distance, dome, ease, radians } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["pumpkin purée"];

const RADIUS = 370;
const RIM = 62;
const DEPTH = 64;
const CRIMPS = 24;
const FILLING = [0xf29a2c, 0xdc761a, 0xa84a10];

const crimpAt = (x, y) => Math.cos(bearingOf(x, y) * CRIMPS);
const rimInset = (x, y) => RADIUS - 9 + 9 * crimpAt(x, y) - distance(x, y);

function shadeFilling(pixel, tone) {
  const spice = ease(0.72, 0.92, noise(pixel, 4));
  pixel.color = mix(ramp(FILLING, tone + clouds(pixel, 140) * 0.1), 0x6c2c0c, spice * 0.4);
  pixel.gloss = 0.75;
}

function shadeTop(pixel) {
  const fromRim = rimInset(pixel.x, pixel.y);
  if (fromRim < RIM) {
    const crimp = crimpAt(pixel.x, pixel.y);
    const ridge = dome((2 * fromRim) / RIM - 1);
    pixel.height += ridge * (17 + 7 * crimp);
    shadeCrust(pixel, { tone: 0.16 + ridge * (0.18 + 0.13 * crimp) + ease(20, 0, fromRim) * 0.2 });
    return;
  }
  const radial = distance(pixel.x, pixel.y) / (RADIUS - RIM);
  const puff = 9 * ease(0.66, 0.86, radial) * ease(RIM, RIM + 26, fromRim);
  pixel.height += (3 + puff + noise(pixel, 80) * 1.2) * bevel(pixel.inset, 5);
  shadeFilling(pixel, 0.4 + radial * 0.14 + ease(RIM + 34, RIM, fromRim) * 0.36);
}

function shadeSide(pixel, share) {
  const isPastry = share > 0.76 || rimInset(pixel.x, pixel.y - share * DEPTH) < 42 + share * 26;
  if (isPastry) shadeCrust(pixel, { tone: 0.2 + share * 0.14 });
  else shadeFilling(pixel, 0.1 + noise(pixel, 7) * 0.1);
}

/** So many degrees (`span`) of a crimped pie, centered on the direction `toward`. */
export function draw(brush, { toward, span }) {
  const slice = sliceOutline({ radius: RADIUS, toward: radians(toward), span: radians(span) });
  const insetAt = (x, y) => Math.min(slice(x, y), rimInset(x, y));
  paintSlab(
    brush,
    { insetAt, reach: RADIUS + 2, depth: DEPTH },
    { top: shadeTop, side: shadeSide },
  );
}
