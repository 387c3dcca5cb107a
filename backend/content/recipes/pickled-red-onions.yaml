title: Pickled Red Onions
author: arrowroot-kitchen
description: Crunchy, bright pink rings in the Yucatán style, with orange to round off the vinegar and oregano to scent the jar.
courses: [condiment]
seasons: [any]
tags: quick pickle, pink onions, relish, taco topping, Mexican, make ahead, vegetarian, vegan
prep: 12
cook: 5
wait: 60
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 1 heaped forkful
freezable: false
portable: true
ingredients:
  - 2 red onions
  - 1 cup apple cider vinegar
  - ½ cup water
  - 2 tsp sea salt
  - 1 tsp black peppercorns
  - ½ tsp dried oregano
  - 2 bay leaves
  - 2 oranges, juiced
steps:
  - Slice the onions into rings ⅛ inch thick and pull the layers apart.
  - Bring the vinegar, water, salt, peppercorns, oregano and bay leaves to a boil in a stainless steel saucepan.
  - Add the onions and turn them for 30 seconds, just until they start to relax. Take the pan off the heat and stir in the juice of the oranges.
  - Pack into a clean 1-quart jar (a 1-pint jar for the smallest batch, two large jars for the largest) and pour in the brine. Press the onions under; they sink further as they soften.
  - Leave until cool and pink all the way through, about 1 hour, then cover and refrigerate.
keeping: Keeps 2 weeks in the fridge, under the brine. They are not for storing at room temperature.
leftBehind:
  apple cider vinegar: 2/3
  sea salt: 2/3
  orange: 2/3
