title: Korean-Style Sesame Spinach
author: gentle-plate
description: Korea's sigeumchi namul, with scallion greens in place of the ~garlic~. An armful of leaves is barely blanched and dressed by hand, and becomes a few soft, savory mounds.
courses: [side]
seasons: [spring, autumn]
tags: sigeumchi namul, banchan, spinach salad, wilted greens, vegetables, Asian
prep: 13
cook: 9
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 lb spinach, full-grown with stems
  - 4 tsp sesame seeds
  - 4 tsp toasted sesame oil
  - 2 tsp fish sauce
  - ⅛ tsp sea salt
  - ¼ cup scallion greens, finely sliced
steps:
  - Bring a covered 4-quart pot half full of water to a boil. Meanwhile, wash the spinach well and toast the sesame seeds in a small dry skillet over medium heat until golden, about 3 minutes.
  - Crush half the sesame seeds and stir them in a bowl with the sesame oil, fish sauce, salt and scallion greens.
  - Push the spinach under the boiling water for 30 seconds, just until the stems bend. Drain and rinse under cold water until cool.
  - Squeeze the spinach by handfuls until damp but no longer dripping, and cut it into 2-inch lengths.
  - Loosen the spinach into the bowl and work the dressing through with your fingers. Sprinkle with the remaining sesame seeds.
keeping: You can make it up to 3 days ahead, and eat it straight from the fridge.
leftBehind: nothing
