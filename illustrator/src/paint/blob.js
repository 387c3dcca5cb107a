import { Pixel } from "./canvas.js";
import { bearingOf, distance, ease, TURN } from "./curves.js";
import { clouds, noiseAt } from "./noise.js";

/** How far the outline lies from the center at each bearing, as a share of the radii. */
function outlineReach({ squareness = 2, wobble = 0, wobbleRate = 0.8, ragged = 0 }, seed, steps) {
  const reach = new Float64Array(steps + 2);
  for (let step = 0; step < reach.length; step++) {
    const x = Math.cos((step / steps - 0.5) * TURN);
    const y = Math.sin((step / steps - 0.5) * TURN);
    const waves =
      noiseAt(x * wobbleRate + seed, y * wobbleRate) +
      0.3 * noiseAt(x * wobbleRate * 2.6, y * wobbleRate * 2.6 + seed);
    const superellipse =
      (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (1 / squareness);
    reach[step] = (1 + wobble * waves + ragged * noiseAt(x * 9 + seed, y * 9)) / superellipse;
  }
  return reach;
}

/** How far a point lies inside a box with rounded corners. */
export function boxInset(point, radiusX, radiusY, corner) {
  const beyondX = Math.abs(point.x) - radiusX + corner;
  const beyondY = Math.abs(point.y) - radiusY + corner;
  if (beyondX > 0 && beyondY > 0) return corner - distance(beyondX, beyondY);
  return corner - (beyondX > beyondY ? beyondX : beyondY);
}

function widestTaper(taper) {
  let widest = 0;
  for (let along = -1.2; along <= 1.2; along += 0.05) widest = Math.max(widest, taper(along) || 0);
  return widest * 1.05;
}

function measureBox(pixel, { radiusX, radiusY, corner, rough, roughScale, shortRadius }) {
  let inset = boxInset(pixel, radiusX, radiusY, corner);
  if (rough > 0 && inset < 90) inset += rough * clouds(pixel, roughScale) * ease(90, 40, inset);
  pixel.inset = inset;
  pixel.radial = 1 - inset / shortRadius;
}

function measureSuperellipse(pixel, { reach, shortRadius }) {
  const position = (bearingOf(pixel.along, pixel.across) / TURN + 0.5) * (reach.length - 2);
  const before = position | 0;
  const outline = reach[before] + (reach[before + 1] - reach[before]) * (position - before);
  pixel.radial = distance(pixel.along, pixel.across) / outline;
  pixel.inset = (1 - pixel.radial) * shortRadius;
}

function paintRow(canvas, row, blob, stroke) {
  const {
    pixel,
    step,
    cosine,
    sine,
    originX,
    limitX,
    limitY,
    radiusX,
    radiusY,
    taper,
    measure,
    lastColumn,
  } = blob;
  const offsetY = blob.originY + row * step;
  for (let column = blob.firstColumn; column <= lastColumn; column++) {
    const offsetX = originX + column * step;
    const x = offsetX * cosine + offsetY * sine;
    const y = offsetY * cosine - offsetX * sine;
    if (Math.abs(x) > limitX || Math.abs(y) > limitY) continue;
    pixel.x = x;
    pixel.y = y;
    pixel.along = x / radiusX;
    pixel.across = y / radiusY;
    if (taper) pixel.across /= Math.max(0.01, taper(pixel.along));
    measure(pixel, blob);
    pixel.height = 0;
    if (pixel.inset > -step / 2) canvas.paint(row * canvas.width + column, pixel, stroke);
  }
}

/** Paints a noisy superellipse or, given `corner`, a box with rounded corners. */
export function paintBlob(canvas, frame, shape, stroke) {
  const {
    radiusX,
    radiusY,
    taper,
    corner,
    rough = 0,
    roughScale = 70,
    wobble = 0,
    ragged = 0,
  } = shape;
  const isBox = corner !== undefined;
  const step = 1 / (canvas.pixelsPerUnit * frame.size);
  const outlineSteps = Math.min(720, 12 + Math.ceil((4 * Math.max(radiusX, radiusY)) / step));
  const swell = 1 + wobble * 1.3 + ragged;
  const limitX = radiusX * swell + rough + 2 * step;
  const limitY = radiusY * swell * (taper ? widestTaper(taper) : 1) + rough + 2 * step;
  const cosine = Math.cos(frame.angle);
  const sine = Math.sin(frame.angle);
  const extentX = (Math.abs(limitX * cosine) + Math.abs(limitY * sine)) * frame.size;
  const extentY = (Math.abs(limitX * sine) + Math.abs(limitY * cosine)) * frame.size;
  const blob = {
    radiusX,
    radiusY,
    taper,
    rough,
    roughScale,
    step,
    limitX,
    limitY,
    cosine,
    sine,
    corner: corner ?? 0,
    shortRadius: Math.min(radiusX, radiusY),
    reach: isBox ? null : outlineReach(shape, stroke.seed, outlineSteps),
    measure: isBox ? measureBox : measureSuperellipse,
    originX: (canvas.left - frame.x) / frame.size,
    originY: (canvas.top - frame.y) / frame.size,
    firstColumn: canvas.columnAt(frame.x - extentX),
    lastColumn: canvas.columnAt(frame.x + extentX),
    pixel: new Pixel(stroke.seed),
  };
  const lastRow = canvas.rowAt(frame.y + extentY);
  for (let row = canvas.rowAt(frame.y - extentY); row <= lastRow; row++)
    paintRow(canvas, row, blob, stroke);
}
