title: Tuna-Stuffed Avocados
author: weeknight-table
description: For the night it is too hot, or too late, to cook. Lemony tuna with capers and cucumber, heaped into its own bowl.
courses: [main]
seasons: [spring, summer]
tags: tuna salad, avocado boats, seafood, pescatarian, lunch, pantry, no cook, low carb, light, easy, weeknight, midweek
prep: 12
cook: 0
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
serving: 2 halves
freezable: false
portable: false
serveWith: [green-salad, gazpacho]
leftBehind: nothing
ingredients:
  - 4 avocados, ripe, halved and pitted
  - 4 tbsp lemon juice
  - 2 tbsp olive oil
  - ¼ tsp sea salt
  - ¼ tsp black pepper
  - 20 oz canned tuna, drained
  - 2 Persian cucumbers, diced
  - 2 scallions, thinly sliced
  - 4 tsp capers, drained
steps:
  - Scoop a big spoonful from the middle of each of the avocados into a bowl. Mash with the lemon juice, oil, salt and pepper.
  - Fold in the tuna, cucumbers, scallions and capers. Keep it chunky.
  - Heap it into the shells. Eat with a spoon, before they brown.
keeping: Filling only. Fridge, 1 day, tightly covered.
