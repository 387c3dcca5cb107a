// From format 1 to format 2. Each upgrade is handed a value that fits its shape in shapes.js.

// Format 1 did not note allergens. They are filled in from the first catalog that the record meets.
const withSnapshot = ({ seen, ...record }) => ({
  ...record,
  recipeSnapshot: { ...seen, allergens: null },
});

const upgradeItem = ({ edition, ...item }) =>
  item.recipeId === null ? item : { ...withSnapshot(item), ingredientsHash: edition };

export const upgrades = {
  favorites: (favorites) => favorites.map(withSnapshot),
  notes: (notes) => notes.map(withSnapshot),
  queue: (queue) => queue.map(withSnapshot),
  history: (history) => history.map(withSnapshot),
  shopping: (items) => items.map(upgradeItem),
  settings: (settings) => settings,
};
