title: Charred Broccoli with Lemon and Almonds
author: weeknight-table
description: Put it in a hot pan and leave it alone. Dark on one side, green on the other, with almonds, garlic and lemon on top.
courses: [side]
seasons: [autumn, winter, spring]
tags: pan roasted, pan fried, sautéed, green vegetables, skillet, easy, vegetarian
prep: 9
cook: 11
serves: 4
sizes: [2, 3, 4, 5, 6]
freezable: false
portable: true
ingredients:
  - 1 lb broccoli, crowns, well dried
  - 3 tbsp ghee, divided -> 3 tbsp avocado oil, divided -> 3 tbsp olive oil, divided
  - ½ tsp sea salt
  - 3 tbsp water
  - 2 cloves garlic, sliced
  - 4 tbsp sliced almonds
  - 1 lemon
steps:
  - Cut the broccoli into large florets and halve each through the stem to give it a flat side. Set a 12-inch cast-iron skillet over medium-high heat until very hot.
  - Add two thirds of the ghee. Pack in the broccoli, flat sides down, in batches if it won't fit. Leave it alone for 4 minutes, until dark brown underneath.
  - Sprinkle with the salt, add the water and cover at once, as it will spit. Steam for 2 minutes, until the stems are just tender, then tip onto a platter.
  - Turn off the heat; the iron holds plenty. Add the rest of the ghee with the almonds and garlic and stir for 1 to 2 minutes, just until golden.
  - Scrape the almonds and garlic over the broccoli at once. Grate the zest of the lemon on top and finish with a good squeeze of its juice.
keeping: Fridge, 3 days. No need to reheat.
