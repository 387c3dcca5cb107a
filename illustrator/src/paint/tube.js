import { Pixel } from "./canvas.js";
import { clamp, distance, dome } from "./curves.js";

const SETTLING_PASSES = 4;

/** The height of each point of a strand that bridges dips: the stiffer, the wider the dips. */
export function drapedLevels(floors, stiffness) {
  let levels = floors;
  for (let pass = 0; pass < stiffness + SETTLING_PASSES; pass++) {
    levels = levels.map((level, index, all) => {
      const smoothed = ((all[index - 1] ?? level) + level + (all[index + 1] ?? level)) / 3;
      return pass < stiffness ? Math.max(floors[index], smoothed) : smoothed;
    });
  }
  return levels;
}

function pixelBox(canvas, joints) {
  const margin = Math.max(...joints.map((joint) => joint.radius)) + 1;
  const columns = joints.map((joint) => joint.x);
  const rows = joints.map((joint) => joint.y);
  return {
    left: canvas.columnAt(Math.min(...columns) - margin),
    right: canvas.columnAt(Math.max(...columns) + margin),
    top: canvas.rowAt(Math.min(...rows) - margin),
    bottom: canvas.rowAt(Math.max(...rows) + margin),
  };
}

function toJoints({ points, levels, radiusAt }) {
  let travelled = 0;
  const distances = points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    return (travelled += distance(point.x - previous.x, point.y - previous.y) + 1e-6);
  });
  return points.map(({ x, y }, index) => ({
    x,
    y,
    level: levels[index],
    travelled: distances[index],
    radius: radiusAt(distances[index] / travelled),
  }));
}

/** Paints a strand of varying radius. Each pixel belongs to the segment that it lies deepest in. */
export function paintTube(canvas, strand, stroke) {
  const joints = toJoints(strand);
  const whole = pixelBox(canvas, joints);
  const stride = whole.right - whole.left + 1;
  const deepest = new Float32Array(stride * (whole.bottom - whole.top + 1));
  const totalLength = joints.at(-1).travelled;
  const step = 1 / canvas.pixelsPerUnit;
  const pixel = new Pixel(stroke.seed);

  for (const isMeasuring of [true, false]) {
    for (let segment = 1; segment < joints.length; segment++) {
      const start = joints[segment - 1];
      const end = joints[segment];
      const length = end.travelled - start.travelled;
      const directionX = (end.x - start.x) / length;
      const directionY = (end.y - start.y) / length;
      const box = pixelBox(canvas, [start, end]);
      for (let row = box.top; row <= box.bottom; row++) {
        const y = canvas.top + row * step - start.y;
        for (let column = box.left; column <= box.right; column++) {
          const x = canvas.left + column * step - start.x;
          const forward = x * directionX + y * directionY;
          const share = clamp(forward / length);
          const radius = start.radius + (end.radius - start.radius) * share;
          const inset =
            radius - distance(x - share * length * directionX, y - share * length * directionY);
          const depth = Math.fround(inset + step / 2);
          const slot = (row - whole.top) * stride + column - whole.left;
          if (!(depth > 0) || depth < deepest[slot]) continue;
          deepest[slot] = isMeasuring ? depth : Infinity;
          if (isMeasuring) continue;

          const sideways = y * directionX - x * directionY;
          pixel.x = (start.travelled + forward) / stroke.size;
          pixel.y = sideways / stroke.size;
          pixel.along = (start.travelled + forward) / totalLength;
          pixel.across = sideways / radius;
          pixel.radial = 1 - inset / radius;
          pixel.inset = inset / stroke.size;
          pixel.height = (dome(pixel.radial) * radius) / stroke.size;
          stroke.level = start.level + (end.level - start.level) * share;
          canvas.paint(row * canvas.width + column, pixel, stroke);
        }
      }
    }
  }
}
