import { tonesOf } from "../forms/cooking.js";
import { deepen, lighten, mix, ramp } from "../paint/color.js";
import { bevel, dome, ease, fraction, TURN } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** A soft mound over a round area, swept by the back of a spoon. */
export const mash = part({}, (brush, look) => {
  const { area, color, thickness = 34, sweeps = 2.4, gloss = 0.4 } = look;
  const colors = tonesOf(color);
  brush.blob(
    {
      ...area.outline,
      level: Math.max(area.level ?? 0, brush.levelAt()),
      wobble: 0.03,
      wobbleRate: 1.6,
      gloss,
      translucency: 0.85,
    },
    (pixel) => {
      const sweep = pixel.radial * sweeps + pixel.bearing / TURN;
      const trough = Math.sin((sweep + noise(pixel, 190) * 0.14) * Math.PI);
      const crest =
        (1 - Math.sqrt(trough * trough + 0.03)) *
        ease(0, 0.25, pixel.radial) *
        ease(1, 0.8, pixel.radial);
      const lumps = clouds(pixel, 46);
      pixel.height =
        thickness * (0.4 * bevel(pixel.inset, 26) + 0.6 * dome(pixel.radial) + crest * 0.55) +
        lumps * 0.5;
      pixel.color = ramp(colors, 0.48 + crest * 0.3 + lumps * 0.1);
    },
  );
});

/** Something stiff and satiny over its area, spooned round into a peak. */
export const whippedSwirl = part({}, (brush, { area, color, gloss = 0.62 }) => {
  const radius = area.outline.radiusY;
  const colors = [deepen(color, 0.4), color, lighten(color, 0.1)];
  const shape = { radius, angle: brush.random.angle(), level: area.level, wobble: 0.008 };
  brush.blob({ ...shape, gloss, translucency: 0.9 }, (pixel) => {
    const { radial, bearing } = pixel;
    const winding = radial * 2.6 + (2 * bearing) / TURN + noise(pixel, 150) * 0.12;
    const fold = Math.sqrt(Math.sin(winding * Math.PI) ** 2 + 0.02);
    const crest = (1 - fold) * ease(0, 0.2, radial) * ease(1, 0.78, radial);
    const drag =
      noiseAt(Math.sin(winding * TURN) * 1.6 + pixel.seed, radial * 3) * ease(0, 0.2, radial);
    pixel.height =
      3 + 12 * bevel(pixel.inset, 24) + radius * (0.14 * (1 - radial) + 0.1 * crest) + drag * 0.4;
    pixel.color = ramp(colors, 0.4 + crest * 0.6);
  });
});

const MEAL = [0xe8cc98, 0xf6e4bc, 0xfdf2d8];

/** A soft, flecked porridge that fills its area, with a moat of milk. */
export const porridge = part({}, (brush, { area }) => {
  brush.blob({ ...area.outline, level: area.level, gloss: 0.6, translucency: 0.9 }, (pixel) => {
    const swell = clouds(pixel, 80);
    const thick = ease(0.94, 0.86, pixel.radial - swell * 0.09);
    const grain = noise(pixel, 17, 13);
    const meal = mix(
      ramp(MEAL, 0.5 + swell * 0.25 + grain * 0.25),
      0x8c5c2c,
      ease(0.68, 0.82, noise(pixel, 6)) * 0.7,
    );
    pixel.height = 4 + thick * (7 + swell * 6 + grain * 0.9);
    pixel.color = mix(0xfdf6e6, meal, thick);
  });
});

const PATE = [0x946c4c, 0xc49c78, 0xe0c4a0];
const BUTTER = [0xe8bc58, 0xf6dc88, 0xfcf0c0];
const SMEAR = { radiusX: 70, radiusY: 28, corner: 26, rough: 9, roughScale: 36, rest: 1 };

/** Matte and grainy, in the straight strokes of a knife: gloss or a swirl would make it chocolate. */
function shadePate(pixel) {
  const stroke = fraction((pixel.y + noise(pixel, 220) * 26 + noise(pixel, 16) * 2) / 84);
  const ridge = stroke ** 3 * ease(1, 0.88, stroke);
  const grain = noise(pixel, 4);
  const pit = ease(0.5, 0.8, noise(pixel, 13, 7));
  pixel.height += ridge * 12 + noise(pixel, 70, 8) * 0.6 + grain * 0.14 - pit * 0.5;
  pixel.color = ramp(PATE, 0.5 + ridge * 0.3 + clouds(pixel, 40) * 0.14 + grain * 0.1 - pit * 0.2);
}

/** Fills its area under a seal of butter, partly cut away, or is one `smear` from a knife. */
export const liverPate = part({ depicts: ["chicken liver"], of: "butter" }, (brush, look) => {
  const { area, smear = false } = look;
  const shape = smear ? SMEAR : { ...area.outline, angle: -0.6, level: area.level, lift: -10 };
  brush.blob({ ...shape, translucency: 0.6 }, (pixel) => {
    pixel.height = 2 + 6 * bevel(pixel.inset, 10);
    shadePate(pixel);
    if (smear) return;
    const seal = Math.max(
      ease(-0.2, -0.215, pixel.across + clouds(pixel, 90) * 0.1),
      ease(18, 15, pixel.inset + noise(pixel, 70) * 10),
    );
    pixel.height += (20 - pixel.height) * seal;
    pixel.color = mix(pixel.color, ramp(BUTTER, 0.5 + clouds(pixel, 90) * 0.25), seal);
    pixel.gloss = 0.1 + seal * 0.6;
  });
});
