// A lost or half-copied folder reads as sound content, and would empty every household's phone.
import { countOf } from "@arrowroot/recipe-rules/wording";
import { indexById } from "./changes.js";

const ALWAYS_ALLOWED = 2;
const ALLOWED_SHARE = 0.1;

const isLargePart = (part, whole) =>
  part > Math.max(ALWAYS_ALLOWED, whole * ALLOWED_SHARE) || (part > 0 && part === whole);

function removedSince(earlier, content) {
  return ["recipes", "resources"].flatMap((kind) => {
    const kept = indexById(content[kind]);
    const total = earlier[kind].length;
    const removed = earlier[kind].filter(({ id }) => !kept.has(id)).length;
    return isLargePart(removed, total) ? `This would remove ${removed} of ${total} ${kind}.` : [];
  });
}

function signsOfRemoval({ recipes, authors, resources, orphanedPictures }) {
  const credited = new Set(recipes.map(({ authorId }) => authorId));
  const idle = authors.filter(({ id }) => !credited.has(id)).length;
  const orphans = orphanedPictures.length;
  const missing = (what) => `Recipes seem to be missing: ${what} have none.`;
  return [
    isLargePart(orphans, orphans + recipes.length) && missing(countOf(orphans, "picture")),
    isLargePart(idle, authors.length) && missing(countOf(idle, "author")),
    resources.length === 0 && "There are no resources.",
  ].filter(Boolean);
}

/**
 * A message for each large part of the `earlier` catalog that the content lacks. With no earlier
 * catalog, it goes by what a removal leaves behind.
 */
export function largeRemovals(earlier, content) {
  return (earlier ? removedSince(earlier, content) : signsOfRemoval(content)).map(
    (finding) => `${finding} If that is meant, publish with --allow-removals.`,
  );
}
