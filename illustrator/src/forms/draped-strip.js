import { TURN } from "../paint/curves.js";
import { trace } from "../paint/paths.js";

/** A paper-thin strip that falls in folds. `shade` also gets the fold, from -1 to 1 at a crest. */
export function paintDrapedStrip(brush, { length, radius, folds }, shade) {
  const phase = brush.random.angle();
  const path = trace(160, (share) => ({
    x: (share - 0.5) * length,
    y: Math.sin(share * 5 + phase) * length * 0.11,
  }));
  const level = brush.levelUnder({ radiusX: length / 2, radiusY: 30, rest: 0.8 });
  brush.tube({ path, radius, level, gloss: 0.7, translucency: 0.85 }, (pixel) => {
    const wave = Math.sin((pixel.along * folds * TURN + pixel.across * 0.9 + phase) / 2);
    const fold = 2 * Math.abs(wave) ** 0.7 - 1;
    pixel.height = 14 + fold * 9 + pixel.across ** 2 * 3;
    pixel.opacity = (0.5 - Math.abs(pixel.along - 0.5)) * length;
    shade(pixel, fold);
  });
}
