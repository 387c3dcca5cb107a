// The shapes of the fields that several kinds of record have.
import * as v from "valibot";
import { isDay, isMoment } from "../calendar";

export const text = v.string();
export const maybeText = v.nullable(text);
// Moments are sorted as text, so one that another program wrote with an offset is put back in UTC.
export const moment = v.pipe(
  v.custom(isMoment),
  v.transform((value) => new Date(value).toISOString()),
);
export const day = v.custom((value) => typeof value === "string" && isDay(value));
export const servings = v.custom((value) => Number.isInteger(value) && value > 0);
export const fat = v.nullable(text);
export const quantity = v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0)));

export const aboutRecipe = {
  recipeId: text,
  recipeSnapshot: v.object({
    title: text,
    claims: v.array(text),
    allergens: v.nullable(v.array(text)),
    swaps: v.optional(v.record(text, v.array(text))),
  }),
};
