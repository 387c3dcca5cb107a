// OverlayLayer answers Android's Back and holds screen readers. This holds every sheet and dialog
// to it, also one that no screen test opens.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIR = path.join(path.dirname(require.resolve("../../app.json")), "src");
const OVERLAY_COMPONENT = /function ((?:[A-Z]\w*)?(?:Sheet|Dialog))\(.*?^}$/gms;

const files = readdirSync(SOURCE_DIR, { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => ({
    name: path.basename(file, ".js"),
    code: readFileSync(path.join(SOURCE_DIR, file), "utf8"),
  }));

const overlays = files
  .flatMap(({ code }) => [...code.matchAll(OVERLAY_COMPONENT)])
  .map(([code, name]) => ({ name, code }));

const draws = ({ code }, component) => new RegExp(`<${component}[\\s>]`).test(code);
const namesOf = (some) => some.map(({ name }) => name);

const isFramed = (overlay) =>
  draws(overlay, "OverlayLayer") ||
  overlays.some((other) => draws(overlay, other.name) && isFramed(other));

test.each(overlays)("$name is built on OverlayLayer", (overlay) => {
  expect(isFramed(overlay)).toBe(true);
});

test("whatever is presented is such a sheet or dialog", () => {
  const presented = files
    .flatMap(({ code }) => [...code.matchAll(/\bpresent\((?!Component)([A-Z]\w*)/g)])
    .map(([, name]) => name);
  expect(presented).toContain("Dialog");
  expect(presented.filter((name) => !namesOf(overlays).includes(name))).toEqual([]);
});

test.each([
  ["Modal", "OverlayLayer.web"],
  ["BottomSheet", "SheetFrame"],
])("a %s is drawn only by %s", (component, owner) => {
  expect(namesOf(files.filter((file) => draws(file, component)))).toEqual([owner]);
});
