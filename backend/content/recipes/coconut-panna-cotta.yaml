title: Coconut Panna Cotta with Strawberries
author: arrowroot-kitchen
description: Vanilla-scented coconut milk, set only just enough to tremble on the spoon and served in the glass under juicy, lime-sharpened strawberries.
courses: [dessert]
seasons: [spring, summer]
tags: pannacotta, pudding, Italian, no bake, dinner party, make ahead, summer
prep: 15
cook: 5
wait: 260
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: false
sweetener:
  honey for the panna cotta: taste
  honey for the topping: body
ingredients:
  - 2 cups coconut milk, well stirred
  - 1 ½ tsp gelatin
  - 2 tbsp water, cold
  - 3 tbsp honey, for the panna cotta
  - ⅛ tsp sea salt
  - 1 tsp vanilla extract
  - 8 oz strawberries, hulled and sliced
  - 2 tsp honey, for the topping
  - 2 tsp lime juice
steps:
  - Sprinkle the gelatin over the water in a mixing bowl and leave it for 5 minutes to swell.
  - Warm the coconut milk, the honey for the panna cotta and the salt over medium heat for about 4 minutes, until steaming. Do not let it boil.
  - Pour it over the gelatin, add the vanilla and whisk until a drop rubbed between your fingers feels smooth.
  - Set the bowl in ice water and stir now and then for 15 minutes, until cool and slightly thickened. This keeps it from separating into layers.
  - Pour into small glasses, one per serving. Cover and chill for at least 4 hours.
  - About 20 minutes before serving, toss the strawberries with the lime juice and the honey for the topping. Spoon them into the glasses with all their juices.
keeping: Keeps 3 days in the fridge without the strawberries.
