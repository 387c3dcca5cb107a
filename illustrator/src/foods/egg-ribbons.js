import { ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["egg"];

const EGG = [0xfad04c, 0xfee88e, 0xfffae0];
const RIBBONS = 64;

/** Wisps of beaten egg that follow the stirring around their area. */
export function draw(brush, { area }) {
  const { random } = brush;
  for (let ribbon = 1; ribbon <= RIBBONS; ribbon++) {
    const orbit = area.outline.radiusY * 0.88 * Math.sqrt(ribbon / RIBBONS);
    const start = ribbon * 2.4;
    const sweep = random.between(130, 280) / orbit;
    const width = random.between(11, 28);
    const path = trace(30, (share) =>
      polar(start + share * sweep, orbit * (1 - 0.2 * share) + 11 * noiseAt(share * 2.6, start)),
    );
    const radius = (along) => 3 + width * dome(along * 2 - 1) ** 2;
    brush.tube({ path, radius, coat: true, gloss: 0.6, translucency: 0.95 }, (pixel) => {
      const body = pixel.inset - 5 + clouds(pixel, 34, 13) * 9;
      pixel.opacity = ease(0, 4, body) * ease(0, 2, pixel.inset) * 0.92;
      pixel.height = ease(0, 8, body) * ease(0, 4, pixel.inset) * (2.6 + noise(pixel, 30, 8));
      pixel.color = ramp(EGG, 0.6 + noise(pixel, 70, 12) * 0.5);
    });
  }
}
