import Beef from "@lucide/icons/icons/beef";
import CakeSlice from "@lucide/icons/icons/cake-slice";
import CookingPot from "@lucide/icons/icons/cooking-pot";
import Droplet from "@lucide/icons/icons/droplet";
import Hexagon from "@lucide/icons/icons/hexagon";
import Package from "@lucide/icons/icons/package";
import Store from "@lucide/icons/icons/store";

// Categories are the editor's own words, so they are recognized loosely.
const LOOKS = [
  [/flour|starch/i, { icon: CakeSlice, tone: "secondary" }],
  [/sweet/i, { icon: Hexagon, tone: "warning" }],
  [/fat|oil/i, { icon: Droplet, tone: "accent" }],
  [/pantry/i, { icon: Package, tone: "secondary" }],
  [/meat|broth/i, { icon: Beef, tone: "danger" }],
  [/suppl|equipment/i, { icon: CookingPot, tone: "accent" }],
];

export const lookOfCategory = (category) =>
  LOOKS.find(([pattern]) => pattern.test(category))?.[1] ?? { icon: Store, tone: "accent" };
