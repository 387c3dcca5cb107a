import { recipePageIn } from "../../src/domain/catalog/catalog";
import { recipeMessage } from "../../src/domain/catalog/recipeMessage";
import { CATALOG_URL, catalogOf, opened, plain } from "../fixtures/catalogs";
import { line } from "../fixtures/foods";
import { BUTTER, recipe, SOUP } from "../fixtures/recipes";

const AS_WRITTEN = { servings: 4, fat: null };

test("a message is at the chosen size, units and fat, and ends with the link", () => {
  const choice = { servings: 8, fat: "coconut-oil" };
  expect(recipeMessage(opened(SOUP), choice, "metric", "https://recipes.test/soup")).toBe(
    `Butternut Squash Soup
By Test Kitchen
60 min (5 min prep, 10 min cook)
Serves 8, made with coconut oil

INGREDIENTS
• 1800 g (1.8 kg) butternut squash
• 480 ml broth
• 42 g coconut oil
• 960 ml water
• salt, to taste

Contains: coconut

STEPS
Times and pan sizes are for 4 servings. Use a larger pan or work in batches, and go by the signs of doneness.
1. Roast the butternut squash at 200°C.

2. Blend with the broth, water and coconut oil.

https://recipes.test/soup`,
  );
});

test.each([
  "For the sauce:\n• 2 tbsp butter\n   Non-dairy swap: 1 ½ tbsp coconut oil",
  "• ⅜ cup (6 tbsp) broth\n   With no onion\n",
  "Contains: dairy\nServe it cool.",
  "Keeping: Three days.",
  "Original recipe: Hill\nhttps://hill.test/dish",
])("a message keeps %j", (words) => {
  const broth = { ...line("broth", "0.375 cup"), buyingNote: "With no onion", isNoteVital: true };
  const dish = recipe("dish", [broth, { ...BUTTER, group: "For the sauce" }], {
    cautions: ["Serve it cool."],
    keeping: "Three days.",
    source: { name: "Hill", url: "https://hill.test/dish" },
  });
  expect(recipeMessage(opened(dish), AS_WRITTEN, "us", null)).toContain(words);
});

test("a metric message with tablespoons says how large one is, as the screen does", () => {
  const dish = opened(recipe("dish", [line("honey", "1 tbsp", "1 tbsp")]));
  expect(recipeMessage(dish, AS_WRITTEN, "metric", null)).toContain("honey\nA tbsp is 15 ml");
  expect(recipeMessage(dish, AS_WRITTEN, "us", null)).not.toContain("15 ml");
});

test("with only the required fields and no page, a message ends with its last step", () => {
  expect(recipeMessage(opened(plain(SOUP)), AS_WRITTEN, "us", null)).toMatch(
    /\nServes 4\n\nINGREDIENTS\n.*\n2\. Blend with the broth, water and butter\.$/s,
  );
});

test.each([
  ["/catalog/recipes/{id}.html", "soup", `${CATALOG_URL}/catalog/recipes/soup.html`],
  ["https://pages.test/{id}", "a b/$&", "https://pages.test/a%20b%2F%24%26"],
  ["mailto:{id}", "soup", null],
  [undefined, "soup", null],
])("where pages are at %s, that of %s is %s", (recipePageUrl, id, address) => {
  expect(recipePageIn(catalogOf([SOUP], { recipePageUrl }), id)).toBe(address);
});
