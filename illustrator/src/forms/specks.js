import { lighten, mix } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

/** A flat, ragged speck of an herb or spice. */
export function paintFleck(brush, { radius, colors, thickness = 1.2 }) {
  const { random } = brush;
  const color = random.pick(colors);
  const outline = {
    radiusX: radius * random.between(0.6, 1.4),
    radiusY: radius * random.between(0.48, 0.85),
  };
  brush.blob({ ...outline, wobble: 0.3, gloss: 0.25, translucency: 0.3 }, (pixel) => {
    pixel.height = thickness * (1 + 0.4 * pixel.along);
    pixel.color = color;
  });
}

/** A drop-shaped seed, paler toward its tip. */
export function paintSeed(brush, { length, width, color, tip = lighten(color, 0.3) }) {
  const taper = (along) => 0.95 - 0.35 * along;
  const shape = { radiusX: length / 2, radiusY: width / 2, taper, gloss: 0.6, translucency: 0.1 };
  brush.blob(shape, (pixel) => {
    pixel.height = 1.5 + width * 0.21 * dome(pixel.radial);
    pixel.color = mix(
      color,
      tip,
      ease(0.3, 1.2, pixel.along) * 0.7 +
        noise(pixel, 14, 2) * 0.15 +
        ease(0.75, 1, pixel.radial) * 0.25,
    );
  });
}
