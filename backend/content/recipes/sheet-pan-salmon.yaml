title: Sheet-Pan Salmon and Asparagus
author: weeknight-table
description: One pan, lined, so nothing to scrub. Mustard, garlic and lemon go on the salmon. Whatever runs off seasons the asparagus.
courses: [main]
seasons: [spring]
tags: oven baked salmon, roasted salmon, traybake, one pan, fish, seafood, pescatarian, weeknight, midweek, healthy, easy, spring
prep: 15
cook: 13
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 1 lb asparagus, medium-thick, woody ends snapped off
  - 2 tsp avocado oil
  - 1 tsp sea salt, divided
  - 4 salmon fillets, about 6 oz each
  - ¼ tsp black pepper
  - 1 lemon
  - 2 tbsp butter, melted -> 2 tbsp olive oil -> 2 tbsp ghee, melted
  - 2 tsp Dijon mustard
  - 2 cloves garlic, finely grated
  - 4 sprigs fresh dill, chopped
steps:
  - Oven on first, to 425°F. Line a 13x18-inch sheet pan with parchment.
  - Roll the asparagus on the pan with the avocado oil and a quarter of the salt. Spread it in one layer, leaving the middle of the pan clear.
  - Pat the salmon dry and set it skin side down in the middle, with 1 inch between the pieces. Season with the pepper and the rest of the salt.
  - Grate the zest of the lemon into a small bowl and stir in the butter, mustard and garlic. Spoon this over the salmon.
  - Roast for 10 to 13 minutes, until the salmon parts into flakes and reads 145°F at its thickest. Lift the asparagus out sooner if a knife already slides into the stalks.
  - Cut the lemon into wedges and squeeze a few over the pan. Scatter with the dill, spoon the juices over everything and serve with the other wedges.
keeping: Fridge, 2 days. Eat it cold. It's better than reheated.
serveWith: [mashed-potatoes, cauliflower-mash, dill-carrots]
