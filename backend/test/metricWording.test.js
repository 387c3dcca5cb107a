import assert from "node:assert/strict";
import { test } from "node:test";
import { findMeasures } from "../src/publish/measures/measures.js";
import { bothWordings, metricWording } from "../src/publish/measures/metricWording.js";
import { reword } from "../src/publish/text/spans.js";
import { readWithRealFoods } from "./support/realFoods.js";

const usWording = (text) => reword(text, findMeasures(text), ({ us }) => us);

for (const [typed, metric, us = typed] of [
  ["Heat to 400°F.", "Heat to 200°C."],
  ["Heat to 350 degrees F.", "Heat to 180°C.", "Heat to 350°F."],
  ["Heat to 425 ºF", "Heat to 220°C", "Heat to 425°F"],
  ["Heat to 225°F.", "Heat to 110°C."],
  ["Boil to 235°F.", "Boil to 113°C."],
  ["Bring each one to 165°F.", "Bring each one to 75°C."],
  ["Press each one to ½ inch thick.", "Press each one to 1 cm thick."],
  ["Roll the last one to two inches.", "Roll the last one to 5 cm."],
  ["one to two inches", "2.5 to 5 cm"],
  ["Make each one inch long.", "Make each 2.5 cm long."],
  ["3 by ½-inch sticks", "7.5 x 1 cm sticks"],
  ["a half inch from the end", "1 cm from the end"],
  ["165°F, 160°F or 145°F", "75°C, 72°C or 63°C"],
  ["175°F, 185°F or 205°F", "80°C, 85°C or 95°C"],
  ["¼ to ½ inch", "5 to 10 mm"],
  ["until it reads 130°-140°F", "until it reads 55°-60°C"],
  ["⅛ inch thick", "3 mm thick"],
  ["at 65 to 72°F", "at 18 to 22°C"],
  ["between 65 and 72°F", "between 18 and 22°C"],
  ["Freeze at -4°F.", "Freeze at -20°C."],
  ["a 9x13-inch pan", "a 23 x 33 cm pan"],
  ["a 9-by-13-inch pan", "a 23 x 33 cm pan"],
  ["An 8½ × 4½-inch pan", "A 22 x 11 cm pan"],
  ["a 7-inch round", "an 18 cm round"],
  ["a 10- to 12-inch skillet", "a 25 to 30 cm skillet"],
  ['a 9" pan', "a 23 cm pan"],
  ["1 1/2 inches apart", "4 cm apart", "1½ inches apart"],
  ["1-1/2-inch cubes", "4 cm cubes", "1½-inch cubes"],
  ["0.5-inch dice", "1 cm dice", "½-inch dice"],
  ["¼-inch-thick slices", "5 mm thick slices"],
  ["about an inch deep", "about 2.5 cm deep"],
  ["half an inch of water", "1 cm of water"],
  ["two inches long", "5 cm long"],
  ["a 4-quart pot", "a 4 L pot"],
  ["a clean quart jar", "a clean 1 L jar"],
  ["6-ounce ramekins", "180 ml ramekins"],
  ["a 4-pound bird", "a 1.8 kg bird"],
  ["¼ cup of batter per pancake", "60 ml of batter per pancake"],
  ["Cook to 165°F/74°C.", "Cook to 74°C.", "Cook to 165°F."],
  ["Bake at 350 degrees F (175 degrees C).", "Bake at 175°C (155°C fan).", "Bake at 350°F."],
  ["Bake at 180C (350F).", "Bake at 180°C (160°C fan).", "Bake at 350°F."],
  ["Bake at 200°C/180°C fan/gas 6.", "Bake at 200°C (180°C fan).", "Bake at 400°F."],
  ["Cook until it reads 74°C.", "Cook until it reads 74°C.", "Cook until it reads 166°F."],
  ["1-inch (2.5cm) cubes", "2.5 cm cubes", "1-inch cubes"],
  ["2 cm dice, 5 cm apart", "2 cm dice, 5 cm apart", "¾-inch dice, 2 inches apart"],
  ["Heat the oil to 180°C/350°F.", "Heat the oil to 180°C.", "Heat the oil to 350°F."],
  ["Preheat oven to 400 degrees.", "Preheat oven to 200°C (180°C fan).", "Preheat oven to 400°F."],
  [
    "Bake at 375 for an hour.",
    "Bake at 190°C (170°C fan) for an hour.",
    "Bake at 375°F for an hour.",
  ],
  ["a 9x13 baking dish", "a 23 x 33 cm baking dish", "a 9x13-inch baking dish"],
  ["a 5 quart (5 liter) pot", "a 5 L pot", "a 5 quart pot"],
  ["a 20cm tin", "a 20 cm tin", "an 8-inch tin"],
  ['1"-2" pieces', "2.5-5 cm pieces", '1-2" pieces'],
  ['½"-1" dice', "1-2.5 cm dice", '½-1" dice'],
  ['9"x13" dish', "23 x 33 cm dish", '9x13" dish'],
  ['½ " wedges', "1 cm wedges"],
  ["2 - 3 inches", "5 - 7.5 cm"],
  ["a 13½- to 14-oz can", "a 400 g can"],
  [
    "Heat the oven to 400-degrees.",
    "Heat the oven to 200°C (180°C fan).",
    "Heat the oven to 400°F.",
  ],
  [
    "Heat the oven to 400°F degrees.",
    "Heat the oven to 200°C (180°C fan).",
    "Heat the oven to 400°F.",
  ],
  ["in a 400-degree oven", "in a 200°C (180°C fan) oven", "in a 400°F oven"],
  ["Cut into inch-thick slices", "Cut into 2.5 cm thick slices"],
  ["a 12-cup muffin tin", "a 12-cup muffin tin"],
  ["Pound it for 5 full minutes, with a pinch", "Pound it for 5 full minutes, with a pinch"],
]) {
  test(`'${typed}' is '${metric}' in metric`, () => {
    assert.deepEqual([usWording(typed), metricWording(typed)], [us, metric]);
  });
}

