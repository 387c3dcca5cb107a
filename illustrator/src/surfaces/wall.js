import { lighten, mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { draw as drawMarble } from "./marble.js";
import { draw as drawPlanks } from "./planks.js";

/** For the upright layouts: a wall behind a table of marble or, given a `wood`, of planks. */
export function draw(brush, { color = 0xf0cfae, wood, horizon = 470 }) {
  if (wood) drawPlanks(brush.at({ size: 0.62 }), { wood });
  else drawMarble(brush, {});
  const wall = { x: 600, y: horizon - 600, radiusX: 1200, radiusY: 600, corner: 1 };
  brush.blob({ ...wall, coat: true, gloss: 0 }, (pixel) => {
    pixel.opacity = ease(0, 16, pixel.inset);
    pixel.height = (3 - pixel.floor) * pixel.opacity;
    pixel.color = mix(
      lighten(color, ease(400, -600, pixel.x) * 0.25),
      0x35502a,
      (1 + noise(pixel, 600)) * 0.025,
    );
  });
}
