title: Simple Green Salad
author: gentle-plate
description: Soft leaves, cool cucumber and radishes in lemon and olive oil, with chives for a little bite. It sits happily beside almost any dinner, and almost anyone can eat it.
courses: [side]
seasons: [any]
tags: side salad, garden salad, house salad, lettuce salad, lemon vinaigrette, no cook, light, easy, vegan, vegetarian
prep: 12
cook: 0
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 8 oz butter lettuce
  - 4 tsp lemon juice
  - ¼ tsp sea salt
  - ⅛ tsp black pepper
  - 3 tbsp olive oil
  - 2 Persian cucumbers, thinly sliced
  - 4 radishes, thinly sliced
  - 2 tbsp chives, snipped
steps:
  - Wash the lettuce, dry it well and tear any large leaves. Nothing clings to a wet leaf.
  - In a large bowl, stir the lemon juice with the salt and pepper, then whisk in the oil.
  - Turn the cucumbers and radishes in the bowl, and pile the lettuce and chives on top. It can wait like this while you finish cooking.
  - Toss lightly with your hands just before you eat.
keeping: Eat it once it is tossed. To carry it, layer it in a jar in the same order, keep it cool and shake it at lunchtime.
