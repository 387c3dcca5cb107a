title: Hunter's Stew
author: slow-hearth
description: In Poland a pot of bigos is warmed and warmed again for days, and thought the better for it each time. Sauerkraut and fresh cabbage sink slowly down around pork, bacon, dried mushrooms and prunes, until it is smoky, sour and thick enough for a fork.
courses: [main]
seasons: [autumn, winter]
tags: bigos, casserole, braised, Polish, Eastern European, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, one pot, Dutch oven, comfort food, batch cooking, make ahead, winter
prep: 25
cook: 165
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: false
ingredients:
  - 2 lb pork shoulder, boneless
  - 1 oz dried porcini
  - 3 cups water, boiling
  - 8 oz bacon, smoked, chopped
  - 3 yellow onions, small, sliced
  - 1 lb green cabbage, shredded
  - 1 ½ lb sauerkraut, drained, brine saved
  - 4 oz prunes, pitted and halved
  - 2 bay leaves
  - 1 tsp caraway seeds
  - ½ tsp ground allspice
  - 1 tsp black pepper
  - sea salt, to taste
steps:
  - Cover the porcini with the boiling water and leave them to soak while you brown the meat. Cut the pork into 1 ½-inch pieces and pat it dry.
  - Fry the bacon in a 7-quart Dutch oven (a 5-quart one for three or four servings, a pair of pots for nine or twelve) over medium heat until golden, about 8 minutes, and lift it out. Brown the pork in the drippings over medium-high heat, about 7 minutes a batch, and lift that out too.
  - Lower the heat to medium and cook the onions for 6 minutes. Add the cabbage and stir for 5 minutes, until it collapses.
  - Lift the porcini into the pot, tearing any large ones, and follow them with their soaking liquid, holding back the gritty last spoonful.
  - Stir in the pork, bacon, sauerkraut, bay leaves, caraway, allspice and pepper. Cover and simmer over low heat for 1 ½ hours, stirring now and then and adding a splash of water if it sticks.
  - Add the prunes and cook uncovered for 30 to 40 minutes, stirring often, until the pork falls apart and the stew is brown and moist but not soupy.
  - Remove the bay leaves. Taste before adding salt, and stir in a little of the saved brine if you like it sharper.
keeping: It comes into its own on the second or third day, and will keep 4 days in the fridge or 3 months in the freezer.
cooker: Brown everything as written, and use half the water. Give it 7 hours on low in a slow cooker, or 30 minutes on high in a pressure cooker with the pressure left to fall. Then add the prunes and cook it down uncovered on the stove. Never give a pressure cooker less liquid than its maker asks.
leftBehind: nothing
serveWith: [mashed-potatoes, parsnip-mash, dill-carrots]
