title: Cauliflower Mash
author: arrowroot-kitchen
description: Smooth, rich and stiff enough to hold a pool of ~gravy~. The florets are steamed and then dried in the hot pot, so the mash is never watery.
courses: [side]
seasons: [autumn, winter]
tags: mashed cauliflower, cauliflower purée, like mashed potatoes, basics, low carb, comfort food, Thanksgiving, Sunday roast, vegetarian
prep: 11
cook: 21
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: false
leftBehind: nothing
ingredients:
  - 2 lb cauliflower florets, large ones halved
  - 2 cloves garlic, peeled
  - 4 tbsp butter, divided -> 3 tbsp olive oil, divided -> 3 tbsp ghee, divided
  - ¾ tsp sea salt
  - ⅛ tsp ground nutmeg
  - 4 tsp chives, snipped
steps:
  - Bring 1 inch of water to a boil in a large pot with a steamer basket. Add the cauliflower and garlic, cover and steam for 12 to 14 minutes, until a stem crushes easily under a fork.
  - Drain the pot and tip the vegetables into it. Stir over medium heat for 2 minutes to drive off the moisture.
  - Purée in a food processor with three-quarters of the butter, the salt and the nutmeg, scraping down once, until quite smooth. Add no liquid.
  - Spoon into a warm bowl, make a hollow and {drop|liquid=pour} in the rest of the butter. Scatter with the chives.
keeping: Keeps 4 days in the fridge or 2 months in the freezer. Reheat in an open pan, stirring, until it is thick again.
