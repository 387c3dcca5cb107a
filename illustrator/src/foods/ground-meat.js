import { studs } from "../forms/baking.js";
import { brown, craggy, tonesOf } from "../forms/cooking.js";
import { grillMarks, SEARED_RED_MEAT, shadeMince } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** One browned crumble of a few morsels; a pan takes two or three hundred. */
export const groundMeat = part({ vary: 0.3 }, (brush, { color }) => {
  const { random } = brush;
  const colors = tonesOf(color);
  const level = brush.levelUnder({ radius: 20, rest: 0.5 });
  for (const morsel of studs(brush, { count: 4, radiusX: 18, radiusY: 13 })) {
    const tone = random.between(0.3, 0.85);
    const outline = craggy(random.between(8, 12));
    morsel.blob({ ...outline, level, gloss: 0.5, translucency: 0.35 }, (pixel) => {
      const grain = noise(pixel, 5);
      pixel.height = 3 + 9 * bevel(pixel.inset, 9) + grain * 0.8;
      pixel.color = ramp(colors, tone + grain * 0.18);
      brown(pixel, ease(0, 0.8, noise(pixel, 18)) * 0.7);
    });
  }
});

const MINCES = ["ground beef", "ground pork", "ground lamb", "ground turkey", "ground chicken"];

/** `colors` run from pale to dark. */
export const meatball = part({ depicts: MINCES }, (brush, { colors = SEARED_RED_MEAT }) => {
  const outline = { radiusX: 58, radiusY: 55, corner: 55, rough: 4, roughScale: 30 };
  brush.blob({ ...outline, angle: brush.random.angle(), lift: -4 }, (pixel) => {
    pixel.height = 9 + 40 * dome(pixel.radial);
    shadeMince(pixel, colors, 0.36);
  });
});

const BROILED = [0xeab878, 0xcc8440, 0x9c5020, 0x5c260e, 0x28120a];

/** A plump log, flecked with parsley and charred on the ridges that fingers left. */
export const kofta = part({ depicts: ["ground lamb"], vary: 0.04, of: "parsley" }, (brush) => {
  const shape = { radiusX: 122, radiusY: 52, squareness: 2.6, wobble: 0.045, ragged: 0.012 };
  brush.blob(shape, (pixel) => {
    const ridge = grillMarks(pixel, 50);
    pixel.height = 8 + 22 * bevel(pixel.inset, 24) + 14 * dome(pixel.radial);
    shadeMince(pixel, BROILED, 0.42 + ridge * (0.4 + noise(pixel, 44) * 0.25));
    const fleck = noise(pixel, 13, 10) * (1 - ridge * 0.4);
    pixel.color = mix(pixel.color, 0x48701c, ease(0.56, 0.7, fleck) * 0.8);
  });
});
