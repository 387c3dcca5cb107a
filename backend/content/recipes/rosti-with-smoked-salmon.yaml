title: Potato Rösti with Smoked Salmon
author: gentle-plate
description: A slow weekend breakfast with no ~eggs or toast~ to work around. One big Swiss-style rösti, lacy outside and soft within, is cut into wedges and topped with smoked salmon and lemony cucumber.
courses: [breakfast]
seasons: [any]
tags: hash browns, hashbrowns, potato pancake, potato cake, latkes, lox, fish, Swiss, brunch, weekend
prep: 18
cook: 27
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: false
cautions: [raw fish]
ingredients:
  - 1 ½ lb russet potatoes, peeled
  - ¾ tsp sea salt
  - ¼ tsp black pepper
  - 4 tbsp duck fat, divided
  - 2 Persian cucumbers, thinly sliced
  - 1 tbsp capers, drained
  - 4 sprigs fresh dill, fronds picked
  - 1 lemon, cut into wedges
  - 8 oz smoked salmon, cold-smoked and thinly sliced
steps:
  - Coarsely grate the potatoes onto a clean towel and wring hard, until they stop dripping. Toss with the salt and pepper.
  - Heat half the duck fat in a 10-inch nonstick or well-seasoned skillet over medium heat. Scatter in the potatoes and pat them lightly into a round about ¾ inch thick; use a second skillet rather than go thicker.
  - Cover and cook for 5 minutes, then uncover and cook for 7 to 8 minutes more, until the underside is deep gold and the rösti slides when you shake the pan.
  - Slide it onto a plate, cover with a second plate and flip. If it cracks, simply press it together. Melt the remaining duck fat, slide the rösti back in and cook uncovered for 10 to 12 minutes, until crisp below and tender in the center.
  - Meanwhile, toss the cucumbers with the capers, dill and a good squeeze of lemon.
  - Slide the rösti onto a board. Cold-smoked salmon is cured but not cooked, so for anyone who avoids it raw, turn their share in the hot skillet until opaque and steaming (165°F).
  - Cut the rösti into wedges. Drape with the smoked salmon, top with the cucumbers and serve with the remaining lemon.
keeping: You can keep the plain rösti for 2 days in the fridge. It will be crisp again after 10 minutes in a 400°F oven.
leftBehind: nothing
