title: Oven Barbecue Ribs
author: slow-hearth
description: Rubbed with spice, wrapped up and forgotten in a low oven until the bones loosen, then lacquered under the broiler. There is ample time to make the sauce while they cook.
courses: [main]
seasons: [summer, autumn]
tags: BBQ ribs, sticky ribs, pork ribs, American, slow cooked, slow cooker, pressure cooker, Instant Pot, cookout, game day, finger food, family
prep: 15
cook: 175
wait: 5
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: about 5 ribs
freezable: true
portable: false
serveWith: [creamy-coleslaw, sweet-potato-fries, green-salad]
cooker: Curl the rubbed ribs into a slow cooker and cook on low for 7 hours. Or stand them on the trivet of a pressure cooker, over the least water it allows, and cook on high for 25 minutes with a natural release. Broil with the sauce as written.
leftBehind:
  fat from baby back ribs: 1/3
ingredients:
  - 4 lb baby back ribs
  - 4 tsp smoked paprika
  - 1 tsp garlic powder
  - 1 tsp ground cumin
  - ¾ tsp sea salt
  - 1 tsp black pepper
  - 1 cup homemade barbecue sauce, divided
steps:
  - Heat the oven to 300°F. Turn the ribs bone side up, work a blunt knife under the papery membrane, grip it with a paper towel and peel it away.
  - Mix the paprika, garlic powder, cumin, salt and pepper and rub them into both sides.
  - Wrap each rack tightly in foil and lay it meat side up on a rimmed baking sheet. Bake for 2 ½ to 3 hours, until the meat has drawn back from the bones and a knife slides between them with no effort. They will be near 200°F, far past the safe 145°F.
  - Open the foil, minding the steam, and pour off the liquid. Heat the broiler, with a rack 6 inches below it.
  - Brush the ribs with half the barbecue sauce and broil for 3 minutes, until it bubbles. Brush on the rest of the barbecue sauce and broil for 2 to 3 minutes more. Stay close, as it goes from dark to burnt in moments.
  - Rest for 5 minutes, then cut between the bones.
keeping: They will keep 4 days in the fridge or 3 months in the freezer. Reheat in foil in a moderate oven.
