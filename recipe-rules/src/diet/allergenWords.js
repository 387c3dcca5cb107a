import { wordList } from "./wordList.js";

export const TREE_NUTS = wordList(`
  nut, almond, cashew, chestnut, hazelnut, filbert, macadamia, pecan, pistachio, walnut`);

/** The phrases that show each allergen. Dairy is told by the diet's own lists. */
export const ALLERGEN_WORDS = {
  nut: [
    ...TREE_NUTS,
    ...wordList(`
      pinenut, pinon, pignoli, cobnut, candlenut, beechnut, pink peppercorn, pink pepper, marzipan,
      frangipane, praline, nougat, gianduja, nutella, amaretto, amaretti, pesto, romesco, dukkah,
      pine kernel, marcona, nougatine, torrone, turron, dacquoise`),
  ],
  egg: wordList(`
    egg, yolk, albumen, eggnog, meringue, mayonnaise, mayo, aioli, hollandaise, bearnaise`),
  coconut: wordList("coconut, copra"),
  fish: wordList(`
    fish, anchovy, albacore, ahi, barramundi, bass, bluefish, bonito, branzino, bream, butterfish,
    carp, catfish, arctic char, cod, codfish, eel, flounder, grouper, haddock, hake, halibut,
    herring, kipper, lox, gravlax, mackerel, mahi, milkfish, monkfish, mullet, perch, pike,
    pilchard, plaice, pollock, rockfish, sablefish, salmon, sardine, seabass, smelt, snapper, sole,
    sprat, sturgeon, swordfish, tilapia, trout, tuna, turbot, walleye, whitebait, whitefish,
    whiting, yellowtail, roe, caviar, bottarga, dashi, katsuobushi, nam pla, worcestershire,
    bacalao, boquerones, coho, coley, dory, hamachi, masago, shad, shark, skate, skipjack, sockeye,
    tobiko, unagi, wahoo`),
  shellfish: wordList(`
    shellfish, shrimp, prawn, scampi, langoustine, lobster, crab, crabmeat, crawfish, crayfish,
    krill, clam, cockle, mussel, oyster, scallop, abalone, conch, whelk, squid, calamari,
    cuttlefish, octopus, crawdad, langostino, littleneck, quahog, winkle, snail, escargot`),
  sesame: wordList(`
    sesame, tahini, tahina, benne, gingelly, gomasio, gomashio, halva, halvah, za'atar, dukkah,
    hummus`),
  mustard: wordList("mustard, dijon, mostarda, piccalilli, kasundi, remoulade"),
  celery: wordList("celery, celeriac, mirepoix, soffritto, old bay"),
};

/** Phrases that hold an allergen's word and none of the allergen. */
export const ALLERGEN_FALSE_FRIENDS = wordList(`
  tiger nut, butter nut, monkey nut, water chestnut, chestnut mushroom, egg plant, flax egg,
  chia egg, gelatin egg, egg replacer, vegan mayonnaise, vegan mayo, egg-free mayonnaise,
  nut-free pesto, oyster mushroom, lobster mushroom, oyster plant, crab apple, scallop squash`);
