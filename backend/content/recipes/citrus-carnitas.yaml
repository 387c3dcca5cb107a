title: Citrus Carnitas
author: slow-hearth
description: For three hours the pork shoulder lies in a low oven with lard, orange and cinnamon, and wants nothing from you at all. Only at the end does it meet the broiler, where the edges crackle, and then raw onion, cilantro and lime to wake it.
courses: [main]
seasons: [any]
tags: pulled pork, shredded pork, roast pork, taco filling, Mexican, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, crowd, party, batch cooking, make ahead
prep: 20
cook: 205
serves: 8
sizes: [4, 5, 6, 8, 12]
pansForEverySize: true
freezable: true
portable: true
makes: [relish]
ingredients:
  - 4 lb pork shoulder, boneless and well marbled
  - 3 tsp sea salt
  - 2 tsp ground cumin
  - 2 tsp dried oregano
  - 2 oranges, halved
  - 2 white onions
  - 6 cloves garlic, smashed
  - 2 bay leaves
  - 1 cinnamon stick
  - 4 tbsp lard, melted
  - 4 limes
  - 1 bunch cilantro, chopped
steps:
  - Heat the oven to 300°F. Cut the pork into 2-inch chunks, toss with the salt, cumin and oregano, and pack it into a 9x13-inch baking dish. It must fit snugly to stay moist, so use an 8-inch square dish for four or five servings, and one of each for twelve.
  - Squeeze the oranges over the pork and tuck in half the spent rinds. Quarter half the onions and tuck them in too, with the garlic, bay leaves and cinnamon stick.
  - Pour on the lard, cover tightly with foil and bake for 3 to 3 ¼ hours, until a fork twists easily in the meat.
  - Meanwhile, finely dice the remaining onion and rinse it in cold water. Mix with the cilantro and squeeze in half the limes.
  - Lift the pork onto a rimmed baking sheet and break it into rough pieces. Strain the cooking liquid, then spoon enough from the top over the meat to make it glisten.
  - Broil the pork 4 inches from the heat for 4 to 5 minutes, until crisp on top. Turn the pieces and broil for 4 minutes more.
  - Moisten with a little more of the liquid. Serve with the onion relish and the remaining limes, cut into wedges.
keeping: Left in its own juices, the pork will keep 4 days in the fridge or 3 months in the freezer, and a hot skillet will make it crisp again. If it is to travel, send it cold, with an ice pack.
cooker: In place of the oven, give it 8 hours on low in a slow cooker. Or add a mugful of water, pressure-cook on high for 40 minutes and let the pressure fall by itself. Either way, finish under the broiler.
serveWith: [cassava-tortillas, cilantro-lime-cauliflower-rice, pickled-red-onions]
leftBehind:
  fat from pork shoulder: 1/4
  lard: half
  orange: half
  white onion: half
  sea salt: 1/5
