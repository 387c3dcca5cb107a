title: Duck Fat Roast Potatoes
author: arrowroot-kitchen
description: Boiled, shaken until their edges fray and then roasted in hot duck fat, these have a thick, crackling crust and a fluffy middle.
courses: [side]
seasons: [any]
tags: roasties, roasted potatoes, crispy, spuds, Sunday roast, Christmas, Thanksgiving, holiday
prep: 12
cook: 75
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 2 lb russet potatoes, peeled
  - 2 tsp sea salt, divided
  - 4 tbsp duck fat
  - 2 sprigs fresh rosemary, leaves chopped
  - ¼ tsp black pepper
steps:
  - Heat the oven to 425°F. Cut the potatoes into 2-inch chunks, put them in a pot with three quarters of the salt and cover with cold water.
  - Bring to a boil and simmer until the outsides are soft but the centers still resist a knife, about 8 minutes.
  - Drain and leave to steam dry for 5 minutes. Meanwhile, heat the duck fat in the oven in a metal roasting pan big enough to give every piece some room.
  - Shake the potatoes in the covered pot until their edges are rough and fuzzy. Spoon them carefully into the hot fat and turn to coat.
  - Roast undisturbed for 25 minutes. Turn, then roast until deep gold on all sides, about 20 minutes more.
  - Toss with the rosemary and give them a last 3 minutes in the oven. Sprinkle with the pepper and the rest of the salt, and serve uncovered so they stay crisp.
keeping: Leftovers keep 3 days in the fridge and crisp up again in a hot oven.
leftBehind:
  sea salt: 60%
  duck fat: 1/4
