title: Skirt Steak with Chimichurri
author: weeknight-table
description: Skirt steak takes a dark crust in minutes, and its open texture soaks up the Argentine sauce of parsley, oregano and garlic. Chopping the herbs with a knife keeps the sauce loose and bright.
courses: [main]
seasons: [summer]
tags: beef, churrasco, Argentinian, Argentine, pan seared, cast iron, weeknight, midweek, romantic, taco filling
prep: 12
cook: 13
wait: 5
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: true
makes: [chimichurri]
ingredients:
  - 1 ½ lb skirt steak
  - 1 ½ tsp sea salt, divided
  - ½ tsp black pepper
  - 2 cloves garlic, minced
  - 2 tbsp red wine vinegar
  - 1 tsp dried oregano
  - ½ tsp red pepper flakes
  - 1 bunch parsley, flat-leaf
  - 6 tbsp olive oil
  - 1 tbsp beef tallow
steps:
  - Cut the steak into 5-inch lengths and pat it very dry. Season with the black pepper and two thirds of the salt.
  - Stir the garlic, vinegar, oregano, red pepper flakes and the rest of the salt in a bowl. Finely chop the parsley leaves and stir them in with the olive oil.
  - Set a 12-inch cast-iron skillet over high heat for 3 minutes, with the fan on. Add the tallow and tilt to coat the pan.
  - Sear the steak, in batches if the pieces would touch, for 2 to 3 minutes a side, until deeply browned and 145°F in the thickest part.
  - Rest the steak on a board for 5 minutes, then slice it thinly across the grain, cutting short the long fibers that would make it chewy.
  - Spoon half the chimichurri over the slices and pass the rest at the table.
keeping: Meat and sauce keep 3 days in the fridge, packed apart, and are good cold. The sauce sets when chilled, so take it out 15 minutes ahead.
