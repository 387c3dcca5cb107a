import { findByName } from "../../src/domain/finding/words";

const FOODS = [
  { name: "eggplant", otherNames: ["aubergine"] },
  { name: "egg yolk" },
  { name: "egg" },
  { name: "zucchini", otherNames: ["courgette", "summer squash"] },
  { name: "butternut squash" },
  { name: "scallion", otherNames: ["green onion"] },
  { name: "red onion" },
  { name: "blueberries" },
  { name: "bay leaf", plural: "bay leaves" },
  { name: "calf's liver" },
  { name: "sun-dried jalapeño" },
];

test.each([
  ["egg", ["egg", "egg yolk", "eggplant"]],
  ["EGGS ", ["egg", "egg yolk"]],
  ["yolk, egg", ["egg yolk"]],
  ["courg", ["zucchini"]],
  ["aubergines", ["eggplant"]],
  ["squash", ["butternut squash"]],
  ["summer squ", ["zucchini"]],
  ["onion", ["red onion"]],
  ["green onions", ["scallion"]],
  ["berry", ["blueberries"]],
  ["leav", ["bay leaf"]],
  ["calf’s", ["calf's liver"]],
  ["sundried jalapenos", ["sun-dried jalapeño"]],
  ["red egg", []],
  [".*", []],
])("%j finds %j", (query, names) => {
  expect(findByName(FOODS, query).map(({ name }) => name)).toEqual(names);
});

test("nothing typed leaves the list as it is", () => {
  expect(findByName(FOODS, "  ")).toBe(FOODS);
});

test("anything that can be given a name can be found", () => {
  const meals = [{ title: "Beef Stew" }, { title: "Lamb Stew" }];
  expect(findByName(meals, "stew lamb", ({ title }) => ({ name: title }))).toEqual([meals[1]]);
});
