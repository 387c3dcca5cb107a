title: Rosemary Lamb Chops with Seared Radishes
author: gentle-plate
description: Lamb needs no ~garlic~ when it has rosemary, lemon and mint. If raw radishes are too sharp for you, try them this way, browned in the pan until they are mild and juicy.
courses: [main]
seasons: [spring]
tags: like lamb cutlets, pan fried, skillet, one pan, Easter, romantic, spring
prep: 15
cook: 23
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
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
  - Lower the heat to medium and lay the lamb flat, using a second skillet if it is crowded. For pink meat, cook for 3 to 4 minutes a side, to 135°F. The USDA advises 145°F, so go on to that for young children, older adults and anyone pregnant or unwell.
  - Rest the lamb on a warm plate. Spoon out any dark bits and all but a film of drippings, then brown the radishes cut side down with the remaining salt for 4 minutes.
  - Add a splash of water, cover and cook for 3 minutes, until a knife just slips in. Off the heat, add the resting juices and half the lemon juice.
  - Toss the arugula, mint and lemon zest through the radishes, sharpen with more lemon juice to taste and serve with the chops.
keeping: You can keep leftover chops for 3 days in the fridge. The radishes and leaves are best on the day.
leftBehind:
  fat from lamb loin chops: 1/3
serveWith: [mashed-potatoes, dill-carrots, ratatouille]
