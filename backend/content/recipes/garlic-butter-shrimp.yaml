title: Sizzling Garlic Shrimp
author: weeknight-table
description: Shrimp cooked the tapas-bar way, with plenty of sliced garlic and a little smoke, then poured over arugula that wilts in the hot juices.
courses: [main]
seasons: [any]
tags: shrimp scampi, gambas al ajillo, seafood, shellfish, Spanish, tapas, skillet, one pan, pescatarian, weeknight, midweek, easy
prep: 7
cook: 8
serves: 4
sizes: [2, 4, 6]
freezable: false
portable: false
ingredients:
  - 1 ½ lb shrimp, extra-large, bought peeled and deveined, thawed if frozen
  - ½ tsp sea salt
  - 5 oz arugula
  - 5 tbsp butter -> 4 tbsp olive oil -> 4 tbsp avocado oil -> 4 tbsp ghee
  - 6 cloves garlic, thinly sliced
  - ¼ tsp red pepper flakes
  - ½ tsp smoked paprika
  - 1 lemon, cut into wedges
  - 6 sprigs parsley, chopped
steps:
  - Pat the shrimp very dry and toss them with the salt. Spread the arugula on a platter.
  - Warm the butter in a 12-inch skillet over medium heat until it {foams|shimmers}. Add the garlic and red pepper flakes and stir for about 1 minute, until fragrant but still pale.
  - Raise the heat to medium-high and spread the shrimp in the pan. Cook for 4 to 5 minutes, turning them over twice, until opaque right through and curled into a loose C (145°F).
  - Off the heat, stir in the paprika and parsley and squeeze in half the lemon.
  - Pour the shrimp and all the juices over the arugula while they still sizzle. Serve at once with the rest of the lemon.
