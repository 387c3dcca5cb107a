import { shadeCrust } from "../forms/baking.js";
import { paintSlab, sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import {
  bearingOf,
  bell,
  bevel,
  distance,
  dome,
  ease,
  fraction,
  radians,
  TURN,
} from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { hash } from "../paint/random.js";
import { part } from "../scene/part.js";

const RADIUS = 370;
const RIM = 62;
const CRIMPS = 24;
const VENTS = 7;
const PUMPKIN = [0xf29a2c, 0xdc761a, 0xa84a10];

const crimpAt = (x, y) => Math.cos(bearingOf(x, y) * CRIMPS);
const rimInset = (x, y) => RADIUS - 9 + 9 * crimpAt(x, y) - distance(x, y);

/** So many degrees (`span`) of a crimped pie, centered on the direction `toward`. */
function paintPie(brush, { toward, span, depth }, { shadeTop, shadeCut }) {
  const slice = sliceOutline({ radius: RADIUS, toward: radians(toward), span: radians(span) });
  const insetAt = (x, y) => Math.min(slice(x, y), rimInset(x, y));
  const top = (pixel) => {
    const fromRim = rimInset(pixel.x, pixel.y);
    if (fromRim >= RIM)
      return shadeTop(pixel, distance(pixel.x, pixel.y) / (RADIUS - RIM), fromRim);
    const crimp = crimpAt(pixel.x, pixel.y);
    const ridge = dome((2 * fromRim) / RIM - 1);
    pixel.height += ridge * (17 + 7 * crimp);
    shadeCrust(pixel, { tone: 0.16 + ridge * (0.18 + 0.13 * crimp) + ease(20, 0, fromRim) * 0.2 });
  };
  const side = (pixel, share) => {
    const isPastry =
      share > 1 - 15 / depth || rimInset(pixel.x, pixel.y - share * depth) < 42 + share * 26;
    if (isPastry) shadeCrust(pixel, { tone: 0.2 + share * 0.14 });
    else shadeCut(pixel, share);
  };
  paintSlab(brush, { insetAt, reach: RADIUS + 2, depth }, { top, side });
}

function shadePumpkin(pixel, tone) {
  const spice = ease(0.72, 0.92, noise(pixel, 4));
  pixel.color = mix(ramp(PUMPKIN, tone + clouds(pixel, 140) * 0.1), 0x6c2c0c, spice * 0.4);
  pixel.gloss = 0.75;
}

export const pumpkinPie = part({ depicts: ["pumpkin purée"], depth: 64 }, (brush, pie) =>
  paintPie(brush, pie, {
    shadeTop(pixel, radial, fromRim) {
      const puff = 9 * ease(0.66, 0.86, radial) * ease(RIM, RIM + 26, fromRim);
      pixel.height += (3 + puff + noise(pixel, 80) * 1.2) * bevel(pixel.inset, 5);
      shadePumpkin(pixel, 0.4 + radial * 0.14 + ease(RIM + 34, RIM, fromRim) * 0.36);
    },
    shadeCut: (pixel) => shadePumpkin(pixel, 0.1 + noise(pixel, 7) * 0.1),
  }),
);

/** A pie under a vented lid. Its filling is pieces of the given `colors`, in `juice`. */
export const coveredPie = part({ depth: 110 }, (brush, { colors, juice, ...pie }) =>
  paintPie(brush, pie, {
    shadeTop(pixel, radial, fromRim) {
      const offVent = Math.abs(fraction((bearingOf(pixel.x, pixel.y) / TURN) * VENTS) - 0.5);
      const inVent = 13 * (1 - ((radial - 0.42) / 0.2) ** 2) - offVent * radial * 276;
      const swell = noise(pixel, 120) * ease(RIM, RIM + 50, fromRim);
      const tone = 0.22 + ease(RIM, RIM + 60, fromRim) * 0.33 + swell * 0.1 + bell(inVent, 9) * 0.2;
      pixel.height += (6 + 26 * (1 - radial ** 2) + swell * 3) * bevel(pixel.inset, 9);
      pixel.height -= 8 * ease(-1, 5, inVent);
      shadeCrust(pixel, { tone, cracks: 0.15 });
      pixel.color = mix(pixel.color, juice, ease(0, 2, inVent));
      pixel.gloss = 0.5;
    },
    shadeCut(pixel, share) {
      if (share * pie.depth < 12) return shadeCrust(pixel, { tone: 0.1 });
      const rows = (share * pie.depth - 12 + noise(pixel, 90) * 7) / 28;
      const pieces = pixel.x / 76 + Math.floor(rows) * 0.45;
      const isPiece = ease(1.12, 0.7, distance(fraction(pieces) * 2 - 1, fraction(rows) * 2 - 1));
      pixel.height += isPiece * 3 - 4;
      pixel.color = mix(juice, ramp(colors, hash(Math.floor(pieces), Math.floor(rows))), isPiece);
      pixel.gloss = 0.8;
    },
  }),
);
