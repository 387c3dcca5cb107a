import Beef from "lucide-react-native/icons/beef";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Droplet from "lucide-react-native/icons/droplet";
import Hexagon from "lucide-react-native/icons/hexagon";
import Package from "lucide-react-native/icons/package";
import Store from "lucide-react-native/icons/store";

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
