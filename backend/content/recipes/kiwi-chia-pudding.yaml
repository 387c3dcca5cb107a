title: Kiwi Chia Pudding
author: gentle-plate
description: Stir it together after dinner, and a cool, light breakfast will be waiting. Orange juice is the only sweetness. The jars are small on purpose, since coconut milk and chia are gentlest in modest amounts.
courses: [breakfast]
seasons: [winter, spring]
tags: overnight oats, chia pots, breakfast jars, fruit, no cook, make ahead, meal prep, healthy, vegetarian, vegan
prep: 13
cook: 0
wait: 250
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 jar
freezable: false
portable: true
ingredients:
  - ¾ cup coconut milk, full-fat, well stirred
  - ½ cup water, warm
  - ½ cup orange juice
  - 1 tsp vanilla extract
  - ⅛ tsp sea salt
  - 1 lime, zest and juice
  - 6 tbsp chia seeds
  - 2 kiwis, ripe
  - 1 tbsp pumpkin seeds
steps:
  - Whisk the coconut milk and warm water until smooth, then whisk in the orange juice, vanilla, salt and lime zest.
  - Whisk in the chia seeds. Leave for 10 minutes and whisk again, right to the bottom, to break up any clumps.
  - Divide among 8-ounce jars, one per serving. Cover and chill for at least 4 hours, until thick enough to mound on a spoon.
  - On the day you eat it, peel and dice the kiwis and toss with a good squeeze of the lime juice. Pile them into the jars and scatter with the pumpkin seeds.
keeping: You can make the jars up to 4 days ahead and keep them in the fridge. Add the topping on the day.
