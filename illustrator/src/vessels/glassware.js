import {
  GLASS_LEVEL,
  paintCap,
  paintGlassBack,
  paintGlassFront,
  TILT,
  uprightBrush,
} from "../forms/glassware.js";
import { paintFootShadow, rounded } from "../forms/standing.js";
import { lighten, mix } from "../paint/color.js";
import { bell, clamp, dome, ease, TURN } from "../paint/curves.js";
import { arc, line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A glass vessel from the side. Its handle is painted first, and its `trim` over its near wall. */
function glassVessel({ profileOf, paintHandle, paintTrim, ...defaults }) {
  const back = part(defaults, (brush, settings) => {
    const upright = uprightBrush(brush, settings.area);
    paintHandle?.(upright, settings.area);
    return paintGlassBack(upright, profileOf(settings));
  });
  const drawFront = (brush, settings) => {
    const upright = uprightBrush(brush, settings.area);
    paintGlassFront(upright, profileOf(settings));
    paintTrim?.(upright, profileOf(settings));
  };
  return { ...back, drawFront };
}

const filled = (top, bottom, fill) => ({ top, bottom, fillLine: bottom + (top - bottom) * fill });

/** A tall glass, or a `short` tumbler. */
export const glass = glassVessel({
  profileOf({ short = false, fill = 0.95 }) {
    const [top, narrowing] = short ? [-95, 0.14] : [-213, 0.24];
    const radiusAt = (y) => 165 * (1 - narrowing * clamp((y - top) / (225 - top)));
    return { ...filled(top, 225, fill), radiusAt };
  },
});

const JAR_NECK = 146;

/** An open preserving jar, tall or `short`. */
export const jar = glassVessel({
  profileOf({ short = false, fill = 0.93 }) {
    const top = short ? -120 : -212;
    const radiusAt = (y) => JAR_NECK + 30 * ease(top + 45, top + 115, y) - 10 * ease(178, 238, y);
    return { ...filled(top, 208, fill), radiusAt };
  },
  paintTrim(brush, { top }) {
    const path = arc({ radiusX: JAR_NECK, radiusY: JAR_NECK * TILT, to: Math.PI });
    for (const drop of [18, 36]) {
      brush.tube({ y: top + drop, path, radius: 4, coat: true, gloss: 1 }, (pixel) => {
        pixel.color = lighten(pixel.under, 0.5);
      });
    }
  },
});

export const bottle = glassVessel({
  profileOf: () => ({
    ...filled(-232, 228, 0.82),
    radiusAt: (y) => 52 + 76 * ease(-185, -20, y) - 8 * ease(198, 258, y),
  }),
  paintTrim: (brush) =>
    paintCap(brush, { y: -268, radius: 44, depth: 36, colors: [0x8a5c30, 0xc0925a, 0xe2c08c] }),
});

/** Long-necked, with a screw cap and a blank label. */
export const sauceBottle = glassVessel({
  profileOf() {
    const radiusAt = (y) => 46 + 74 * ease(-230, 30, y) - 10 * ease(190, 270, y);
    return { top: -228, bottom: 232, fillLine: -190, radiusAt };
  },
  paintTrim(brush) {
    paintCap(brush, { y: -262, radius: 53, depth: 46, colors: [0xb0aca4, 0xf0ece4, 0xffffff] });
    brush.blob({ y: 105, radiusX: 92, radiusY: 100, squareness: 2.8, coat: true }, (pixel) => {
      const label = mix(0xfcf4de, 0x3f7a30, ease(3, 2, Math.abs(pixel.inset - 10)));
      pixel.height = 0.6;
      pixel.color = rounded(label, pixel.along * 0.7);
    });
  },
});

export const mug = glassVessel({
  size: 1.1,
  nudge: { y: -40 },
  profileOf() {
    return { top: -110, bottom: 200, fillLine: -96, radiusAt: (y) => 172 - 34 * ease(60, 260, y) };
  },
  paintHandle(brush, area) {
    // The handles of a pair point away from each other.
    const side = (area.index === 0) === area.mirrored ? -1 : 1;
    const loop = arc({ radiusX: 92, radiusY: 88, from: -1.75, to: 1.95 });
    const path = loop.map(({ x, y }) => ({ x: side * (160 + x), y: y + 40 }));
    brush.tube({ path, radius: 19, level: GLASS_LEVEL, gloss: 0.9 }, (pixel) => {
      pixel.height *= 0.6;
      pixel.color = mix(pixel.under, 0xeef4f3, 0.4 + 0.5 * pixel.radial ** 2);
    });
  },
});

export const pitcher = glassVessel({
  profileOf() {
    const radiusAt = (y) => 104 + 76 * bell(y - 95, 165) + 30 * bell(y + 230, 50);
    return { top: -215, bottom: 215, fillLine: -140, radiusAt };
  },
  paintHandle(brush) {
    const path = arc({ radiusX: 100, radiusY: 118, from: 1.8, to: 5.05 });
    brush.tube({ x: -150, y: -30, path, radius: 16, level: GLASS_LEVEL, gloss: 1 }, (pixel) => {
      pixel.height *= 0.4;
      pixel.color = lighten(pixel.under, 0.3 + 0.5 * pixel.radial ** 3);
    });
  },
});

/** A dessert glass, held by its stem. */
export const coupe = glassVessel({
  profileOf: () => ({
    ...filled(-50, 125, 1),
    radiusAt: (y) => 0.1 + 190 * dome(Math.max(0, y + 50) / 175),
  }),
  paintHandle(brush) {
    const solid = { level: GLASS_LEVEL, gloss: 1 };
    const shade = (pixel) => {
      pixel.height = 3 * dome(pixel.radial);
      pixel.color = mix(pixel.under, 0xeef6f5, 0.35 + 0.55 * pixel.radial ** 6);
    };
    const stem = { y: 168, angle: TURN / 4, path: line({ length: 100 }), lift: 3 };
    const radius = (along) => 11 + 8 * ease(0.2, 0.5, Math.abs(along - 0.5));
    paintFootShadow(brush, { y: 236, radius: 125 });
    brush.blob({ ...solid, y: 228, radiusX: 105, radiusY: 105 * TILT }, shade);
    brush.tube({ ...solid, ...stem, radius }, shade);
  },
});
