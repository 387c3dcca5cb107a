// Words that say which sort of a food is meant, each with the foods that are known to come in that
// sort. Beside any other they get a question: a red date is a jujube, and a Korean radish a daikon.
import { both, either, isMeat, isMixture, isProduce, named, not } from "./foodTests.js";

// A place makes another thing of a sausage or of bacon.
const isPlainMeat = both(isMeat, not(named(/^bacon$|^(pork|beef) sausage$|andouille|snapper/)));

const isSameAnywhere = either(
  isPlainMeat,
  named(
    /(oil|(?<!mixed )olive|honey|syrup|wine|sherry|rum|calvados|cider|vinegar|salt|butter|capers)$/,
  ),
  named(
    /^(canned|crushed|dried(?! red chili)|ground|preserved|vanilla|anchovy|cocoa|curry|jerk|bay) /,
  ),
  named(/paprika|saffron|almonds|nuts|pistachios|prune|(fish|hot) sauce|shrimp paste|extract/),
  named(
    /^(avocado|grapes|(straw|rasp|blue)berries|asparagus|leek|rhubarb|lemon|orange|peach|fresh fig)$/,
  ),
  named(/^((plum |cherry )?tomato|tomato puree|new potato|shallot|fresh oregano|coarse mustard)$/),
);

/** Each as `[words, the foods that they fit]`. */
export const ORIGINS = [
  ["imported, domestic, native", () => true],
  [
    `Italian, Greek, French, Mexican, Spanish, Hungarian, American, Thai, Turkish, Sicilian,
    Portuguese, Scottish, Japanese, Vietnamese, Jamaican, Caribbean, Moroccan, Egyptian, Korean,
    Cuban, Chilean, Calabrian, Ligurian, New Zealand, Kashmiri, Sichuan, Polish, Basque, Dutch,
    Norwegian, English, British, Welsh, Irish, Cornish, Devon, Somerset, Suffolk, Norfolk,
    Yorkshire, Kentish, Dorset, Sussex, Highland, Orkney, Long Island, Nantucket, Oregon, Georgia,
    Virginia, Australian, Icelandic, Danish, German, Andalusian, Amalfi, Lincolnshire, Shetland,
    European-style, Mediterranean, California, Florida, Maine, Vermont, Hawaiian, Alaskan, Atlantic,
    North Atlantic, Pacific, Gulf, Madagascan, Madagascar, Tahitian, Ceylon, Agen, Calimyrna`,
    isSameAnywhere,
  ],
  [
    `Hereford, Aylesbury, Berkshire, Tamworth, Gloucester Old Spot, Muscovy, Barbary, Gressingham,
    Wagyu, Angus, Aberdeen Angus, Ibérico, Black Forest`,
    isMeat,
  ],
  ["yellowfin, albacore, ahi, bigeye, sockeye", named(/tuna|salmon/)],
  ["Himalayan, pink Himalayan, Himalayan pink, Celtic, gray, grey", named(/salt$/)],
  ["Italian", named(/^(plum|eggplant|fresh basil|red onion|mixed salad greens)/)],
  ["Calabrian", named(/^chili paste$/)],
  ["Marcona", named(/almonds$/)],
  ["Japanese", named(/^(sansho pepper|sweet potato)$/)],
  ["Spanish", named(/onion$/)],
  ["English, British", named(/spinach$|^(apple|pear|parsley|yellow onion)$/)],
  ["French", named(/^(radish|fresh tarragon)$/)],
  ["Dutch, Holland", named(/^(red|fresh) chili$/)],
  ["Asian", named(/^(toasted sesame oil|chili (oil|paste))$/)],
];

export const VARIETIES = [
  [
    "red, green, yellow, white, golden, gold, purple, pink, ruby, rainbow, multicolored, multicolor, tri-color, dark, pale",
    either(
      named(/\b(apple|pear|plum|peach|nectarine|fresh fig|grapes|\w*berries|cherries|watermelon)$/),
      named(/\b(pineapple|papaya|guava|dragon fruit|rhubarb|raisins|canned salmon)$|^grapefruit/),
      named(/\b(tomato(es)?|beet|carrot|radish|turnip|kohlrabi|asparagus|artichoke|eggplant)$/),
      named(/^(sweet|new|waxy|fingerling) potato$|^(pearl onion|shallot|scallion|edible flower)/),
      named(
        /\b(lettuce|chard|kale|endive|radicchio|frisee|salad greens|sorrel|shiso|basil|celery)\b/,
      ),
      named(/^(cauliflower|zucchini|pattypan|tomatillo|(romano|banana|cherry) pepper)/),
      named(
        /^(jalapeno|poblano|habanero|scotch bonnet|(serrano|thai|finger|fresh|anaheim) chili)$/,
      ),
    ),
  ],
  ["multicolored, multicolor, tri-color", isMixture],
  ["black", named(/^(plum|mussels|(cherry )?tomato|sea bass fillet)$/)],
  ["red", named(/^tomato salsa$/)],
  ["white, solid", named(/^canned tuna$/)],
  [
    "sweet",
    named(
      /(apple|orange|plum|cherries|melon|grapefruit|tomato|carrot|onion|(bell|romano) pepper|(?<!pork )sausage)$|basil|paprika/,
    ),
  ],
  ["tart, sharp, hard", named(/\b(apple|pear|plum|cherries)$/)],
  [
    "mixed, assorted, heirloom, heritage, new-season, garden, inner, outer",
    either(isProduce, named(/\bmixed |^dried mushrooms$/)),
  ],
  [
    `eating, cooking, dessert, baking, Bramley, Cox, Honeycrisp, Fuji, Gala, Braeburn, McIntosh,
    Golden Delicious, Pink Lady, Pippin, Red Delicious, Royal Gala, Macintosh, Cortland, Jonagold,
    Macoun, Jonathan, Rome, Empire, Winesap,
    Cox's Orange Pippin, Conference, Comice, Bartlett, Anjou, Williams, Seckel`,
    named(/^(apple|pear)$/),
  ],
  [
    `Desiree, King Edward, Charlotte, Ratte, Estima, Jersey, Bintje, Agata, Marfona, baking,
    roasting, chipping, mealy, main-crop, fluffy, Okinawan, orange-fleshed, tan-skinned`,
    named(/potato$/),
  ],
  ["vine, vine-ripened, on-the-vine, truss, beefsteak", named(/tomato$/)],
  ["Sungold, Sun Gold", named(/^cherry tomato$/)],
  ["Meyer, Eureka, Valencia, Key, Cara Cara", named(/^(lemon|orange|lime)\b/)],
  ["Bing, Victoria, freestone", named(/\b(cherries|plum|peach)$/)],
  ["Hass, Concord, Hachiya, Tuscan", named(/^(avocado|grapes|grape juice|persimmon|cantaloupe)$/)],
  [
    "Chantenay, Chioggia, globe, breakfast, forced",
    named(/^(baby )?(carrot|beet|radicchio|eggplant|radish|rhubarb)$/),
  ],
  ["cooking", named(/^yellow onion$/)],
  ["curly, curly-leaf, curlyleaf, flat-leaf", named(/(lettuce|parsley|spinach|greens|kale)$/)],
];
