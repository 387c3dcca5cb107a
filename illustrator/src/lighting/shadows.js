import { ease } from "../paint/curves.js";
import { blur } from "./blur.js";

/** The light is a wide window at the upper left. */
export const LIGHT = { bearing: -2.2, elevation: 0.7, spread: 0.85 };

const RAYS = 4;
const STEPS = 13;
// Neighbors in a 4 by 4 block look along slightly different rays, and the blur averages them.
const BLOCK = 4;

const reachOf = (step) => 1.6 * 1.42 ** step;

/** Every second row and column of the heights, with the top and left edges drawn out for the rays. */
function coarseHeights({ heights, width, height, pixelsPerUnit }) {
  const cellsPerUnit = pixelsPerUnit / 2;
  const margin = Math.ceil(reachOf(STEPS) * cellsPerUnit);
  const stride = margin + Math.ceil(width / 2);
  const cells = new Float32Array(stride * (margin + Math.ceil(height / 2)));
  for (let row = -2 * margin, cell = 0; row < height; row += 2) {
    const start = Math.max(0, row) * width;
    for (let column = -2 * margin; column < width; column += 2)
      cells[cell++] = heights[start + Math.max(0, column)];
  }
  return { cells, stride, cellsPerUnit, origin: margin * stride + margin };
}

function rayPattern(variant, { stride, cellsPerUnit }) {
  const offsets = new Int32Array(RAYS * STEPS);
  const nearness = new Float64Array(RAYS * STEPS);
  for (let ray = 0; ray < RAYS; ray++) {
    const fan = (ray + ((variant % BLOCK) + 0.5) / BLOCK) / RAYS - 0.5;
    const bearing = LIGHT.bearing + fan * LIGHT.spread;
    for (let step = 0; step < STEPS; step++) {
      const reach = Math.max(1, reachOf(step + Math.floor(variant / BLOCK) / BLOCK) * cellsPerUnit);
      offsets[ray * STEPS + step] =
        Math.round(Math.sin(bearing) * reach) * stride + Math.round(Math.cos(bearing) * reach);
      nearness[ray * STEPS + step] = cellsPerUnit / reach;
    }
  }
  return { offsets, nearness };
}

function exposureAt(cells, cell, ownHeight, { offsets, nearness }) {
  let blocked = 0;
  for (let ray = 0, sample = 0; ray < RAYS; ray++) {
    let steepest = 0.2;
    for (let step = 0; step < STEPS; step++, sample++) {
      const slope = (cells[cell + offsets[sample]] - ownHeight) * nearness[sample];
      if (slope > steepest) steepest = slope;
    }
    blocked += ease(0.2, 1.15, steepest);
  }
  return 1 - blocked / RAYS;
}

/** The share of the light that reaches each pixel, traced for every second row and column. */
export function traceExposure(canvas) {
  const { width, height, heights, pixelsPerUnit } = canvas;
  const coarse = coarseHeights(canvas);
  const patterns = Array.from({ length: BLOCK * BLOCK }, (_, variant) =>
    rayPattern(variant, coarse),
  );
  const exposure = new Float32Array(width * height);
  for (let row = 0; row < height; row += 2) {
    const start = row * width;
    const firstCell = coarse.origin + (row >> 1) * coarse.stride;
    for (let column = 0; column < width; column += 2) {
      const index = start + column;
      const ownHeight =
        Math.max(heights[index], heights[Math.min(heights.length - 1, index + width + 1)]) + 0.4;
      const pattern = patterns[((column >> 1) % BLOCK) + ((row >> 1) % BLOCK) * BLOCK];
      exposure[index] = exposure[index + 1] = exposureAt(
        coarse.cells,
        firstCell + (column >> 1),
        ownHeight,
        pattern,
      );
    }
    exposure.copyWithin(start + width, start, start + width);
  }
  return blur(exposure, { width, radius: Math.max(2, 1.7 * pixelsPerUnit) });
}
