import { readFileSync } from "node:fs";
import { PALETTES } from "../../src/theme/palettes";

const STYLES = require.resolve("../../../backend/src/publish/pages/styles/frame.css");

test.each([
  ["light", 0],
  ["dark", 1],
])("the published pages have the app's %s colors", (scheme, position) => {
  const block = readFileSync(STYLES, "utf8").match(/:root \{[^}]*/g)[position];
  const colors = [...block.matchAll(/--(.+): (.+);/g)].map(([, name, value]) => [
    name.replace(/-(.)/g, (_, letter) => letter.toUpperCase()),
    value.replace(/#\w+/, (hex) => hex.toUpperCase()),
  ]);
  expect(colors).not.toEqual([]);
  expect(PALETTES[scheme]).toMatchObject(Object.fromEntries(colors));
});
