title: Shepherd's Pie
author: slow-hearth
description: The dish to come home to on a wet evening. Lamb is simmered with rosemary until it is rich and thick, then put to bed under mashed potato and baked until the ridges brown. The anchovies melt away, and leave only depth behind them.
courses: [main]
seasons: [autumn, winter]
tags: cottage pie, mashed potato, casserole, bake, British, Irish, comfort food, family, batch cooking, make ahead, winter, meat pie
prep: 30
cook: 85
wait: 10
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: false
ingredients:
  - 2 lb ground lamb
  - 3 yellow onions, small, finely chopped
  - 12 oz carrots, finely diced
  - 3 tbsp tomato paste
  - 3 anchovy fillets
  - 3 sprigs fresh rosemary, leaves chopped
  - 2 cups beef bone broth, unsalted
  - 2 tsp sea salt, divided
  - 1 tsp black pepper
  - 3 lb russet potatoes, peeled and cut into chunks
  - 6 tbsp butter -> 4 tbsp duck fat -> 4 tbsp olive oil, mild -> 4 tbsp beef tallow -> 5 tbsp ghee
  - 1 tbsp arrowroot starch
steps:
  - Brown the lamb in a deep 12-inch skillet over medium-high heat, breaking it up, about 12 minutes. Spoon off most of the drippings, add the onions and carrots and cook for 8 minutes.
  - Stir in the tomato paste, anchovies and rosemary for 2 minutes. Add the broth, pepper and half the salt, and simmer gently, partly covered, for 20 minutes.
  - Meanwhile, heat the oven to 400°F. Cover the potatoes with cold water, bring to a boil and simmer for 15 minutes, until tender. Drain, saving a mugful of the water.
  - Mash the potatoes with the butter and remaining salt. Beat in {a splash|a few splashes} of the saved water, until the mash spreads easily but holds a peak.
  - Mix the arrowroot with a little cold water and stir it into the lamb off the heat. Spread the filling in a 9x13-inch baking dish. A deep 8-inch square dish holds three or four servings. Use one of each for nine, and a pair of big ones for twelve.
  - Spoon on the potatoes from the edges inward, sealing them to the dish, and rough up the top with a fork.
  - Bake on a rimmed sheet in the top third of the oven for about 30 minutes, until the ridges are golden and the center is 165°F. Let it settle for 10 minutes before serving.
keeping: It will keep 3 days in the fridge, or 3 months in the freezer. Let it thaw overnight in the fridge, then give it about 40 minutes in a 350°F oven. The center should reach 165°F.
serveWith: nothing
leftBehind:
  fat from ground lamb: 1/3
