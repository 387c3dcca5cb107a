import assert from "node:assert/strict";
import { test } from "node:test";
import { takeWords } from "../src/publish/lines/words/lineWords.js";
import { readRealLine, realFoods } from "./support/foods.js";

for (const [typed, name, note] of [
  ["1 bunch coriander", "cilantro", null],
  ["½ cup coriander", "cilantro", null],
  ["2 tbsp coriander, chopped", "cilantro", "chopped"],
  ["1 cup cranberries, dry", "dried cranberries", "dry"],
  ["2 sprigs coriander, leaves torn", "cilantro", "leaves torn"],
  ["2 tbsp coriander, Fresh, chopped", "cilantro", "chopped"],
  ["8 chicken thighs, bone-in", "bone-in chicken thigh", null],
  ["8 large chicken thighs, bone in, skin on", "bone-in chicken thigh", "large, skin on"],
  ["2 lb chicken thighs, on the bone", "bone-in chicken thigh", "on the bone"],
  ["1 cup cranberries, dried", "dried cranberries", null],
  ["1 cup blueberries, frozen", "frozen blueberries", null],
  ["1 cup raspberries, thawed", "frozen raspberries", "thawed"],
  ["14 oz tomatoes, tinned", "canned whole tomatoes", "tinned"],
  ["4 tomatoes, sun-dried", "sun-dried tomato", null],
  ["4 oz salmon, smoked", "smoked salmon", null],
  ["1 tsp paprika, smoked", "smoked paprika", null],
  ["1 tsp mustard, ground", "mustard powder", null],
  ["1 tsp mustard, whole-grain", "coarse mustard", null],
  ["1 onion, sliced, red", "red onion", "sliced"],
  ["2 plantains, ripe", "yellow plantain", null],
  ["1 tsp salt, flaky", "flaky sea salt", null],
  ["1 tsp salt, kosher", "kosher salt", null],
  ["1 lb sardines, fresh", "fresh sardine", null],
  ["6 oz salmon, from a can", "canned salmon", "from a can"],
  ["2 tbsp butter, salted", "salted butter", null],
  ["1 cup coconut milk, light", "light coconut milk", null],
]) {
  test(`'${typed}' is ${name}`, () => {
    const { line } = readRealLine(typed);
    assert.deepEqual([line.food.name, line.note], [name, note]);
  });
}

for (const [typed, message] of [
  ["1 lb bamboo shoots, fresh", /^'fresh' does not fit bamboo shoots.* food table if it is new\.$/],
  ["1 bunch ground coriander", /^'bunch'/],
  ["2 sheets gelatin powder", /^'sheet'/],
  ["1 tsp cumin, whole", /Did you mean cumin seeds\?/],
  ["1 tsp garlic, powdered", /Did you mean garlic powder/],
  ["1 cup dried cranberries, fresh", /^'fresh'/],
  ["1 cup cranberries, fresh or dried", /^'dried'/],
  ["1 cup cranberries, rinsed, dried", /dried cranberries\? .* write 'then dried'/],
  ["1 cup cherries, pitted and dried", /^'dried'/],
  ["1 tbsp parsley, preferably dried", /^'dried'/],
  ["1 cup blackberries, freeze-dried", /^'dried'/],
  ["1 lb kale, frozen", /^'frozen'/],
  ["6 oz mussels, from a can", /^'from a can'/],
  ["2 plums, canned", /^'canned'/],
  ["1 lb beets, pickled", /^'pickled'/],
  ["2 trout, hot-smoked", /^'smoked'/],
  ["1 lb beef brisket, ground", /^'ground'/],
  ["2 lb cod, bone-in", /^'bone-in'/],
  ["4 lamb shanks, boneless", /^'boneless'/],
  ["1 cup shredded coconut, honey-sweetened", /^'sweetened'/],
  ["1 tsp flaky sea salt, kosher", /^'kosher'/],
  ["1 lb cod, salted", /^'salted'/],
  ["1 cup scallion greens, white and green parts", /^'white'/],
  ["1 lb mussels, precooked", /^'precooked'/],
  ["1 lb walnuts, in the shell", /^'in the shell'/],
  ["2 tbsp butter -> 2 tbsp coconut milk, powdered", /^'powdered'/],
]) {
  test(`'${typed}' contradicts its food, and is refused`, () => {
    const { line, messages } = readRealLine(typed);
    assert.equal(line, null);
    assert.match(messages, message);
  });
}

for (const typed of [
  "1 lb tomatoes, crushed",
  "1 cup almonds, sliced",
  "1 tsp cumin seeds, toasted and ground",
  "1 tsp black pepper, fresh ground",
  "1 cup cranberries, fresh or frozen",
  "1 cup cranberries, not dried",
  "1 cup blueberries, dried on a towel",
  "1 bunch parsley, washed and dried",
  "2 bananas, peeled, then frozen",
  "1 lb shrimp, frozen",
  "1 lb eggplant, salted and drained",
  "1 lb scallops, dry-packed, patted dry",
  "1 lemon, seeds removed",
  "1 leek, light green part only",
  "4 slices bacon, smoked",
  "1 lb salmon, pin bones removed",
]) {
  test(`the note of '${typed}' leaves its food as named`, () => {
    const [bare, ...clauses] = typed.split(", ");
    const { food, note } = readRealLine(typed).line;
    assert.deepEqual([food.id, note], [readRealLine(bare).line.food.id, clauses.join(", ")]);
  });
}

test("a food's first word, moved into the note, never gives another food", () => {
  const turned = realFoods.all
    .flatMap((food) => food.names.map((name) => [food, ...name.split(/ (.+)/)]))
    .filter(([, first, rest]) => rest && takeWords(first).words[0]?.kind !== "work");
  assert.ok(turned.length > 300);
  for (const [food, first, rest] of turned) {
    const { line } = readRealLine(`4 oz ${rest}, ${first}`);
    // Leaves that are weighed are the herb itself.
    if (line)
      assert.ok([line.food.id, `${line.food.id}-leaf`].includes(food.id), `${rest}, ${first}`);
  }
});
