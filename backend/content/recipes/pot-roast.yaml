title: Pot Roast
author: slow-hearth
description: A whole piece of chuck, left in a low oven for the afternoon until it can be served with two spoons. The onions melt into the juices, and the carrots and potatoes make it a full supper.
courses: [main]
seasons: [autumn, winter]
tags: Yankee pot roast, braised beef, chuck roast, American, one pot, Dutch oven, slow cooker, crockpot, pressure cooker, Instant Pot, Sunday lunch, comfort food, family, make ahead
prep: 20
cook: 235
serves: 6
sizes: [3, 4, 5, 6, 8]
freezable: false
portable: false
serveWith: nothing
cooker: Brown the beef and onions, and use half the broth. Slow-cook with the vegetables on low for 8 to 9 hours. Or pressure-cook on high for 60 minutes, release naturally, then add the carrots and potatoes for 5 minutes more at pressure. Never give a pressure cooker less liquid than its maker asks.
leftBehind:
  fat from beef chuck: 1/3
ingredients:
  - 3 lb beef chuck, bought in one piece
  - 2 tsp sea salt
  - ¾ tsp black pepper
  - 1 ½ tbsp avocado oil
  - 12 oz yellow onions, thickly sliced
  - 6 cloves garlic, crushed
  - 2 tbsp tomato paste
  - 2 ¼ cups beef bone broth, unsalted
  - 6 sprigs fresh thyme
  - 1 ½ lb carrots, peeled and cut into 2-inch lengths
  - 1 ½ lb Yukon Gold potatoes, cut into 2-inch chunks
  - 1 tbsp red wine vinegar
steps:
  - Heat the oven to 300°F. Dry the beef and rub it with the salt and pepper.
  - Heat the oil in a large Dutch oven over medium-high heat. Brown the beef for 6 minutes a side, until it is the color of mahogany, and lift it out.
  - Turn the heat to medium and cook the onions for 6 minutes. Stir in the garlic and tomato paste, then the broth and thyme, scraping up everything that has stuck.
  - Return the beef, bring to a simmer, cover and leave in the oven for 2 hours.
  - Turn the meat and push the carrots and potatoes down around it. Bring back to a simmer on the stove, cover and give it 1 ½ hours more in the oven, until a fork twists easily in the middle. If it is tough, it only wants longer.
  - Lift the meat and vegetables onto a platter. Discard the thyme stems, skim off the fat and boil the juices for 5 minutes, mashing in a chunk or two of potato to thicken them.
  - Stir in the vinegar, pull the beef into large pieces and pour the juices over.
keeping: It will keep 4 days in the fridge, with the meat lying in its juices. The potatoes do not freeze well.
