import Beef from "@lucide/icons/icons/beef";
import CakeSlice from "@lucide/icons/icons/cake-slice";
import Carrot from "@lucide/icons/icons/carrot";
import Droplet from "@lucide/icons/icons/droplet";
import Egg from "@lucide/icons/icons/egg";
import House from "@lucide/icons/icons/house";
import Leaf from "@lucide/icons/icons/leaf";
import Nut from "@lucide/icons/icons/nut";
import Package from "@lucide/icons/icons/package";
import ShoppingBag from "@lucide/icons/icons/shopping-bag";
import Snowflake from "@lucide/icons/icons/snowflake";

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
