title: Potato, Bacon and Chive Soup
author: gentle-plate
description: Thick and smoky, like a baked potato in a bowl. Leek greens bring the flavor of the white part, and are much easier to digest.
courses: [soup]
seasons: [winter, spring]
tags: loaded potato soup, baked potato soup, chowder, creamy soup, one pot, lunch, budget, comfort food, family, kids
prep: 15
cook: 35
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
leftBehind:
  fat from bacon: 1/3
ingredients:
  - 6 oz bacon, chopped
  - 4 oz leek greens, the tender inner ones, rinsed and finely sliced
  - 2 lb Yukon Gold potatoes, peeled and cut into ¾-inch cubes
  - 4 cups onion-free chicken broth
  - ¾ tsp sea salt
  - 1 tsp apple cider vinegar
  - ¼ tsp black pepper
  - 4 tbsp chives, snipped
steps:
  - Cook the bacon in a heavy pot over medium heat for 8 minutes, until crisp. Lift it out, and spoon off all but enough fat to coat the bottom well.
  - Add the leek greens and cook gently for 5 minutes, until soft.
  - Add the potatoes, broth and salt. Bring to a boil, cover and simmer for 15 minutes, until the cubes fall apart when pressed.
  - Mash in the pot until the soup is creamy but still has some pieces. Loosen it with hot water if you like, and stir in the vinegar and pepper.
  - Top each bowl with the bacon and chives.
keeping: You can keep it for 3 days in the fridge, but it turns grainy if frozen. Carry it piping hot in a warmed flask.
