import { coverTable } from "../forms/table.js";
import { lighten, mix } from "../paint/color.js";
import { ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { hash } from "../paint/random.js";

export function draw(brush, { color = 0xbfd4cf, grout = 0xece6da, tileWidth = 170 }) {
  coverTable(brush, (pixel) => {
    const column = pixel.x / tileWidth + 0.4;
    const row = pixel.y / tileWidth + 0.3;
    const fromJoint =
      (0.5 - Math.max(Math.abs(fraction(column) - 0.5), Math.abs(fraction(row) - 0.5))) * tileWidth;
    const ripple = noise(pixel, 90);
    const glaze = lighten(
      color,
      (hash(Math.floor(column), Math.floor(row)) - 0.4) * 0.14 + ripple * 0.03,
    );
    const onTile = ease(2, 3.5, fromJoint);
    pixel.color = mix(grout, glaze, onTile);
    pixel.height = ease(2, 9, fromJoint) * (2 + ripple * 0.6) - 1.5;
    pixel.gloss = onTile * 0.5;
  });
}
