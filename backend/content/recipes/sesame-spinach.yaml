title: Korean-Style Sesame Spinach
author: gentle-plate
description: Sigeumchi namul is spinach barely blanched, squeezed and dressed by hand with sesame. It is served cool, in small mounds, and tastes of far more than its few ingredients.
courses: [side]
seasons: [spring, autumn]
prep: 8
cook: 6
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 small mound
freezable: false
portable: true
ingredients:
  - 10 oz spinach, full-grown with stems, well washed
  - 1 tbsp sesame seeds
  - 1 tbsp toasted sesame oil
  - 1 tsp fish sauce
  - ⅛ tsp sea salt
  - ¼ cup scallion greens, finely sliced
steps:
  - Bring a 4-quart pot half full of water to a boil. Meanwhile, toast the sesame seeds in a small dry skillet over medium heat until golden, about 3 minutes.
  - Crush half the sesame seeds and stir them in a bowl with the sesame oil, fish sauce, salt and scallion greens.
  - Push the spinach under the boiling water for 30 seconds, just until the stems bend. Drain and rinse under cold water until cool.
  - Squeeze the spinach by handfuls until damp but no longer dripping, and cut it into 2-inch lengths.
  - Loosen the spinach into the bowl and work the dressing through with your fingers. Sprinkle with the remaining sesame seeds.
keeping: Keeps 3 days in the fridge.
