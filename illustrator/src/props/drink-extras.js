import { lighten, mix, WHITE } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

export const iceCube = part({ vary: 0.12 }, (brush) => {
  brush.blob({ radius: 46, squareness: 5, wobble: 0.04, gloss: 1, translucency: 1 }, (pixel) => {
    pixel.height = 9 * bevel(pixel.inset, 12) + noise(pixel, 40);
    pixel.color = lighten(
      pixel.under,
      0.22 + ease(0.65, 1, pixel.radial) * 0.35 + ease(0.2, 0.8, noise(pixel, 50, 22)) * 0.18,
    );
  });
});

/** Wisps that rise from a hot drink, seen from the side. */
export const steam = part({ zone: "mouth" }, (brush) => {
  brush.blob({ y: -170, radiusX: 170, radiusY: 160, corner: 1, coat: true, gloss: 0 }, (pixel) => {
    const sway = pixel.x + 22 * Math.sin(pixel.y / 36 + pixel.x / 90) + 14 * noise(pixel, 90);
    const width = 15 - pixel.across * 7;
    const wisps = bell(sway, width) + 0.7 * bell(Math.abs(sway) - 78, width);
    pixel.opacity = 0.42 * wisps * ease(1, 0.2, Math.abs(pixel.across));
    pixel.color = WHITE;
  });
});

export const straw = part({ zone: "mouth", at: { x: 0.32 } }, (brush) => {
  const strand = { x: 100, path: line({ length: 200 }), radius: 12 };
  brush.at({ angle: -1.2 }).tube({ ...strand, level: brush.levelAt() + 5, gloss: 0.4 }, (pixel) => {
    pixel.height *= 0.6;
    pixel.color = mix(0xfffaf0, 0x7cb83a, ease(-0.1, 0.1, Math.sin((pixel.x + pixel.y * 1.2) / 8)));
  });
});
