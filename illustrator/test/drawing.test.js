import assert from "node:assert/strict";
import { test } from "node:test";
import { drawPicture } from "../src/picture.js";
import { compose } from "../src/scene/compose.js";
import { layersOf } from "../src/scene/layers.js";
import { LIBRARY } from "../src/scene/library.js";

const WIDTH = 160;
const BARE = { id: "sample", layout: "plate", surface: "marble" };
const BERRIES = { food: "blueberry", count: 6, zone: "right", spread: 0.6 };

/** The columns of the pixels whose color or height differs between two scenes. */
function changedColumns(before, after) {
  const [first, second] = [before, after].map((scene) => compose(scene, WIDTH));
  return [...first.colors.keys()]
    .filter(
      (index) =>
        first.colors[index] !== second.colors[index] ||
        first.heights[index] !== second.heights[index],
    )
    .map((index) => index % WIDTH);
}

test("a scene gives the same bytes each time, whatever was drawn in between", async () => {
  const scene = { ...BARE, pieces: [BERRIES] };
  const first = await drawPicture(scene, WIDTH);
  const other = await drawPicture({ ...scene, id: "another" }, WIDTH);
  assert.ok(first.equals(await drawPicture(scene, WIDTH)));
  assert.ok(!first.equals(other));
});

const WALNUTS = { food: "walnut", count: 4, zone: "left", spread: 0.6 };
const EDITS = {
  "changing a count": [{ ...WALNUTS, count: 7 }],
  "changing a seed": [{ ...WALNUTS, seed: 2 }],
  "removing a layer": [],
  "adding a layer": [{ ...WALNUTS, food: "raspberry" }, WALNUTS],
};

for (const [edit, layers] of Object.entries(EDITS)) {
  test(`${edit} on the left of the plate leaves the right alone`, () => {
    const columns = changedColumns(
      { ...BARE, pieces: [WALNUTS, BERRIES] },
      { ...BARE, pieces: [...layers, BERRIES] },
    );
    assert.ok(columns.length > 0);
    assert.ok(Math.max(...columns) < WIDTH / 2);
  });
}

test("pieces stay inside a jar of any size", () => {
  for (const size of [0.5, 1]) {
    const jar = { ...BARE, layout: "upright", vessel: { size } };
    const pieces = [{ food: "lemon-slice", count: 60, spread: 2 }];
    const columns = changedColumns(jar, { ...jar, pieces });
    const share = (Math.max(...columns) - Math.min(...columns)) / WIDTH / size;
    assert.ok(share > 0.36 && share < 0.42, `they span ${share} of the picture`);
  }
});

test("every layout draws in each of its crops", () => {
  for (const [name, { crops }] of LIBRARY.layout) {
    for (const crop of Object.keys(crops)) {
      const { heights } = compose({ ...BARE, layout: { name, crop, mirror: true } }, 40);
      assert.ok(
        heights.every((height) => height > 0),
        `${name}, ${crop}`,
      );
    }
  }
});

test("a scene overrides the settings of a part", () => {
  const slant = (layer) =>
    layersOf({ ...BARE, pieces: [{ food: "round-slice", ...layer }] }).layers.at(-1).settings.slant;
  assert.deepEqual([slant({}), slant({ slant: 2 })], [1, 2]);
});

const MISTAKES = [
  { change: { pieces: [{ food: "dragon" }] }, message: /no food named "dragon"/ },
  { change: { pieces: [{ ...BERRIES, place: "pile" }] }, message: /no placement named "pile"/ },
  { change: { pieces: [{ ...BERRIES, in: "sink" }] }, message: /no area named "sink"/ },
  { change: { vessel: { color: "#34495e" } }, message: /0x34495e/ },
  { change: { garnishes: [] }, message: /no field "garnishes"/ },
];

test("a mistake in a scene is named", () => {
  for (const { change, message } of MISTAKES)
    assert.throws(() => compose({ ...BARE, ...change }, 40), message);
});
