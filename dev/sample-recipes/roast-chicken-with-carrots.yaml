title: Roast Chicken with Carrots
author: slow-hearth
description: Whole legs roast on top of carrots and shallots, so the skin crisps while the vegetables turn sweet in the drippings. Soft garlic and lemon make the pan juices a sauce.
courses: [main]
seasons: [any]
tags: roasted chicken, oven baked chicken, vegetables, sheet pan, traybake, one pan, Sunday roast, Sunday lunch, comfort food, family, easy
prep: 15
cook: 50
wait: 5
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 leg with vegetables
freezable: false
portable: false
ingredients:
  - 4 whole chicken legs, skin on
  - 2 tbsp butter, melted -> 2 tbsp duck fat, melted -> 2 tbsp olive oil -> 2 tbsp avocado oil -> 2 tbsp ghee, melted
  - 1 ½ lb carrots, peeled
  - 4 shallots, peeled and halved
  - 6 cloves garlic, unpeeled
  - 8 sprigs fresh thyme
  - 2 tsp sea salt, divided
  - ½ tsp black pepper
  - 1 lemon, halved
steps:
  - Heat the oven to 425°F. Pat the chicken very dry and season it all over with the pepper and three-quarters of the salt.
  - Cut the carrots into 3-inch lengths, splitting thick ones. Toss on a large rimmed baking sheet with the shallots, half the butter and the remaining salt.
  - Set the chicken on top, skin up, and tuck the garlic and thyme beneath it. Brush the skin with the remaining butter.
  - Roast for 25 minutes. Turn the carrots and add the lemon, cut side down.
  - Roast for 20 to 25 minutes more, until the skin is crisp and deep gold. The chicken is safe at 165°F, but legs are most tender at about 185°F.
  - Rest the chicken on a platter with the carrots and shallots for 5 minutes.
  - Squeeze the garlic from its skins into the pan and mash it with a splash of hot water, scraping up the browned bits. Sharpen with juice from the roasted lemon and spoon it around the chicken.
keeping: Keeps 4 days in the fridge. Reheat uncovered at 400°F for 15 to 20 minutes to crisp the skin.
