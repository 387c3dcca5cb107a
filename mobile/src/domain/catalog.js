import { unpackCatalog, unpackRecipe } from "@arrowroot/recipe-rules/packing";
import { oncePerObject } from "./collections";

/** An address from the catalog as a full http(s) address, or null if it is anything else. */
export function webAddress(address, catalogUrl) {
  const trimmed = address?.trim();
  if (!trimmed) return null;
  const [scheme] = /^https?:\/\//i.exec(trimmed) ?? [];
  // Android finds a browser only for a scheme in lower case.
  if (scheme) return scheme.toLowerCase() + trimmed.slice(scheme.length);
  const namesSchemeOrHost = /^([^/?#]*:|[/\\]{2})/.test(trimmed);
  return namesSchemeOrHost ? null : `${catalogUrl}/${trimmed.replace(/^\//, "")}`;
}

/**
 * The stored catalog, ready for the screens. A listing is what browsing and planning need of a
 * recipe; `recipeIn` adds the amounts and steps. Throws if the text is damaged.
 */
export function openCatalog(storedText, catalogUrl) {
  const catalog = unpackCatalog(storedText);
  const authorNames = new Map(catalog.authors.map(({ id, displayName }) => [id, displayName]));
  for (const listing of catalog.listings) {
    listing.authorName = authorNames.get(listing.authorId);
    listing.imageUrl = webAddress(listing.imageUrl, catalogUrl);
    listing.thumbnailUrl = webAddress(listing.thumbnailUrl, catalogUrl) ?? listing.imageUrl;
  }
  for (const author of catalog.authors) author.siteUrl = webAddress(author.siteUrl, catalogUrl);
  for (const resource of catalog.resources) resource.url = webAddress(resource.url, catalogUrl);
  // Frozen at the top, so that the store does not walk every recipe to freeze it.
  return Object.freeze(catalog);
}

const listingsById = oncePerObject(
  ({ listings }) => new Map(listings.map((listing) => [listing.id, listing])),
);

/** Undefined when the catalog has no such recipe. */
export const listingIn = (catalog, recipeId) => listingsById(catalog).get(recipeId);

const recipeOpener = oncePerObject((catalog) =>
  oncePerObject((listing) => unpackRecipe(catalog, listing)),
);

export function recipeIn(catalog, recipeId) {
  const listing = listingIn(catalog, recipeId);
  return listing && recipeOpener(catalog)(listing);
}
