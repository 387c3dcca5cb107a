title: Grilled Peaches with Honey and Pistachios
author: arrowroot-kitchen
description: Warm, char-striped peaches with cardamom honey pooling in their hollows. Choose freestone fruit that gives only slightly when pressed.
courses: [dessert]
seasons: [summer]
tags: griddled, stone fruit, barbecue, BBQ, cookout, summer, easy, vegetarian
prep: 10
cook: 12
serves: 4
sizes: [1, 2, 3, 4, 6, 8]
serving: 2 peach halves
freezable: false
portable: false
sweetener: topping
ingredients:
  - 4 peaches, ripe but firm, halved and pitted
  - 1 tbsp ghee, melted -> 1 tbsp olive oil -> 1 tbsp avocado oil -> 1 tbsp coconut oil, melted -> 1 tbsp butter, melted
  - 2 tbsp honey
  - 2 tsp lemon juice
  - ¼ tsp ground cardamom
  - ⅛ tsp sea salt
  - ¼ cup pistachios, chopped
  - 2 sprigs fresh mint, leaves only
steps:
  - Heat a ridged grill pan over medium-high heat for 5 minutes, or use an outdoor grill that is already hot. Meanwhile, pat the cut sides of the peaches dry and brush them with the ghee.
  - Grill cut side down for 3 to 4 minutes without moving them, until they are well marked and lift off easily.
  - Turn and grill for 2 to 3 minutes more, until a knife tip slips in but they still hold their shape.
  - While they cook, stir together the honey, lemon juice, cardamom and salt.
  - Set the peaches cut side up on plates and spoon the honey over. Scatter with the pistachios, tear the mint on top and serve warm.
