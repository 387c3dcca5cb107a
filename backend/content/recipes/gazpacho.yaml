title: Gazpacho
author: arrowroot-kitchen
description: The smooth Andalusian kind, blended with enough olive oil to turn it creamy and orange. Make it when tomatoes are at their ripest, and serve it very cold.
courses: [soup]
seasons: [summer]
tags: cold soup, chilled soup, raw vegetables, Spanish, no cook, meatless, starter, lunch, make ahead, summer, vegetarian, vegan
prep: 25
cook: 0
wait: 210
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 2 ½ lb tomatoes, very ripe, cored
  - 1 cucumber, peeled, divided
  - 1 green bell pepper, small, seeded, divided
  - 1 shallot
  - 1 clove garlic
  - 1 ½ tsp sea salt
  - 1 ½ tbsp sherry vinegar
  - ½ cup olive oil
steps:
  - Finely dice a quarter of the cucumber and a quarter of the bell pepper, and chill them for the topping.
  - Roughly chop the rest of the cucumber and bell pepper with the tomatoes, shallot and garlic. Toss in a large bowl with the salt and vinegar and leave for 30 minutes to draw out the juices.
  - Blend the vegetables and all their liquid on high for 2 minutes, in batches if needed. With the motor running, slowly pour in all but a spoonful of the oil.
  - Press through a sieve into a pitcher, cover and chill for at least 3 hours.
  - Stir, and thin with a little cold water if it is too thick to sip. Pour into cold bowls and finish with the diced vegetables and drops of the remaining oil.
keeping: Keeps 3 days in the fridge and travels well in a chilled flask. Shake before pouring.
leftBehind: nothing
