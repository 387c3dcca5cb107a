title: Lamb Kofta with Tahini
author: weeknight-table
description: Grate, knead, shape, broil. Spiced lamb on lemony tahini, with no skewers to thread and no pan to scrub.
courses: [main]
seasons: [spring, summer]
tags: kofte, kefta, kebabs, kabobs, lamb meatballs, Middle Eastern, Lebanese, Turkish, Mediterranean, grilled, broiled, weeknight, midweek
prep: 23
cook: 10
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 3 kofta
freezable: true
portable: true
ingredients:
  - 1 yellow onion, small
  - 1 ½ lb ground lamb
  - 1 bunch parsley, small, finely chopped, divided
  - 2 tsp ground cumin
  - 1 tsp ground allspice
  - ½ tsp ground cinnamon
  - 1 ½ tsp sea salt, divided
  - 6 tbsp tahini
  - 1 lemon, juiced
  - 1 clove garlic, finely grated
  - 5 tbsp water, cold
  - 1 English cucumber, sliced
steps:
  - Set a rack 4 inches below the broiler and heat it on high. Line a rimmed sheet pan with foil.
  - Coarsely grate the onion and squeeze it hard over the sink. Knead it with the lamb, cumin, allspice, cinnamon and three quarters of the parsley and salt for 1 minute, until tacky.
  - Wet your hands. Shape 3 kofta per serving, each a log about 4 inches long. Space them out on the pan.
  - Broil for 8 to 10 minutes, turning once, until well browned and 160°F in the center.
  - Meanwhile, whisk the tahini with the lemon juice, garlic and the rest of the salt. It will seize. Keep going, and whisk in the water bit by bit until it pours.
  - Spread the sauce on plates, lay the kofta and cucumber on it and scatter with the rest of the parsley.
keeping: Cooked kofta, 3 days in the fridge or 3 months in the freezer. Sauce, 4 days in the fridge. Loosen it with water. Taking it to work? Ice pack.
serveWith: [cassava-tortillas, cilantro-lime-cauliflower-rice, pickled-red-onions]
leftBehind:
  fat from ground lamb: 1/3
