title: Maple-Mustard Pork Tenderloin with Parsnips
author: gentle-plate
description: A Sunday roast with nothing to pick around. The pork is lean and mild, the parsnips caramelize at their tips, and a measured amount of maple makes both the glaze and the sauce.
courses: [main]
seasons: [autumn, winter]
tags: roast pork, roasted, pork fillet, glazed, sheet pan, traybake, Sunday roast, autumn, fall, one pan
prep: 18
cook: 35
wait: 5
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
sweetener: glaze
ingredients:
  - 1 ½ lb pork tenderloin, silver skin removed
  - 1 ½ lb parsnips, peeled
  - 3 tbsp olive oil, divided
  - 1 tsp sea salt, divided
  - 6 sprigs fresh thyme
  - 3 tbsp maple syrup
  - 3 tbsp Dijon mustard, with no ~onion or garlic~
  - 1 tbsp apple cider vinegar
  - ½ tsp black pepper
steps:
  - Heat the oven to 425°F. Cut the parsnips into batons ¾ inch thick and toss on a rimmed baking sheet with the thyme, two-thirds of the oil and half the salt. Roast for 15 minutes.
  - Meanwhile, whisk the maple syrup, mustard and vinegar, and set half of this glaze aside. Pat the pork dry and season it with the pepper and remaining salt.
  - Heat the remaining oil in a 12-inch skillet over medium-high heat. Brown the pork on all sides, about 6 minutes. Save the skillet and its browned bits for the sauce.
  - Turn the parsnips, lay the pork among them and brush it thickly with the glaze. Roast for 14 to 18 minutes, until the center reaches 145°F.
  - Rest the pork on a board for 5 minutes. Leave the parsnips in the oven if they need more color.
  - Pour the reserved glaze and a good splash of water into the skillet. Simmer for 1 minute, scraping the bottom clean, then slice the pork and spoon the sauce over it.
keeping: You can keep it for 3 days in the fridge. Sliced thinly and eaten cold, the pork makes an easy lunch. If you take it with you, add an ice pack.
serveWith: [green-salad, braised-red-cabbage, brussels-sprouts-bacon]
