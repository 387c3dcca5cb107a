title: Smoked Salmon Scramble
author: gentle-plate
description: Soft folds of egg with smoked salmon and chives. The fish goes in at the very end, and brings all the seasoning that the eggs need.
courses: [breakfast]
seasons: [any]
tags: scrambled eggs, lox and eggs, brunch, Christmas morning, high protein, low carb, pescatarian, skillet, one pan, easy
prep: 6
cook: 5
serves: 2
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: false
cautions: [raw fish]
ingredients:
  - 4 large eggs
  - 1 tbsp olive oil
  - 3 oz smoked salmon, torn into ribbons
  - 1 tbsp chives, snipped
  - 1 oz arugula
  - 1 tsp lemon juice
  - black pepper, to taste
steps:
  - Beat the eggs until no streaks remain. Warm the oil in a nonstick skillet over medium-low heat.
  - Pour in the eggs. Draw a spatula slowly through them for 3 minutes, until they lie in soft folds.
  - Fold in the salmon and chives and cook for 30 seconds more, until nothing runs. The fish is cured but not cooked, so for anyone who avoids it raw, go on until it is opaque and steaming hot.
  - Spoon onto plates beside the arugula. Sprinkle the leaves with the lemon juice, and everything with the pepper.
keeping: Best eaten at once.
