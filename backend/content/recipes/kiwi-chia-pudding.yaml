title: Kiwi Chia Pudding
author: gentle-plate
description: A light coconut pudding, sweetened with orange juice, that sets in the fridge and is topped with tart kiwi. Stir it together after dinner and breakfast is waiting.
courses: [breakfast]
seasons: [winter, spring]
tags: overnight oats, chia pots, breakfast jars, fruit, no cook, make ahead, meal prep, healthy, vegetarian, vegan
prep: 10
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
keeping: Keeps 4 days in the fridge without the topping.
