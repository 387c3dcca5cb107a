// The words that may stand around a food's name. The lists are closed: any other word could change
// the food, as "garlic" changes salt, so the editor is asked about it.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";

/**
 * @typedef {object} LineWord
 * @property {string} word As it is spelled below.
 * @property {string} typed
 * @property {keyof WORDS} kind
 */

const WORDS = {
  // These four go into the note.
  size: `
    small, medium, large, extra-large, big, jumbo, tiny, mini, medium-size, medium-sized,
    medium-large, small-medium, small to medium, medium to large, good-sized, thick, thin, good,
    generous, hefty, long, short, plump, even-sized, paper-thin, pencil-thin, quarter-size,
    miniature, slender, wafer-thin, slim, smallish, largish, longish, giant, huge, colossal,
    good-size, large-size, large-sized, small-size, small-sized, average-size, medium-small`,
  quality: `
    ripe, overripe, firm, soft, tender, crisp, young, baby, juicy, mild, hot, strong, cold, cool,
    ice, iced, ice-cold, warm, lukewarm, tepid, boiling, room-temperature, room-temp, lean,
    extra-lean, skinless, skin-on, seedless, center-cut, thick-cut, thin-cut, shell-on, tail-on,
    organic, free-range, cage-free, grass-fed, pasture-raised, pastured, wild-caught, wild,
    unwaxed, pasteurized, pure, natural, plain, real, regular, quality, good-quality,
    high-quality, best-quality, unrefined, virgin, extra-virgin, cold-pressed, filtered,
    unsweetened, unflavored, low-sodium, reduced-sodium, low-salt, no-salt-added, sugar-free,
    gluten-free, homemade, creamy, smooth, crunchy, aged, superfine, Dutch-process,
    Dutch-processed, leftover, ready-to-eat, marinated, live, unpeeled, unblanched, undrained,
    undyed, rindless, meaty, oven-ready, ready-to-cook, ready-to-roast, line-caught, sushi-grade,
    farm-fresh, basic, rich, flavorful, fruity, cloudy, purified, fat-free, salt-free,
    water-packed, salt-packed, brine-packed, brine-cured, vacuum-packed, store-bought,
    shop-bought, ready-made, imported, Italian, Greek, French, Mexican, Spanish, Hungarian,
    American, Thai, Turkish, Sicilian, Portuguese, Scottish, Japanese, Vietnamese, Jamaican,
    Tahitian, Ceylon, Marcona, Muscovy, Italian-style, clover, wildflower, acacia, freshwater,
    refrigerated, unripe, untrimmed, unhulled, European-style, Himalayan, pink Himalayan,
    Himalayan pink, Celtic, Diamond Crystal, Morton, bite-size, bite-sized, paleo, prepared,
    over-ripe, fine-grain, top-quality, heaped, heaping, rounded, level, scant, packed, optional,
    extra, additional, fresh or frozen, local, seasonal, homegrown, home-made, cultivated, best,
    highest-quality, excellent-quality, premium, unblemished, fragrant, robust, full-bodied,
    floral, simmering, prewashed, pre-washed, pasteurised, expeller-pressed, unfiltered, unroasted,
    nitrate-free, nitrite-free, sashimi-grade, hand-dived, headless, head-on, firm-fleshed,
    English, British, Welsh, Irish, Mediterranean, California, Florida, Maine, Alaskan, Atlantic,
    Pacific, Gulf, Madagascan, Gressingham`,
  // Only of fruit, vegetables and herbs. Pink salt and green peppercorns are other foods.
  variety: `
    red, green, yellow, white, golden, purple, pink, ruby, rainbow, sweet, mixed, assorted,
    heirloom, heritage, new-season, vine, vine-ripened, beefsteak, Sungold, datterini, eating,
    Bramley, Cox, Honeycrisp, Fuji, Gala, Braeburn, Golden Delicious, McIntosh, Pink Lady, Pippin,
    Conference, Comice, Bartlett, Anjou, Williams, Bing, Victoria, Meyer, Seville, Valencia, Key,
    Hass, Desiree, King Edward, Charlotte, Ratte, Chantenay, Tuscan, Red Delicious, Seckel,
    Concord, Eureka, Chioggia, Estima, Jersey, Okinawan, cooking, dessert, baking, roasting,
    chipping, mealy, breakfast, globe, garden, tart, sharp, hard, pale, inner, outer`,
  work: `
    chopped, minced, diced, sliced, grated, shredded, crushed, cubed, halved, quartered, slivered,
    torn, snipped, shaved, julienned, spiralized, riced, mashed, smashed, pressed, cracked,
    milled, crumbled, flaked, peeled, cored, seeded, deseeded, pitted, stoned, hulled, stemmed,
    trimmed, skinned, deveined, cleaned, washed, rinsed, drained, strained, squeezed, picked,
    sifted, beaten, whisked, melted, softened, chilled, cooled, warmed, rendered, toasted,
    roasted, blanched, soaked, cooked, boiled, steamed, hard-boiled, soft-boiled, hard-cooked,
    juiced, zested, divided, cut, browned, boned, broiled, clarified, grilled, de-seeded,
    de-veined, shucked, scrubbed, broken, bruised, separated, sieved, split, filleted, pin-boned,
    scaled, gutted, butterflied, poached, chargrilled, griddled, rough-chopped, hand-torn,
    scraped, debearded, destemmed, unstemmed, pounded, frenched`,
  // These are held against the forms that the food is sold in.
  form: `
    fresh, dried, dry, canned, tinned, jarred, bottled, oil-packed, frozen, thawed, pickled,
    smoked, hot-smoked, hickory-smoked, applewood-smoked, unsmoked, cured, dry-cured, sweetened,
    precooked, rotisserie, raw, uncooked, ground, powdered, granulated, whole, bone-in, boneless,
    salted, unsalted, full-fat, low-fat, light, fine, coarse, flaky, kosher, shelled`,
  // These belong to the word after them.
  manner: `
    finely, thinly, thickly, roughly, coarsely, freshly, lightly, loosely, firmly, tightly,
    slightly, very, just, well, fully, deeply, extremely, densely, fairly, gently, carefully,
    thoroughly, evenly, diagonally, and, but`,
  piece: `
    clove, slice, sprig, stalk, bunch, head, sheet, drop, stick, rib, stem, spear, rasher, strip,
    bulb, leaf, pod, fillet, filet, link, cap, piece, chunk, cube, wedge, half, floret, ring,
    round, segment, wheel, medallion, portion, chiffonade, curl, crown, ribbon, frond, branch,
    meat, flesh`,
  pack: `
    can, tin, jar, bottle, carton, box, bag, package, pkg, packet, pack, sachet, envelope,
    container, punnet, tub`,
  // Too little to scale or to buy by.
  trace: `
    pinch, dash, splash, drizzle, sprinkle, sprinkling, squeeze, dusting, grating, grinding,
    grind, shake, touch, twist, snip, grate, few, little`,
  vague: `
    handful, knob, thumb, thumb-size, thumb-sized, dollop, spoonful, scoop, glug, lug, couple,
    glass, mug, ladle, ladleful, pat, shot, bundle, several, lot`,
  filler: "of, a, an, the, some, unit",
};

