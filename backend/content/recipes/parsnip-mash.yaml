title: Parsnip Mash with Chives
author: arrowroot-kitchen
description: The parsnips simmer in a little broth that is then mashed back in, so little of their flavor goes down the drain. Mustard and chives balance the sweetness.
courses: [side]
seasons: [winter, spring]
tags: mashed parsnips, parsnip purée, root vegetables, comfort food, Sunday roast, Thanksgiving, Christmas, winter
prep: 15
cook: 20
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: false
ingredients:
  - 2 lb parsnips, peeled
  - 1 ½ cups chicken bone broth, unsalted
  - ¾ tsp sea salt
  - 3 tbsp butter, divided -> 2 tbsp olive oil, divided -> 2 tbsp duck fat, divided -> 2 tbsp ghee, divided
  - 2 tsp Dijon mustard
  - ¼ tsp black pepper
  - ¼ cup chives, snipped
steps:
  - Slice the parsnips ¼ inch thick. If any are very large, quarter them first and cut out the woody core.
  - Put them in a wide saucepan with the broth and salt and bring to a boil. Cover and simmer over medium-low heat, stirring once, until completely soft, about 12 minutes.
  - Pour off and save the broth. Add the mustard, pepper and most of the butter, then mash well, or use an immersion blender for a smooth finish.
  - Beat in the saved broth a splash at a time until the mash drops softly from a spoon. Fold in the chives and {let the last of the butter melt|liquid=drizzle the last of the butter} on top.
keeping: Keeps 4 days in the fridge, or 2 months in the freezer. Stir well as it reheats.
leftBehind:
  chicken bone broth: 1/4
