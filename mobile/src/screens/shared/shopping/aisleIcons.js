import Beef from "lucide-react-native/icons/beef";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import Carrot from "lucide-react-native/icons/carrot";
import Droplet from "lucide-react-native/icons/droplet";
import Egg from "lucide-react-native/icons/egg";
import House from "lucide-react-native/icons/house";
import Leaf from "lucide-react-native/icons/leaf";
import Nut from "lucide-react-native/icons/nut";
import Package from "lucide-react-native/icons/package";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Snowflake from "lucide-react-native/icons/snowflake";

const GLYPHS = new Map([
  ["Produce", Carrot],
  ["Meat & Seafood", Beef],
  ["Eggs & Dairy", Egg],
  ["Baking", CakeSlice],
  ["Nuts & Seeds", Nut],
  ["Oils & Vinegars", Droplet],
  ["Spices", Leaf],
  ["Canned & Jarred", Package],
  ["Frozen", Snowflake],
]);

export const iconOfGroup = ({ title, isPantry }) =>
  isPantry ? House : (GLYPHS.get(title) ?? ShoppingBag);
