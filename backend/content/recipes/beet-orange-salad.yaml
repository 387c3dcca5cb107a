title: Beet, Orange and Walnut Salad
author: arrowroot-kitchen
description: Roasted beets soak up a shallot dressing while they are warm, then meet cold orange slices and toasted walnuts. Layering instead of tossing keeps the colors clear.
courses: [side]
seasons: [winter, spring]
tags: roasted beets, winter salad, citrus, vegetables, starter, appetizer, lunch, make ahead, Christmas, vegetarian, vegan
prep: 25
cook: 55
wait: 20
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 ½ lb beets, medium, scrubbed
  - ½ cup walnuts
  - 2 oranges
  - 1 shallot, thinly sliced
  - 1 ½ tbsp apple cider vinegar
  - ½ tsp sea salt
  - 3 tbsp olive oil
  - 2 tbsp fresh dill, torn
  - black pepper, to taste
steps:
  - Heat the oven to 400°F. Put the beets in a baking dish with ¼ inch of water, cover tightly and roast until a knife slides to the center, 50 to 55 minutes.
  - While they roast, toast the walnuts on a small pan alongside for 5 minutes, then break them up.
  - Cut the peel and pith from the oranges and slice them into rounds. Tip the juice from the board into a large bowl and add the shallot, vinegar and salt.
  - Cool the beets for 10 minutes, then rub off their skins with a paper towel and cut them into wedges.
  - Whisk the oil into the bowl, add the warm beets and leave for 10 minutes, turning once.
  - Layer the beets and oranges on a platter and spoon the dressing over. Finish with the walnuts, dill and plenty of pepper.
keeping: Keeps 3 days in the fridge. Pack the walnuts separately so they stay crunchy.
