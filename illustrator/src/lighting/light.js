import { clamp, ease } from "../paint/curves.js";
import { blur } from "./blur.js";
import { LIGHT, traceExposure } from "./shadows.js";

const LIGHT_X = Math.cos(LIGHT.bearing) * Math.cos(LIGHT.elevation);
const LIGHT_Y = Math.sin(LIGHT.bearing) * Math.cos(LIGHT.elevation);
const LIGHT_UP = Math.sin(LIGHT.elevation);
const HALFWAY_LENGTH = Math.hypot(LIGHT_X, LIGHT_Y, LIGHT_UP + 1);

// Red, green and blue. Red travels farthest inside food, which keeps its shadows warm.
const KEY = Float64Array.of(0.74, 0.725, 0.68);
const FILL = Float64Array.of(0.425, 0.41, 0.425);
const SCATTER = Float64Array.of(0.8, 0.64, 0.48);
const GLOW = Float64Array.of(0.3, 0.1, 0.02);

const TONE_STEPS = 2048;
const TONE_CURVE = Uint8Array.from({ length: 2 * TONE_STEPS }, (_, step) => {
  const linear = step / TONE_STEPS;
  return 255 * Math.sqrt(linear > 0.8 ? 0.8 + 0.2 * Math.tanh((linear - 0.8) / 0.2) : linear);
});

// At a cliff the gentler side counts, or every piece would get a bright outline.
function slopeBetween(before, after) {
  if (Math.abs(before - after) < 1) return (before + after) / 2;
  return Math.abs(before) < Math.abs(after) ? before : after;
}

function reflect({ width, height, heights, gloss, pixelsPerUnit }, exposure) {
  const diffuse = new Float32Array(heights.length);
  const shine = new Float32Array(heights.length);
  for (let row = 0, index = 0; row < height; row++) {
    const rowStep = row > 0 && row < height - 1 ? width : 0;
    for (let column = 0; column < width; column++, index++) {
      const columnStep = column > 0 && column < width - 1 ? 1 : 0;
      const own = heights[index];
      const slopeX =
        slopeBetween(own - heights[index - columnStep], heights[index + columnStep] - own) *
        pixelsPerUnit;
      const slopeY =
        slopeBetween(own - heights[index - rowStep], heights[index + rowStep] - own) *
        pixelsPerUnit;
      const flatness = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
      const facing = (LIGHT_UP - slopeX * LIGHT_X - slopeY * LIGHT_Y) * flatness;
      diffuse[index] =
        clamp((facing + 0.15) * (1 / 1.15)) * (1.15 / (LIGHT_UP + 0.15)) * exposure[index];

      const polish = gloss[index];
      if (polish === 0) continue;
      const mirroring = (facing + flatness) * (1 / HALFWAY_LENGTH);
      const sheen = ease(0.88, 1, mirroring);
      const highlight = polish * 0.62 * ease(0.972, 0.992, mirroring) + 0.085 * sheen * sheen;
      shine[index] =
        polish * (highlight * exposure[index] + 0.05 * (1 - flatness) * (1 - flatness));
    }
  }
  return { diffuse, shine };
}

function develop(
  { width, height, heights, colors, translucency },
  { diffuse, shine, scattered, nearby, surroundings },
) {
  const bytes = new Uint8Array(width * height * 3);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      const softness = translucency[index];
      const direct = diffuse[index];
      const crevice = nearby[index] > heights[index] ? nearby[index] - heights[index] : 0;
      const hollow =
        surroundings[index] > heights[index] ? surroundings[index] - heights[index] : 0;
      const openness =
        1 -
        ((0.42 * crevice) / (crevice + 3) + (0.36 * hollow) / (hollow + 10)) * (1 - 0.4 * softness);
      const brightness = openness * (1.07 - (0.07 * column) / width - (0.08 * row) / height);
      const richness = clamp(1 - openness * (0.5 + 0.5 * direct)) * (0.15 + 0.75 * softness);
      const color = colors[index];
      const perStrongest = 1 / Math.max(color >> 16, (color >> 8) & 255, color & 255, 3);
      for (let channel = 0; channel < 3; channel++) {
        const value = (color >> (16 - 8 * channel)) & 255;
        const purity = value * perStrongest;
        const pigment =
          value * value * (1 / 255 ** 2) * (1 - richness + richness * purity * purity);
        const lit = direct + (scattered[index] - direct) * softness * SCATTER[channel];
        const light =
          KEY[channel] * lit + FILL[channel] + (lit < 1 ? GLOW[channel] * softness * (1 - lit) : 0);
        const step = ((pigment * light * brightness + shine[index]) * TONE_STEPS) | 0;
        bytes[index * 3 + channel] = TONE_CURVE[Math.min(2 * TONE_STEPS - 1, step)];
      }
    }
  }
  return bytes;
}

/** Lights a painted canvas and returns its red, green and blue bytes. */
export function light(canvas) {
  const soften = (values, radius) =>
    blur(values, { width: canvas.width, radius: radius * canvas.pixelsPerUnit });
  const { diffuse, shine } = reflect(canvas, traceExposure(canvas));
  return develop(canvas, {
    diffuse,
    shine,
    scattered: soften(diffuse, 5),
    nearby: soften(canvas.heights, 3),
    surroundings: soften(canvas.heights, 14),
  });
}
