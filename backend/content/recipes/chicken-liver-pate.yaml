title: Chicken Liver Pâté
author: slow-hearth
description: The humblest thing at the butcher's counter becomes, after a few hours in the cold, the richest thing on the table. Shallots and apple are cooked until sweet to mellow it, and more apple, cold and crisp, is all it asks to be spread on.
courses: [snack]
seasons: [autumn, winter]
tags: parfait, spread, dip, offal, organ meat, French, appetizer, starter, party, Christmas, make ahead
prep: 25
cook: 18
wait: 245
serves: 8
sizes: [4, 8, 12, 16]
serving: about 2½ oz with apple slices
freezable: true
portable: true
ingredients:
  - 1 lb chicken livers
  - 12 tbsp butter, soft, divided -> 9 tbsp duck fat, cold, divided -> 9 tbsp chicken fat, cold, divided -> 9 tbsp lard, soft, divided -> 9 tbsp ghee, soft, divided
  - 2 shallots, finely chopped
  - 4 apples, small and crisp
  - 2 cloves garlic, minced
  - 4 sprigs fresh thyme, leaves picked
  - 1 ¼ tsp sea salt
  - ½ tsp black pepper
  - ¼ tsp ground allspice
  - 2 tsp apple cider vinegar
steps:
  - Trim the sinews and any green patches from the livers, separate the lobes and pat dry. Peel and finely dice a quarter of the apples.
  - Melt a quarter of the butter in a 12-inch skillet over medium heat. Cook the shallots and diced apple for 8 minutes, until very soft and barely golden.
  - Add the livers, garlic, thyme, salt, pepper and allspice. Cook for 7 to 9 minutes, turning often, until the thickest pieces reach 165°F; color is no guide, so use a thermometer.
  - Stir in the vinegar and a splash of water, scrape everything into a food processor and cool for 5 minutes.
  - Blend for 2 minutes, adding two-thirds of the remaining butter a spoonful at a time. For the silkiest pâté, press it through a fine sieve.
  - Smooth into 6-ounce ramekins. Melt the last of the butter and pour it over {the tops, leaving the white solids behind|the tops in a thin layer}. Cover and chill for about 4 hours, until set.
  - Core and slice the remaining apples just before serving, and spread the pâté on them.
keeping: Under its seal it will keep 4 days in the fridge, or 2 months in the freezer. Let it thaw overnight in the fridge, and carry it with an ice pack.
leftBehind: nothing
