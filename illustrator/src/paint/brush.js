import { paintBlob } from "./blob.js";
import { fromFrame, sunflower } from "./paths.js";
import { drapedLevels, paintTube } from "./tube.js";

const RESTING_POINTS = sunflower(24, 0.9);

/** Paints in a frame of its own, so that a part is drawn once, around the origin, at size 1. */
export class Brush {
  constructor({
    canvas,
    random,
    clip = null,
    support = 0,
    frame = { x: 0, y: 0, angle: 0, size: 1 },
  }) {
    this.canvas = canvas;
    this.random = random;
    this.clip = clip;
    this.support = support;
    this.frame = frame;
  }

  /** A brush that is moved, turned (in radians) and scaled from this one. */
  at({ x = 0, y = 0, angle = 0, size = 1 }) {
    const origin = fromFrame(this.frame, { x, y });
    const frame = {
      x: origin.x,
      y: origin.y,
      angle: this.frame.angle + angle,
      size: this.frame.size * size,
    };
    return new Brush({ ...this, frame });
  }

  /** The height of what has been painted at a point. */
  levelAt({ x = 0, y = 0 } = {}) {
    return Math.max(this.support, this.canvas.heightAt(fromFrame(this.frame, { x, y })));
  }

  /** The level that a piece settles at: above the share `rest` of what lies beneath it. */
  levelUnder({ radius, radiusX = radius, radiusY = radius, rest = 0.7 }) {
    const levels = RESTING_POINTS.map(({ x, y }) =>
      this.levelAt({ x: x * radiusX, y: y * radiusY }),
    );
    return levels.sort((low, high) => low - high)[Math.floor(rest * (levels.length - 1))];
  }

  /** Paints a rounded shape and returns the level that it lies at. */
  blob(options, shade) {
    const { radius, radiusX = radius, radiusY = radius, lift = 0 } = options;
    if (!(radiusX > 0 && radiusY > 0))
      throw new Error("A blob needs a radius, or radiusX and radiusY.");
    const placed = this.at(options);
    const level = (options.level ?? placed.levelUnder(options)) + lift * placed.frame.size;
    const stroke = placed.#stroke({ gloss: 0.1, ...options, level }, shade);
    paintBlob(this.canvas, placed.frame, { ...options, radiusX, radiusY }, stroke);
    return level;
  }

  /** Paints a strand along `path`, shaded or of one color, and returns the level of each point. */
  tube(options, look) {
    const shade = typeof look === "function" ? look : (pixel) => (pixel.color = look);
    const { path, radius, level, lift = 0, stiffness = 20 } = options;
    if (!(path?.length > 1 && radius)) throw new Error("A tube needs a path and a radius.");
    const placed = this.at(options);
    const { size } = placed.frame;
    const points = path.map((point) => fromFrame(placed.frame, point));
    const floors =
      level === undefined
        ? drapedLevels(
            path.map((point) => placed.levelAt(point)),
            stiffness,
          )
        : points.map(() => level);
    const levels = floors.map((floor) => floor + lift * size);
    const radiusAt = (along) => (typeof radius === "function" ? radius(along) : radius) * size;
    paintTube(
      this.canvas,
      { points, levels, radiusAt },
      placed.#stroke({ gloss: 0.3, ...options, level: levels[0] }, shade),
    );
    return levels;
  }

  #stroke({ level, gloss, translucency = 0, coat = false, replace = false }, shade) {
    const seed = this.random.between(0, 200);
    return {
      shade,
      seed,
      level,
      gloss,
      translucency,
      coat,
      replace,
      size: this.frame.size,
      clip: this.clip,
    };
  }
}
