// From format 1 to format 2. Each upgrade is handed a value that fits its shape in shapes.js.
import { avoidedByName } from "../../household/avoiding";
import { keptByName } from "../../shopping/pantry";
import { withSnapshot } from "./fields";
import { upgradeQueue } from "./queue";
import { upgradeShopping } from "./shopping";

const upgradeSettings = ({ diet, ...settings }) => ({
  ...settings,
  pantry: settings.pantry.map(keptByName),
  household: { everyone: { ...diet, avoid: diet.avoid.map(avoidedByName) } },
});

export const upgrades = {
  favorites: (favorites) => favorites.map(withSnapshot),
  notes: (notes) => notes.map(withSnapshot),
  queue: upgradeQueue,
  history: (history) => history.map(withSnapshot),
  shopping: upgradeShopping,
  settings: upgradeSettings,
};
