// Recipes that the tests rely on, and why. A test names only those in dev/sample-recipes/.

/** Nut-free. Serves 4 and offers 8, with 1 cup coconut milk and 2 tbsp butter (or coconut oil). */
export const SOUP = { id: "butternut-squash-soup", title: "Butternut Squash Soup with Sage" };

/** Serves 4, with 2 tbsp butter (or duck fat). */
export const CHICKEN = { id: "roast-chicken-with-carrots", title: "Roast Chicken with Carrots" };

/** Serves 4 and offers 8, with 4 eggs. */
export const PANCAKES = { id: "blueberry-pancakes", title: "Blueberry Pancakes" };

/** Has nuts. */
export const LOAF = { id: "banana-walnut-loaf", title: "Banana Walnut Loaf" };

/** Has broth, and butter (or less olive oil). Its sides: MASH, a salad, and one with nuts. */
export const PICCATA = { id: "chicken-piccata", title: "Chicken Piccata" };

export const MASH = { id: "parsnip-mash", title: "Parsnip Mash with Chives" };
