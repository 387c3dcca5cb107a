import * as v from "valibot";
import { aboutRecipe, day, moment, servings, text } from "../fields";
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
    comment: text,
    createdAt: moment,
  }),
});
