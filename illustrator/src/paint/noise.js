import { fraction, TURN } from "./curves.js";
import { hash } from "./random.js";

// A picture asks for noise some forty million times, so simplex noise is worked out once, on its
// own skewed lattice, where it tiles, and then read from a table small enough to stay in cache.
const CELLS = 32;
const SAMPLES_PER_CELL = 16;
const SIDE = CELLS * SAMPLES_PER_CELL;
const STRIDE = SIDE + 1;
const FULL_SCALE = 32000;
const SKEW = (Math.sqrt(3) - 1) / 2;
const UNSKEW = (3 - Math.sqrt(3)) / 6;
const CORNERS = [
  { right: 0, down: 0 },
  { right: 1, down: 0 },
  { right: 0, down: 1 },
  { right: 1, down: 1 },
];

/** For each sample of a cell, how much the two parts of each corner's gradient count. */
function cornerWeights() {
  const weights = [];
  for (let row = 0; row <= SAMPLES_PER_CELL; row++) {
    for (let column = 0; column <= SAMPLES_PER_CELL; column++) {
      for (const { right, down } of CORNERS) {
        const skewedX = column / SAMPLES_PER_CELL - right;
        const skewedY = row / SAMPLES_PER_CELL - down;
        const x = skewedX - (skewedX + skewedY) * UNSKEW;
        const y = skewedY - (skewedX + skewedY) * UNSKEW;
        const falloff = 70 * FULL_SCALE * Math.max(0, 0.5 - x * x - y * y) ** 4;
        weights.push(falloff * x, falloff * y);
      }
    }
  }
  return Float64Array.from(weights);
}

function fillCell(table, weights, cellX, cellY) {
  const gradients = new Float64Array(8);
  CORNERS.forEach(({ right, down }, corner) => {
    const roll = hash((cellX + right) % CELLS, (cellY + down) % CELLS);
    // One gradient in three is steeper, which gives the rare peaks that speckles are cut from.
    const steepness = fraction(roll * 97) < 1 / 3 ? Math.SQRT2 : 1;
    gradients[2 * corner] = steepness * Math.cos(roll * TURN);
    gradients[2 * corner + 1] = steepness * Math.sin(roll * TURN);
  });
  const start = (cellY * STRIDE + cellX) * SAMPLES_PER_CELL;
  for (let row = 0, weight = 0; row <= SAMPLES_PER_CELL; row++) {
    for (let column = 0; column <= SAMPLES_PER_CELL; column++) {
      let sum = 0;
      for (let part = 0; part < 8; part++) sum += weights[weight++] * gradients[part];
      table[start + row * STRIDE + column] = sum;
    }
  }
}

function buildTable() {
  const table = new Int16Array(STRIDE * STRIDE);
  const weights = cornerWeights();
  for (let cellY = 0; cellY < CELLS; cellY++) {
    for (let cellX = 0; cellX < CELLS; cellX++) fillCell(table, weights, cellX, cellY);
  }
  return table;
}

const TABLE = buildTable();

/** Smooth noise from -1 to 1, with features about one unit wide. */
export function noiseAt(x, y) {
  // The whole tiles added here keep both coordinates positive, so `| 0` rounds them down.
  const shift = (x + y) * SKEW + CELLS * 2048;
  const skewedX = (x + shift) * SAMPLES_PER_CELL;
  const skewedY = (y + shift) * SAMPLES_PER_CELL;
  const across = skewedX - (skewedX | 0);
  const index = (skewedY & (SIDE - 1)) * STRIDE + (skewedX & (SIDE - 1));
  const table = TABLE;
  const top = table[index] * (1 - across) + table[index + 1] * across;
  const bottom = table[index + STRIDE] * (1 - across) + table[index + STRIDE + 1] * across;
  return (top + (bottom - top) * (skewedY - (skewedY | 0))) * (1 / FULL_SCALE);
}

/** Noise on a shape, with features of the given width and height. Each shape gets its own. */
export const noise = (pixel, width, height = width) =>
  noiseAt(pixel.x / width + pixel.seed + width, pixel.y / height - pixel.seed);

/** Noise with finer detail on top, for browning and blotches. */
export const clouds = (pixel, width, height = width) =>
  0.62 * noise(pixel, width, height) +
  0.3 * noise(pixel, width / 2.1, height / 2.1) +
  0.16 * noise(pixel, width / 4.3, height / 4.3);

/**
 * A pattern of cells, for crumb, cracks and curds: the distance to the nearest cell's center, the
 * distance to its border, and a number from 0 to 1 that the whole cell shares.
 */
export function cells(pixel, width, height = width, warp = 0) {
  const x = pixel.x / width + pixel.seed + warp;
  const y = pixel.y / height - warp;
  const homeX = Math.floor(x);
  const homeY = Math.floor(y);
  let nearest = 9;
  let second = 9;
  let shade = 0;
  for (let cellX = homeX - 1; cellX <= homeX + 1; cellX++) {
    for (let cellY = homeY - 1; cellY <= homeY + 1; cellY++) {
      // One hash gives ten bits each to the center's two coordinates and to the shade.
      const bits = (hash(cellX, cellY) * 2 ** 30) | 0;
      const offsetX = cellX + (bits & 1023) / 1024 - x;
      const offsetY = cellY + ((bits >> 10) & 1023) / 1024 - y;
      const squared = offsetX * offsetX + offsetY * offsetY;
      if (squared < nearest) {
        second = nearest;
        nearest = squared;
        shade = (bits >> 20) / 1024;
      } else if (squared < second) second = squared;
    }
  }
  const fromCenter = Math.sqrt(nearest);
  return { fromCenter, fromBorder: Math.sqrt(second) - fromCenter, shade };
}
