// A color is a number, 0xRRGGBB, so mixing allocates nothing.

export const WHITE = 0xffffff;
const BLACK = 0x000000;

export function mix(from, to, share) {
  const weight = (share * 256 + 0.5) | 0;
  if (weight <= 0) return from;
  if (weight >= 256) return to;
  const rest = 256 - weight;
  const redBlue = Math.imul(from & 0xff00ff, rest) + Math.imul(to & 0xff00ff, weight) + 0x800080;
  const green = (from & 0xff00) * rest + (to & 0xff00) * weight + 0x8000;
  return ((redBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

/** The color at `share` (0 to 1) of an evenly spaced gradient. */
export function ramp(colors, share) {
  if (!(share > 0)) return colors[0];
  const last = colors.length - 1;
  if (share >= 1) return colors[last];
  const index = (share * last) | 0;
  return mix(colors[index], colors[index + 1], share * last - index);
}

/** Lighter for a positive amount, darker for a negative one. */
export const lighten = (color, amount) => mix(color, amount > 0 ? WHITE : BLACK, Math.abs(amount));

/** `color` as seen through a clear film of `dye`. */
export function tint(color, dye, strength) {
  const red = ((color >> 16) * (dye >> 16)) / 255;
  const green = (((color >> 8) & 255) * ((dye >> 8) & 255)) / 255;
  const blue = ((color & 255) * (dye & 255)) / 255;
  return mix(color, (red << 16) | (green << 8) | blue, strength);
}

/** Darker and richer, where mixing with black would turn food gray. */
export const deepen = (color, amount) => tint(color, lighten(color, -0.12), amount);
