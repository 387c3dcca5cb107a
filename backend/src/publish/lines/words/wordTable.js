// The words that may stand around a food's name, by kind. The lists are closed: any other word could
// change the food, as "garlic" changes salt, so the editor is asked about it.
import { ORIGINS, VARIETIES } from "./sortWords.js";

const wordsOf = (rows) => rows.map(([words]) => words).join(", ");

export const WORDS = {
  // These six go into the note.
  size: `
    small, medium, large, extra-large, big, jumbo, tiny, mini, medium-size, medium-sized,
    medium-large, small-medium, small to medium, medium to large, good-sized, thick, thin, good,
    generous, hefty, long, short, plump, even-sized, paper-thin, pencil-thin, quarter-size,
    miniature, slender, wafer-thin, slim, smallish, largish, longish, giant, huge, colossal,
    good-size, large-size, large-sized, small-size, small-sized, average-size, medium-small, skinny,
    wide, narrow, chunky, sturdy, petite, average, standard, individual, equal-sized, even-size,
    fist-sized, decent-sized, regular-size, thickish, biggish, heavy, full, teeny, healthy, bite-size, bite-sized`,
  quality: `
    ripe, overripe, firm, soft, tender, crisp, young, baby, juicy, mild, hot, strong, cold, cool,
    ice, iced, ice-cold, warm, lukewarm, tepid, boiling, room-temperature, room-temp, lean,
    extra-lean, skinless, skin-on, seedless, center-cut, thick-cut, thin-cut, shell-on, tail-on,
    organic, free-range, cage-free, grass-fed, pasture-raised, pastured, wild-caught, wild, unwaxed,
    pasteurized, pure, natural, plain, real, regular, quality, good-quality, high-quality,
    best-quality, unrefined, virgin, extra-virgin, cold-pressed, filtered, unsweetened, unflavored,
    low-sodium, reduced-sodium, low-salt, no-salt-added, sugar-free, gluten-free, homemade, creamy,
    smooth, crunchy, aged, superfine, Dutch-process, Dutch-processed, leftover, ready-to-eat,
    marinated, live, unpeeled, unblanched, undrained, undyed, rindless, meaty, oven-ready,
    ready-to-cook, ready-to-roast, line-caught, sushi-grade, farm-fresh, basic, rich, flavorful,
    fruity, cloudy, purified, fat-free, salt-free, water-packed, salt-packed, brine-packed,
    brine-cured, vacuum-packed, store-bought, shop-bought, ready-made, Italian-style, clover,
    wildflower, acacia, freshwater, refrigerated, unripe, under-ripe, underripe, over-ripe, ripened,
    untrimmed, unhulled, unpitted, unsifted, paleo, prepared, ready-prepared, top-quality,
    finest-quality, heaped, heaping, rounded, level, scant, packed, optional, extra, additional,
    fresh or frozen, local, seasonal, homegrown, home-made, cultivated, farmed, best, nice,
    highest-quality, excellent-quality, premium, prime, inexpensive, unblemished, unbruised,
    unsprayed, un-waxed, un-dyed, fragrant, robust, full-bodied, full-flavored, full-flavoured,
    well-flavored, flavourful, floral, peppery, mellow, delicate, spicy, leafy, feathery, moist,
    crispy, fatty, marbled, mature, simmering, fridge-cold, prewashed, pre-washed, pasteurised,
    unpasteurised, unpasteurized, expeller-pressed, unfiltered, unroasted, unsulphured, unsulfured,
    unseasoned, decaffeinated, all-natural, no-sugar-added, lower-sodium, lower-salt, less-sodium,
    reduced-salt, defatted, nitrate-free, nitrite-free, sashimi-grade, sashimi-quality,
    sushi-quality, hand-dived, diver-caught, sustainable, dolphin-friendly, headless, head-on,
    firm-fleshed, thin-skinned, red-skinned, vine-ripe, stoneless, no-soak, centre-cut, middle-cut, dry-aged, solid-pack,
    packaged, bagged, loose, bulk, clear, untoasted, uncured, ready-to-use, farmhouse, good-tasting,
    locally grown, double-strength, purchased, nonfat, distilled, brewed, brined, rare,
    Grade A, Grade B, flat-cut, first-cut, cross-cut, crosscut, mild-flavored, alcohol-free, unhusked,
    no-salt, triple-washed, excellent, artisanal, beautiful, compact, farm-raised, pre-packed,
    well-seasoned, choice, cultured, mild-tasting, well-marbled, nonalcoholic, tail-off,
    paleo-friendly, Whole30, Whole30-compliant, loose-packed, unprocessed, colorful, favorite,
    homemade or store-bought, store-bought or homemade, runny, drippy, salt-reduced,
    dry-packed, food-grade`,
  origin: wordsOf(ORIGINS),
  variety: wordsOf(VARIETIES),
  brand: `
    brand, Diamond Crystal, Morton, McCormick, Spice Islands, Simply Organic, O Organics,
    Bob's Red Mill, Bragg, Spectrum, Nutiva, Bertolli, Filippo Berio, Colavita, Kerrygold,
    Land O Lakes, Eggland's Best, Planters, Sun-Maid, Dole, Knox, Valrhona, Fleischmann's,
    Blue Diamond, Fisher, DeLallo, Simply Nature, Stonemill, Sunkist, Cabot, King Arthur, Otto's`,
  work: `
    chopped, minced, diced, sliced, grated, shredded, crushed, cubed, halved, quartered, slivered,
    torn, snipped, shaved, julienned, spiralized, riced, mashed, smashed, pressed, cracked, milled,
    crumbled, flaked, peeled, cored, seeded, deseeded, pitted, stoned, hulled, stemmed, trimmed,
    skinned, deveined, cleaned, washed, rinsed, drained, strained, squeezed, picked, sifted, beaten,
    whisked, melted, softened, chilled, cooled, warmed, rendered, toasted, roasted, blanched,
    soaked, cooked, boiled, steamed, hard-boiled, hardboiled, soft-boiled, hard-cooked, juiced, zested, divided,
    cut, browned, boned, broiled, clarified, grilled, de-seeded, de-veined, shucked, scrubbed,
    broken, bruised, separated, sieved, split, filleted, pin-boned, scaled, gutted, butterflied,
    poached, chargrilled, griddled, rough-chopped, hand-torn, scraped, debearded, destemmed,
    unstemmed, pounded, frenched, cut-up, ripped, stirred, shaken, sautéed, baked, oven-roasted,
    dry-roasted, char-grilled, pulverized, nibbed, portioned, tied, rolled, spatchcocked, jointed,
    scored, pierced, husked, de-shelled, pre-sliced, julienne, julienne-cut, reconstituted,
    rehydrated, liquefied, topped and tailed, puréed, reduced, simmered, parboiled, pared,
    matchstick-cut, wood-roasted, lengthwise, picked over, pre-shredded, presliced, matchstick,
    de-stemmed, pulled, fried, scrambled, ready-chopped, petite-cut, fine-cut, small-diced, medium-diced, large-diced,
    French-trimmed`,
  // These are held against the forms that the food is sold in.
  form: `
    fresh, dried, dry, canned, tinned, jarred, bottled, oil-packed, frozen, thawed, pickled, smoked,
    hot-smoked, cold-smoked, oak-smoked, double-smoked, hickory-smoked, applewood-smoked, unsmoked,
    cured, dry-cured, sweetened, precooked, pre-cooked, ready-cooked, defrosted, rotisserie, raw,
    uncooked, ground, powdered, granulated, whole, bone-in, bone-out, boneless, salted, unsalted,
    full-fat, low-fat, light, fine, coarse, flaky, kosher, shelled`,
  // These belong to the word after them.
  manner: `
    finely, thinly, thickly, roughly, coarsely, freshly, lightly, loosely, firmly, tightly,
    slightly, very, just, well, fully, deeply, extremely, densely, fairly, gently, carefully,
    thoroughly, evenly, diagonally, perfectly, barely, rather, moderately, partially, stiffly,
    super, really, strongly, and, but`,
  piece: `
    clove, slice, sprig, stalk, bunch, head, sheet, drop, stick, rib, stem, spear, rasher, strip,
    bulb, leaf, pod, fillet, filet, link, cap, piece, chunk, cube, wedge, half, floret, ring, round,
    segment, wheel, medallion, portion, chiffonade, curl, crown, ribbon, frond, branch, meat, flesh,
    pulp, steak, square, coin, disc, baton, sliver, shaving, shred, section, lobe, strand, thread,
    needle, blade, lardon, tidbit`,
  pack: `
    can, tin, jar, bottle, carton, box, bag, package, pkg, packet, pack, sachet, envelope,
    container, punnet, tub, tube, basket, block`,
  // Too little to scale or to buy by.
  trace: `
    pinch, dash, splash, drizzle, sprinkle, sprinkling, squeeze, dusting, grating, grinding, grind,
    shake, touch, twist, snip, grate, few, several, little, dribble, smidgen, plenty, swish, crack, dab`,
  vague: `
    handful, knob, thumb, thumb-size, thumb-sized, dollop, spoonful, scoop, glug, lug, couple,
    glass, mug, ladle, ladleful, pat, shot, bundle, lot, wineglass, mugful, fistful, squidge, lump,
    few tablespoons, few tbsp, few teaspoons, few cups`,
  filler: "of, a, an, the, some, unit, your",
};
