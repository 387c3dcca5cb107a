title: Brussels Sprouts with Bacon
author: arrowroot-kitchen
description: Sprouts cooked face down in the bacon pan until dark underneath and still green on top, then sharpened with a splash of cider vinegar.
courses: [side]
seasons: [autumn, winter]
tags: crispy sprouts, pan fried, pan roasted, green vegetables, skillet, Christmas, Thanksgiving, holiday
prep: 13
cook: 23
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 4 slices bacon, thick-cut
  - 1 lb Brussels sprouts, trimmed and halved
  - ¼ tsp sea salt
  - 2 tbsp water
  - 2 shallots, thinly sliced
  - 2 tsp apple cider vinegar
  - ¼ tsp black pepper
steps:
  - Cut the bacon into ½-inch strips and put it in a cold 12-inch skillet. Cook over medium heat, stirring now and then, until crisp, about 10 minutes.
  - Lift out the bacon. Lay the sprouts cut side down in its fat in one layer, using a second pan if they do not fit, and sprinkle with the salt.
  - Add the water, standing back as it spits, and cover at once. Cook without stirring for 5 minutes.
  - Uncover and tuck the shallots into the gaps. Cook until the sprouts are deep brown underneath and just tender, about 4 minutes, then toss for 2 minutes more.
  - Take the pan off the heat and stir in the vinegar, pepper and bacon.
keeping: Keeps 3 days in the fridge. A hot skillet brings back the crisp edges.
