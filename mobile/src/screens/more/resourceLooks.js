import Beef from "lucide-react-native/icons/beef";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Droplet from "lucide-react-native/icons/droplet";
import Hexagon from "lucide-react-native/icons/hexagon";
import Package from "lucide-react-native/icons/package";
import Store from "lucide-react-native/icons/store";

// Categories are the editor's own words, so they are recognized loosely.
const LOOKS = [
  [/flour|starch/i, { glyph: CakeSlice, tone: "brown" }],
  [/sweet/i, { glyph: Hexagon, tone: "amber" }],
  [/fat|oil/i, { glyph: Droplet, tone: "green" }],
  [/pantry/i, { glyph: Package, tone: "brown" }],
  [/meat|broth/i, { glyph: Beef, tone: "red" }],
  [/suppl|equipment/i, { glyph: CookingPot, tone: "green" }],
];

export const lookOfCategory = (category) =>
  LOOKS.find(([pattern]) => pattern.test(category))?.[1] ?? { glyph: Store, tone: "green" };
