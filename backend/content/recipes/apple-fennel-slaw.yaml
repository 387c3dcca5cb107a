title: Apple and Fennel Slaw
author: arrowroot-kitchen
description: A pale, very crunchy slaw in a lemon and mustard dressing, sharp enough to cut through anything rich.
courses: [side]
seasons: [autumn, winter]
tags: coleslaw, salad, raw vegetables, no cook, barbecue, BBQ, picnic, potluck, vegetarian, vegan
prep: 20
cook: 0
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 lemon, juiced
  - 2 tsp Dijon mustard
  - ½ tsp sea salt
  - 3 tbsp olive oil
  - 1 large fennel bulb, with its fronds
  - 2 stalks celery
  - 2 apples, crisp and sweet
  - black pepper, to taste
steps:
  - Whisk the juice of the lemon with the mustard and salt in a large bowl, then whisk in the oil.
  - Pick and save the fennel fronds. Quarter and core the bulb, then shave it crosswise as thinly as you can. Slice the celery thinly on a slant.
  - Cut the unpeeled apples into matchsticks, turning them in the dressing as you go so they stay white.
  - Add the fennel and celery and toss with your hands. Season with pepper and scatter the fronds on top.
keeping: Stays crisp for 1 day in the fridge.
