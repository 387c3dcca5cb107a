title: Roast Chicken with Carrots
author: slow-hearth
description: A Sunday dinner that looks after itself. The legs sit on top and grow crisp, the carrots and shallots lie beneath and grow sweet in the drippings, and by the end the garlic is soft enough to mash into a sauce.
courses: [main]
seasons: [any]
tags: roasted chicken, oven baked chicken, vegetables, sheet pan, traybake, one pan, Sunday roast, Sunday lunch, comfort food, family, easy
prep: 18
cook: 50
wait: 5
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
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
  - 1 ¼ tsp sea salt, divided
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
keeping: What is left will keep 4 days in the fridge, and 15 to 20 minutes uncovered in a 400°F oven will make the skin crisp again.
serveWith: [mashed-potatoes, green-salad, brussels-sprouts-bacon]
