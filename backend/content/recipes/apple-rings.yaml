title: Apple Rings with Sunflower Butter
author: small-forks
description: A snack and something to do, all in one. You slice and spread, and they take charge of the raspberries and a snowfall of coconut. Expect faces.
courses: [snack]
seasons: [autumn]
tags: apple slices, apple donuts, fruit, no cook, kids, kid-friendly, children, toddlers, lunchbox, after school, easy, vegetarian, vegan
prep: 12
cook: 5
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: about 4 rings
freezable: false
portable: true
ingredients:
  - 2 apples, sweet and crisp
  - 2 tsp lemon juice
  - 4 tbsp sunflower seed butter, smooth
  - ½ tsp ground cinnamon
  - ½ cup raspberries, torn into small pieces
  - 1 tbsp shredded coconut, the fine kind
steps:
  - Slice the apples crosswise into ¼-inch rounds. Stamp the core and seeds out of each with a small cutter or the tip of a knife.
  - Raw apple can choke children under four. Peel their rings and steam them for about 4 minutes, until they mash easily between finger and thumb, then cool them under cold water.
  - Brush the apple rings with the lemon juice to keep them pale, and blot them dry so that the topping sticks.
  - Stir the sunflower butter with the cinnamon, adding warm water by drops if it is stiff. Spread it thinly on the rings; a thick blob is hard for a child to swallow.
  - Set out the raspberries and coconut, and let everyone top their own.
keeping: Best eaten today. Off to school? Press the rings together in pairs, sticky sides in, and tuck in an ice pack.
