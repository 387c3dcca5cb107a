import { shadeWood, WOODS } from "../forms/materials.js";
import { coverTable } from "../forms/table.js";
import { lighten, mix } from "../paint/color.js";
import { ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { hash } from "../paint/random.js";
import { part } from "../scene/part.js";

export const linen = part({}, (brush, { color = 0xd9cdb8 }) => {
  coverTable(brush, (pixel) => {
    const weave = noise(pixel, 1.8, 30) + noise(pixel, 30, 1.8);
    pixel.color = lighten(color, weave * 0.05);
    pixel.height = 1 + weave * 0.16 + noise(pixel, 260, 620) * 2.4;
  });
});

export const marble = part({}, (brush, { color = 0xebe6df, veins = 0xb4aea8 }) => {
  coverTable(brush, (pixel) => {
    const drift = clouds(pixel, 190);
    const fromVein = Math.abs(
      noiseAt(
        pixel.x / 700 + drift * 0.22 + noise(pixel, 14) * 0.012,
        (pixel.y + pixel.x * 0.6) / 330 + drift * 0.2,
      ),
    );
    pixel.color = mix(
      color,
      veins,
      (ease(0.14, 0, fromVein) * 0.14 + ease(0.5, 0, fromVein) * 0.2) * (0.7 + drift),
    );
  });
});

const PLANK_WIDTH = 235;

/** Bare boards of a `wood`, or boards painted in a `color`. */
export const planks = part({}, (brush, { wood = "walnut", color }) => {
  const colors =
    color === undefined ? WOODS[wood] : [lighten(color, -0.2), color, lighten(color, 0.22)];
  coverTable(brush, (pixel) => {
    const planks = (pixel.y + 60) / PLANK_WIDTH;
    const seam = ease(4, 0.5, (0.5 - Math.abs(fraction(planks) - 0.5)) * PLANK_WIDTH);
    pixel.seed = Math.floor(planks) * 17;
    shadeWood(pixel, colors);
    pixel.color = mix(pixel.color, 0x2a160a, seam * 0.55);
    pixel.height -= seam * 2.2;
  });
});

export const plaster = part({}, (brush, { color = 0xe6dac6 }) => {
  coverTable(brush, (pixel) => {
    const trowel = clouds(pixel, 260) * 0.6 + clouds(pixel, 34) * 0.3;
    pixel.color = lighten(color, trowel * (trowel > 0 ? 0.11 : 0.07));
    pixel.height = noise(pixel, 4) * 0.06 + trowel;
  });
});

export const slate = part({}, (brush, { color = 0x3b4046 }) => {
  coverTable(brush, (pixel) => {
    const strata = clouds(pixel, 520, 210) * 3 + noise(pixel, 22) * 0.07;
    const ledges = Math.floor(strata) + ease(0.85, 1, fraction(strata));
    const grit = noise(pixel, 3);
    pixel.color = lighten(color, 0.03 + ledges * 0.012 + grit * 0.015);
    pixel.height = 1 + ledges * 0.6 + grit * 0.1;
    pixel.gloss = 0.2;
  });
});

export const tiles = part({}, (brush, { color = 0xbfd4cf, grout = 0xece6da, tileWidth = 170 }) => {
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
});

/** For the upright layouts: a wall behind a table of marble or, given a `wood`, of planks. */
export const wall = part({}, (brush, { color = 0xf0cfae, wood, horizon = 470 }) => {
  if (wood) planks.draw(brush.at({ size: 0.62 }), { wood });
  else marble.draw(brush, {});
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
});