test("no length over ½ inch is more than 7% off in metric", () => {
  const quarters = Array.from({ length: 72 }, (_, index) => (index + 3) / 4);
  for (const inches of [0.625, ...quarters]) {
    const [figure, unit] = metricWording(`${inches} inches`).split(" ");
    const error = Math.abs(figure / (unit === "mm" ? 25.4 : 2.54) / inches - 1);
    assert.ok(error < 0.07, `${inches} inches is not ${figure} ${unit}`);
  }
});

test("a temperature for doneness is never rounded down, nor up by 2°C", () => {
  for (let fahrenheit = 110; fahrenheit <= 190; fahrenheit += 1) {
    const [celsius] = metricWording(`Roast in the oven to ${fahrenheit}°F.`).match(/\d+/);
    const excess = celsius - ((fahrenheit - 32) * 5) / 9;
    assert.ok(excess >= 0 && excess < 2, `${fahrenheit}°F is not ${celsius}°C`);
  }
});

for (const [typed, ...expected] of [
  ["Heat the oven to 425°F.", "220°C (200°C fan)"],
  ["Preheat to 350°F.", "180°C (160°C fan)"],
  ["Set the oven to 200°F.", "90°C (70°C fan)"],
  ["Chill it while the oven heats to 325°F.", "160°C (140°C fan)"],
  ["Heat a griddle to medium and the oven to 225°F.", "110°C (90°C fan)"],
  ["Roast the carrots in the olive oil at 400°F.", "200°C (180°C fan)"],
  ["Lower the heat to 300°F and bake for an hour.", "150°C (130°C fan)"],
  ["Crisp it in a 400°F oven.", "200°C (180°C fan)"],
  ["Bake at 350 to 375°F.", "180 to 190°C (160 to 170°C fan)"],
  ["Bake at 375°F until it reads 160°F.", "190°C (170°C fan)", "72°C"],
  ["Reheat at 350°F for 40 minutes, to 165°F.", "180°C (160°C fan)", "75°C"],
  ["Bake for an hour, to 205°F.", "95°C"],
  ["Reheat in a moderate oven to 165°F.", "75°C"],
  ["Heat the oil in a Dutch oven to 350°F.", "180°C"],
  ["While they roast, heat the lard to 375°F.", "190°C"],
  ["Fry for 3 minutes at 350°F.", "180°C"],
  ["Preheat the grill to 450°F.", "230°C"],
  ["Light the oven. Boil the syrup until it reads 250°F.", "120°C"],
  ["Heat a convection oven to 400°F.", "200°C"],
]) {
  test(`only an oven has a fan figure: '${typed}'`, () => {
    assert.deepEqual(metricWording(typed).match(/(\d+ to )?\d+°C( \(.*?\))?/g), expected);
  });
}

test("text that both systems share has the fan figure too", () => {
  assert.equal(
    bothWordings("Give them 8 minutes at 300°F, in a ½-inch layer."),
    "Give them 8 minutes at 300°F (150°C, 130°C fan), in a ½-inch (1 cm) layer.",
  );
});

test("a metric cook grills what a US cook broils", () => {
  const { recipe } = readWithRealFoods(["4 carrots"], {
    steps: ["Heat the broiler. Broil the carrots for 5 minutes."],
    keeping: "Reheat under the broiler.",
  });
  const [{ textUS, textMetric, timers }] = recipe.steps;
  assert.equal(textUS, "Heat the broiler. Broil the carrots for 5 minutes.");
  assert.equal(textMetric, "Heat the grill. Grill the carrots for 5 minutes.");
  assert.deepEqual(timers, [{ seconds: 300, action: "Broil (grill)" }]);
  assert.equal(recipe.keeping, "Reheat under the broiler (grill).");
});

test("a London broil and a broiler chicken keep their names", () => {
  const text = "as for London broil or a broiler chicken";
  assert.equal(metricWording(text), text);
});
