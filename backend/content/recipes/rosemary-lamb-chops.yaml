title: Rosemary Lamb Chops with Seared Radishes
author: gentle-plate
description: Thick loin chops with a rosemary crust, and radishes browned in the drippings until they turn mild and juicy. Lemon and mint cut through the richness.
courses: [main]
seasons: [spring]
tags: like lamb cutlets, pan fried, skillet, one pan, Easter, romantic, spring
prep: 7
cook: 23
serves: 4
sizes: [2, 4, 6, 8]
serving: 2 chops with radishes
freezable: false
portable: false
ingredients:
  - 2 lb lamb loin chops, 1 inch thick
  - 2 sprigs fresh rosemary, leaves finely chopped
  - 1 lemon, zest and juice
  - 1 ¼ tsp sea salt, divided
  - ½ tsp black pepper
  - 1 tbsp olive oil
  - 12 oz radishes, trimmed and halved
  - 2 oz arugula
  - 4 sprigs fresh mint, leaves torn
steps:
  - Rub the rosemary, pepper and most of the salt together with your fingers. Pat the lamb dry, coat it with the oil and press the mixture onto both sides.
  - Heat a 12-inch cast-iron skillet over medium-high heat. Stand the chops on their fatty edges, leaning together, for 3 minutes to crisp them.
  - Lower the heat to medium and lay the lamb flat, using a second skillet if it is crowded. Cook for 4 to 5 minutes a side, until well browned and 145°F inside.
  - Rest the lamb on a warm plate. Spoon out any dark bits and all but a film of drippings, then brown the radishes cut side down with the remaining salt for 4 minutes.
  - Add a splash of water, cover and cook for 3 minutes, until a knife just slips in. Off the heat, add the resting juices and half the lemon juice.
  - Toss the arugula, mint and lemon zest through the radishes, sharpen with more lemon juice to taste and serve with the chops.
