import { find } from "./library.js";

const KINDS = ["food", "prop", "vessel", "surface"];
const LISTS = ["base", "pieces", "garnish", "props"];
const SCENE_FIELDS = ["id", "layout", "surface", "vessel", ...LISTS];

/** A layout, surface or vessel is a name, or a name with settings. */
export const withName = (entry) => (typeof entry === "string" ? { name: entry } : entry);

function checkScene(scene) {
  const stranger = Object.keys(scene).find((field) => !SCENE_FIELDS.includes(field));
  if (stranger) throw new Error(`A scene has no field "${stranger}".`);
  if (!scene.layout || !scene.surface) throw new Error("A scene needs a layout and a surface.");
  const textColor = JSON.stringify(scene).match(/"#(\w+)"/);
  if (textColor) throw new Error(`Write the color ${textColor[0]} as a number: 0x${textColor[1]}.`);
}

function single(kind, entry) {
  const { name, ...settings } = withName(entry);
  return { group: kind, settings: { [kind]: name, ...settings } };
}

function memberOf(settings, group) {
  const kind = KINDS.find((candidate) => candidate in settings);
  if (!kind) throw new Error(`A layer of ${group} names no food, prop or vessel.`);
  const part = find(kind, settings[kind]);
  return { kind, name: settings[kind], part, settings: { ...part.defaults, ...settings } };
}

/** A scene's layers in painting order. Each has a seed and one member, or several in a `mix`. */
export function layersOf(scene) {
  checkScene(scene);
  const layout = find("layout", withName(scene.layout).name);
  const entries = [
    single("surface", scene.surface),
    single("vessel", { name: layout.vessel, ...withName(scene.vessel) }),
    ...LISTS.flatMap((group) => (scene[group] ?? []).map((settings) => ({ group, settings }))),
  ];

  const layers = [];
  for (const { group, settings } of entries) {
    const members = (settings.mix ?? [settings]).map((member) => memberOf(member, group));
    // A layer's seed ignores its position in the list, so that adding a layer moves no other.
    const identity = [
      scene.id,
      group,
      settings.mix ? "mix" : members[0].name,
      settings.of,
      settings.in,
    ].join("/");
    const twins = layers.filter((layer) => layer.identity === identity).length;
    const seed = [identity, twins, settings.seed].join("/");
    layers.push({
      group,
      members,
      identity,
      seed,
      settings: { in: "dish", ...(settings.mix ? settings : members[0].settings) },
    });
  }
  const isFirst = ({ group, settings }) => group === "surface" || settings.underneath;
  return {
    layout,
    layers: [...layers.filter(isFirst), ...layers.filter((layer) => !isFirst(layer))],
  };
}
