import { mix } from "../paint/color.js";

/** The trimmed stalks of a root, one at each of `angles`. */
export function paintRootTops(brush, { angles, colors: [tip, foot], ...stalk }) {
  for (const angle of angles) {
    brush.at({ angle }).tube(stalk, (pixel) => {
      pixel.color = mix(tip, foot, pixel.along);
    });
  }
}
