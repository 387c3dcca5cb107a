import crc32 from "crc-32";

/** From 0 up to 1, fixed for a recipe and a day: an order that holds all day, and is new tomorrow. */
export const dailyJitter = (recipeId, day) => (crc32.str(`${day}${recipeId}`) >>> 0) / 2 ** 32;
