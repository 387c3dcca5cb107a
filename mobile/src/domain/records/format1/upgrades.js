// From format 1 to format 2. Each upgrade is handed a value that fits its shape in shapes.js.
import { ANY_SWAP } from "../../catalog/swaps";
import { avoidedByName } from "../../household/avoiding";

// Format 1 did not note allergens. They are filled in from the first catalog that the record meets.
const withSnapshot = ({ seen, ...record }) => ({
  ...record,
  recipeSnapshot: { ...seen, allergens: null },
});

export const fatOf = (swapped) => (swapped ? ANY_SWAP : null);

const withFat = ({ swapped, ...record }) => ({ ...record, fat: fatOf(swapped) });

const upgradeItem = ({ edition, ...item }) =>
  item.recipeId === null ? item : { ...withFat(withSnapshot(item)), ingredientsHash: edition };

const upgradeSettings = ({ diet, ...settings }) => ({
  ...settings,
  household: { everyone: { ...diet, avoid: diet.avoid.map(avoidedByName) } },
});

export const upgrades = {
  favorites: (favorites) => favorites.map(withSnapshot),
  notes: (notes) => notes.map(withSnapshot),
  queue: (queue) => queue.map(withSnapshot).map(withFat),
  history: (history) => history.map(withSnapshot),
  shopping: (items) => items.map(upgradeItem),
  settings: upgradeSettings,
};
