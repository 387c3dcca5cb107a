import { BAKED_GOLD, shadeCrust, studs } from "../forms/baking.js";
import { paintRound } from "../forms/slab.js";
import { paintSeed } from "../forms/specks.js";
import { ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";
import { groundMeat } from "./ground-meat.js";
import { pool } from "./sauces.js";

function shadeSplitFace(pixel) {
  const crumb = clouds(pixel, 22);
  pixel.height += 5 * bevel(pixel.inset, 8) + crumb * 1.8;
  pixel.color = ramp(BAKED_GOLD, 0.02 - crumb * 0.12 + ease(14, 0, pixel.inset) * 0.35);
}

function paintCrown(brush) {
  const outline = { angle: TURN / 4, radiusX: 118, radiusY: 160, squareness: 2.15, wobble: 0.012 };
  const taper = (along) => 0.99 + 0.12 * along;
  brush.blob({ ...outline, taper, rest: 1, gloss: 0.55, translucency: 0.6 }, (pixel) => {
    const browning = ease(1.25, 0.45, distance(pixel.along + 0.25, pixel.across * 0.9));
    pixel.height = 8 * bevel(pixel.inset, 12) + 46 * dome(pixel.radial) + noise(pixel, 70);
    pixel.color = ramp(BAKED_GOLD, 0.24 + browning * 0.44 + clouds(pixel, 70) * 0.05);
  });
  for (const spot of studs(brush.at({ y: -20 }), { count: 60, radiusX: 122, radiusY: 80 }))
    paintSeed(spot, { length: 13, width: 7, color: 0xfcecc4 });
}

/** A sesame bun from the front. `paintFilling` lays something between its halves. */
function paintBun(brush, { paintFilling }) {
  const side = (pixel, share) => shadeCrust(pixel, { tone: 0.2 + share * 0.4 });
  const heel = { radius: 156, tilt: 0.68, roughScale: 150, depth: 42 };
  paintRound(brush, heel, { top: shadeSplitFace, side });
  paintFilling?.(brush);
  paintCrown(brush.at({ y: paintFilling ? -84 : -22 }));
}

function paintSaucyMince(brush) {
  const area = { outline: { radiusX: 158, radiusY: 104 } };
  pool.draw(brush, { area, color: 0xa02c10 });
  for (const spot of studs(brush, { count: 150, radiusX: 160, radiusY: 92 }))
    groundMeat.draw(spot.at({ size: 0.6 }), {
      color: brush.random.pick([0xa83c18, 0x8c3414, 0xc0481a]),
    });
}

export const burgerBun = part({ depicts: ["sesame seed"], vary: 0.02 }, paintBun);
export const sloppyJoe = part({ depicts: ["bun"], paintFilling: paintSaucyMince }, paintBun);

function shadeBiscuitTop(pixel) {
  pixel.height += (12 + clouds(pixel, 60) * 3) * bevel(pixel.inset, 20);
  shadeCrust(pixel, { tone: 0.2 + ease(0, 30, pixel.inset) * 0.34, cracks: 0.4 });
  pixel.gloss = 0.5;
}

function shadeFlakySide(pixel, share) {
  const flake = noiseAt(pixel.x / 110 + pixel.seed, share * 5 + noise(pixel, 22) * 0.18);
  const gap = ease(-0.25, -0.7, flake) * bell(share - 0.5, 0.4);
  pixel.height += flake * 2 + 8 * dome(share * 2 - 1);
  shadeCrust(pixel, { tone: 0.04 + gap * 0.26 + ease(0.7, 1, share) * 0.45 });
}

/** A tall, flaky round or, when `split`, the lower half of one. */
export const biscuit = part({ vary: 0.03 }, (brush, { split = false }) => {
  const top = split ? shadeSplitFace : shadeBiscuitTop;
  const round = { radius: 120, tilt: 0.72, roughScale: 60, depth: split ? 44 : 92 };
  paintRound(brush, round, { top, side: shadeFlakySide });
});

/** A spoonful of dough, baked on top of fruit. */
export const cobblerMound = part({ vary: 0.08 }, (brush) => {
  const outline = { radiusX: 122, radiusY: 112, corner: 112, rough: 14, roughScale: 130 };
  brush.blob({ ...outline, rest: 0.85, gloss: 0.25, translucency: 0.6 }, (pixel) => {
    const crag = clouds(pixel, 56);
    pixel.height = 4 + 30 * bevel(pixel.inset, 60) + crag * 7;
    shadeCrust(pixel, { tone: 0.08 + ease(0, 50, pixel.inset) * 0.36 + crag * 0.24, cracks: 1 });
  });
});
