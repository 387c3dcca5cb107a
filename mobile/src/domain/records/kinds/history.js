import * as v from "valibot";
import { aboutRecipe, day, fat, maybeText, moment, servings, text } from "../fields";
import { listKind } from "./listKind";

export const history = listKind({
  label: "history",
  noun: "cooked meal",
  key: "id",
  record: v.object({
    id: text,
    ...aboutRecipe,
    cookedOn: day,
    servings,
    // Absent from the meals of release 1.0, which did not note it.
    fat: v.optional(fat),
    // Kept in words, since the recipe may come to be written with another fat.
    fatName: v.optional(maybeText),
    comment: text,
    createdAt: moment,
  }),
});
