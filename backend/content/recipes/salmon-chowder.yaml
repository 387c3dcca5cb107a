title: Salmon and Dill Chowder
author: arrowroot-kitchen
description: A Finnish-style bowl of big salmon flakes, leeks and plenty of dill. Crushing some of the potatoes is all the thickening it needs.
courses: [soup]
seasons: [winter, spring]
tags: fish soup, fish stew, seafood chowder, lohikeitto, creamy, Finnish, Scandinavian, one pot, lunch, comfort food
prep: 20
cook: 35
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 1 lb salmon fillets, skinned, pin bones removed
  - 1 ¼ tsp sea salt, divided
  - 1 lb Yukon Gold potatoes, peeled
  - 2 tbsp butter -> 2 tbsp olive oil -> 2 tbsp coconut oil -> 2 tbsp ghee
  - 2 leeks, white and pale green parts, sliced and rinsed
  - 2 carrots, thinly sliced
  - 3 cups chicken bone broth, unsalted
  - ¼ tsp ground allspice
  - 1 cup coconut milk
  - ½ cup fresh dill, chopped
  - 1 lemon, halved
steps:
  - Cut the salmon into 1½-inch chunks, sprinkle with a third of the salt and return it to the fridge. Cut the potatoes into ¾-inch cubes.
  - Warm the butter in a 4-quart pot over medium heat. Cook the leeks and carrots with the rest of the salt until the leeks are limp, about 6 minutes.
  - Add the potatoes, broth and allspice. Bring to a boil, then cover and simmer until the potatoes are tender, about 12 minutes.
  - Crush about a third of the potatoes against the side of the pot. Stir in the coconut milk and bring back to a bare simmer.
  - Slip in the salmon, cover and turn the heat to low. Cook without stirring until it flakes and reads 145°F, 4 to 5 minutes.
  - Gently fold in the dill, then squeeze in the lemon a little at a time until the chowder tastes bright.
keeping: Keeps 2 days in the fridge. Reheat slowly, without boiling.
