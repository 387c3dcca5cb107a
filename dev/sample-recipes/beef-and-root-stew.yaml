title: Beef and Root Stew
author: slow-hearth
description: Chuck braised until it gives way to a spoon, in a dark sauce scented with thyme. The roots go in late, so each keeps its shape and its own taste.
courses: [main]
seasons: [autumn, winter]
tags: casserole, braised beef, hotpot, root vegetables, slow cooked, one pot, Dutch oven, comfort food, batch cooking, make ahead, family, winter
prep: 25
cook: 190
serves: 6
sizes: [3, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: false
ingredients:
  - 3 lb beef chuck
  - 1 tbsp sea salt, divided
  - 1 tsp black pepper
  - 2 tbsp beef tallow
  - 2 yellow onions, chopped
  - 4 cloves garlic, chopped
  - 3 tbsp tomato paste
  - 4 cups beef broth, unsalted, made from bones
  - 6 sprigs fresh thyme
  - 1 lb carrots, peeled and cut into 1½-inch chunks
  - 1 lb parsnips, peeled and cut into 1½-inch chunks
  - 1 lb rutabaga, peeled and cut into 1-inch chunks
  - 2 tbsp apple cider vinegar, divided
steps:
  - Heat the oven to 325°F. Cut the beef into 2-inch pieces, pat dry and season with the pepper and two-thirds of the salt.
  - Melt the tallow in a 7-quart Dutch oven (a 4-quart one for the smallest batch, two pots for the largest) over medium-high heat. Brown the beef well in uncrowded batches, about 8 minutes each, and move it to a bowl.
  - Lower the heat to medium and soften the onions for 6 minutes. Add the garlic and tomato paste and stir for 2 minutes, until brick red.
  - Pour in the broth and half the vinegar, scraping the pot clean. Add the beef and thyme, bring to a simmer, cover and braise in the oven for 1 ¼ hours.
  - Stir in the carrots, parsnips and rutabaga with the remaining salt, return to a simmer and braise with the lid ajar for 1 to 1 ¼ hours, until everything is tender.
  - Discard the thyme stems and skim the surface. Crush some of the parsnips into the sauce to thicken it, then stir in the remaining vinegar.
keeping: Better the next day. Keeps 4 days in the fridge or 3 months in the freezer.
cooker: After browning, give it 8 hours on low in a slow cooker, with a third less broth.
leftBehind: nothing
