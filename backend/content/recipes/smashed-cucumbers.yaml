title: Smashed Cucumber Salad
author: weeknight-table
description: Smashing cucumbers, as Chinese cooks do, leaves ragged edges that hold a garlic and sesame dressing far better than neat slices.
courses: [side]
seasons: [summer]
tags: smacked cucumbers, pai huang gua, raw vegetables, Chinese, Asian, no cook, summer, easy, vegetarian, vegan
prep: 5
cook: 0
wait: 10
serves: 4
sizes: [2, 4, 6, 8]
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
  - Shake the cucumbers dry, without rinsing, and toss them in the dressing. Top with the cilantro and sesame seeds and serve while cold and crunchy.
keeping: Best within an hour of dressing. To pack it or make it a day ahead, chill the drained cucumbers and the dressing apart.