const findWords = createPhraseFinder(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    wordList(words).map((word) => [word, { word, kind }]),
  ),
);

/** The LineWords that the text opens with, for as long as `isWanted`, and the `rest` of it. */
export function takeWords(text, isWanted = () => true) {
  const words = [];
  let taken = 0;
  for (const { value, start, end } of findWords(text)) {
    if (!/^[ -]*$/.test(text.slice(taken, start)) || !isWanted(value)) break;
    words.push({ ...value, typed: text.slice(start, end).toLowerCase() });
    taken = end;
  }
  return { words, rest: text.slice(taken).replace(/^[ -]+/, "") };
}

export const ofKind = (words, ...kinds) => words.filter(({ kind }) => kinds.includes(kind));

export const isPlural = ({ word, typed }) => typed.endsWith("s") && !word.endsWith("s");

export const isCan = ({ word }) => ["can", "tin", "canned", "tinned"].includes(word);

/** The words in the groups that make sense alone: "large", "peeled and finely chopped". */
export const inPhrases = (words) =>
  words.reduce((phrases, word, index) => {
    const before = words[index - 1];
    // "Fresh ground pepper" is freshly ground.
    const isFreshly = before?.word === "fresh" && /^(ground|cracked|squeezed)$/.test(word.word);
    const goesOn =
      before && (before.kind === "manner" || /^(and|but)$/.test(word.word) || isFreshly);
    return goesOn ? [...phrases.slice(0, -1), [...phrases.at(-1), word]] : [...phrases, [word]];
  }, []);
