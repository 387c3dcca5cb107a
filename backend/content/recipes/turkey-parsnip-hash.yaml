title: Turkey and Parsnip Hash
author: gentle-plate
description: A hot, filling breakfast that tastes of ~sausage~ and roast vegetables, and suits nearly every list. Make the full pan, and tomorrow's is ready too.
courses: [breakfast, main]
seasons: [autumn, winter]
tags: breakfast hash, breakfast skillet, eggless breakfast, mince, root vegetables, one pan, brunch, meal prep, make ahead
prep: 14
cook: 24
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: true
portable: true
serveWith: nothing
ingredients:
  - 4 tbsp olive oil, divided
  - 1 lb ground turkey
  - 1 tsp dried sage
  - 1 tsp fennel seeds, crushed
  - ¼ tsp black pepper
  - 1 tsp sea salt, divided
  - 1 lb parsnips, peeled and cut into ½-inch dice
  - 8 oz carrots, peeled and cut into ½-inch dice
  - ½ cup water
  - 4 oz baby spinach
  - 2 tsp lemon juice
  - 2 tbsp chives, snipped
steps:
  - Heat half the oil in a 12-inch skillet over medium-high heat. Add the turkey, sage, fennel seeds, pepper and half the salt. Cook for 7 minutes, leaving it in small chunks, until browned and 165°F, and move it to a plate.
  - Add the parsnips, carrots, water and remaining salt. Cover and cook over medium heat for 7 minutes, until almost tender.
  - Uncover and let the pan dry. Add the rest of the oil and fry over medium-high heat for 7 minutes, turning only now and then, until golden.
  - Return the turkey, and fold in the spinach until it wilts. Finish with the lemon juice and chives.
keeping: You can keep it for 3 days in the fridge or 2 months in the freezer. Reheat in a skillet until steaming. If you carry it, add an ice pack.
