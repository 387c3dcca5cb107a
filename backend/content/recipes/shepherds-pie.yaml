title: Shepherd's Pie
author: slow-hearth
description: Lamb simmered with rosemary until rich and thick, under a lid of mashed potato with crisp, golden ridges. A few anchovies melt into the filling and leave only depth behind.
courses: [main]
seasons: [autumn, winter]
tags: cottage pie, mashed potato, casserole, bake, British, Irish, comfort food, family, batch cooking, make ahead, winter, meat pie
prep: 25
cook: 85
wait: 10
serves: 6
sizes: [3, 6, 9, 12]
pansForEverySize: true
freezable: true
portable: false
ingredients:
  - 2 lb ground lamb
  - 2 yellow onions, finely chopped
  - 12 oz carrots, finely diced
  - 3 tbsp tomato paste
  - 4 anchovy fillets
  - 2 sprigs fresh rosemary, leaves chopped
  - 2 cups beef broth, unsalted, made from bones
  - 2 ½ tsp sea salt, divided
  - 1 tsp black pepper
  - 3 lb russet potatoes, peeled and cut into chunks
  - 6 tbsp butter -> 4 tbsp duck fat -> 4 tbsp olive oil, mild -> 4 tbsp beef tallow -> 5 tbsp ghee
  - 1 tbsp arrowroot starch
steps:
  - Brown the lamb in a deep 12-inch skillet over medium-high heat, breaking it up, about 12 minutes. Spoon off most of the drippings, add the onions and carrots and cook for 8 minutes.
  - Stir in the tomato paste, anchovies and rosemary for 2 minutes. Add the broth, pepper and half the salt, and simmer gently, partly covered, for 20 minutes.
  - Meanwhile, heat the oven to 400°F. Cover the potatoes with cold water, bring to a boil and simmer for 15 minutes, until tender. Drain, saving a mugful of the water.
  - Mash the potatoes with the butter and remaining salt. Beat in {a splash|a few splashes} of the saved water, until the mash spreads easily but holds a peak.
  - Mix the arrowroot with a little cold water and stir it into the lamb off the heat. Spread the filling in a 9x13-inch baking dish. The smallest batch fits an 8-inch square dish. Use one of each for a batch and a half, and two big ones for the largest.
  - Spoon on the potatoes from the edges inward, sealing them to the dish, and rough up the top with a fork.
  - Bake on a rimmed sheet in the top third of the oven for about 30 minutes, until the ridges are golden and the center is 165°F. Let it settle for 10 minutes before serving.
keeping: Keeps 3 days in the fridge or 3 months in the freezer. Thaw overnight in the fridge and reheat at 350°F for about 40 minutes, to 165°F.
