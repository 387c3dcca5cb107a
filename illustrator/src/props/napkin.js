import { lighten, mix, WHITE } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

const PATTERNS = {
  plain: () => 0,
  stripes: (x) => ease(0.55, 0.7, Math.sin(x / 3.6)) * ease(0.1, 0.2, Math.sin(x / 28.8)) * 0.8,
  gingham: (x, y) => (ease(-0.1, 0.1, Math.sin(x / 9)) + ease(-0.1, 0.1, Math.sin(y / 9))) * 0.46,
  windowpane: (x, y) => ease(0.96, 0.99, Math.max(Math.sin(x / 11), Math.sin(y / 11))) * 0.8,
  dots: (x, y) => ease(0.78, 0.84, Math.sin(x / 11) * Math.sin(y / 11)) * 0.9,
};

export const napkin = part({ in: "cloth", underneath: true }, (brush, look) => {
  const { area, color = 0xe9e0cd, accent = WHITE, pattern = "stripes" } = look;
  const patternAt = PATTERNS[pattern];
  const shape = { ...area.outline, corner: 6, rough: 13, roughScale: 240 };
  brush.blob({ ...shape, level: 3, replace: true, gloss: 0 }, (pixel) => {
    const fold = noiseAt(pixel.x / 150 + noise(pixel, 400) * 0.3 + pixel.seed, pixel.y / 700);
    const weave = noise(pixel, 1.4, 14) + noise(pixel, 14, 1.4);
    const hem = ease(13, 10, pixel.inset);
    pixel.height = 3 + 16.5 * (1 - Math.sqrt(fold * fold + 0.06)) ** 2 + weave * 0.16 + hem;
    pixel.color = lighten(
      mix(color, accent, patternAt(pixel.x + fold * 6, pixel.y + fold * 4)),
      weave * 0.055,
    );
  });
});
