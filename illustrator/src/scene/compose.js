import { Brush } from "../paint/brush.js";
import { Canvas } from "../paint/canvas.js";
import { createRandom } from "../paint/random.js";
import { arrange, choose, narrow, ontoStage } from "./areas.js";
import { layersOf, withName } from "./layers.js";
import { deal, place } from "./placements.js";

const BEHIND_GLASS = ["vessel", "base", "pieces"];

function paintPieces(canvas, area, { group, members, settings, seed }) {
  const { radiusX, radiusY, corner, level, mirrored, glass, support } = area;
  const clip = BEHIND_GLASS.includes(group) ? area.clip : undefined;
  const frames = place(settings, area, createRandom(seed));
  const dealt = deal(members, frames);
  return frames.map((frame, index) => {
    const { part, settings: own } = dealt[index];
    const random = createRandom(`${seed}/${index}`);
    const size = (own.size ?? 1) * (1 + random.within(own.vary ?? 0));
    const brush = new Brush({ canvas, frame, clip, support, random }).at({ size });
    const options = {
      ...own,
      index,
      area: { outline: { radiusX, radiusY, corner }, level, mirrored, glass, index: area.index },
    };
    return { brush, options, inside: part.draw(brush, options) };
  });
}

function paintLayer(canvas, areas, layer) {
  const { only, in: areaName } = layer.settings;
  return choose(areas, areaName, "area").flatMap((area, index) => {
    if (only !== undefined && ![only].flat().includes(index)) return [];
    return paintPieces(
      canvas,
      { ...narrow(area, layer.settings), index },
      { ...layer, seed: `${layer.seed}/${index}` },
    );
  });
}

/** Paints a scene on a new canvas, `width` pixels wide, ready to be lit. */
export function compose(scene, width) {
  const { layout, layers } = layersOf(scene);
  const { camera, areas } = arrange(layout, withName(scene.layout));
  const canvas = new Canvas({ width, camera });
  const fronts = [];
  const paintFronts = () =>
    fronts.splice(0).forEach(({ part, brush, options }) => part.drawFront(brush, options));

  for (const layer of layers) {
    const { group, settings, seed } = layer;
    const [{ kind, part }] = layer.members;
    if (kind === "surface") {
      part.draw(new Brush({ canvas, random: createRandom(seed) }), settings);
      continue;
    }
    if (!BEHIND_GLASS.includes(group)) paintFronts();
    const pieces = paintLayer(canvas, areas, layer);
    if (kind !== "vessel") continue;
    // From here on, the area's name means the inside of the vessel that stands on it.
    areas[settings.as ?? settings.in] = pieces.flatMap(({ brush, inside }) =>
      [inside].flat().map((area) => ontoStage(area.glass?.frame ?? brush.frame, area)),
    );
    if (part.drawFront) fronts.push(...pieces.map((piece) => ({ ...piece, part })));
  }
  paintFronts();
  return canvas;
}
