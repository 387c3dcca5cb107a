import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "./support/content.js";

// Free of all six, so that every class would make a flag false.
const PLAIN = {
  title: "Supper",
  ingredients: ["2 tbsp olive oil", "1 lb carrots", "4 oz zucchini", "1 tsp black pepper"],
  steps: ["Mix the oil, carrots, zucchini and pepper."],
};
const RICH = {
  title: "Supper",
  ingredients: [
    "2 tbsp butter -> 2 tbsp coconut oil",
    "1 cup almond flour",
    "1 cup coconut milk",
    "2 lemons",
  ],
  steps: ["Mix the butter, almond flour, coconut milk and lemons."],
};

const withStep = (base, step, fields) => read({ ...base, steps: [...base.steps, step], ...fields });
const refused = ({ messages }) =>
  [...messages.matchAll(/^(?:The diet rules out )?'(.*?)'/gm)].map(([, words]) => words);

const TEXTS = {
  title: (words) => ({ title: `Carrots with ${words}` }),
  description: (words) => ({ description: `Best with ${words}.` }),
  note: (words) => ({ ingredients: PLAIN.ingredients.with(1, `1 lb carrots, with ${words}`) }),
  step: (words) => ({ steps: [...PLAIN.steps, `Finish with ${words}.`] }),
  serving: (words) => ({ serving: `1 bowl with ${words}` }),
  keeping: (words) => ({ keeping: `Reheat with ${words}.` }),
};

const FOODS = {
  "an allergen":
    "pecans, egg, ghee, coconut, anchovies, lobster, tahini, mustard, celery, kingfish",
  "another class": "paprika, fries, honey, stevia, garlic, nectarines",
  "a banned food": "rice, tofu, sugar, feta, pasta",
  "a made food": "pesto, satay, ranch, rolls, jam, sprinkles, salsa, stock, dough, bulgogi sauce",
  "a near miss": "wallnuts, cashoos, mlik, chese, egs, eggwash, al monds, pe-cans, еgg",
};

for (const [text, fieldsWith] of Object.entries(TEXTS)) {
  for (const [kind, foods] of Object.entries(FOODS)) {
    test(`${kind} is refused in a ${text}, until it is marked`, () => {
      for (const words of foods.split(", ")) {
        const unmarked = read({ ...PLAIN, ...fieldsWith(words) });
        assert.deepEqual(refused(unmarked), [words]);
        const { recipe, messages } = read({ ...PLAIN, ...fieldsWith(`~${words}~`) });
        assert.deepEqual([messages, recipe], ["", unmarked.recipe]);
      }
    });
  }
}

