title: Pork Chops with Apples and Thyme
author: weeknight-table
description: Sear the chops. Brown the apples while they rest. Broth and mustard clean the pan and make the sauce in one go.
courses: [main]
seasons: [autumn, winter]
tags: pork cutlets, pan fried, seared, skillet, one pan, weeknight, midweek, family, easy, autumn, fall
prep: 12
cook: 29
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 4 bone-in pork chops, about ¾ inch thick
  - 1 tsp sea salt
  - ½ tsp black pepper
  - 2 tbsp ghee, divided -> 2 tbsp lard, divided -> 2 tbsp avocado oil, divided -> 2 tbsp duck fat, divided
  - 2 apples, firm and tart, cored and cut into ½-inch wedges
  - 2 shallots, sliced
  - 6 sprigs fresh thyme
  - 1 cup chicken bone broth, unsalted
  - 1 tbsp Dijon mustard
  - 2 tsp apple cider vinegar
steps:
  - Pat the pork chops dry and snip through the rim of fat in a few places, so that they lie flat. Season with the salt and pepper.
  - Heat half the ghee in a 12-inch skillet over medium-high until it shimmers. Sear the chops in batches, with room between them, for about 4 minutes a side. You want them well browned and 145°F near the bone. Rest on a warm plate.
  - Lower the heat to medium and add the rest of the ghee with the apples, shallots and thyme. Cook for 5 to 6 minutes, turning once or twice, until the apples are golden.
  - Pour in the broth and scrape the pan. Simmer for 4 minutes, until it has reduced by half and the apples are tender but whole.
  - Off the heat, stir in the mustard, the vinegar and the juices from the plate. Pick out the thyme stems, return the chops and spoon the apples and sauce over them.
keeping: Fridge, 3 days. Rewarm on low, lid on, or the chops dry out.
serveWith: [parsnip-mash, brussels-sprouts-bacon, green-salad]
