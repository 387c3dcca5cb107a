title: Chicken Bone Broth
author: slow-hearth
description: Begin in the morning, and let the pot murmur until evening. Roasted bones give the color and wings the body, while the vegetables are held back to the last two hours, so that it is still fresh enough to drink from a mug.
courses: [soup]
seasons: [any]
tags: homemade stock, bouillon, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, batch cooking, basics, sick day
prep: 25
cook: 550
wait: 30
serves: 12
sizes: [6, 12, 18]
serving: about 1 cup
freezable: true
portable: true
makes: [chicken bone broth, broth]
ingredients:
  - 3 lb chicken bones, such as backs, necks and feet
  - 2 lb chicken wings
  - 16 cups water, cold
  - 2 tbsp apple cider vinegar
  - 2 yellow onions, quartered, skins on
  - 8 oz carrots, cut into chunks
  - 2 stalks celery, cut into chunks
  - 2 bay leaves
  - 1 tsp black peppercorns
  - ½ bunch parsley
  - sea salt, to taste
steps:
  - Heat the oven to 425°F. Spread the chicken bones and chicken wings on a large rimmed baking sheet and roast for 40 minutes, until well browned.
  - Tip them into a 10-quart stockpot, or two pots for the largest batch. Loosen the browned bits on the sheet with some [an eighth] of the water and add that too, with the remaining water and the vinegar.
  - Bring just to a simmer, about 30 minutes, and skim off the foam. Cook partly covered over low heat for 6 hours, with a few bubbles always breaking. Top up with hot water to keep the bones covered.
  - Add the onions, carrots, celery, bay leaves and peppercorns and simmer for 2 hours more. Drop in the parsley for the last 10 minutes.
  - Lift out the solids and pour the rest through a fine sieve into a clean pot. Add salt to what you will drink, and leave what you will cook with unsalted.
  - Stand the pot in a sink of ice water and stir now and then until cool, about 30 minutes. Ladle into jars and refrigerate right away.
keeping: It will keep 4 days in the fridge, where it sets softly, or 3 months in the freezer in straight-sided jars with 1 inch of headroom. Bring it to a boil before serving. If it is to travel, let it go piping hot into a warmed flask.
cooker: Roast the bones, then put everything in together with only enough water to cover. Give it 12 hours on low in a slow cooker. Or fill a pressure cooker no more than two-thirds, cook on high for 2 hours and let the pressure fall by itself.
leftBehind: unknown
