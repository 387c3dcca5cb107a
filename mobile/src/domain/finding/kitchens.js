import { groupBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";

/**
 * @typedef {object} Kitchen An author of the catalog, with their recipes.
 * @property {object[]} summaries A–Z.
 * @property {string} fewWords Their tagline, or else how many recipes they have.
 * @property {string | null} thumbnailUrl Their picture, or else that of one of their dishes.
 */

/** @type {(catalog: object) => Kitchen[]} */
export const kitchensOf = weakMemo((catalog) => {
  const byAuthor = groupBy(catalog.summaries, ({ authorId }) => authorId);
  return catalog.authors.map((author) => {
    const summaries = byAuthor.get(author.id) ?? [];
    const pictured = summaries.find(({ thumbnailUrl }) => thumbnailUrl);
    return {
      ...author,
      summaries,
      fewWords: author.tagline || countOf(summaries.length, "recipe"),
      thumbnailUrl: author.imageUrl ?? pictured?.thumbnailUrl ?? null,
    };
  });
});
