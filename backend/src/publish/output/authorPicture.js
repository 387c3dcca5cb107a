/** The thumbnail of the author's signature recipe, else of the first of their `recipes` with one. */
export function authorPicture({ signature }, recipes) {
  const pictured = recipes.filter(({ thumbnailUrl }) => thumbnailUrl);
  return (pictured.find(({ id }) => id === signature) ?? pictured[0])?.thumbnailUrl;
}

/** A notice, not a problem, so that a signature recipe can be retired like any other. */
export function lostSignatures(authors, recipes) {
  const isLost = ({ id, signature }) =>
    signature && !recipes.some((recipe) => recipe.id === signature && recipe.authorId === id);
  return {
    title: "The signature is not one of their recipes, so another picture stands in",
    names: authors.filter(isLost).map(({ id }) => id),
  };
}
