title: Bacon-Wrapped Dates
author: arrowroot-kitchen
description: Crisp and salty outside, soft as ~caramel~ within, with a smoky, orange-scented almond where the pit used to be.
courses: [snack]
seasons: [autumn, winter]
tags: devils on horseback, stuffed dates, appetizer, starter, canapés, tapas, nibbles, finger food, party, Christmas, holiday
prep: 15
cook: 22
wait: 5
serves: 4
sizes: [2, 4, 6, 8, 12]
serving: 3 dates
freezable: true
portable: true
ingredients:
  - 12 almonds, dry-roasted
  - 1 tsp orange zest
  - ¼ tsp smoked paprika
  - 12 Medjool dates
  - 6 slices bacon, thin-cut, halved crosswise
steps:
  - Heat the oven to 400°F and line a rimmed sheet pan with parchment. Rub the almonds with the orange zest and paprika.
  - Slit each date down one side and take out the pit. Tuck in an almond with a little of the zest and pinch it shut.
  - Stretch each piece of bacon slightly and roll it snugly around a date. Pin with a wooden toothpick and set seam side down on the pan.
  - Bake for 12 minutes, turn, and bake until the bacon is browned and crisp, 8 to 10 minutes more.
  - Drain on paper towels and let them cool for 5 minutes, as the centers are scalding.
  - Pull out the toothpicks for any child. For those under five, also take out the ~almond~ and chop the rest small, since a sticky mouthful can choke.
keeping: Keeps 3 days in the fridge. Or freeze them unbaked for 1 month and bake from frozen, allowing about 8 minutes more. Carry them with an ice pack.
leftBehind:
  fat from bacon: half
