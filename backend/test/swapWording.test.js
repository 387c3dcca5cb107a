import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "./support/content.js";

const withButter = (step, swap = "coconut oil") =>
  read({
    ingredients: [`2 tbsp butter -> 2 tbsp ${swap}`, "1 tbsp almond butter", "1 tbsp olive oil"],
    steps: [step, "Set out the butter; the almond butter; the olive oil."],
  });

for (const [typed, swapped, written = typed] of [
  ["Melt the cold butter.", "Melt the cold coconut oil."],
  ["Butter helps here.", "Coconut oil helps here."],
  ["Butter a dish and butter the lid.", "Grease a dish and grease the lid."],
  ["Fill the buttered dish.", "Fill the greased dish."],
  ["Beat the butter into the almond butter.", "Beat the coconut oil into the almond butter."],
  ["Heat it until it {foams|shimmers}.", "Heat it until it shimmers.", "Heat it until it foams."],
  ["Warm it {and let it brown|}.", "Warm it.", "Warm it and let it brown."],
  ["Loosen with a butter knife.", undefined],
]) {
  test(`with the swap, '${typed}' is '${swapped ?? "unchanged"}'`, () => {
    const { recipe, messages } = withButter(typed);
    assert.equal(messages, "");
    assert.deepEqual([recipe.steps[0].textUS, recipe.steps[0].swapTextUS], [written, swapped]);
  });
}

test("one text gives all four wordings", () => {
  assert.deepEqual(withButter("Melt the butter at 350°F.").recipe.steps[0], {
    order: 1,
    textUS: "Melt the butter at 350°F.",
    textMetric: "Melt the butter at 180°C.",
    swapTextUS: "Melt the coconut oil at 350°F.",
    swapTextMetric: "Melt the coconut oil at 180°C.",
    fatTexts: {
      "coconut-oil": {
        textUS: "Melt the coconut oil at 350°F.",
        textMetric: "Melt the coconut oil at 180°C.",
      },
    },
    ingredientIds: ["butter"],
    uses: [{ id: "butter" }],
  });
});

test("a swapped wording that makes no sense is refused", () => {
  const messagesOf = (step) => withButter(step, "olive oil").messages;
  assert.match(messagesOf("Melt the butter."), /reads 'melt the olive oil'/);
  assert.match(messagesOf("Heat the butter and olive oil."), /reads 'olive oil and olive oil'/);
  assert.equal(messagesOf("{Melt|Warm} the butter."), "");
});

test("a choice needs a swap on every dairy line", () => {
  const { messages } = read({
    ingredients: ["1 tbsp butter -> 1 tbsp olive oil", "1 tbsp ghee"],
    steps: ["Heat the butter and ghee until they {foam|shimmer}."],
  });
  assert.match(messages, /needs a swap on every butter or ghee line/);
});

const withEveryFat = (step) =>
  read({
    ingredients: ["2 tbsp butter -> 2 tbsp ghee -> 2 tbsp olive oil -> 2 tbsp lard"],
    steps: [step, "Set out the butter."],
  });

for (const [typed, ...wordings] of [
  ["Add the butter.", "Add the butter.", "Add the ghee.", "Add the olive oil.", "Add the lard."],
  ["It {foams|shimmers}.", "It foams.", "It shimmers.", "It shimmers.", "It shimmers."],
  ["{Melt|liquid=Warm} it.", "Melt it.", undefined, "Warm it.", undefined],
  ["{Melt| Liquid = Warm} it.", "Melt it.", undefined, "Warm it.", undefined],
  ["{Dot|Spoon|liquid=Pour|lard=Rub} it.", "Dot it.", "Spoon it.", "Pour it.", "Rub it."],
  ["{Dot|liquid=Pour|olive oil=Brush} it.", "Dot it.", undefined, "Brush it.", undefined],
]) {
  test(`'${typed}' has a wording for each fat that changes it`, () => {
    const { recipe, messages } = withEveryFat(typed);
    const [{ textUS, swapTextUS, fatTexts }] = recipe.steps;
    const others = ["ghee", "olive-oil", "lard"].map((id) => fatTexts[id]?.textUS);
    assert.deepEqual([messages, textUS, ...others], ["", ...wordings]);
    assert.equal(swapTextUS, fatTexts["olive-oil"].textUS);
  });
}

for (const [typed, message] of [
  [
    "Melt two-thirds of the butter.",
    /^With olive oil this reads 'melt two-thirds of the olive oil'/,
  ],
  ["Let the last of the butter melt on top.", /^With olive oil this reads 'olive oil melt'/],
  [
    "Heat the butter until it {foams|liquid=shimmers}.",
    /^With ghee this reads 'ghee until it foams'/,
  ],
  ["Add the {butter|olive oil}.", /'olive oil' is not among the ingredients/],
  ["Add the {butter|lard=walnuts}.", /'walnuts' is not among the ingredients/],
  ["{Melt|coconut oil=Warm} it.", /'coconut oil=' fits none of the recipe's other fats/],
  ["{Melt|Warm|Heat} it.", /Write a choice as/],
  ["{liquid=Warm|Melt} it.", /Write a choice as/],
]) {
  test(`'${typed}' is refused`, () => assert.match(withEveryFat(typed).messages, message));
}

test("butter in the place of ghee is not said to shimmer", () => {
  const withStep = (step) => read({ ingredients: ["1 tbsp ghee -> 1 tbsp butter"], steps: [step] });
  assert.match(withStep("Heat the ghee until it shimmers.").messages, /^With butter this reads/);
  const [step] = withStep("Heat the ghee until it {shimmers|butter=foams}.").recipe.steps;
  assert.deepEqual(
    [step.fatTexts.butter.textUS, step.swapTextUS],
    ["Heat the butter until it foams.", undefined],
  );
});
