import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { CLI, createDesk, picture, recipeText } from "./support/content.js";
import { savedPage } from "./support/savedPage.js";

/** Runs the tool as npm would for an editor who is in the desk's folder. */
const run = (desk, ...args) =>
  spawnSync(process.execPath, [CLI, ...args, "--content", "content"], {
    env: { ...process.env, INIT_CWD: desk.root, CATALOG_CACHE_DIR: "cache" },
    encoding: "utf8",
  });

test("checking a file prints what was read from it, and no other recipe's problems", (t) => {
  const desk = createDesk(t);
  const draft = recipeText({ wait: 60, steps: ["Roast the carrots in the butter at 400°F."] });
  desk.write("../My draft.yaml", draft);
  desk.writeRecipe("stew", { prep: "soon" });
  const { status, stdout } = run(desk, "check", "My draft.yaml");
  assert.equal(status, 0);
  for (const expected of [
    "Flags: nut-free, egg-free, nightshade-free, FODMAP-free, sweetener-free",
    "90 minutes in all (prep 10, cook 20, wait 60)",
    "Not dairy-free: butter",
    "Allergens: dairy",
    "2 tbsp [30 g] butter",
    "metric: Roast the carrots in the butter at 200°C (180°C fan).",
    "coconut-oil: Roast the carrots in the coconut oil at 400°F.",
    "uses: carrot, butter",
  ]) {
    assert.ok(stdout.includes(expected), expected);
  }
});

test("checking everything prints the coverage, or every problem with its file and line", (t) => {
  const desk = createDesk(t);
  assert.match(
    run(desk, "check").stdout,
    /^1 recipe, .*soup: 1 \(SHORT of 12\).*swap: 100 \(goal 90\).*No problems\.\n$/s,
  );

  desk.writeRecipe("mash", { prep: "soon" });
  desk.writeRecipe("stew", { description: "Good over rice." });
  const { status, stderr } = run(desk, "check");
  assert.equal(status, 1);
  assert.match(stderr, /^content.recipes.mash\.yaml:8: .*\n.*stew\.yaml:3: .*\n2 problems\.\n$/);
});

test("publishing says what it did", (t) => {
  const desk = createDesk(t);
  const publish = () => run(desk, "publish", "--out", "out").stdout;
  assert.match(
    publish(),
    /No picture yet \(1\): carrot-soup\nPublished version \d{16}, with 1 recipe\./,
  );
  assert.match(publish(), /Nothing changed\. Still version \d{16}/);
  desk.writeRecipe("stew");
  assert.match(publish(), /Added recipes \(1\): stew.*Published version \d{16}, with 2 recipes\./s);
});

test("checking names a picture that is too small, along with the other problems", async (t) => {
  const desk = createDesk(t);
  desk.write("pictures/carrot-soup.jpg", await picture("red", 40, 30).jpeg().toBuffer());
  desk.writeRecipe("mash", { prep: "soon" });
  const { status, stderr } = run(desk, "check");
  assert.equal(status, 1);
  assert.match(stderr, /carrot-soup\.jpg: This picture is 40×30 .*\n.*mash\.yaml.*\n2 problems/);
});

test("a refused removal names the option that allows it", (t) => {
  const desk = createDesk(t);
  desk.write("resources.yaml", "[]");
  const [option] = run(desk, "publish", "--out", "out").stderr.match(/--[\w-]+/);
  assert.match(run(desk, "publish", "--out", "out", option).stdout, /Published version/);
});

test("a wrong path gets a message, not a stack trace", (t) => {
  const desk = createDesk(t);
  const missing = run(desk, "check", "absent.yaml");
  assert.equal(missing.stderr, "absent.yaml: There is no such file.\n1 problem.\n");
  const blocked = run(desk, "publish", "--out", "content/authors.yaml");
  assert.match(blocked.stderr, /^Stopped, with nothing published: .*\n$/);
  assert.deepEqual([missing.status, blocked.status], [1, 1]);
});

test("--json prints only the sound recipes and every problem, with the usual exit code", (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("stew", { description: "Good over rice." });
  const files = ["content/recipes/carrot-soup.yaml", "content/recipes/stew.yaml", "absent.yaml"];
  const { status, stdout, stderr } = run(desk, "check", "--json", ...files);
  const { recipes, problems, ...more } = JSON.parse(stdout);
  assert.deepEqual([status, stderr, more], [1, "", {}]);
  assert.deepEqual(
    recipes.map(({ id }) => id),
    ["carrot-soup"],
  );
  assert.deepEqual(
    problems.map(({ file, line }) => [file, line]),
    [
      ["absent.yaml", null],
      [files[1], 3],
    ],
  );
  assert.equal(run(desk, "check", "--json", files[0]).status, 0);
});

test("importing goes on past a page with no recipe, and its draft can be checked", (t) => {
  const desk = createDesk(t);
  desk.write("../empty.html", "<html></html>");
  desk.write("../page.html", savedPage());
  const { status, stdout, stderr } = run(
    desk,
    "import",
    "empty.html",
    "page.html",
    "--author",
    "corner-kitchen",
  );
  assert.equal(status, 1);
  assert.match(stderr, /^empty\.html: This page holds no recipe/);
  assert.match(stdout, /Left out 'with rice'\.\n0 questions/);
  assert.match(
    run(desk, "check", stdout.match(/^Wrote (.*)/)[1]).stdout,
    /From example\.com.*No problems/s,
  );
});
