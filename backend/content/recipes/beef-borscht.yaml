title: Beef Shank Borscht
author: slow-hearth
description: The shank has the pot to itself for most of an afternoon, giving up its marrow, before the cabbage goes in. The beets are stewed apart with vinegar, as Ukrainian cooks have long done, and so the soup comes to the table a deep ruby.
courses: [soup]
seasons: [autumn, winter]
tags: borsch, borshch, Ukrainian, Eastern European, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, batch cooking, make ahead, winter
prep: 30
cook: 190
wait: 15
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: true
ingredients:
  - 2 ½ lb beef shank, cross-cut, bone in
  - 10 cups water
  - 2 bay leaves
  - 2 ¼ tsp sea salt
  - 2 tbsp lard
  - 6 oz yellow onion, chopped
  - 9 oz carrots, coarsely grated
  - 1 ½ lb beets, peeled and coarsely grated
  - 3 tbsp tomato paste
  - 3 tbsp apple cider vinegar, divided
  - 1 lb green cabbage, finely shredded
  - 3 cloves garlic, crushed
  - 1 bunch fresh dill, chopped
steps:
  - Put the beef and water in a 7-quart pot (a 5-quart one for three or four servings, a pair of large pots for nine or twelve), bring to a simmer and skim well. Add the bay leaves and salt and cook gently, partly covered, for 2 ½ hours, until the meat leaves the bone.
  - Toward the end of that time, melt the lard in a 12-inch skillet over medium heat. Cook the onion and carrots for 8 minutes, until soft and golden.
  - Stir in the beets, tomato paste, two-thirds of the vinegar and a ladleful from the pot. Cover and stew over low heat for 20 minutes, until tender.
  - Lift out the beef and discard the bay leaves. Add the cabbage to the pot and simmer for 15 minutes while you shred the meat and chop the marrow.
  - Add the meat, marrow and stewed beets, with more water if the pot is too thick to stir easily. Simmer very gently for 5 minutes; a hard boil turns the color brown.
  - Off the heat, stir in the garlic and half the dill. Cover and leave for 15 minutes, then sharpen to taste with the remaining vinegar and serve with the rest of the dill. It is lightly seasoned, so let the ~salt~ go around the table.
keeping: Tomorrow's bowl is always the deeper one. It will keep 4 days in the fridge, or 3 months in the freezer. If it is to travel, let it go piping hot into a warmed flask.
cooker: The shank can have its long simmer in a slow cooker, 8 hours on low, or in a pressure cooker no more than two-thirds full, 45 minutes on high with the pressure left to fall. Use a quarter less water, and finish on the stove.
leftBehind: nothing
