title: Chicken Fajita Skillet
author: weeknight-table
description: Smoky chicken, blistered peppers, lime, avocado. Slice it all first, cook it fast and put the pan on the table.
courses: [main]
seasons: [summer, autumn]
tags: fajitas, taco filling, Mexican, Tex-Mex, one pan, weeknight, midweek, family, meal prep, easy
prep: 20
cook: 20
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 1 ½ lb boneless chicken thighs
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 tsp dried oregano
  - ¼ tsp cayenne
  - 1 ½ tsp sea salt, divided
  - 2 tbsp avocado oil, divided
  - 2 red bell peppers, cut into ¼-inch strips
  - 1 red onion, cut into ¼-inch strips
  - 2 limes, halved
  - 2 avocados, sliced
  - 8 sprigs cilantro, torn
steps:
  - Cut the chicken into ½-inch strips. Toss with the cumin, paprika, oregano, cayenne, two thirds of the salt and half the oil while a 12-inch cast-iron skillet heats over medium-high.
  - Sear the chicken in batches, in one layer, for 3 minutes on the first side and 2 to 3 minutes on the second, until dark at the edges and 165°F. Move it to a clean plate.
  - Turn the heat to high and add the bell peppers and onion with the rest of the oil and salt. Cook for 5 minutes, tossing now and then, until blistered but not limp. Add a splash of water if the bottom of the pan starts to scorch.
  - Return the chicken with its juices, squeeze in half the limes and toss for 1 minute, scraping the pan clean.
  - Avocados and cilantro on top. The rest of the limes on the side.
keeping: Fridge, 4 days. Freezer, 2 months. Leave off the avocado and cilantro. Taking it to work? Ice pack.
serveWith: [cassava-tortillas, cilantro-lime-cauliflower-rice, pickled-red-onions]
