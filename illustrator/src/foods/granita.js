import { onGlass } from "../forms/glassware.js";
import { Brush } from "../paint/brush.js";
import { mix, ramp, WHITE } from "../paint/color.js";
import { clamp, ease } from "../paint/curves.js";
import { cells, clouds } from "../paint/noise.js";

const PEAK = 160;

/** Raked ice inside an upright vessel or, when `heaped`, above its rim. */
export function draw(brush, { area: { glass }, colors, heaped = false }) {
  const heapRadius = glass.radiusAt(glass.top) - 10;
  const framed = new Brush({ ...brush, frame: glass.frame, clip: null });
  framed.blob({ radius: 280, corner: 1, coat: true, gloss: 0.9, translucency: 1 }, (pixel) => {
    const { shade, fromBorder } = cells(pixel, 17, 14);
    const { belowRim, inset } = onGlass(glass, pixel);
    const drift = clouds(pixel, 60, 44);
    const side = pixel.x / heapRadius;
    const rise = glass.top - pixel.y;
    const inHeap = PEAK * (1 - side * side) - rise + drift * 12 + (shade - 0.7) * 26;
    pixel.opacity = clamp(
      heaped ? Math.min(inHeap, -5 - belowRim) : Math.min(inset - 7, belowRim + 9),
    );
    pixel.height = heaped
      ? pixel.opacity * ((9 - pixel.floor) / glass.frame.size + drift * 2 + shade * 1.2)
      : 0;
    const ice = ramp(
      colors,
      0.5 + rise / 600 - side * 0.22 + drift * 0.14 + (shade - 0.5) * 0.36 - fromBorder * 0.2,
    );
    const glitter =
      ease(0.9, 0.96, cells(pixel, 6).shade) * 0.6 + ease(0.12, 0.02, fromBorder) * shade * 0.8;
    pixel.color = mix(ice, WHITE, glitter * (heaped ? 1 : 0.45));
  });
}
