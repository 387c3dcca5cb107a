import { mix } from "./color.js";
import { bearingOf, clamp } from "./curves.js";

export const STAGE = { width: 1200, height: 900 };

/** What a shape's shader reads and writes for one pixel. The README describes each field. */
export class Pixel {
  // NaN makes each of these a floating-point field from the start, which keeps shaders compiled.
  x = NaN;
  y = NaN;
  along = NaN;
  across = NaN;
  radial = NaN;
  inset = NaN;
  seed = NaN;
  floor = NaN;
  height = NaN;
  gloss = NaN;
  translucency = NaN;
  opacity = NaN;
  under = 0;
  color = 0;

  constructor(seed) {
    this.seed = seed;
  }

  get bearing() {
    return bearingOf(this.along, this.across);
  }
}

/** Color, height, gloss and translucency for the part of the stage that the camera sees. */
export class Canvas {
  constructor({ width, camera = {} }) {
    const { x = STAGE.width / 2, y = STAGE.height / 2, zoom = 1 } = camera;
    this.width = width;
    this.height = Math.round((width * STAGE.height) / STAGE.width);
    this.pixelsPerUnit = (width / STAGE.width) * zoom;
    this.left = x - STAGE.width / 2 / zoom;
    this.top = y - STAGE.height / 2 / zoom;
    const count = this.width * this.height;
    this.colors = new Int32Array(count);
    this.heights = new Float32Array(count);
    this.gloss = new Float32Array(count);
    this.translucency = new Float32Array(count);
  }

  columnAt(x) {
    return Math.max(0, Math.min(this.width - 1, (x - this.left) * this.pixelsPerUnit)) | 0;
  }

  rowAt(y) {
    return Math.max(0, Math.min(this.height - 1, (y - this.top) * this.pixelsPerUnit)) | 0;
  }

  heightAt({ x, y }) {
    return this.heights[this.rowAt(y) * this.width + this.columnAt(x)];
  }

  /** Runs the stroke's shader on one pixel, and lays the result over or under what is there. */
  paint(index, pixel, stroke) {
    const coverage = clamp(pixel.inset * stroke.size * this.pixelsPerUnit + 0.5);
    const floor = this.heights[index];
    pixel.floor = floor;
    pixel.under = pixel.color = this.colors[index];
    pixel.gloss = stroke.gloss;
    pixel.translucency = stroke.translucency;
    pixel.opacity = 1;
    stroke.shade(pixel);

    let opacity = coverage * clamp(pixel.opacity);
    if (stroke.clip) opacity *= this.#clipAt(index, stroke.clip);
    if (!(opacity > 0)) return;
    if (stroke.coat) {
      this.heights[index] = floor + pixel.height * stroke.size * coverage;
    } else {
      const top = stroke.level + pixel.height * stroke.size;
      if (!stroke.replace) opacity *= clamp((top - floor) * 1.2 + 0.6);
      if (!(opacity > 0)) return;
      if (opacity > 0.4 && (top > floor || stroke.replace)) this.heights[index] = top;
    }
    this.colors[index] = mix(pixel.under, pixel.color, opacity);
    this.gloss[index] += (pixel.gloss - this.gloss[index]) * opacity;
    this.translucency[index] += (pixel.translucency - this.translucency[index]) * opacity;
  }

  #clipAt(index, clip) {
    const x = (index % this.width) / this.pixelsPerUnit + this.left;
    const y = Math.floor(index / this.width) / this.pixelsPerUnit + this.top;
    return clamp(clip(x, y));
  }
}
