export const RECIPE_DATA = {
  "@type": "Recipe",
  name: "Carrot Fritters Recipe",
  url: "https://www.example.com/fritters",
  description: "Crisp &amp;amp; golden. Better than any made with flour!",
  recipeCategory: ["Side Dish"],
  keywords: "lunchbox, nut-free, zucchini fritters",
  prepTime: "PT10M",
  cookTime: "PT15M",
  totalTime: "PT1H5M",
  recipeYield: "4 servings",
  recipeIngredient: [
    "1 lb carrots (grated)",
    "2 large eggs",
    "⅓ cup olive oil",
    "Salt and black pepper to taste",
  ],
  recipeInstructions: [
    {
      "@type": "HowToSection",
      name: "Method",
      itemListElement: [
        { "@type": "HowToStep", text: "Mix the <b>carrots</b>, eggs, salt and pepper." },
        { "@type": "HowToStep", text: "Fry in the oil. Serve hot with rice." },
      ],
    },
  ],
};

export const pageHolding = (data) =>
  `<html><head><script type="application/ld+json">${JSON.stringify(data)}</script></head></html>`;

/** A recipe site's page, with some of its data replaced. */
export const savedPage = (data) => pageHolding({ ...RECIPE_DATA, ...data });
