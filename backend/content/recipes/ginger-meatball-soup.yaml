title: Ginger Pork Meatball Soup
author: gentle-plate
description: Like the inside of a ~wonton~, poached in a clear, gingery broth with greens. The meatballs are dropped straight in from a spoon, so there is nothing to fry.
courses: [soup, main]
seasons: [winter, spring]
tags: like wonton soup, mince, Chinese, Asian, one pot, light, sick day, family, kids, weeknight, midweek
prep: 20
cook: 18
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: true
portable: true
serveWith: nothing
makes: [meatballs]
leftBehind: nothing
ingredients:
  - 6 cups onion-free chicken broth
  - 12 oz carrots, peeled and thinly sliced
  - 2 tbsp fresh ginger, finely grated, divided
  - 1 ¼ lb ground pork
  - 4 tbsp chives, snipped
  - 4 tsp arrowroot starch
  - ½ tsp sea salt
  - ¼ tsp white pepper
  - 8 oz baby bok choy, sliced
  - 4 tsp fish sauce
  - 2 tsp toasted sesame oil
steps:
  - Put the broth, carrots and half the ginger in a wide pot and bring to a simmer.
  - Meanwhile, put the pork in a bowl with the chives, arrowroot, salt, white pepper and remaining ginger. Stir hard in one direction for 1 minute, until sticky. This is what holds the meatballs together.
  - Scoop up 1-inch balls with a wet spoon and slip them into the pot. Simmer gently for 6 minutes after the last goes in, until they reach 160°F, and skim off any foam.
  - Add the bok choy and cook for 2 minutes, until the stems are just tender.
  - Take off the heat and stir in the fish sauce and sesame oil. Quarter the meatballs for young children.
keeping: You can keep it for 3 days in the fridge or 3 months in the freezer, though the greens soften. Carry it piping hot in a warmed flask.
