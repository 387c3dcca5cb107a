title: Caraway Sauerkraut
author: slow-hearth
description: Cabbage, salt and three weeks in a cool corner have seen many a household through the winter. Time does nearly all the work, and leaves it crunchy, cleanly sour and fragrant with caraway. Your part is to weigh the cabbage, for the salt has to match it.
courses: [condiment]
seasons: [autumn, winter]
tags: fermented cabbage, pickled cabbage, probiotic, German, homemade, vegetarian, vegan
prep: 30
cook: 0
wait: 30255
serves: 10
sizes: [5, 10, 20]
serving: about 2½ oz, drained
freezable: false
portable: true
withhold:
  fodmap: Fermenting makes mannitol, which the cap for raw cabbage does not allow for.
ingredients:
  - 2 lb green cabbage, weighed after coring, with an outer leaf saved
  - 4 tsp non-iodized sea salt, fine
  - 2 tsp caraway seeds
steps:
  - Wash your hands, a large bowl, a wide-mouth 1½-quart jar (a 1-quart one for the smallest batch, a pair of big ones for the largest) and a glass weight in hot soapy water, and rinse well. Shred the cabbage ⅛ inch thick.
  - Toss the cabbage with all the salt and leave it for 15 minutes. The salt keeps the ferment safe, so never cut it back. If yours is coarse or flaky, weigh out 2.5 percent of the cabbage's weight.
  - Squeeze and knead for 5 to 10 minutes, until brine streams from a handful. Mix in the caraway.
  - Pack the cabbage hard into the jar with all its brine, leaving at least 2 inches free. Top with the saved leaf and the weight, pressing until everything is submerged.
  - Cover loosely and stand on a plate out of the sun, at 65°F to 72°F. Check daily that the brine covers everything. If it runs low, top up with boiled, cooled water salted to 2.5 percent of its weight.
  - Bubbles and cloudiness are normal, and a flat white film can be skimmed off. Throw the whole batch away, without tasting, if it grows fuzzy or colored mold, turns pink or slimy, or smells rotten rather than sour.
  - Taste with a clean fork after 2 weeks. When it is fully sour and has stopped bubbling, usually at 3 weeks, remove the weight and leaf, close the jar and refrigerate.
keeping: Pressed under its brine, it will keep 4 months in the fridge, growing a little more sour as it goes. It is a living, unpasteurized food, so cook it through for young children, older adults and anyone pregnant or with a weak immune system.
leftBehind:
  non-iodized sea salt: 1/4
