import assert from "node:assert/strict";
import { test } from "node:test";
import { readFoods } from "./support/foods.js";

const SHOWN_BY_NAME = {
  nightshade: `heirloom tomatoes, Japanese eggplant, Hungarian paprika, baby aubergines,
    fingerling potatoes, shishito peppers, Aleppo pepper, red chillies, habanero, goji berries,
    tomatillos, curry powder, chorizo, pimentón, orange capsicum, potato flour`,
  sweetener: `manuka honey, honeycomb, stevia drops, dark maple syrup, maple butter,
    coconut sugar, coconut blossom nectar, garlic coconut aminos`,
  nut: "Brazil nuts, pistachio paste",
  egg: "quail eggs",
  dairy: "cultured butter",
  coconut: "coconut vinegar",
  fish: "smoked mackerel",
  shellfish: "squid rings",
  sesame: "black tahini",
  mustard: "English mustard",
  celery: "celery salt, celeriac",
};

for (const [foodClass, names] of Object.entries(SHOWN_BY_NAME)) {
  test(`a food whose name shows the class ${foodClass} must have it`, () => {
    for (const name of names.split(/,\s+/)) {
      const refusal = `By its name, ${name} belongs to the class ${foodClass}.`;
      assert.ok(readFoods({ name }).messages.includes(refusal), name);
      assert.ok(readFoods({ name, classes: "none" }).messages.includes(refusal), name);
    }
  });
}

test("a name that only looks like a class's word needs no class", () => {
  const names = `purple sweet potato, cracked black pepper, Sichuan pepper, peppermint, nectarine,
    green peppercorns, honeydew melon, Honeycrisp apple, curry leaves, serrano ham,
    tomato-free broth`;
  const entries = names.split(/,\s+/).map((name) => ({ name, classes: "none" }));
  assert.equal(readFoods(...entries).messages, "");
});

for (const field of ["plural", "spellings", "otherNames", "families", "hides"]) {
  test(`a class is also told by '${field}'`, () => {
    const entry = { name: "garden medley", [field]: "tomatoes" };
    assert.match(readFoods({ ...entry, classes: "none" }).messages, /^By 'tomatoes'.* nightshade/);
    assert.equal(readFoods({ ...entry, classes: "nightshade" }).messages, "");
  });
}

test("a food must state its classes, if only as none", () => {
  assert.match(readFoods({ name: "kohlrabi" }).messages, /Add 'classes: none', or any of: nut/);
  assert.match(readFoods({ name: "kohlrabi", classes: "" }).messages, /Add 'classes: none'/);
  for (const classes of ["none", "None", ["none"], []]) {
    const { foods, messages } = readFoods({ name: "kohlrabi", classes });
    assert.deepEqual([messages, foods.all[0].classes], ["", []]);
  }
});

test("a misspelled class gets one message", () => {
  assert.equal(
    readFoods({ name: "kohlrabi", classes: "non" }).messages,
    "classes: 'non' is not known. Did you mean none?",
  );
});
