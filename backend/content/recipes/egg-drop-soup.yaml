title: Egg Drop Soup
author: weeknight-table
description: Broth, ginger, eggs. Faster than takeout, and made from what's already in the fridge.
courses: [soup]
seasons: [winter, spring]
tags: egg flower soup, Chinese, Asian, takeout, takeaway, light lunch, starter, easy
prep: 6
cook: 11
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 5 cups chicken bone broth, unsalted
  - 1 oz fresh ginger, sliced into coins and smashed
  - 2 scallions, thinly sliced, pale and dark parts kept apart
  - ¼ tsp white pepper
  - 2 tbsp arrowroot starch
  - 4 tbsp water, cold
  - 4 large eggs
  - 1 tsp toasted sesame oil
  - 1 tsp sea salt
steps:
  - Put the broth, ginger, white pepper and the pale parts of the scallions in a 3-quart saucepan. Cover and bring to a boil over high heat, about 7 minutes.
  - Meanwhile, stir the arrowroot into the water until smooth. Beat the eggs with the sesame oil in a pitcher.
  - Lift out the ginger and add the salt, tasting as you go. Lower the heat to a bare simmer, stir up the arrowroot again and whisk it in for about 30 seconds, until the soup turns glossy.
  - Stir the soup in a slow circle. Pour in the eggs in a thin stream. Leave it for 30 seconds, until the ribbons are firm and opaque, then nudge them apart.
  - Ladle out and top with the dark parts of the scallions. Eat it now. It thins if reheated.
leftBehind:
  fresh ginger: all
