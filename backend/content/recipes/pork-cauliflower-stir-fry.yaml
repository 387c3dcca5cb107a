title: Fried Cauliflower Rice with Pork and Egg
author: weeknight-table
description: Crisp pork, soft egg, cauliflower fried hard. The whole dinner in one wok. Don't crowd it, or it steams.
courses: [main]
seasons: [any]
tags: egg fried rice, cauli rice, stir fry, stirfry, Chinese, Asian, wok, takeout, takeaway, one pan, weeknight, midweek, low carb
prep: 20
cook: 21
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: true
ingredients:
  - 1 head cauliflower, medium, cut into chunks
  - 4 large eggs
  - ¼ tsp sea salt, divided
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
  - Add the carrots, ginger and the pale parts of the scallions. Stir for 1 minute. Scoop it all onto the plate. The drippings stay in the pan.
  - Heat to high. Fry the cauliflower in batches no more than 1 inch deep, 4 to 5 minutes each. Toss only now and then. You want brown flecks and a little bite.
  - Everything back in. Pour the coconut aminos and fish sauce around the edge and toss until dry. Off the heat, add the sesame oil and the dark parts of the scallions.
keeping: Fridge, 3 days. Reheat in a hot, dry skillet. That's lunch. Taking it to work? Ice pack.
serveWith: nothing
