import { publishedFoods } from "../foods/publishedFoods.js";
import { hashOf } from "../hashOf.js";
import { pageAddressOf } from "../pages/addresses.js";
import { authorPage } from "../pages/authorPage.js";
import { FONT_FILES } from "../pages/typeface.js";
import { authorPicture } from "./authorPicture.js";
import { indexById, isSame } from "./changes.js";
import { publishPictures } from "./pictures.js";

function datedRecipes(recipes, pictureAddresses, previousRecipes, publishedAt) {
  const previous = indexById(previousRecipes);
  return recipes.map((recipe) => {
    const old = previous.get(recipe.id);
    const picture = pictureAddresses.get(recipe.id) ?? { imageUrl: "" };
    const withDate = (updatedAt) => ({ ...recipe, ...picture, updatedAt });
    return old && isSame(old, withDate(old.updatedAt)) ? old : withDate(publishedAt);
  });
}

async function publishAuthor(author, recipes, folder) {
  const { id, name, introduction, tagline, color, modelWritten, site } = author;
  const own = recipes.filter(({ authorId }) => authorId === id);
  const imageUrl = authorPicture(author, own);
  const publishPage = () => {
    const page = authorPage({ ...author, imageUrl }, own);
    return folder.addOnce(`authors/${id}-${hashOf(page)}.html`, () => page);
  };
  return {
    id,
    displayName: name,
    siteName: site?.name ?? name,
    siteUrl: site?.url ?? (await publishPage()),
    introduction,
    tagline,
    color,
    modelWritten,
    imageUrl,
  };
}

function publishedResource({ id, category, name, description, where, url = null }) {
  return { id, category, name, description, whereToFind: where, url };
}

/**
 * The content as a catalog with no version yet, after adding its pictures, fonts and authors' pages
 * to `folder`. A recipe that is as it was in the `earlier` catalog keeps its date.
 */
export async function assembleCatalog(content, { folder, earlier, publishedAt, onProgress }) {
  const { authors, resources, pictures } = content;
  const addresses = await publishPictures(pictures, folder, onProgress);
  for (const [name, bytes] of FONT_FILES) await folder.addOnce(name, () => bytes);
  const recipes = datedRecipes(content.recipes, addresses, earlier?.recipes ?? [], publishedAt);
  return {
    recipes,
    authors: await Promise.all(authors.map((author) => publishAuthor(author, recipes, folder))),
    resources: resources.map(publishedResource),
    foods: publishedFoods(content.foods, recipes),
    recipePageUrl: pageAddressOf("{id}"),
  };
}
