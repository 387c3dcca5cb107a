title: Strawberry and Arugula Salad
author: arrowroot-kitchen
description: The softest strawberries are crushed into the dressing, which turns pink and needs no sweetening. Peppery leaves and toasted pumpkin seeds do the rest.
courses: [side]
seasons: [spring, summer]
tags: green salad, vinaigrette, starter, light lunch, spring, summer, easy, vegetarian, vegan
prep: 11
cook: 3
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - ¼ cup pumpkin seeds
  - 8 oz strawberries, hulled, divided
  - 1 tbsp lemon juice
  - ¼ tsp sea salt
  - ¼ tsp black pepper
  - 3 tbsp olive oil
  - 5 oz arugula
  - 4 radishes, thinly sliced
  - ¼ cup fresh basil, torn
steps:
  - Shake the pumpkin seeds in a small, dry skillet over medium heat until they swell and start to pop, about 3 minutes. Tip them onto a plate to cool.
  - Pick out the softest quarter of the strawberries and crush them to a pulp with a fork in a salad bowl. Whisk in the lemon juice, salt, pepper and oil.
  - Slice the rest of the strawberries thickly.
  - Just before eating, add the arugula, radishes and basil to the bowl and lift them through the dressing. Top with the sliced strawberries and the pumpkin seeds.
