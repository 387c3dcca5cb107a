title: Butternut Squash Soup with Sage
author: arrowroot-kitchen
description: Sage leaves are fried first, which flavors the whole pot and leaves a crisp topping to share with the pumpkin seeds. Coconut milk makes the soup velvety.
courses: [soup]
seasons: [autumn, winter]
tags: like pumpkin soup, creamy, vegetable soup, lunch, starter, Thanksgiving, make ahead, autumn, fall
prep: 20
cook: 45
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 2 ½ lb butternut squash
  - ¼ cup pumpkin seeds
  - 2 tbsp butter -> 2 tbsp coconut oil -> 2 tbsp olive oil -> 2 tbsp ghee
  - 4 sprigs fresh sage, leaves picked
  - 1 yellow onion, chopped
  - 1 ½ tsp sea salt
  - 2 cloves garlic, sliced
  - 3 cups chicken bone broth, unsalted
  - 1 cup coconut milk
  - 2 tsp apple cider vinegar
  - black pepper, to taste
steps:
  - Peel and halve the squash, scrape out the center and cut the flesh into 1-inch cubes.
  - Toast the pumpkin seeds in a dry 4-quart pot over medium heat until they begin to pop, about 3 minutes, and tip them onto a plate.
  - Heat the butter in the pot until it {foams|shimmers}. Fry the sage leaves until dark and crisp, 1 to 2 minutes, and lift them onto the plate.
  - Add the onion and salt and cook until soft and golden, about 7 minutes. Stir in the garlic and squash for 3 minutes.
  - Pour in the broth and crumble in half the sage. Bring to a boil, cover and simmer until the squash crushes against the side of the pot, 18 to 20 minutes.
  - Off the heat, add the coconut milk and purée with an immersion blender until smooth. Warm through, then stir in the vinegar and season with pepper.
  - Ladle into bowls and top with the pumpkin seeds and the rest of the sage.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer, without the topping. If it goes in a flask, carry the topping apart.
