title: Turkey Larb in Lettuce Cups
author: gentle-plate
description: All the sour, salty freshness of Laotian larb, without the ~chilies or shallots~. Ginger and white pepper give a milder warmth, and each person fills as many leaves as feels right.
courses: [main]
seasons: [spring, summer]
tags: lettuce wraps, san choy bow, laab, warm salad, Thai, Laotian, Asian, weeknight, midweek, light lunch, low carb
prep: 23
cook: 13
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 ½ lb ground turkey, preferably dark meat
  - 2 tbsp sesame seeds
  - 2 stalks lemongrass
  - 1 tbsp avocado oil
  - 1 oz fresh ginger, peeled and minced
  - ½ tsp white pepper
  - 2 ½ tbsp fish sauce
  - 2 limes, juiced
  - ½ cup scallion greens, thinly sliced
  - 1 bunch fresh mint, leaves torn
  - ½ bunch cilantro, roughly chopped
  - 2 heads butter lettuce, leaves separated
steps:
  - Toast the sesame seeds in a dry 12-inch skillet over medium heat until deep gold, about 3 minutes. Tip them out and crush them coarsely in a mortar or under a jar.
  - Peel the tough layers from the lemongrass and mince the tender bottom 3 inches very finely.
  - Heat the oil in the skillet over medium-high heat. Fry the lemongrass and ginger for 1 minute, until fragrant.
  - Add the turkey, white pepper and a splash of water. Cook for 6 to 8 minutes, breaking it into small crumbs, until it reaches 165°F but is still juicy and pale.
  - Off the heat, stir in the fish sauce and lime juice. Once the steam dies down, fold in the scallion greens, mint, cilantro and sesame seeds.
  - Spoon the warm larb into the lettuce leaves at the table, and eat with your hands.
keeping: You can keep the filling for 3 days in the fridge, and it is good cold. The lettuce stays crisp in a box of its own. If you take it with you, add an ice pack.
serveWith: [sesame-spinach, smashed-cucumbers, cilantro-lime-cauliflower-rice]
