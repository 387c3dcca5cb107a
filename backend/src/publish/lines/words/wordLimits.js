// Beside a name, some words say what is bought, so they fit only a food that is sold so.
import { isWeight } from "../../amounts/metricAmount.js";
import {
  both,
  either,
  hasForm,
  hasHeat,
  inClass,
  inFamily,
  isFresh,
  isLeafy,
  isMeat,
  isPrecooked,
  isProduce,
  isRawMeat,
  isSpice,
  named,
  not,
} from "./foodTests.js";

// Below this share, a weight on the bone or in the shell is far from as much meat.
const LEAST_EDIBLE_OF_MEAT = 0.8;

const isMeasured = (food, unit) => Boolean(unit);
const isLiquid = (food) => food.liquid;
const isWarmed = either(
  inClass("dairy"),
  both(isLiquid, not(named(/oil$|vinegar$/)), not(inClass("sweetener"))),
);
const keepsItsWeight = ({ families }, unit) =>
  isWeight(unit) && families.some((family) => /potato|beet|carrot|squash/.test(family));
const isOnTheBone = (food) => isMeat(food) && food.edible < LEAST_EDIBLE_OF_MEAT;
const isButchersMeat = both(isRawMeat, inFamily("meat"));

/** Each as `[words, the only foods that they fit]`. */
export const ONLY_OF = [
  // How it is processed.
  ["ground, powdered", either(hasForm("ground"), isSpice)],
  ["granulated", either(isSpice, named(/gelatin|yeast|stevia|crystals/))],
  [
    "cooked, boiled, simmered, steamed",
    either(not(isMeasured), isLiquid, isPrecooked, keepsItsWeight),
  ],
  ["fried, scrambled", named(/egg$/)],
  ["pulled", named(/^(cooked|roast) (chicken|turkey)/)],
  ["rare", named(/^roast (beef|lamb)$/)],
  ["brewed", named(/^brewed /)],
  ["cultured", named(/^(salted )?butter$|^ghee$/)],
  ["marinated", named(/olive$|tomato$|^roasted red pepper$/)],
  ["well-seasoned", named(/(broth|stock|sausage)$/)],
  ["undyed, un-dyed", hasForm("smoked")],

  // Its grade or texture.
  ["virgin, extra-virgin", named(/oil$/)],
  ["Grade A, Grade B", named(/^(maple syrup|egg)$/)],
  [
    "light",
    named(
      /(broth|stock|wine|sherry|tequila|honey|syrup|tahini|raisins|tuna|(olive|canola) oil)$|^homemade /,
    ),
  ],
  [
    "wild",
    either(
      isMeat,
      named(/berries|salmon|tuna|sardines|mushroom|porcini|arugula|oregano|thyme|honey|flower/),
    ),
  ],
  [
    "low-fat, nonfat",
    either(isMeat, hasForm("low-fat"), named(/(broth|stock|cocoa powder)$|^homemade /)),
  ],
  ["live", either(isRawMeat, named(/crab$/))],
  ["creamy", named(/butter$|tahini|honey|coconut/)],
  ["crispy", either(isLeafy, named(/bacon|pancetta|prosciutto|apple/))],

  // Hot sesame oil holds chili, and hot cocoa is a drink.
  ["hot", either(hasHeat, isWarmed)],
  ["spicy", hasHeat],
  ["boiling, simmering", isLiquid],

  // Its parts and packs: beet leaves are not beets.
  ["leaf, frond, needle", isLeafy],
  ["rib, stem, head, crown", both(isProduce, not(named(/florets$/)))],
  ["branch", either(isProduce, isSpice)],
  ["cap", inFamily("mushroom")],
  ["clove", named(/(?<!wild )garlic$|shallot|clove/)],
  [
    "thread, strand",
    either(both(isProduce, not(inClass("nightshade"))), named(/^(saffron|wakame)$/)),
  ],
  ["fillet, filet, steak", both(either(isMeat, inClass("fish")), not(named(/^whole /)))],
  ["block", either(named(/butter$|chocolate|yeast|lard|^frozen /), isMeat)],
];

/** Each as `[words, the foods that they would make another thing of]`. */
export const NEVER_OF = [
  // Another cut, or the meat without its bone or shell.
  ["shelled, shucked, picked", both(isMeasured, isOnTheBone)],
  [
    "meat, diced, cubed, chopped, minced, shredded, strip, cube, chunk, ring, medallion, shred",
    isOnTheBone,
  ],
  ["minced", both(isButchersMeat, not(hasForm("ground")))],
  ["butterflied", named(/^(leg of|bone in) /)],
  ["steak", named(/leg of lamb$|^squid$/)],
  ["lardon", named(/^bacon$/)],
  ["small, mini, miniature", named(/^kielbasa$/)],

  // The food once it is cooked.
  [
    `cooked, roasted, oven-roasted, grilled, chargrilled, char-grilled, broiled, poached, baked,
    sautéed, shredded, leftover`,
    both(isRawMeat, not(named(/bones$|suet$|carcass$/))),
  ],
  ["reduced", isLiquid],
  // It is a slip for "pickled".
  ["picked", named(/carrot|daikon|radish|onion|ginger|beet$|jalapeno|cucumber|cabbage/)],
  ["boiled", named(/juice$/)],
  ["crunchy", named(/onion|shallot|garlic|sea salt/)],

  // A product that is made from it, and may be seasoned.
  ["prepared", either(isSpice, isButchersMeat)],
  [
    "marinated, ready-made, ready-to-eat, water-packed, salt-packed, brine-packed, undrained",
    both(isFresh, not(isPrecooked)),
  ],
  ["vacuum-packed, solid-pack", isProduce],
  ["jar, bottle", both(isFresh, not(isLiquid))],
  ["McCormick, Spice Islands, Simply Organic, Simply Nature, Stonemill, DeLallo", isFresh],
  ["low-sodium, reduced-sodium, no-salt-added, no-salt", either(isProduce, named(/salt$/))],
  ["salted, brined", either(isFresh, inClass("egg"))],
  ["brined, brine-packed, water-packed", isSpice],
  ["roasted, toasted", named(/^(chili|garlic) paste$|^hot sauce$/)],
  ["hot, spicy", named(/^homemade |tomato(?! salsa)|^(dijon|yellow) mustard/)],
  ["Mexican, Italian, Italian-style", named(/diced tomatoes|tomato sauce/)],
  ["Italian-style", either(isFresh, named(/^tomato paste$/))],
  ["crushed, diced, puréed, petite", named(/^canned whole tomatoes$/)],

  // Another plant, or another part or form of it.
  ["ripe, heirloom, heritage", named(/^green tomato$/)],
  ["stem", named(/lettuce$/)],
  ["raw", named(/^(papaya|mango|banana)$/)],
  ["meat", both(isProduce, not(inClass("coconut")))],
  ["baby, young", isSpice],
  ["long", both(named(/pepper(corns)?$/), not(isProduce))],
  ["half", (food) => isSpice(food) && !food.plural],
  ["crumbled, shredded, broken, bruised, split", both(isSpice, named(/^ground /))],
  ["piece, chunk", named(/^(ground|whole) /)],
  ["cube, slice, strip, piece, chunk, wedge, segment, ring, stick", isLiquid],
];
