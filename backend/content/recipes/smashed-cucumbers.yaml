title: Smashed Cucumber Salad
author: weeknight-table
description: Hit them with a rolling pin, as Chinese cooks do. Ragged edges grab the garlic and sesame. No stove.
courses: [side]
seasons: [summer]
tags: smacked cucumbers, pai huang gua, raw vegetables, Chinese, Asian, no cook, summer, easy, vegetarian, vegan
prep: 8
cook: 0
wait: 10
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 2 English cucumbers, cold
  - ¾ tsp sea salt
  - 2 cloves garlic
  - 4 tsp apple cider vinegar
  - 1 tbsp coconut aminos
  - 2 tsp toasted sesame oil
  - ½ tsp red pepper flakes
  - 6 sprigs cilantro
  - 2 tsp sesame seeds, toasted
steps:
  - Trim the cucumbers and hit them along their length with a rolling pin until they split. Cut them on a slant into 1-inch pieces.
  - Toss the cucumbers with the salt in a colander and leave to drain for 10 minutes.
  - Meanwhile, mince the garlic and stir it in a serving bowl with the vinegar, coconut aminos, sesame oil and red pepper flakes. Roughly chop the cilantro.
  - Shake the cucumbers dry. Don't rinse. Toss in the dressing, top with the cilantro and sesame seeds, and eat cold.
keeping: Eat within an hour of dressing. Making it ahead? Fridge, 1 day, cucumbers and dressing apart.
leftBehind:
  sea salt: half
