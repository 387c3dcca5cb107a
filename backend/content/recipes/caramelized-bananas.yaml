title: Skillet Caramelized Bananas
author: weeknight-table
description: Dessert from the fruit bowl, ready before the plates are cleared. Hot, sticky and sharpened with lime.
courses: [dessert]
seasons: [any]
tags: fried bananas, caramelised bananas, bananas Foster, pancake topping, skillet, one pan, last minute, easy, weeknight, midweek, kids, vegetarian
prep: 4
cook: 10
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
serving: 1 banana
freezable: false
portable: false
sweetener: glaze
ingredients:
  - 2 tbsp butter -> 4 tsp avocado oil -> 2 tbsp coconut oil -> 2 tbsp ghee
  - 4 bananas, small, ripe but firm, peeled and split lengthwise
  - 4 tbsp maple syrup
  - ½ tsp ground cinnamon
  - 4 tsp lime juice
  - ⅛ tsp flaky sea salt
steps:
  - Heat the butter in a 12-inch nonstick skillet over medium-high heat until it {foams|shimmers}.
  - Lay in the bananas, cut side down, in batches if crowded. Leave for 2 to 3 minutes, until browned. Turn gently. All back in the pan.
  - Add the maple syrup and cinnamon. Bubble for 1 minute, spooning it over, until sticky.
  - Off the heat, add the lime juice and salt. Let the syrup cool a moment on the plates before anyone digs in.
keeping: Eat them warm. They do not keep.
