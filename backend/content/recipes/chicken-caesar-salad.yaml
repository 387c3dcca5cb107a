title: Chicken Caesar Salad
author: weeknight-table
description: Hot seared chicken on cold romaine, with shards of crisp prosciutto for crunch. Make the dressing first. It is not in the time. The rest is one skillet.
courses: [main]
seasons: [spring, summer]
tags: main course salad, dinner salad, grilled chicken salad, lunch, low carb, skillet, one pan, weeknight, midweek
prep: 12
cook: 15
wait: 3
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: true
serveWith: nothing
makes: [Caesar]
ingredients:
  - 1 ¼ lb chicken breasts, sliced through the middle into ½-inch cutlets
  - ¼ tsp sea salt
  - ½ tsp black pepper
  - 4 tsp olive oil
  - 4 slices prosciutto
  - 1 lb romaine hearts, cold, chopped
  - 8 tbsp homemade Caesar dressing
  - 1 lemon, cut into wedges
steps:
  - Pat the chicken dry. Season with the salt and pepper.
  - Heat the oil in a 12-inch skillet over medium-high heat. Fry the prosciutto for 1 to 2 minutes a side and lift it out. It crisps as it cools.
  - Lay the chicken in the same pan. Sear for 4 minutes a side, until golden and 165°F inside, then rest it on a board for 3 minutes.
  - Toss the romaine with the dressing until every leaf is coated.
  - Slice the chicken over it. Crumble on the prosciutto and serve with the lemon.
keeping: Fridge, 2 days. Store the leaves, the chicken and the dressing apart. Carry them with an ice pack.
