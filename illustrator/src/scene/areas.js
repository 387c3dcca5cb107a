// An area is an ellipse or, given `corner`, a rounded box: { x, y, radiusX, radiusY, angle }.
import { STAGE } from "../paint/canvas.js";
import { radians } from "../paint/curves.js";
import { fromFrame } from "../paint/paths.js";

const TABLE = {
  x: STAGE.width / 2,
  y: STAGE.height / 2,
  radiusX: STAGE.width / 2,
  radiusY: STAGE.height / 2,
  corner: 1,
};

const ZONES = {
  whole: {},
  center: { width: 0.5, height: 0.5 },
  left: { x: -0.48, width: 0.5, height: 0.8 },
  right: { x: 0.48, width: 0.5, height: 0.8 },
  top: { y: -0.48, width: 0.8, height: 0.5 },
  bottom: { y: 0.48, width: 0.8, height: 0.5 },
  "top-left": { x: -0.4, y: -0.4, width: 0.45, height: 0.45 },
  "top-right": { x: 0.4, y: -0.4, width: 0.45, height: 0.45 },
  "bottom-left": { x: -0.4, y: 0.4, width: 0.45, height: 0.45 },
  "bottom-right": { x: 0.4, y: 0.4, width: 0.45, height: 0.45 },
};

export function choose(choices, name, kind) {
  if (Object.hasOwn(choices, name)) return choices[name];
  throw new Error(
    `There is no ${kind} named "${name}". Choose from: ${Object.keys(choices).join(", ")}.`,
  );
}

function toArea({ radius, radiusX = radius, radiusY = radius, turn = 0, ...spot }, mirrored) {
  const x = mirrored ? STAGE.width - spot.x : spot.x;
  return { ...spot, x, radiusX, radiusY, angle: radians(mirrored ? -turn : turn), mirrored };
}

/** A layout's camera and its areas by name. A name stands for a list: two bowls are one `dish`. */
export function arrange(layout, { crop = "whole", mirror = false }) {
  const view = typeof crop === "string" ? choose(layout.crops, crop, "crop") : crop;
  const { x = TABLE.x, y = TABLE.y, zoom = 1 } = view;
  const areas = Object.entries({ table: TABLE, ...layout.areas }).map(([name, spots]) => [
    name,
    [spots].flat().map((spot) => toArea(spot, mirror)),
  ]);
  return { camera: { x: mirror ? STAGE.width - x : x, y, zoom }, areas: Object.fromEntries(areas) };
}

/** A point given in shares of an area's radii: -1 is its left or top, 1 its right or bottom. */
export const pointIn = (area, { x = 0, y = 0 }) =>
  fromFrame(area, { x: x * area.radiusX, y: y * area.radiusY });

export function resize(area, width, height = width) {
  const corner = area.corner === undefined ? undefined : area.corner * Math.min(width, height);
  return { ...area, radiusX: area.radiusX * width, radiusY: area.radiusY * height, corner };
}

/** The part of an area that a layer's `zone`, `spread` and `nudge` select. */
export function narrow(area, { zone = "whole", spread = 1, nudge = {} }) {
  const part = typeof zone === "string" ? choose({ ...ZONES, ...area.zones }, zone, "zone") : zone;
  const { width = 1, height = 1, turn = 0 } = part;
  const center = pointIn(area, part);
  return {
    ...resize(area, width * spread, height * spread),
    x: center.x + (nudge.x ?? 0),
    y: center.y + (nudge.y ?? 0),
    angle: area.angle + radians(turn),
  };
}

/** An area that a vessel gave in its own frame, moved onto the stage. */
export function ontoStage(
  frame,
  { x = 0, y = 0, radius, radiusX = radius, radiusY = radius, clip, ...inside },
) {
  return {
    ...resize({ ...inside, radiusX, radiusY }, frame.size),
    ...fromFrame(frame, { x, y }),
    angle: frame.angle,
    // Only upright vessels clip their contents, so the frame's angle plays no part.
    clip:
      clip &&
      ((stageX, stageY) => clip((stageX - frame.x) / frame.size, (stageY - frame.y) / frame.size)),
  };
}
