title: Crisp Buffalo Wings
author: arrowroot-kitchen
description: Oven wings that crackle like fried ones. A low start melts the fat out of the skin and a hot finish crisps it. Keep a few back from the sauce for anyone who wants them mild.
courses: [main, snack]
seasons: [any]
tags: hot wings, baked wings, crispy, spicy, American, appetizer, starter, party, game day, finger food
prep: 15
cook: 70
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
serving: about 7 pieces
freezable: false
portable: false
serveWith: [ranch-dressing, sweet-potato-fries, green-salad]
leftBehind:
  fat from chicken wings: 1/3
ingredients:
  - 3 lb chicken wings, bought split at the joints
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ½ tsp sea salt
  - 4 tbsp butter -> 3 tbsp avocado oil -> 3 tbsp refined coconut oil -> 3 tbsp ghee
  - 4 tbsp hot sauce, a mild, vinegary one
  - 1 tsp paprika
  - ½ tsp garlic powder
  - 4 stalks celery, cut into sticks
  - 2 carrots, cut into sticks
steps:
  - Heat the oven to 250°F. Line a rimmed baking sheet with foil and set a wire rack on it.
  - Dry the wings very well. Mix the cream of tartar, baking soda and salt, sprinkle them over and toss until evenly dusted.
  - Space the wings on the rack, thick skin up, and bake low in the oven for 30 minutes.
  - Move them to the upper third and raise the oven to 425°F. Bake for 40 to 45 minutes, until deep gold and crisp. They will be well past the safe 165°F.
  - Near the end, {melt|liquid=warm} the butter in a small pan over low heat and whisk in the hot sauce, paprika and garlic powder.
  - Whisk once more and toss with the wings in a large bowl. Serve at once, with the celery and carrots.
keeping: Keeps 3 days in the fridge. Reheat on a rack in a hot oven.
