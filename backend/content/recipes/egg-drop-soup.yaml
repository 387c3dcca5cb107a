title: Egg Drop Soup
author: weeknight-table
description: Silky ribbons of egg in gingery bone broth. A little arrowroot thickens the soup just enough to keep them afloat.
courses: [soup]
seasons: [winter, spring]
tags: egg flower soup, Chinese, Asian, takeout, takeaway, light lunch, starter, easy
prep: 5
cook: 10
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: false
ingredients:
  - 5 cups chicken bone broth
  - 1 oz fresh ginger, sliced into coins and smashed
  - 2 scallions, thinly sliced, pale and dark parts kept apart
  - ¼ tsp white pepper
  - 2 tbsp arrowroot starch
  - 4 tbsp water, cold
  - 4 large eggs
  - 1 tsp toasted sesame oil
  - 1 ¼ tsp sea salt, less if the broth is salted
steps:
  - Put the broth, ginger, white pepper and the pale parts of the scallions in a 3-quart saucepan. Cover and bring to a boil over high heat, about 7 minutes.
  - Meanwhile, stir the arrowroot into the water until smooth. Beat the eggs with the sesame oil in a pitcher.
  - Lift out the ginger and add the salt, tasting as you go. Lower the heat to a bare simmer, stir up the arrowroot again and whisk it in for about 30 seconds, until the soup turns glossy.
  - Stir the soup in a slow circle and pour in the eggs in a thin stream. Leave it alone for 30 seconds, until the ribbons are set (160°F), then nudge them apart.
  - Ladle into bowls and top with the dark parts of the scallions. Serve right away, as the soup thins if it is reheated.
