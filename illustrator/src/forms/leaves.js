import { lighten, ramp } from "../paint/color.js";
import { bell, dome, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const LEAF_GREENS = [0x2a6a1a, 0x4c9a2a, 0x93c856];

/** A veined leaf, 104 long, that points along the x axis. `breadth` is its width over its length. */
export function paintLeaf(
  brush,
  {
    breadth = 0.6,
    point = 0.35,
    toothed = false,
    colors = LEAF_GREENS,
    gloss = 0.5,
    rest = 0.95,
  } = {},
) {
  const taper = (along) =>
    (1 - 0.3 * along - point * ease(0.4, 1, along)) * (toothed ? 1 + 0.1 * fraction(along * 6) : 1);
  const shape = { radiusX: 52, radiusY: 52 * breadth, taper, rest, gloss, translucency: 0.35 };
  return brush.blob(shape, (pixel) => {
    const fromMidrib = Math.abs(pixel.across);
    const fromVein = Math.abs(Math.sin((pixel.along - fromMidrib * 0.55) * 8));
    const vein = Math.max(bell(pixel.y, 1.1), ease(0.2, 0, fromVein) * 0.5);
    pixel.height =
      2.5 + 8 * dome(pixel.radial) + 3 * Math.sqrt(fromMidrib) + fromVein * 0.9 + pixel.along * 3;
    pixel.color = ramp(colors, 0.42 + noise(pixel, 30) * 0.18 + vein * 0.42 + pixel.across * 0.1);
  });
}

const ROSETTE = [
  { angle: 0, size: 1 },
  { angle: 2.7, size: 0.95 },
  { angle: 1.4, size: 0.7 },
  { angle: 4.4, size: 0.72 },
];

/** The tip of a stem from above: two pairs of leaves. */
export function paintRosette(brush, leaf) {
  for (const frame of ROSETTE) paintLeaf(brush.at(frame).at({ x: 48 }), leaf);
}

/** A flat leaf of three lobes, each cut in three. */
export function paintLobedLeaf(brush, { lobeRadius, colors }) {
  const level = brush.levelUnder({ radius: 26, rest: 0.9 }) + 3;
  for (const lobeAngle of [-0.95, 0.95, 0]) {
    const lobe = brush.at({ angle: lobeAngle }).at({ x: 6 });
    for (const angle of [-0.42, 0.42, 0]) {
      const radiusX = angle === 0 ? 14 : 11;
      lobe.at({ angle }).blob(
        {
          x: radiusX,
          radiusX,
          radiusY: lobeRadius,
          level,
          wobble: 0.1,
          gloss: 0.35,
          translucency: 0.3,
        },
        (pixel) => {
          pixel.height = 2 + 1.5 * dome(pixel.radial) + pixel.along;
          pixel.color = ramp(colors, 0.35 + noise(pixel, 14) * 0.3 + bell(pixel.y, 0.8) * 0.3);
        },
      );
    }
  }
}

/** Paints a stem along the x axis, and returns the position and level of each of its nodes. */
export function paintStem(brush, { length, nodes, radius, color }) {
  const path = line({ length, bow: brush.random.within(length * 0.09), steps: nodes });
  const levels = brush.tube({ path, radius, stiffness: 30, lift: 3 }, color);
  return path.map((point, index) => ({ ...point, level: levels[index] }));
}

/** Small plain leaves on the `sides` of a stem's node. `lean` and `reach` are a least and a most. */
export function paintLeaflets(brush, { node, sides, lean, reach, radiusY, colors }) {
  const { random } = brush;
  for (const side of sides) {
    const angle = side * random.between(...lean);
    const radiusX = random.between(...reach);
    const color = random.pick(colors);
    const leaflet = brush.at({ x: node.x, y: node.y, angle }).at({ x: radiusX });
    const level = Math.max(node.level, leaflet.levelAt()) + random.between(0, 3);
    const shape = { radiusX, radiusY, level, wobble: 0.04, gloss: 0.4, translucency: 0.2 };
    leaflet.blob(shape, (pixel) => {
      pixel.height = 1 + 3 * dome(pixel.radial) + pixel.along * 2;
      pixel.color = lighten(color, bell(pixel.y, 0.8) * 0.16);
    });
  }
}
