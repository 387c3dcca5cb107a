title: Acorn Squash Stuffed with Mushrooms and Pecans
author: arrowroot-kitchen
description: Caramelized squash halves heaped with well-browned mushrooms, kale and toasted pecans. It is a meatless main with enough presence for a holiday table.
courses: [main]
seasons: [autumn, winter]
tags: like stuffed pumpkin, roasted, baked, stuffing, vegetables, meatless, veggie, Thanksgiving, Christmas, holiday, autumn, fall, vegetarian
prep: 25
cook: 55
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 1 squash half
freezable: false
portable: false
ingredients:
  - 2 acorn squash, halved through the stem and seeded
  - 4 tbsp butter, melted, divided -> 4 tbsp olive oil, divided -> 4 tbsp avocado oil, divided -> 4 tbsp ghee, melted, divided
  - 1 ¼ tsp sea salt, divided
  - 1 cup pecans, roughly chopped
  - 1 lb cremini mushrooms, chopped
  - 2 shallots, finely chopped
  - 2 tsp fresh thyme, leaves only
  - 4 oz kale, stemmed and shredded
  - 1 tbsp apple cider vinegar
  - ½ tsp black pepper
steps:
  - Heat the oven to 400°F. Brush the cut sides of the squash with a quarter of the butter and sprinkle with half the salt.
  - Roast the squash cut side down on a lined sheet pan until the rims are browned and a knife slides in easily, 35 to 40 minutes.
  - Meanwhile, stir the pecans in a dry 12-inch skillet over medium heat until fragrant, about 4 minutes, and tip them out.
  - Add the mushrooms with the rest of the butter and raise the heat to medium-high. Cook, stirring rarely, until dry and deep brown, 10 to 12 minutes.
  - Add the shallots, thyme and remaining salt and cook for 3 minutes. Stir in the kale with a splash of water until tender, about 3 minutes, then add the vinegar and pepper.
  - Scoop a few spoonfuls from each squash half, leaving a ½-inch wall. Mash this into the mushrooms to bind them, and fold in most of the pecans.
  - Heap the filling into the squash and bake until crisp on top, about 10 minutes. Scatter with the last of the pecans.
keeping: Keeps 3 days in the fridge. Reheat, covered, in a moderate oven for about 25 minutes.
serveWith: [braised-red-cabbage, apple-fennel-slaw, green-salad]