for (const [base, step, words, fields] of [
  [PLAIN, "Never serve it without toasted almonds.", ["almonds"]],
  [PLAIN, "Nothing finishes it better than heavy cream.", ["cream"]],
  [PLAIN, "Top each bowl with wallnuts.", ["wallnuts"]],
  [PLAIN, "Serve with satay sauce.", ["satay"]],
  [PLAIN, "Brush with barbecue sauce and serve in sub rolls.", ["barbecue sauce", "sub rolls"]],
  [PLAIN, "It needs no sugar, cornstarch or cheese.", ["sugar", "cornstarch", "cheese"]],
  [PLAIN, "It needs no ~sugar, cornstarch or cheese~.", []],
  [PLAIN, "Skip the ~cream~, but not the feta.", ["feta"]],
  [PLAIN, "Spread with ~almond~ butter.", ["almond~ butter"]],
  [PLAIN, "Bake in a buttered dish.", ["buttered"]],
  [PLAIN, "Add vegan cheese or egg-free mayonnaise.", ["vegan cheese", "mayonnaise"]],
  [PLAIN, "Add your favorite dressing.", ["favorite dressing"]],
  [PLAIN, "Warm the rolls in the oven, and dip toast in it.", ["rolls", "toast"]],
  [PLAIN, "Make toast for breakfast.", ["toast"]],
  [PLAIN, "Toast for 12 minutes, roll them up and wrap in plastic wrap.", []],
  [PLAIN, "Serve with grilled peppers and noodles.", ["peppers", "noodles"]],
  [PLAIN, "Scatter with mint.", ["mint"]],
  [PLAIN, "Slice across the grain into walnut-sized lumps with a butter knife.", []],
  [PLAIN, "Bitter is better: a pelican would mutter, and a flood of floor tiles is silk.", []],
  [PLAIN, "Sprinkle with pepper until tart, creamy and nutty, as in Korea at Easter.", []],
  [PLAIN, "Toss the noodles, then pile up zucchini noodles.", []],
  [PLAIN, "Fluff the rice.", [], { title: "Zucchini Rice" }],
  [PLAIN, "Serve over rice.", ["rice"], { title: "Zucchini Rice" }],
  [PLAIN, "Cool the crackers.", [], { title: "Carrot Crackers" }],
  [PLAIN, "Serve.", ["Crackers"], { title: "Soup and Crackers" }],
  [PLAIN, "Toss with the pasta.", ["Pasta", "pasta"], { title: "Carrot Pasta" }],
  [PLAIN, "Fry the garlic.", ["Garlic", "garlic"], { title: "Roast Garlic" }],
  [PLAIN, "Spoon the pesto over.", [], { makes: ["pesto"] }],
  [PLAIN, "Add the walnuts and the sugar.", ["walnuts", "sugar"], { makes: ["walnuts", "sugar"] }],
  [PLAIN, "Add the walnut pesto.", ["walnut"], { makes: ["walnut pesto"] }],
  [PLAIN, "Chill the cream, and add heavy cream.", ["cream"], { makes: ["cream"] }],
  [RICH, "Sift the flour, whisk in the milk, and knead to a dough.", []],
  [RICH, "Dust with plain flour, and thin with the whole milk.", ["flour", "milk"]],
  [RICH, "Cream the butter, and add the lemon juice and a splash of water.", []],
  [RICH, "Whisk the butter and cream together.", ["cream"]],
  [RICH, "Add the buter.", ["buter"]],
  [RICH, "Add {the butter|margarine}.", ["margarine"]],
  [RICH, "Add {the butter|ghee}.", ["ghee"]],
  [RICH, "Spread with almond butter.", ["almond butter"]],
  [RICH, "Serve.", [], { title: "Almond and Coconut Cake", description: "Full of nuts." }],
  [RICH, "Serve.", ["Walnut"], { title: "Walnut Cake" }],
]) {
  test(`${step} ${JSON.stringify(fields ?? "")} is refused for: ${words.join(", ") || "nothing"}`, () => {
    const reading = withStep(base, step, fields);
    assert.deepEqual([refused(reading), reading.problems.length], [words, words.length]);
  });
}

test("one slip of the keys never hides an allergen", () => {
  for (const word of ["walnuts", "almonds", "pistachios", "sesame", "anchovies", "parmesan"]) {
    for (let at = 0; at < word.length - 1; at += 1) {
      const [first, second] = word.slice(at);
      for (const slip of [second, second + first, `x${second}`, first + first + second]) {
        const typed = word.slice(0, at) + slip + word.slice(at + 2);
        assert.deepEqual(refused(withStep(PLAIN, `Top with ${typed}.`)), [typed]);
      }
    }
  }
});

for (const [step, message] of [
  [
    "Add an egg.",
    /adds egg\. If it is eaten, list it with an amount, or take it out\. If it is not eaten, mark it: ~egg~\.$/,
  ],
  ["Add wallnuts.", /'wallnuts' looks like 'walnuts'/],
  ["Add tofu.", /rules out 'tofu' \(soy\)\. If it is eaten, list an allowed food/],
  ["Add salsa.", /usually hides nightshade and FODMAPs\. .*'makes: \[salsa\]'/],
  ["Add flour.", /If it is the almond flour, write that, or 'the flour'/],
  ["Add 🥜.", /Write 🥜 in words/],
  ["Serve with a poke sauce.", /'a poke sauce' could hide an allergen/],
  ["Serve it hot with your usual dressing.", /write 'the dressing'/],
  ["Serve with the sauce.", /^$/],
  ["Line a jelly roll pan.", /^$/],
  ["Stop at ~rice.", /Put a ~ on each side/],
  ["Add wal~nut~s.", /Put a ~ on each side/],
  ["Skip the ~rice. Add the walnuts~.", /Put a ~ on each side/],
]) {
  test(`the editor is told what to do about: ${step}`, () => {
    assert.match(withStep(RICH, step).messages, message);
  });
}

test("a marked food is not used or swapped, and no wording keeps the mark", () => {
  const step =
    "Heat the butter ~5 minutes, to 1 inch deep and {like ~toffee~|as gold as ~butter~}.";
  const { recipe, messages } = withStep(RICH, `${step} ~Lemons~ sting.`);
  const { textUS, swapTextMetric, uses, earlierIds } = recipe.steps[1];
  assert.equal(messages, "");
  assert.equal(textUS, "Heat the butter ~5 minutes, to 1 inch deep and like toffee. Lemons sting.");
  assert.match(swapTextMetric, /coconut oil ~5 minutes, to 2.5 cm deep and as gold as butter\./);
  assert.deepEqual([uses, earlierIds], [undefined, ["butter"]]);
});
