import { boxInset } from "../paint/blob.js";
import { distance } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";

const SHORTEST_STEP = 0.4;

/**
 * How far a point lies inside a slice of a disc. The slice opens by `span` around the bearing
 * `toward`, and `tilt` flattens the disc as a view from the front does.
 */
export function sliceOutline({ radius, toward = 0, span, tilt = 1 }) {
  const [aheadX, aheadY] = [Math.cos(toward), Math.sin(toward)];
  const [cutX, cutY] = [Math.cos(span / 2), Math.sin(span / 2)];
  return (x, y) => {
    const ahead = x * aheadX + (y / tilt) * aheadY;
    const aside = Math.abs((y / tilt) * aheadX - x * aheadY);
    const alongCut = Math.max(0, Math.min(radius, ahead * cutX + aside * cutY));
    const fromCut = distance(ahead - alongCut * cutX, aside - alongCut * cutY);
    const isWithinSpan = ahead * cutY > aside * cutX;
    return Math.min(radius - distance(ahead, aside), isWithinSpan ? fromCut : -fromCut);
  };
}

/** The same for a rectangle, turned by `twist` before it is flattened. */
export function boxOutline({
  radiusX,
  radiusY = radiusX,
  corner = 0,
  twist = 0,
  tilt = 0.8,
  rough,
}) {
  const [cosine, sine] = [Math.cos(twist), Math.sin(twist)];
  return (x, y) => {
    const point = { x: x * cosine + (y / tilt) * sine, y: (y / tilt) * cosine - x * sine };
    return boxInset(point, radiusX, radiusY, corner) + noiseAt(x / 40, y / 40) * rough;
  };
}

/** How far a point lies below an outline, looking no farther than `depth`. */
function dropBelow(insetAt, { x, y }, depth) {
  let drop = 0;
  let inset = insetAt(x, y);
  while (drop < depth) {
    const step = Math.max(SHORTEST_STEP, -inset * 0.7);
    const next = insetAt(x, y - drop - step);
    if (next >= 0) return drop + (step * inset) / (inset - next);
    drop += step;
    inset = next;
  }
  return depth;
}

/**
 * A thick piece, tipped back to show `depth` of its side. `insetAt` outlines its top, within
 * `reach` of the origin. The shader of the side is also given a share, from 0 at the top to 1 at
 * the foot. Both shaders add to the pixel's height.
 */
export function paintSlab(brush, { insetAt, reach, depth, rest = 0.8, ...slab }, { top, side }) {
  const level = slab.level ?? brush.levelUnder({ radius: reach * 0.8, rest });
  const rise = depth * 0.42;
  const bounds = { radiusX: reach, radiusY: reach + depth, corner: 1 };
  brush.blob({ ...bounds, level, lift: 6, gloss: 0.2, translucency: 0.7 }, (pixel) => {
    pixel.inset = insetAt(pixel.x, pixel.y);
    if (pixel.inset >= 0) {
      pixel.height = rise;
      top(pixel);
      return;
    }
    const share = dropBelow(insetAt, pixel, depth) / depth;
    pixel.opacity = (1 - share) * depth;
    pixel.height = rise * (1 - share);
    if (share < 1) side(pixel, share);
  });
}

/** A thick, slightly uneven round, such as a patty, or the far half of one that is `cut`. */
export function paintRound(brush, { radius, tilt = 0.8, roughScale = 34, cut, ...slab }, shaders) {
  const seed = brush.random.between(0, 99);
  const fromEdge = (x, y) =>
    radius - distance(x, y / tilt) + noiseAt(x / roughScale + seed, y / roughScale) * 3;
  const insetAt = cut ? (x, y) => Math.min(fromEdge(x, y), -y) : fromEdge;
  paintSlab(brush, { ...slab, insetAt, reach: radius + 8 }, shaders);
}
