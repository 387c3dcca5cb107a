export const PRINCIPLES = [
  "Every recipe is free of grains, gluten, corn, soy, legumes and refined sugar. Quinoa, buckwheat and amaranth count as grains here; peanuts, peas and green beans count as legumes.",
  "The cooking follows the Weston A. Price approach: traditional fats, bone broth, ferments, some organ meat, and no industrial oils.",
];

export const SWEETENERS = [
  "The only added sweeteners are honey, maple syrup, coconut nectar or crystals, and stevia.",
  "Use whichever you like, but changing one can change a recipe's badges. Honey, for one, is high in FODMAPs where maple syrup is not.",
];

export const DAIRY = [
  "The only dairy is butter or ghee, and most recipes that use it give a non-dairy swap. One switch carries the swap through the amounts, the steps, your queue and your shopping list.",
];

export const FREE_OF_MEANINGS = {
  nut: "No tree nuts, pine nuts or pink peppercorns. Coconut is not counted as a nut; you can avoid it in your household's diet.",
  dairy: "No butter or ghee in the recipe as written.",
  egg: "No egg in any form.",
  nightshade: "No tomato, white potato, eggplant, peppers or spices made from peppers.",
  fodmap:
    "Low in FODMAPs at one serving, by cautious limits for each food that no dietitian has reviewed.",
  sweetener: "No added sweetener, not even stevia or coconut aminos. Fruit is allowed.",
};

export const SWAP_MEANING = "Has butter or ghee, and is dairy-free only when you use its swap.";

export const KEEPING_MEANINGS = {
  Freezable: "Freezes well; the recipe says for how long.",
  Portable: "Travels well in a lunchbox or a jar.",
};

export const PROVENANCE = [
  "The launch recipes are model-written under these bylines and not yet kitchen-tested. The pictures are illustrations.",
];

export const LABELS_CAVEAT =
  "Badges describe the listed ingredients, so labels still need reading.";
