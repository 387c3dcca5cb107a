title: Skillet Carrots with Dill
author: gentle-plate
description: Carrots simmered in just enough water to cook them, which boils away and leaves them shining in their own sweetness.
courses: [side]
seasons: [any]
tags: glazed carrots, Vichy carrots, vegetables, stovetop, one pan, easy, Sunday roast, kids, vegan, vegetarian
prep: 10
cook: 13
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 ½ lb carrots, peeled and sliced ¼ inch thick on the slant
  - ½ cup water
  - 2 tbsp olive oil
  - ½ tsp sea salt
  - 2 tsp lemon juice
  - 2 tbsp fresh dill, chopped
steps:
  - Put the carrots, water, oil and salt in a skillet that holds them about two deep, and bring to a boil.
  - Cover and simmer over medium heat for 6 minutes, until a knife meets only a little resistance. Add a splash of ~water~ if the pan dries early.
  - Uncover, raise the heat to medium-high and cook for 3 to 4 minutes, shaking the pan, until the liquid has gone and the carrots are tender and glossy.
  - Take off the heat and toss with the lemon juice and dill.
keeping: You can keep them for 4 days in the fridge, and they are good cold.
