title: Caraway Sauerkraut
author: slow-hearth
description: Cabbage, salt and three weeks in a cool corner make a sauerkraut that is crunchy, cleanly sour and fragrant with caraway. Weigh the cabbage, because the salt has to match it.
courses: [condiment]
seasons: [autumn, winter]
prep: 30
cook: 0
wait: 30240
# Fermenting makes mannitol, so a serving is held under sauerkraut's FODMAP cap, not raw cabbage's.
serves: 48
sizes: [24, 48, 96]
serving: 1 heaped tablespoon
freezable: false
portable: true
ingredients:
  - 2 lb green cabbage, weighed after coring, with an outer leaf saved
  - 4 tsp sea salt, fine and not iodized
  - 2 tsp caraway seeds
steps:
  - Wash your hands, a large bowl, a wide-mouth 1-quart jar and a glass weight in hot soapy water, and rinse well. Shred the cabbage ⅛ inch thick.
  - Toss the cabbage with all the salt and leave it for 15 minutes. The salt is about 2.5 percent of the cabbage's weight and keeps the ferment safe, so never cut it back; measure coarse or flaky kinds by weight.
  - Squeeze and knead for 5 to 10 minutes, until brine streams from a handful. Mix in the caraway.
  - Pack the cabbage hard into the jar with all its brine, leaving 2 inches free; start a second jar if needed. Top with the saved leaf and the weight, pressing until everything is submerged.
  - Cover loosely and stand on a plate out of the sun, at 65°F to 72°F. Check daily that the brine covers everything. If it runs low, top up with boiled, cooled water salted to the same 2.5 percent.
  - Bubbles and cloudiness are normal, and a flat white film can be skimmed off. Throw the whole batch away, without tasting, if it grows fuzzy or colored mold, turns pink or slimy, or smells rotten rather than sour.
  - Taste with a clean fork after 2 weeks. When it is fully sour and has stopped bubbling, usually at 3 weeks, remove the weight and leaf, close the jar and refrigerate.
keeping: Keeps 4 months in the fridge, pressed under its brine.
