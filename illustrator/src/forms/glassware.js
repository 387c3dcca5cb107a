import { Brush } from "../paint/brush.js";
import { deepen, mix, ramp, tint, WHITE } from "../paint/color.js";
import { bell, dome, ease } from "../paint/curves.js";
import { arc } from "../paint/paths.js";

// Vessels seen from the side are nearly flat, with their shading and highlights painted on.
// A glass is { top, bottom, fillLine, radiusAt(y) }, in a frame whose y runs from -265 to 265.

/** The height of an ellipse as a share of its width, from where the camera stands. */
export const TILT = 0.3;
export const GLASS_LEVEL = 6;
const NOMINAL_RADIUS = 265;
const GLASS_TINT = 0xf3f4f4;

/** Where a point lies on a glass: `side` is -1 to 1, and `sag` is how far a level ring dips there. */
export function onGlass(glass, { x, y }) {
  const radius = glass.radiusAt(y);
  const side = x / radius;
  const rimRadius = glass.radiusAt(glass.top);
  const rimSag = dome(x / rimRadius) * rimRadius * TILT;
  const sag = dome(side) * radius * TILT;
  const aboveBase = glass.bottom + sag - y;
  const fromWall = radius - Math.abs(x);
  const inset = Math.min(fromWall, aboveBase, y - glass.top + rimSag);
  return { side, sag, aboveBase, fromWall, inset, belowRim: y - glass.top - rimSag };
}

/** Coats the silhouette of a glass; `shade` also gets the pixel's place on it. */
export function coatGlass(brush, glass, shade) {
  const framed = new Brush({ ...brush, frame: glass.frame, clip: null });
  const shape = { radiusX: 230, radiusY: 320, corner: 1 };
  framed.blob({ ...shape, coat: true, gloss: 0.3, translucency: 0.6 }, (pixel) => {
    const place = onGlass(glass, pixel);
    pixel.opacity = place.inset;
    if (place.inset > 0) shade(pixel, place);
  });
}

export const uprightBrush = (brush, area) =>
  brush.at({ size: area.outline.radiusY / NOMINAL_RADIUS });

/** Paints the shadow and far wall of a glass, and returns its inside. */
export function paintGlassBack(brush, profile) {
  const glass = { ...profile, frame: brush.frame };
  const foot = glass.radiusAt(glass.bottom);
  brush.blob(
    {
      x: 62,
      y: glass.bottom + 8,
      radiusX: foot * 1.8,
      radiusY: foot * 0.56,
      angle: 0.1,
      coat: true,
      gloss: 0,
    },
    (pixel) => {
      pixel.color = tint(pixel.under, 0x6a5558, 0.45 * ease(1, 0.2, pixel.radial));
    },
  );
  coatGlass(brush, glass, (pixel, { side }) => {
    pixel.height = (GLASS_LEVEL - pixel.floor) / glass.frame.size + 3 * dome(side);
    pixel.color = mix(pixel.under, 0xdde8e6, 0.3 + 0.3 * side * side);
  });

  const y = (glass.fillLine + glass.bottom) / 2 + 12;
  const radiusY = (glass.bottom - glass.fillLine) / 2;
  const radiusX = glass.radiusAt(y) - 8;
  const opening = glass.radiusAt(glass.top);
  const mouth = {
    y: (glass.top + 6 - y) / radiusY,
    width: opening / radiusX,
    height: (opening * TILT) / radiusY,
  };
  const clip = (pointX, pointY) => {
    const { inset, aboveBase } = onGlass(glass, { x: pointX, y: pointY });
    return Math.min(inset - 7, aboveBase - 22);
  };
  return { y, radiusX, radiusY, corner: 30, level: GLASS_LEVEL, zones: { mouth }, clip, glass };
}

function highlightAt({ side, belowRim, aboveBase }) {
  const streaks =
    ease(0.1, 0.06, Math.abs(side + 0.62)) * 0.42 +
    bell(side + 0.42, 0.02) * 0.3 +
    bell(side - 0.8, 0.05) * 0.25;
  return streaks * ease(20, 70, belowRim) * ease(30, 190, aboveBase);
}

/** Paints the near wall over the contents. */
export function paintGlassFront(brush, profile) {
  const glass = { ...profile, frame: brush.frame };
  coatGlass(brush, glass, (pixel, place) => {
    const { side, aboveBase, fromWall, belowRim } = place;
    // Pressing the contents flat keeps them from casting shadows outside the glass.
    pixel.height = ((GLASS_LEVEL + 3 * dome(side) - pixel.floor) / glass.frame.size) * 0.6;
    if (belowRim <= 0) return;
    const wall =
      ease(10, 6, fromWall) * 0.6 +
      ease(27, 22, aboveBase) *
        (0.7 + 0.16 * Math.cos(aboveBase / 4) - 0.25 * bell(side - 0.2, 0.45));
    const body = deepen(pixel.under, ease(-0.3, 1, side) * 0.38 + side ** 4 * 0.2);
    pixel.color = mix(mix(body, GLASS_TINT, wall), WHITE, highlightAt(place));
  });
  const radiusX = glass.radiusAt(glass.top) - 2;
  const path = arc({ radiusX, radiusY: radiusX * TILT, steps: 90 });
  brush.tube({ y: glass.top, path, radius: 3.6, gloss: 1 }, (pixel) => {
    pixel.color = GLASS_TINT;
  });
}

/** A short solid cylinder from the side, such as a lid or a cork, whose top is at `y`. */
export function paintCap(brush, { y, radius, depth, colors }) {
  const level = 22;
  const shape = { y, radiusX: radius, radiusY: depth + radius * TILT, corner: 1 };
  brush.blob({ ...shape, level, gloss: 0.4 }, (pixel) => {
    const drop = pixel.y - dome(pixel.along) * radius * TILT;
    pixel.opacity = Math.min(pixel.y, depth - drop);
    const tone =
      0.45 - pixel.along * 0.2 + bell(pixel.along + 0.5, 0.2) * 0.4 + Math.sin(drop / 2.6) * 0.06;
    pixel.color = ramp(colors, tone);
  });
  const outline = { y, radiusX: radius, radiusY: radius * TILT, level, lift: 1, gloss: 0.4 };
  brush.blob(outline, (pixel) => {
    pixel.height = 1.5 * ease(0.8, 0.86, pixel.radial);
    pixel.color = ramp(colors, 0.75 - pixel.along * 0.15);
  });
}
