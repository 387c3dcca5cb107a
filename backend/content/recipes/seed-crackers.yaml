title: Five-Seed Crackers
author: honeycomb-bakehouse
description: Thin, toasty and loud in the snap. Soaked chia and flax are all that bind them. Roll them dead level, and the middle of the sheet will bake as crisp as the edge.
courses: [snack]
seasons: [any]
tags: seeded crackers, crispbread, savory, savoury biscuits, baking, nibbles, lunchbox, make ahead, vegetarian, vegan
prep: 15
cook: 60
wait: 50
serves: 8
sizes: [4, 8, 16]
pansForEverySize: true
serving: about 6 crackers
freezable: true
portable: true
ingredients:
  - ½ cup sunflower seeds, raw
  - ½ cup pumpkin seeds, raw
  - ¼ cup sesame seeds
  - ¼ cup chia seeds
  - ¼ cup ground flaxseed
  - ½ tsp sea salt
  - ¾ cup water, hot
  - 1 tbsp olive oil
steps:
  - Mix the sunflower seeds, pumpkin seeds, sesame seeds, chia seeds, flaxseed and salt. Stir in the water and olive oil.
  - Let it stand for 20 minutes, until it clings together in one sticky mass. Heat the oven to 300°F.
  - Roll it out between sheets of parchment to an even ⅛ inch, no thicker in the middle than at the edges. Slide onto a 13x18-inch baking sheet (a pair for the largest batch) and peel off the top paper.
  - Bake for 30 minutes, then cut into 2-inch squares, pressing straight down with a long knife. Turn them over with a spatula.
  - Bake for 25 to 30 minutes more, until golden and hard. Take out the outer crackers as they are ready, and give any that still bend another 5 to 10 minutes.
  - Cool on a rack for 30 minutes before storing.
keeping: Store stone cold in a tight tin for 2 weeks, or freeze for 3 months. To bring back the snap, give them 8 minutes at 300°F.
