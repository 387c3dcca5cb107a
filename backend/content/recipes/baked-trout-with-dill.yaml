title: Whole Baked Trout with Dill and New Potatoes
author: gentle-plate
description: A whole fish is easier than it looks, and the bone keeps it moist. Lemon, dill and capers do all the seasoning, and the potatoes bake underneath, so everyone can eat from the same pan.
courses: [main]
seasons: [spring, summer]
tags: whole fish, roasted fish, seafood, sheet pan, traybake, one pan, oven, pescatarian
prep: 15
cook: 40
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
pansForEverySize: true
serving: 1 small trout with potatoes
freezable: false
portable: false
ingredients:
  - 4 whole trout, cleaned, about 10 oz each
  - 1 ½ lb new potatoes, halved
  - 6 tbsp olive oil, divided
  - 1 ¼ tsp sea salt, divided
  - ½ tsp black pepper
  - 2 lemons
  - 1 bunch fresh dill
  - 2 tbsp capers, drained and chopped
steps:
  - Heat the oven to 425°F. Toss the potatoes with a third of the oil and half the salt on a 13x18-inch rimmed baking sheet, or on two for more than four servings. Roast cut side down for 20 to 22 minutes, until almost tender.
  - Meanwhile, thinly slice half the lemons and juice the rest. Chop the dill fronds and keep the stems.
  - Pat the trout dry and slash each side three times. Rub with half the remaining oil, season inside and out with the pepper and remaining salt, and fill with the lemon slices and dill stems.
  - Turn the potatoes and lay the trout over them, with space between. Bake for 15 to 18 minutes, until the flesh by the backbone is opaque and 145°F.
  - Stir the chopped dill, capers and lemon juice into the last of the oil.
  - To serve, cut along the back of each trout, slide off the top fillet and lift out the backbone from the tail, watching for fine bones. It does not matter if it breaks. Spoon the dressing over the trout and potatoes.
keeping: You can keep leftover trout for 2 days in the fridge. It comes off the bone most easily while still warm.
serveWith: [green-salad, charred-broccoli, apple-fennel-slaw]
