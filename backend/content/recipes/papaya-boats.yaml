title: Papaya Breakfast Boats
author: gentle-plate
description: Ripe papaya, woken up with lime and filled with fruit, seeds and coconut. It is among the gentlest of the sweet fruits, and needs nothing to sweeten it further.
courses: [breakfast, snack]
seasons: [spring, summer]
tags: fruit salad, fruit bowl, breakfast bowl, tropical, eggless breakfast, no cook, light, brunch, easy, vegan, vegetarian
prep: 9
cook: 0
serves: 2
sizes: [1, 2, 3, 4, 5, 6]
serving: 1 filled half
freezable: false
portable: false
ingredients:
  - 1 papaya, small and ripe
  - 1 tbsp lime juice
  - 1 kiwi, peeled and diced
  - 3 oz strawberries, hulled and sliced
  - 1 tbsp pumpkin seeds
  - 4 tbsp coconut flakes
steps:
  - Halve the papaya lengthwise and scoop out its black ~seeds~. Take a thin slice off the underside of each half so that it sits steady.
  - Sprinkle the flesh with the lime juice, and fill the hollows with the kiwi and strawberries.
  - Scatter with the pumpkin seeds and coconut flakes, and eat with a spoon, leaving the skin.
keeping: Best freshly made. A spare half keeps 2 days in the fridge, covered and unfilled.
