title: Picadillo-Stuffed Peppers
author: arrowroot-kitchen
description: Cuban-style beef, salty with olives and sweet with raisins, baked in pepper halves. The peppers get a head start in the oven, so they are properly tender.
courses: [main]
seasons: [summer, autumn]
tags: baked peppers, Cuban, Latin American, family, meal prep, make ahead
prep: 18
cook: 45
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 2 halves
freezable: true
portable: true
ingredients:
  - 4 large red bell peppers, halved through the stem and seeded
  - 2 tbsp olive oil, divided
  - ½ tsp sea salt, divided
  - 1 yellow onion, finely chopped
  - 1 ¼ lb ground beef
  - 4 cloves garlic, minced
  - 2 tsp ground cumin
  - 1 tsp dried oregano
  - 14 oz crushed tomatoes
  - ½ cup green olives, pitted and sliced
  - ¼ cup raisins
  - 2 tsp apple cider vinegar
steps:
  - Heat the oven to 425°F. Rub the peppers with half the oil and a quarter of the salt, and roast them cut side down on a sheet pan until they start to soften, about 20 minutes.
  - Meanwhile, warm the rest of the oil in a 12-inch skillet over medium-high heat and cook the onion until golden at the edges, about 5 minutes.
  - Add the beef and the remaining salt and cook, breaking it up, until browned, about 7 minutes. Stir in the garlic, cumin and oregano for 1 minute.
  - Add the tomatoes, olives and raisins. Simmer over medium-low heat until the mixture mounds on a spoon, about 10 minutes, then stir in the vinegar.
  - Turn the peppers over, tip out any liquid and pack them with the filling.
  - Bake until the tops are browned, a knife slips through the peppers and the filling reads 165°F, 15 to 20 minutes.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer, wrapped one by one. Thaw before reheating. Carry them with an ice pack.
leftBehind: nothing
serveWith: [cilantro-lime-cauliflower-rice, green-salad, sweet-potato-fries]
