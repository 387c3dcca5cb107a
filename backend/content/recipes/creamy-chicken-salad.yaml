title: Creamy Chicken Salad
author: weeknight-table
description: Last night's chicken, our homemade mayonnaise and plenty of crunch. One bowl, no stove.
courses: [main]
seasons: [any]
tags: chicken mayo, sandwich filling, lettuce wraps, lettuce cups, leftovers, lunch, packed lunch, picnic, meal prep, no cook, easy, weeknight, midweek
prep: 14
cook: 0
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
serveWith: [sandwich-bread, carrot-ginger-soup, roasted-parsnip-soup]
ingredients:
  - 8 tbsp homemade mayonnaise
  - 4 tsp lemon juice
  - 2 tsp Dijon mustard
  - ¼ tsp sea salt
  - ¼ tsp black pepper
  - 1 apple, cored and diced
  - 2 stalks celery, thinly sliced
  - 2 scallions, thinly sliced
  - 1 lb cooked chicken, cold, roughly chopped
  - 12 butter lettuce leaves
steps:
  - Stir the mayonnaise, lemon juice, mustard, salt and pepper in a big bowl.
  - Add the apple, celery and scallions, then fold in the chicken. Too stiff? Add a spoonful of water.
  - Spoon into the lettuce leaves and eat with your hands.
keeping: Fridge, 2 days, if the chicken and the mayonnaise were fresh. Carry it with an ice pack, and the leaves apart.
