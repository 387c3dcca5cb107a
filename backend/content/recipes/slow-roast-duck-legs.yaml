title: Slow-Roast Duck Legs with Orange and Turnips
author: slow-hearth
description: Two unhurried hours in a low oven leave duck legs as tender as confit, their skin worn thin and crisp. The turnips and carrots join them halfway, and by the time the orange juice has boiled down to a glaze they are as good as the bird.
courses: [main]
seasons: [autumn, winter]
tags: duck confit, duck à l'orange, crispy duck, roasted, slow cooked, French, one pan, Sunday roast, dinner party, Christmas, holiday
prep: 20
cook: 145
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 1 leg with vegetables
freezable: false
portable: false
ingredients:
  - 4 duck legs
  - 2 oranges, zest and juice
  - 1 ¼ tsp sea salt, divided
  - 1 tsp ground coriander
  - ½ tsp black pepper
  - 8 sprigs fresh thyme
  - 10 oz turnips, peeled and cut into 1-inch pieces
  - 1 lb carrots, peeled and cut into 1-inch pieces
  - 1 tbsp apple cider vinegar
steps:
  - Heat the oven to 325°F. Pat the duck dry and prick the skin all over with a skewer, at a shallow angle so you miss the meat.
  - Season the duck all over with most of the salt. Rub the orange zest, coriander and pepper into the flesh side only, where they cannot scorch.
  - Lay the duck skin up on the thyme in a 9x13-inch metal roasting pan. Roast uncovered for 1 hour.
  - Turn the turnips and carrots in the drippings around the duck with the remaining salt, and roast for 1 hour more, until the meat is pulling from the bone and well past 165°F.
  - Take out the pan and raise the oven to 425°F. Spoon off nearly all the clear drippings, then pour the orange juice and vinegar over the vegetables, keeping the skin dry.
  - Roast for 12 to 15 minutes, until the skin is crisp and the juice is syrupy. Roll the turnips and carrots in the glaze and serve the duck on top.
keeping: It will keep 3 days in the fridge. Never throw out the drippings, but strain and freeze them against another day's roasting.
leftBehind:
  fat from duck legs: 2/3
serveWith: [braised-red-cabbage, green-salad, parsnip-mash]
