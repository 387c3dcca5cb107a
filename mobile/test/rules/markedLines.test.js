import { markedLines } from "../../src/domain/household/markedLines";
import { opened, plain } from "../fixtures/catalogs";
import { dietOf } from "../fixtures/diets";
import { line } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";

const SYRUP = {
  ...line("maple syrup", "5 tbsp", "75 ml"),
  standIns: [
    { ...line("honey", "4 tbsp", "80 g"), loses: ["fodmap"], note: "Not for babies." },
    { ...line("coconut nectar", "5 tbsp", "100 g"), allergens: ["coconut"] },
    { ...line("liquid stevia", "30 drop"), buyingNote: "Pure stevia", isNoteVital: true },
  ],
  standInNote: "Honey browns sooner.",
};
const FAT = {
  ...BUTTER,
  swaps: [BUTTER.swap, line("olive oil", "1 tbsp")],
  otherDairy: line("ghee", "1.5 tbsp"),
};
const WAFFLES = recipe("waffles", [SYRUP, FAT, line("egg", "2")], {
  freeOf: { sweetener: false, fodmap: true },
});

function read(diets, { servings = 4, fat = null, units = "us", dish = WAFFLES } = {}) {
  const [syrup, butter, egg] = markedLines(
    opened(dish),
    { servings, fat },
    units,
    diets.map(dietOf),
  );
  return { syrup, butter, egg };
}

test("only the line that causes a conflict is marked", () => {
  expect(read([{ name: "Youngest", freeOf: ["egg"] }])).toMatchObject({
    syrup: { warning: null },
    butter: { warning: null, swapWarning: null },
    egg: { warning: "Not for Youngest: egg" },
  });
});

describe("the swap under a dairy line", () => {
  test.each([
    [[], null, "butter", "Non-dairy swap: 1 ½ tbsp coconut oil"],
    [["coconut"], null, "butter", "Non-dairy swap: 1 tbsp olive oil"],
    [["coconut"], "ghee", "ghee", "Non-dairy swap: 1 tbsp olive oil"],
    [[], "olive-oil", "olive oil", "Non-dairy swap for 2 tbsp butter"],
  ])("avoiding %j and cooked with %s", (avoid, fat, name, swapText) => {
    expect(read([{ avoid }], { fat }).butter).toMatchObject({ name, swapText, swapWarning: null });
  });

  test("is marked when no swap suits, also in a catalog with only the required fields", () => {
    expect(read([{ avoid: ["coconut"] }], { dish: plain(WAFFLES) }).butter).toMatchObject({
      warning: null,
      swapText: "Non-dairy swap: 2 tbsp coconut oil",
      swapWarning: "Not for your household: coconut oil",
    });
  });

  test.each([
    [null, "Not for Partner: butter (dairy)"],
    ["ghee", "Not for Partner: ghee (dairy)"],
    ["coconut-oil", "Not for Partner: coconut oil"],
    ["olive-oil", null],
  ])("with %s in the pot, the line's own warning is %s", (fat, warning) => {
    const partner = { name: "Partner", freeOf: ["dairy"], avoid: ["coconut"] };
    expect(read([partner], { fat }).butter).toMatchObject({ warning, swapWarning: null });
  });
});

describe("a sweetener's stand-ins", () => {
  test.each([
    ["us", ["8 tbsp honey (½ cup)", "10 tbsp coconut nectar (½ cup + 2 tbsp)"]],
    ["metric", ["160 g honey", "200 g coconut nectar"]],
  ])("are doubled with the recipe in %s units", (units, texts) => {
    const { standIns } = read([], { servings: 8, units }).syrup;
    expect(standIns.map(({ text }) => text)).toEqual([...texts, "60 drops liquid stevia"]);
  });

  test("say what each would cost, and claim no fit for a household without diets", () => {
    expect(read([{}]).syrup).toMatchObject({
      standIns: [
        { cost: "No longer FODMAP-free.", advice: "Not for babies.", fitsEveryone: false },
        { cost: "Adds coconut.", advice: "", fitsEveryone: false },
        { cost: "", advice: "Pure stevia.", fitsEveryone: false },
      ],
      standInNote: "Honey browns sooner.",
    });
  });

  test.each([
    [{ freeOf: ["fodmap"] }, ["honey"], ["coconut nectar", "liquid stevia"]],
    [{ avoid: ["coconut"] }, ["coconut nectar"], ["honey", "liquid stevia"]],
    [{ avoid: ["maple syrup"] }, [], ["honey", "coconut nectar", "liquid stevia"]],
    [{ freeOf: ["sweetener"] }, ["honey", "coconut nectar", "liquid stevia"], []],
    [{ freeOf: ["egg"] }, [], []],
  ])("for the diet %j, %j are marked and %j make the dish fit", (diet, marked, fitting) => {
    const { standIns } = read([diet]).syrup;
    const namesWith = (field) => standIns.filter((each) => each[field]).map(({ name }) => name);
    expect(namesWith("warning")).toEqual(marked);
    expect(namesWith("fitsEveryone")).toEqual(fitting);
  });
});
