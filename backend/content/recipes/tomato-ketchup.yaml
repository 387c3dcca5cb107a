title: Spiced Tomato Ketchup
author: arrowroot-kitchen
description: Smooth, tangy and familiar enough for children, with maple for sweetness and a little warmth from allspice and cloves.
courses: [condiment]
seasons: [any]
tags: tomato sauce, catsup, dipping sauce, homemade, barbecue, BBQ, kids, kid-friendly, basics, vegetarian, vegan
prep: 10
cook: 60
wait: 60
serves: 16
sizes: [8, 16, 32]
serving: 2 tbsp
freezable: true
portable: true
sweetener: body
ingredients:
  - 1 tbsp olive oil
  - 1 small yellow onion, chopped
  - 2 tbsp tomato paste
  - ¼ tsp ground allspice
  - ¼ tsp ground cinnamon
  - ⅛ tsp ground cloves
  - 28 oz crushed tomatoes
  - 5 tbsp maple syrup
  - 6 tbsp apple cider vinegar, divided
  - 1 tsp sea salt
steps:
  - Warm the oil in a deep 3-quart saucepan over medium heat and cook the onion until very soft, about 8 minutes.
  - Add the tomato paste, allspice, cinnamon and ground cloves and stir until the paste darkens, about 2 minutes.
  - Add the crushed tomatoes, maple syrup, salt and all but a spoonful of the vinegar. Simmer with the lid ajar for 15 minutes.
  - Off the heat, purée with an immersion blender until completely smooth. For the finest texture, press it through a sieve as well.
  - Cook uncovered over medium-low heat, stirring often as it spits, for 30 to 35 minutes. It is ready when a spoonful on a cold plate stands up with no watery ring.
  - Stir in the last of the vinegar. Cool for 1 hour, then spoon into clean jars and refrigerate.
keeping: Keeps 2 weeks in the fridge, or 6 months in the freezer. It is not a recipe for canning.
leftBehind: nothing
