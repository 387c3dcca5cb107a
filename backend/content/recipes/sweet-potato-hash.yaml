title: Sweet Potato and Bacon Hash
author: arrowroot-kitchen
description: Sweet potatoes steamed tender, then browned in the fat from the bacon, with ribbons of kale and a splash of vinegar to cut the richness.
courses: [breakfast]
seasons: [autumn, winter]
tags: home fries, fry-up, skillet, one pan, brunch, meal prep, cooked breakfast
prep: 16
cook: 30
serves: 4
sizes: [2, 3, 4, 5, 6]
freezable: false
portable: true
ingredients:
  - 8 oz bacon, cut into short strips
  - 1 ½ lb sweet potatoes, scrubbed and cut into ½-inch dice
  - 1 red onion, chopped
  - ½ tsp sea salt
  - 4 oz kale, stemmed and thinly sliced
  - 4 sprigs fresh thyme, leaves only
  - 2 tsp apple cider vinegar
  - ½ tsp black pepper
steps:
  - Put the bacon in a cold 12-inch cast-iron skillet and cook over medium heat for about 10 minutes, until crisp.
  - Lift the bacon onto a plate. Leave enough fat to coat the pan generously and spoon off the rest.
  - Stir in the sweet potatoes, onion and salt. Add a splash of water, standing back as it spits, then cover and cook for 7 minutes, until almost tender.
  - Uncover, raise the heat to medium-high and press the hash flat. Cook for 8 to 10 minutes, turning it only twice, until well browned and soft inside.
  - Fold in the kale and thyme and cook for 2 minutes, until wilted.
  - Off the heat, toss with the bacon, vinegar and black pepper.
keeping: Keeps 4 days in the fridge. Reheat in a hot skillet to bring back the browned edges.
leftBehind:
  fat from bacon: 1/3
