title: Honey Lemon Bars
author: honeycomb-bakehouse
description: Two clean layers. Below is a short, golden almond crust, and above it a satin lemon filling, sharp enough to make you blink. A pale, mild honey lets the lemon come first.
courses: [dessert]
seasons: [winter, spring]
tags: lemon squares, lemon slice, lemon tart, lemon curd, citrus, traybake, baking, sweet treat, afternoon tea, make ahead, vegetarian
prep: 25
cook: 45
wait: 180
serves: 16
sizes: [8, 16, 32]
pansForEverySize: true
serving: 1 bar
freezable: true
portable: false
sweetener:
  honey for the crust: binder
  honey for the filling: texture
ingredients:
  - 2 cups almond flour
  - ¼ cup arrowroot starch, for the crust
  - ¼ tsp sea salt
  - 4 tbsp butter, melted -> 3 tbsp palm shortening, melted -> 3 tbsp coconut oil, melted -> 3 tbsp ghee, melted
  - 2 tbsp honey, for the crust
  - 2 tbsp arrowroot starch, for the filling
  - ¾ cup lemon juice, freshly squeezed
  - 4 large eggs
  - 10 tbsp honey, for the filling
  - 1 tbsp lemon zest, finely grated
steps:
  - Heat the oven to 325°F and line the base and sides of an 8-inch square pan with parchment. The smallest batch fits an 8x4-inch loaf pan, the largest a 9x13-inch pan.
  - Mix the almond flour, the arrowroot for the crust and the salt. Work in the butter and the honey for the crust until the dough clumps.
  - Press it firmly into the pan with a low lip around the edge. Bake for 16 to 18 minutes, until light gold all over.
  - Meanwhile, whisk the arrowroot for the filling into the lemon juice. Gently whisk in the eggs and the honey for the filling, then strain and add the lemon zest.
  - Press any cracks in the hot crust shut with a spoon. Stir the filling and pour it on right away, so that it cannot seep underneath.
  - Bake for 22 to 27 minutes, until the center barely trembles and reads 175°F.
  - Cool for 1 hour, then chill for 2 hours. Lift out and cut into squares with a wet knife.
keeping: Store in one layer in the fridge for 4 days, or freeze for 1 month. Thaw uncovered in the fridge, so the tops stay dry.
leftBehind: nothing
