import { COOKED_EGG } from "../forms/baking.js";
import { shadeBacon } from "../forms/rasher.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** A rippled, crisp slice or, with a `length` near its `width`, a chopped piece. */
export const bacon = part({ depicts: ["bacon", "prosciutto"], vary: 0.08 }, (brush, look) => {
  const { length = 360, width = 72 } = look;
  const phase = brush.random.angle();
  const shape = { radiusX: length / 2, radiusY: width * 0.7, corner: 4, rough: 4, roughScale: 24 };
  brush.blob({ ...shape, rest: 0.92 }, (pixel) => {
    const ripple = pixel.x / 15 + phase + noise(pixel, 130) * 1.4;
    const across = (pixel.y / width) * 2 + Math.sin(ripple) * 0.17 + noise(pixel, 34) * 0.07;
    const inset = Math.min(pixel.inset, ((1 - Math.abs(across)) * width) / 2);
    pixel.opacity = inset;
    pixel.height = 8 + 4 * bevel(inset, 5) + Math.cos(ripple + across) * (3 + 3 * across * across);
    shadeBacon(pixel, across);
  });
});

const HAM = [0xf8ccbc, 0xeca494, 0xd07c6c];

/** A pleated slice of ham that fills its area, with puffed egg inside. */
export const hamCup = part({ depicts: ["ham"], of: "egg" }, (brush, { area }) => {
  const radius = area.outline.radiusY;
  const { level } = area;
  const pleats = brush.random.pick([7, 8, 9]);
  const shape = { radius: radius * 1.18, wobble: 0.04, level, gloss: 0.6, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const pleat = Math.sin(pixel.bearing * pleats + noise(pixel, 110) * 2.2 + pixel.seed);
    const inset = pixel.inset - 9 + 9 * pleat;
    pixel.opacity = inset;
    pixel.height = 4 + ease(0.5, 0.95, pixel.radial) * (22 - 10 * pleat) + 4 * bevel(inset, 5);
    pixel.color = mix(
      ramp(HAM, 0.5 + pleat * 0.14 + clouds(pixel, 30) * 0.25),
      0x9c3e22,
      ease(13, 0, inset + noise(pixel, 24) * 5) * 0.85,
    );
  });
  const egg = { radius: radius * 0.86, wobble: 0.04, wobbleRate: 2 };
  brush.blob({ ...egg, level, lift: 10, gloss: 0.55, translucency: 0.8 }, (pixel) => {
    const puff = clouds(pixel, 44);
    pixel.height = 5 + 18 * dome(pixel.radial) + puff * 2.5;
    const tone = 0.14 + ease(-0.3, 0.9, puff) * 0.34 + ease(0.7, 1, pixel.radial) * 0.25;
    pixel.color = ramp(COOKED_EGG, tone);
  });
});
