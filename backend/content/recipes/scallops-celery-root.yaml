title: Seared Scallops on Celery Root Purée
author: arrowroot-kitchen
description: Deeply crusted scallops on a smooth, faintly sweet purée, with sizzled capers and lemon spooned over. Make the purée first, since the scallops take only minutes.
courses: [main]
seasons: [autumn, winter]
tags: seafood, shellfish, pan seared, pan fried, dinner party, romantic, Valentine's Day, special occasion
prep: 20
cook: 40
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: false
cautions: raw fish
ingredients:
  - 2 lb celery root
  - 2 cups chicken bone broth, unsalted
  - ½ tsp sea salt, divided
  - 1 ¼ lb sea scallops, dry-packed
  - 4 tbsp butter, divided -> 3 tbsp olive oil, divided -> 3 tbsp duck fat, divided -> 3 tbsp ghee, divided
  - 2 tbsp avocado oil
  - 2 tbsp capers, drained and patted dry
  - 1 lemon, cut into wedges
  - 2 tbsp parsley, chopped
steps:
  - Peel the celery root thickly and cut it into ¾-inch cubes. Simmer in a covered saucepan with the broth and half the salt until it crushes easily, about 20 minutes.
  - Meanwhile, pull the small, tough tab off the side of each scallop. Leave the scallops between paper towels, as only a dry surface will brown.
  - Lift the celery root into a blender and add half the butter. Blend with the lid vented, adding just enough of the hot broth to make a soft purée, and keep it warm.
  - Heat the avocado oil in a 12-inch cast-iron skillet over high heat until it shimmers. Season the scallops with the rest of the salt and set them in 1 inch apart, in batches if needed.
  - Leave them untouched until deeply browned, about 2 minutes. Turn and cook until springy and only just opaque, 1 to 2 minutes more, then move to a plate. For anyone who needs them cooked through, lower the heat and go on to 145°F.
  - Wipe out the skillet and let it cool for a minute. Add the capers and the rest of the butter and cook over medium heat until {the foam turns golden brown|the capers open and crisp}, 1 to 2 minutes.
  - Off the heat, stir in the parsley and squeeze in half the lemon. Set the scallops on the purée, spoon the sauce over and serve with the rest of the lemon.
keeping: The purée can be made 2 days ahead and chilled. Eat the scallops right away.
leftBehind:
  chicken bone broth: half
  sea salt: 1/5
serveWith: [green-salad, charred-broccoli, apple-fennel-slaw]
