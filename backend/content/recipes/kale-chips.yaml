title: Sesame Kale Chips
author: arrowroot-kitchen
description: Thin, salty and shatteringly crisp, with sesame caught in every curl. Dry leaves and a low oven keep them from turning bitter.
courses: [snack]
seasons: [any]
tags: kale crisps, crispy kale, vegetable chips, oven baked, roasted, nibbles, savory, savoury, healthy, vegetarian, vegan
prep: 15
cook: 20
wait: 3
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: true
makes: [chips]
ingredients:
  - 8 oz kale, curly
  - 1 tbsp olive oil
  - 2 tsp toasted sesame oil
  - 1 tbsp sesame seeds
  - ¼ tsp sea salt
steps:
  - Heat the oven to 300°F. Strip the kale from its stems, tear it into 2-inch pieces and dry it thoroughly in a towel.
  - Rub the olive oil and sesame oil into the leaves until every fold shines. Toss with the sesame seeds and salt.
  - Spread the kale in a single layer on lined sheet pans, and sprinkle on whatever is left in the bowl.
  - Bake for 18 to 20 minutes, swapping the pans halfway, until papery but still green. Take out any early pieces before they brown.
  - Leave on the pans for 3 minutes to crisp fully.
keeping: Once cold, they keep 2 days in an airtight container at room temperature.
