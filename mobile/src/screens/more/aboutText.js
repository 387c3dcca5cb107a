export const PRINCIPLES = [
  "Every recipe is free of grains, gluten, corn, soy, legumes and refined sugar. Quinoa, buckwheat and amaranth count as grains here; peanuts, peas and green beans count as legumes.",
  "The cooking follows the Weston A. Price approach: traditional fats, bone broth, ferments, some organ meat, and no industrial oils.",
];

export const SWEETENERS = [
  "The only added sweeteners are honey, maple syrup, coconut nectar or crystals, and stevia.",
  "You may use any of them where it works. Under each sweetener, a recipe says which others can stand in, and how much.",
  "Stevia has no bulk and does not brown, so it ruins most bakes and glazes. A change can also cost a badge: honey is high in FODMAPs, where maple syrup is not.",
];

export const DAIRY = [
  "The only dairy is butter or ghee, and most recipes that use it give a choice of non-dairy swaps. The fat that you choose carries through the amounts, the steps, your queue and your shopping list.",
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

export const NUTRITION = [
  "Nutrition is an estimate for one serving, with the fat that you choose. Bones, peel and what is poured off are left out. Where that cannot be judged, a recipe shows no figures.",
  "The figures for most foods come from the U.S. Department of Agriculture (USDA): its National Nutrient Database, release 28, and FoodData Central. Foods and brands vary, so do not rely on them for medical needs.",
];

export const PROVENANCE = [
  "Arrowroot's own recipes and their bylines are model-written, and not yet kitchen-tested. Their pictures are illustrations.",
];
