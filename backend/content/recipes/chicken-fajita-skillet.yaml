title: Chicken Fajita Skillet
author: weeknight-table
description: Strips of cumin-rubbed chicken thigh with blistered peppers and onion, brought to the table in the pan with lime and cool avocado.
courses: [main]
seasons: [summer, autumn]
tags: fajitas, taco filling, Mexican, Tex-Mex, one pan, weeknight, midweek, family, meal prep, easy
prep: 12
cook: 18
serves: 4
sizes: [2, 4, 6, 8]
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
  - Top with the avocados and cilantro, and serve with the rest of the limes.
keeping: Without the avocado and cilantro, keeps 4 days in the fridge or 2 months in the freezer.
