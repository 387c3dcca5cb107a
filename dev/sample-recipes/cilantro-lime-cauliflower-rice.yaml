title: Cilantro-Lime Cauliflower Rice
author: arrowroot-kitchen
description: A wide, hot pan and no lid keep this light and separate. The lime and cilantro go in off the heat, so they stay sharp and green.
courses: [side]
seasons: [any]
tags: cauli rice, riced, burrito bowl, vegetables, Mexican, low carb, easy, vegetarian
prep: 8
cook: 7
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 head cauliflower, small, cut into chunks
  - 2 tbsp ghee -> 2 tbsp avocado oil -> 2 tbsp olive oil -> 2 tbsp coconut oil -> 2 tbsp butter
  - 2 cloves garlic, minced
  - ¾ tsp sea salt
  - 1 lime, zested, then halved
  - ½ bunch cilantro, chopped
steps:
  - Pat the cauliflower dry. Pulse it in a food processor, filled no more than halfway each time, until it is in ⅛-inch pieces, or grate it coarsely.
  - Heat the ghee in a 12-inch skillet over medium-high heat. Stir in the garlic for 20 seconds.
  - Spread the cauliflower in the pan and leave it for 2 minutes. Toss and cook, uncovered, until dry and just tender, 3 to 4 minutes more.
  - Off the heat, fold in the salt, lime zest and cilantro. Squeeze in half the lime, taste, and add more if you like it sharper.
keeping: Keeps 3 days in the fridge. Reheat in a hot, dry skillet.
