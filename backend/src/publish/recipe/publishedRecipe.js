import { FREE_OF_FLAGS, INTEGRITY_FLAGS, SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import { cautionsOfLine } from "../foods/cautions.js";
import { bothWordings } from "../measures/metricWording.js";
import { allergensOf, flagCausesOf } from "./flags.js";
import { publishedIngredient } from "./publishedIngredient.js";
import { CAUTIONS } from "./recipeFields.js";
import { servingNoteOf } from "./servingNote.js";
import { publishedTags } from "./tags.js";

/** A recipe as the catalog holds it, from its `typed` fields and what was read from them. */
export function publishedRecipe(id, typed, { lines, steps, obstacles }) {
  const { prep, cook, wait = 0, serving, keeping, cooker, serveWith } = typed;
  const cautions = new Set([
    ...(typed.cautions ?? []).map((caution) => CAUTIONS[caution]),
    ...lines.flatMap(cautionsOfLine),
  ]);
  return {
    id,
    title: typed.title,
    authorId: typed.author,
    ...(typed.source && { source: typed.source }),
    description: bothWordings(typed.description),
    courses: typed.courses,
    seasons: SEASONS.filter((season) => typed.seasons.includes(season)),
    tags: publishedTags(typed, prep + cook + wait),
    prepMin: prep,
    cookMin: cook,
    totalMin: prep + cook + wait,
    servingOptions: typed.sizes.toSorted((a, b) => a - b),
    baseServings: typed.serves,
    ...((typed.pansForEverySize || cook === 0) && {
      fitsEverySize: typed.pansForEverySize ?? true,
    }),
    ...(serving && { servingNote: servingNoteOf(serving) }),
    freeOf: Object.fromEntries(FREE_OF_FLAGS.map((flag) => [flag, obstacles[flag].length === 0])),
    flagCauses: flagCausesOf(obstacles),
    contains: Object.fromEntries(INTEGRITY_FLAGS.map((flag) => [flag, false])),
    allergens: allergensOf(lines),
    ...(cautions.size > 0 && { cautions: [...cautions] }),
    freezable: typed.freezable,
    portable: typed.portable,
    ingredients: lines.map(publishedIngredient),
    steps,
    ...(keeping && { keeping: bothWordings(keeping) }),
    ...(cooker && { cookerNote: bothWordings(cooker) }),
    ...(serveWith && { serveWith }),
  };
}
