import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";
import { part } from "../scene/part.js";

const TOMATO = [0x7c1c0a, 0xbd3812, 0xdd5e1c];

function paintLump(brush, colors) {
  const { random } = brush;
  const color = ramp(colors, random.between(0.4, 1));
  const radius = random.between(9, 20);
  const outline = {
    radiusX: radius * random.between(1, 1.5),
    radiusY: radius * 0.85,
    squareness: 3,
    wobble: 0.14,
  };
  brush.blob({ ...outline, lift: -3, gloss: 0.8, translucency: 0.6 }, (pixel) => {
    pixel.height = radius * 0.6 * bevel(pixel.inset, 11) + noise(pixel, 16) * 0.8;
    pixel.color = mix(color, colors[1], ease(0.4, 1, pixel.radial) * 0.8 + noise(pixel, 9) * 0.3);
  });
}

/** A thick, lumpy sauce that fills its area or, when `spooned`, lies over what is there. */
export const sauce = part({}, (brush, look) => {
  const {
    area,
    color,
    colors = color === undefined ? TOMATO : tonesOf(color),
    oil = 0xe8701a,
    lumps = 110,
    spooned = false,
  } = look;
  const shape = { ...area.outline, wobble: spooned ? 0.14 : 0.012, wobbleRate: 1.5 };
  brush.blob(
    {
      ...shape,
      level: spooned ? undefined : area.level,
      replace: spooned,
      gloss: 0.8,
      translucency: 0.55,
    },
    (pixel) => {
      const swell = clouds(pixel, 70);
      const puddle = ease(-0.15, -0.65, swell);
      const grain = noise(pixel, 5);
      const scorch = spooned ? 0 : ease(0.84, 1, pixel.radial + swell * 0.06) * 0.55;
      pixel.height =
        6 + Math.max(swell, -0.35) * 6 + (noise(pixel, 13) * 0.4 + grain * 0.08) * (1 - puddle);
      pixel.color = mix(
        ramp(colors, 0.56 + swell * 0.25 + noise(pixel, 130) * 0.16 + grain * 0.07 - scorch),
        oil,
        puddle * 0.55,
      );
      if (spooned) pixel.height *= bevel(pixel.inset, 10);
    },
  );
  const { random } = brush;
  for (let lump = 0; lump < lumps; lump++) {
    const { x, y } = polar(random.angle(), Math.sqrt(random.between(0, 1)) * 0.86);
    paintLump(
      brush.at({ x: x * shape.radiusX, y: y * shape.radiusY, angle: random.angle() }),
      colors,
    );
  }
});

/** Herbs in oil over its area, in flecks `grain` wide. `puddles` (0 to 1) lets the oil show. */
export const herbSauce = part({}, (brush, look) => {
  const { area, colors, oil, grain, thickness, puddles = 0 } = look;
  const level = Math.max(area.level ?? 0, brush.levelAt());
  brush.blob({ ...area.outline, level, wobble: 0.01, translucency: 0.6 }, (pixel) => {
    const swell = clouds(pixel, 75);
    const sweep = Math.sin(pixel.radial * 12 + pixel.bearing + swell) * ease(0, 0.3, pixel.radial);
    const { shade } = cells(pixel, grain, grain * 0.8, noise(pixel, 12) * 0.5);
    const herbs =
      ease(0.96, 0.9, pixel.radial - swell * 0.1 + (shade - 0.5) * 0.2) *
      (1 - puddles * ease(0.1, 0.5, swell + (shade - 0.5) * 0.5));
    pixel.height =
      4 +
      thickness *
        (dome(pixel.radial) + (swell * 0.2 + sweep * 0.34) * ease(1, 0.75, pixel.radial)) +
      herbs * noise(pixel, 14) * 0.8;
    pixel.color = mix(oil, ramp(colors, shade + sweep * 0.06), herbs * (0.85 + swell * 0.2));
    pixel.gloss = 0.95 - herbs * 0.4;
  });
});

/** A smooth, opaque puddle of sauce over its area. */
export const pool = part({}, (brush, { area, color }) => {
  const { radiusX, radiusY } = area.outline;
  const colors = tonesOf(color);
  const shape = { radiusX, radiusY, wobble: 0.08, wobbleRate: 1.1 };
  brush.blob({ ...shape, coat: true, gloss: 0.95, translucency: 0.7 }, (pixel) => {
    pixel.height = 5 * bevel(pixel.inset, 12) + noise(pixel, 80) * ease(0, 30, pixel.inset);
    pixel.color = ramp(colors, 0.45 + clouds(pixel, 110) * 0.2 + ease(14, 0, pixel.inset) * 0.3);
    pixel.opacity = 0.6 + 0.4 * ease(0, 12, pixel.inset);
  });
});
