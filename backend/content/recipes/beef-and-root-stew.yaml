title: Beef and Root Stew
author: slow-hearth
description: Put this in the oven after lunch on a cold day, and let the house fill with thyme while the chuck slowly gives way. The roots wait their turn until the last hour or so, and come to the table still tasting of themselves.
courses: [main]
seasons: [autumn, winter]
tags: casserole, braised beef, hotpot, root vegetables, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, one pot, Dutch oven, comfort food, batch cooking, make ahead, family, winter
prep: 30
cook: 190
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: false
ingredients:
  - 3 lb beef chuck
  - 2 tsp sea salt, divided
  - 1 tsp black pepper
  - 2 tbsp beef tallow
  - 3 yellow onions, small, chopped
  - 6 cloves garlic, chopped
  - 3 tbsp tomato paste
  - 4 cups beef bone broth, unsalted
  - 6 sprigs fresh thyme
  - 1 lb carrots, peeled and cut into 1½-inch chunks
  - 1 lb parsnips, peeled and cut into 1½-inch chunks
  - 1 lb rutabaga, peeled and cut into 1-inch chunks
  - 2 tbsp apple cider vinegar, divided
steps:
  - Heat the oven to 325°F. Cut the beef into 2-inch pieces, pat dry and season with the pepper and two-thirds of the salt.
  - Melt the tallow in a 7-quart Dutch oven (a 5-quart one for three or four servings, a pair of pots for nine or twelve) over medium-high heat. Brown the beef well in uncrowded batches, about 8 minutes each, and move it to a bowl. Do not hurry this, for the color of the stew is made here.
  - Lower the heat to medium and soften the onions for 6 minutes. Add the garlic and tomato paste and stir for 2 minutes, until brick red.
  - Pour in the broth and half the vinegar, scraping the pot clean. Add the beef and thyme, bring to a simmer, cover and braise in the oven for 1 ¼ hours.
  - Stir in the carrots, parsnips and rutabaga with the remaining salt, return to a simmer and braise with the lid ajar for 1 to 1 ¼ hours, until everything is tender.
  - Discard the thyme stems and skim the surface. Crush some of the parsnips into the sauce to thicken it, then stir in the remaining vinegar and taste for seasoning.
keeping: It is better for a night's rest, and will keep 4 days in the fridge or 3 months in the freezer.
cooker: Brown everything as written, and use half the broth. Give it 8 hours on low in a slow cooker, with the roots on top. Or pressure-cook the beef on high for 25 minutes, let the pressure fall for 15, then add the roots and cook for 5 more.
serveWith: nothing
leftBehind:
  fat from beef chuck: 1/4
