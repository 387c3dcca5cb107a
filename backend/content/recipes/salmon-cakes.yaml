title: Little Salmon Cakes
author: small-forks
description: Crisp outside, soft inside and just the size for a small hand. Mashed potato holds them together and makes canned salmon taste mild.
courses: [main]
seasons: [any]
tags: salmon patties, fish cakes, fishcakes, croquettes, seafood, pescatarian, pantry, budget, finger food, kids, kid-friendly, children, toddlers, family, lunchbox
prep: 20
cook: 32
wait: 10
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 3 small cakes
freezable: true
portable: true
serveWith: [dill-carrots, green-salad, ranch-dressing]
makes: [cakes]
leftBehind:
  avocado oil: 1/3
ingredients:
  - 1 lb russet potatoes, peeled and cut into 1-inch chunks
  - 18 oz canned salmon, well drained
  - 2 tbsp chives, finely snipped
  - 1 lemon, zest grated, then cut into wedges
  - ¼ tsp sea salt
  - 4 tbsp cassava flour, divided
  - 4 tbsp avocado oil, divided
steps:
  - Cover the potatoes with water, bring to a boil and simmer for 12 minutes, until soft. Drain well, mash with nothing added and spread out to cool for 10 minutes.
  - Flake the salmon with your fingers, feeling for bones and taking them out. Mix it into the potato with the chives, the zest of the lemon, the salt and half the cassava flour.
  - Call a helper to squash it into 3 cakes per serving, each ¾ inch thick, and pat both sides with the remaining cassava flour.
  - Heat half the oil in a large nonstick skillet over medium heat. Fry half the cakes for 4 minutes a side, turning only once, until golden and hot right through. Repeat with the rest of the oil.
  - Let them cool a little, and serve with the wedges for squeezing.
keeping: Good for 3 days in the fridge or 2 months in the freezer. Warm them from frozen in a moderate oven. The middles should reach 165°F. In a lunchbox, add an ice pack.
