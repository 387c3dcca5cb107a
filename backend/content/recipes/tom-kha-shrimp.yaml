title: Coconut Soup with Shrimp and Mushrooms
author: weeknight-table
description: Thai tom kha on a work night. Rich with coconut, sour with lime, all in one pot. Shrimp go in last.
courses: [soup]
seasons: [any]
tags: tom kha, seafood, shellfish, Thai, Asian, hot and sour, spicy, one pot, weeknight, midweek
prep: 13
cook: 22
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 2 stalks lemongrass
  - 2 limes
  - 3 cups chicken bone broth, unsalted
  - 2 oz fresh ginger, unpeeled, sliced into thin coins
  - 2 Thai chilies, split lengthwise
  - 8 oz cremini mushrooms, thinly sliced
  - 1 ½ cups coconut milk
  - 2 tbsp fish sauce, divided
  - 1 lb shrimp, bought peeled and deveined, thawed if frozen
  - 8 sprigs cilantro, torn
steps:
  - Bruise the lemongrass with the back of a knife and cut it into 2-inch lengths. Pare a wide strip of zest from each lime, leaving the bitter pith behind.
  - Put the lemongrass and zest in a 4-quart pot with the broth, ginger and chilies. Cover, bring to a boil and simmer for 7 minutes.
  - Scoop the flavorings out with a slotted spoon. Add the mushrooms, coconut milk and two thirds of the fish sauce, and cook over medium heat for 5 minutes. Don't let it boil, or it splits.
  - Add the shrimp and poach for 2 to 3 minutes, until pink and opaque right through (145°F).
  - Off the heat, squeeze in the limes. Add the rest of the fish sauce a little at a time, until the soup is as salty as it is sour, and top with the cilantro.
keeping: Fridge, 2 days. Reheat on low. Don't boil it.
leftBehind:
  lemongrass: all
  fresh ginger: all
  Thai chilies: all
