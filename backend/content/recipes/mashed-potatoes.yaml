title: Mashed Potatoes
author: arrowroot-kitchen
description: Soft, golden mash with no ~milk~ in it. Yellow potatoes are creamy by nature, and a little of their own cooking water does the rest.
courses: [side]
seasons: [any]
tags: mash, mashed potato, potato purée, creamy, basics, comfort food, Sunday roast, Thanksgiving, Christmas, kids, vegetarian
prep: 12
cook: 26
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
leftBehind:
  sea salt for the pot: 90%
ingredients:
  - 2 lb Yukon Gold potatoes, peeled and cut into 1½-inch chunks
  - 2 tsp sea salt, for the pot
  - 4 tbsp butter -> 3 tbsp olive oil -> 3 tbsp ghee
  - ½ tsp sea salt, for mashing
  - ¼ tsp black pepper
steps:
  - Cover the potatoes with cold water by 1 inch and add the salt for the pot. Bring to a boil, then simmer for 15 minutes, until a chunk slips off the point of a knife.
  - Scoop out a mugful of the cooking water and keep it. Drain the potatoes and return them to the pot. Shake over low heat for 1 minute, until their edges look dry.
  - Mash by hand with the butter and the salt for mashing. A blender or processor would turn them to glue.
  - Beat in the saved water a splash at a time, until the mash falls softly from the spoon. Finish with the pepper.
keeping: Keeps 3 days in the fridge. Reheat over low heat with a splash of water.
