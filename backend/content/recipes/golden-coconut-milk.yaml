title: Golden Coconut Milk
author: arrowroot-kitchen
description: A mellow, gingery mug for a cold evening. The turmeric is warmed in a little fat first, which takes away its raw, dusty edge.
courses: [drink]
seasons: [autumn, winter]
tags: turmeric latte, turmeric tea, haldi doodh, hot drink, warm drink, bedtime, vegetarian
prep: 5
cook: 9
serves: 2
sizes: [1, 2, 4, 6]
serving: 1 mug
freezable: false
portable: false
sweetener: taste
ingredients:
  - 2 tsp ghee -> 2 tsp coconut oil -> 2 tsp avocado oil -> 2 tsp butter
  - 2 tsp fresh ginger, grated
  - 1 tsp ground turmeric
  - ¼ tsp ground cardamom
  - ⅛ tsp black pepper
  - 1 cup coconut milk
  - 1 ¼ cups water
  - 1 tbsp honey
steps:
  - "{Melt|liquid=Warm} the ghee in a small saucepan over medium-low heat. Add the ginger, turmeric, cardamom and black pepper and stir for 1 minute, until fragrant and deep ~orange~."
  - Whisk in the coconut milk and water and raise the heat until bubbles gather at the edge.
  - Turn the heat to low and keep it just below a simmer for 5 minutes.
  - Off the heat, add the honey and whisk hard until frothy, with no fat floating on top.
  - Pour through a fine strainer into mugs. Wipe up drips right away, as turmeric stains.
keeping: Keeps 3 days in the fridge. Reheat gently and whisk it back together.
leftBehind:
  fresh ginger: all
