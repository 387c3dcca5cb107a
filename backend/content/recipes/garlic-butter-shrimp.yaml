title: Sizzling Garlic Shrimp
author: weeknight-table
description: Lots of garlic, a little smoke, one pan. Buy the shrimp peeled and this is a tapas bar on a Tuesday. The arugula wilts by itself.
courses: [main]
seasons: [any]
tags: shrimp scampi, gambas al ajillo, seafood, shellfish, Spanish, tapas, skillet, one pan, pescatarian, weeknight, midweek, easy
prep: 10
cook: 12
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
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
  - Warm the butter in a 12-inch skillet over medium until it {foams|shimmers}. Stir in the garlic for about 1 minute, until pale gold. Scoop the slices onto a plate before they burn.
  - Heat {stays at medium, or the pan scorches|up to medium-high}. Lay in the shrimp in one layer, in batches if they touch. Cook for about 2 minutes a side, until opaque right through and curled into a loose C. Move each batch to the plate.
  - Heat off. Tip everything back in, add the paprika, red pepper flakes and parsley, and squeeze in half the lemon.
  - Pour it all over the arugula, still sizzling. The rest of the lemon goes on the side.
serveWith: [rosemary-olive-flatbread, cilantro-lime-cauliflower-rice, duck-fat-potatoes]
