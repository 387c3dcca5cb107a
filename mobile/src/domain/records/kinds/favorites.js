import * as v from "valibot";
import { aboutRecipe, moment } from "../fields";
import { listKind } from "./listKind";

export const favorites = listKind({
  label: "favorites",
  noun: "favorite",
  key: "recipeId",
  record: v.object({ ...aboutRecipe, createdAt: moment }),
});
