title: Fried Cauliflower Rice with Pork and Egg
author: weeknight-table
description: Crisp-edged pork, soft curds of egg and cauliflower fried hard in the drippings. The seasoning goes in last, which keeps the cauliflower dry and separate.
courses: [main]
seasons: [any]
tags: egg fried rice, cauli rice, stir fry, stirfry, Chinese, Asian, wok, takeout, takeaway, one pan, weeknight, midweek, low carb
prep: 14
cook: 16
serves: 4
sizes: [2, 4, 6]
freezable: false
portable: true
ingredients:
  - 1 head cauliflower, medium, cut into chunks
  - 4 large eggs
  - ½ tsp sea salt, divided
  - 1 tbsp lard
  - 1 lb ground pork
  - 2 carrots, coarsely grated
  - 1 oz fresh ginger, grated
  - 4 scallions, sliced, pale and dark parts kept apart
  - 3 tbsp coconut aminos
  - 1 tbsp fish sauce
  - 2 tsp toasted sesame oil
steps:
  - Pulse the cauliflower in a food processor, half at a time, to coarse crumbs, or use the large holes of a grater. Blot it well with a towel.
  - Beat the eggs with a little of the salt. Melt the lard in a 14-inch wok or your widest skillet over medium-high heat, scramble the eggs for about 1 minute, until just set, and tip them onto a plate.
  - Press the pork into the pan, sprinkle with the rest of the salt and leave it for 3 minutes to brown. Break it up and fry for 2 minutes more, until crisp in places and 160°F.
  - Add the carrots, ginger and the pale parts of the scallions, and stir for 1 minute.
  - Turn the heat to high and add the cauliflower. Fry for 5 to 6 minutes, tossing only once a minute, until it is flecked with brown and still has a little bite.
  - Pour the coconut aminos and fish sauce around the edge of the pan and toss until dry. Off the heat, fold in the eggs, sesame oil and the dark parts of the scallions.
keeping: Keeps 3 days in the fridge. Reheat in a hot, dry skillet.
