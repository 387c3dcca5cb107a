title: Turkey and Avocado Roll-Ups
author: small-forks
description: For the lunchbox that used to hold a ~sandwich~. Mashed avocado is the glue, the vegetables are shredded too fine to pick out, and anyone who can roll up a sleeping bag can help.
courses: [snack]
seasons: [any]
tags: rollups, pinwheels, wraps, sandwich, finger food, no cook, kids, kid-friendly, children, lunchbox, packed lunch, school, easy
prep: 13
cook: 0
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 2 roll-ups
freezable: false
portable: true
makes: [rolls]
ingredients:
  - 1 avocado, ripe
  - 2 tsp lime juice
  - 1 carrot, small, peeled
  - 1 Persian cucumber
  - 8 slices roast turkey breast, thin
steps:
  - Mash the avocado with the lime juice until smooth.
  - Grate the carrot on the fine side of a grater, so that there are no hard sticks to bite. Grate the cucumber on the coarse side and squeeze it dry in a towel.
  - Lay out the turkey and pat it dry. Spread the avocado thinly over each slice, right to the far edge, where it will seal the roll.
  - Pile the carrot and cucumber along the near edge, roll up snugly and set seam side down.
  - Leave the rolls whole for older children. For those under four, quarter them lengthwise and chop them small, since round slices are a choking hazard.
keeping: You can roll them the night before, as they are good for 1 day in the fridge. Pack them tightly in a small box, and tuck in an ice pack.
leftBehind: nothing
