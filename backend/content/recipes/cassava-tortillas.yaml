title: Cassava Tortillas
author: arrowroot-kitchen
description: Soft, freckled tortillas from four ingredients. A hot pan and a few minutes wrapped in a towel are what let them fold without cracking.
courses: [side]
seasons: [any]
tags: wraps, tacos, flatbread, bread, Mexican, basics, roti, chapati
prep: 12
cook: 23
wait: 2
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 2 tortillas
freezable: true
portable: true
ingredients:
  - 1 ½ cups cassava flour, spooned and leveled
  - ½ tsp sea salt
  - 3 tbsp lard, soft
  - 1 cup (240 ml) water, warm, divided
steps:
  - Mix the cassava flour and salt, then rub in the lard with your fingertips until no lumps remain.
  - Stir in three-quarters of the water and knead for 1 minute, until the dough feels like soft clay. Brands differ, so if it cracks when pressed, work in the remaining water a spoonful at a time, stopping as soon as it is smooth.
  - Set a dry cast-iron skillet over medium-high heat. Roll the dough into 2 balls per serving and cover them with a damp towel.
  - Press or roll a ball between two sheets of parchment into a 7-inch round. Peel off the top sheet, turn the round onto your palm and peel off the other.
  - Cook until it blisters and has brown spots, about 1 minute a side; much longer and it turns stiff. Roll the next one while it cooks.
  - Stack them inside a folded towel as you go, and let the last one soften there for 2 minutes.
keeping: Keeps 3 days in the fridge, or 3 months in the freezer with parchment between them. Warm in a dry skillet before folding.
