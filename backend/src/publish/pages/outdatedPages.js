// Each page ends with a hash of all that it was made from, so a current one is known without
// making it again.
import { pick, unique } from "@arrowroot/recipe-rules/collections";
import { recipeCompleter } from "@arrowroot/recipe-rules/completeRecipe";
import { readFileSync } from "node:fs";
import { codeFilesIn, RULES_CODE } from "../cache/codeFiles.js";
import { hashOf } from "../hashOf.js";
import { indexById, isSame } from "../output/changes.js";
import { pageNameOf } from "./addresses.js";
import { retiredPage, updatingPage } from "./noticePages.js";
import { CARD_FIELDS } from "./recipeCards.js";
import { recipePage } from "./recipePage.js";
import { FONT_FACES } from "./typeface.js";

/**
 * @typedef {object} PageUpdate
 * @property {string} name
 * @property {() => string} make
 * @property {?string} interim What to show meanwhile, where the old page's claims may not hold.
 */

const PAGE_CODE = [new URL(".", import.meta.url), RULES_CODE].flatMap(codeFilesIn);
const CODE_HASH = hashOf(FONT_FACES, ...PAGE_CODE.map((file) => readFileSync(file)));

/**
 * The PageUpdates that `folder` needs to go from the catalog that it has `served` to `catalog`.
 * A recipe that has a page there or was in the `earlier` catalog, and is now gone, gets a notice.
 */
export function outdatedPages(catalog, { folder, served, earlier, origin }) {
  const [recipes, authors] = [catalog.recipes, catalog.authors].map(indexById);
  const [servedRecipes, earlierRecipes] = [served, earlier].map((each) =>
    indexById(each?.recipes ?? []),
  );
  const complete = recipeCompleter(catalog.recipes);
  const settingOf = ({ authorId, serveWith = [] }) => ({
    author: pick(authors.get(authorId), ["displayName", "siteUrl", "modelWritten"]),
    sides: serveWith.map((id) => pick(recipes.get(id), CARD_FIELDS)),
    origin,
  });

  return unique([...recipes.keys(), ...earlierRecipes.keys(), ...folder.pageIds()]).flatMap(
    (id) => {
      const [name, recipe] = [pageNameOf(id), recipes.get(id)];
      const setting = recipe && settingOf(recipe);
      const stamp = `<!-- ${hashOf(CODE_HASH, JSON.stringify([recipe, setting]))} -->\n`;
      const ending = folder.endingOf(name, stamp.length);
      if (ending === stamp) return [];
      const mayMislead = ending !== null && !(served && isSame(servedRecipes.get(id), recipe));
      return {
        name,
        make: () => (recipe ? recipePage(complete(recipe), setting) : retiredPage()) + stamp,
        interim: mayMislead ? updatingPage(id) : null,
      };
    },
  );
}
