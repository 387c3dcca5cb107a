title: Skirt Steak with Chimichurri
author: weeknight-table
description: The fastest steak there is, done the Argentine way. Parsley, oregano and garlic go on after, so no marinating. No blender, either.
courses: [main]
seasons: [summer]
tags: beef, churrasco, Argentinian, Argentine, pan seared, cast iron, weeknight, midweek, romantic, taco filling
prep: 15
cook: 13
wait: 5
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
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
  - Sear the steak, in batches if the pieces touch, for 2 to 3 minutes a side. Pull it at 130°F for medium-rare. Feeding young children, older adults, anyone pregnant or unwell? Go on to the USDA's 145°F.
  - Rest it on a board for 5 minutes. Slice thin, across the grain, or it will be chewy.
  - Spoon half the chimichurri over the slices and pass the rest at the table.
keeping: Fridge, 3 days, meat and sauce apart. Good cold. The sauce sets, so take it out 15 minutes ahead. Taking it to work? Ice pack.
serveWith: [sweet-potato-fries, green-salad, charred-broccoli]
