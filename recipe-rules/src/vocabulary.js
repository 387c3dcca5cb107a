export const COURSES = [
  "breakfast",
  "main",
  "side",
  "soup",
  "snack",
  "dessert",
  "drink",
  "condiment",
];

export const NAMED_SEASONS = ["spring", "summer", "autumn", "winter"];
export const ANY_SEASON = "any";
export const SEASONS = [...NAMED_SEASONS, ANY_SEASON];

export const FREE_OF_FLAGS = ["nut", "dairy", "egg", "nightshade", "fodmap", "sweetener"];

export const INTEGRITY_FLAGS = ["grains", "gluten", "corn", "soy", "legumes", "refinedSugar"];

export const ALLERGENS = [
  "nut",
  "egg",
  "dairy",
  "coconut",
  "fish",
  "shellfish",
  "sesame",
  "mustard",
  "celery",
];

export const OTHER_AISLE = "Other";

/** In walking order. */
export const AISLES = [
  "Produce",
  "Meat & Seafood",
  "Eggs & Dairy",
  "Baking",
  "Nuts & Seeds",
  "Oils & Vinegars",
  "Spices",
  "Canned & Jarred",
  "Frozen",
  OTHER_AISLE,
];

export const NUTRIENT_UNITS = {
  energy: "kcal",
  protein: "g",
  carbohydrate: "g",
  fiber: "g",
  fat: "g",
  sodium: "mg",
};

/** The order of a recipe's published figures. Add only at the end. */
export const NUTRIENTS = Object.keys(NUTRIENT_UNITS);
