import { BAKED_GOLD, shadeCrust } from "../forms/baking.js";
import { paintSlab } from "../forms/slab.js";
import { boxInset } from "../paint/blob.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const BANANA_CRUST = [0xd08e40, 0xa05a20, 0x5e2c0e];

export const bananaLoaf = part({ depicts: ["banana"] }, (brush) => {
  const shape = { radiusX: 240, radiusY: 170, corner: 44, rough: 5, roughScale: 120 };
  brush.blob({ ...shape, gloss: 0.45, translucency: 0.3 }, (pixel) => {
    const lumps = clouds(pixel, 50);
    const crumb = noise(pixel, 4.5);
    const split = ease(
      34,
      22,
      Math.abs(pixel.y + noise(pixel, 110) * 12) + lumps * 14 + pixel.along ** 4 * 34,
    );
    pixel.height =
      52 * bevel(pixel.inset, 20) +
      38 * dome(pixel.across) +
      lumps * 1.8 -
      split * 9 +
      crumb * (0.22 + split * 0.8);
    const tone = 0.36 + lumps * 0.2 + ease(60, 0, pixel.inset) * 0.42 + crumb * 0.06;
    const crust = ramp(BANANA_CRUST, tone);
    pixel.color = mix(crust, mix(0xf4d28c, 0xd8a050, 0.4 + crumb * 0.5), split);
  });
});

const BANANA_CRUMB = [0xf2cd86, 0xdba458, 0x9a5e26];

export const walnutLoafSlice = part({ depicts: ["walnut"] }, (brush) => {
  const outline = {
    radiusX: 118,
    radiusY: 148,
    squareness: 4.5,
    wobble: 0.015,
    ragged: 0.006,
    taper: (along) => 1 + 0.07 * Math.sin(along * 2.6),
  };
  brush.blob({ ...outline, rest: 1, gloss: 0.12, translucency: 0.5 }, (pixel) => {
    const pore = cells(pixel, 10, 13, noise(pixel, 7) * 0.25);
    const hole = ease(0.42 * pore.shade + 0.06, 0.05, pore.fromCenter);
    const piece = cells(pixel, 52, 52, noise(pixel, 24) * 0.09);
    const nut = piece.shade > 0.3 ? ease(0.28, 0.24, piece.fromCenter + piece.shade * 0.08) : 0;
    const crust = ease(13 + pixel.along * 4, 4, pixel.inset + noise(pixel, 12) * 2);
    pixel.height =
      22 * bevel(pixel.inset, 6) +
      pixel.along * 5 +
      (noise(pixel, 3.5) * 0.45 - hole * 2.4) * (1 - nut) +
      nut;
    const tone = 0.3 + clouds(pixel, 34) * 0.2 + hole * 0.35 + ease(0.6, 1, pixel.radial) * 0.2;
    const crumb = ramp(BANANA_CRUMB, tone);
    const flecked = mix(crumb, 0x5c3416, ease(0.72, 0.9, noise(pixel, 2.6, 5)) * 0.6);
    pixel.color = mix(
      mix(flecked, mix(0xb47a3e, 0x5e3014, 0.5 + noise(pixel, 11) * 0.6), nut),
      0x7d4015,
      crust,
    );
  });
});

// A sandwich loaf is a slab whose top is the cut face, turned so that its depth runs to the upper right.
const RECEDING = -2.05;
const [COSINE, SINE] = [Math.cos(RECEDING), Math.sin(RECEDING)];
const onFace = (x, y) => ({ x: x * COSINE - y * SINE, y: x * SINE + y * COSINE });
const leaningHeight = ({ x, y }) => 46 - y * 0.17 + x * 0.1;

/** The square foot that the pan gives a loaf, under the dome that rose above it. */
function profileInset(slabX, slabY) {
  const { x, y } = onFace(slabX, slabY);
  const foot = boxInset({ x, y: y - 40 }, 142 - y * 0.05, 120, 24);
  return Math.max(foot, (1 - distance(x / 166, (y + 80) / 88)) * 105);
}

function shadeCrumb(pixel) {
  const pore = cells(pixel, 15, 11, noise(pixel, 9) * 0.25);
  const hole = ease(0.5 * pore.shade ** 2 + 0.06, 0.05, pore.fromCenter);
  const face = onFace(pixel.x, pixel.y);
  const crust = ease(12, 3, pixel.inset + noise(pixel, 14) * 1.5) * (0.58 - face.y / 1200);
  pixel.height = leaningHeight(face) + 3 * bevel(pixel.inset, 5) + noise(pixel, 4) * 0.2 - hole;
  pixel.color = ramp(BAKED_GOLD, 0.02 + hole * 0.2 + ease(50, 0, pixel.inset) * 0.1 + crust);
}

/** A loaf with its cut face to the lower left. A short `length` of it is a slice. */
export const sandwichLoaf = part({ length: 26 }, (brush, { length }) => {
  const side = (pixel, share) => {
    const edge = onFace(pixel.x, pixel.y - share * length);
    const spring = bell(edge.y + 26 + noise(pixel, 30, 22) * 9, 22);
    const tone = 0.46 + ease(-30, -90, edge.y) * 0.2 + ease(90, 170, edge.y) * 0.14 - spring * 0.28;
    pixel.height = (leaningHeight(edge) - 4) * (0.75 + 0.25 * bevel((1 - share) * length, 20));
    shadeCrust(pixel, { tone });
    pixel.gloss = 0.4;
  };
  const slab = { insetAt: profileInset, reach: 215, depth: length, rest: 0.2 };
  paintSlab(brush.at({ angle: RECEDING }), slab, { top: shadeCrumb, side });
});
