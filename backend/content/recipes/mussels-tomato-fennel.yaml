title: Mussels in Tomato and Fennel Broth
author: weeknight-table
description: Cleaning the mussels is the only real work. After that it's one pot, fennel, tomato and a lid. They make their own broth.
courses: [main]
seasons: [autumn, winter]
tags: steamed mussels, moules, seafood stew, shellfish, Mediterranean, one pot, pescatarian, romantic
prep: 25
cook: 20
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: false
makes: [broth]
ingredients:
  - 3 tbsp butter -> 3 tbsp olive oil -> 3 tbsp avocado oil -> 2 ½ tbsp ghee
  - 1 fennel bulb, thinly sliced, fronds saved
  - 4 lb mussels, live, rope-grown for quick cleaning
  - 4 cloves garlic, sliced
  - 1 tsp fennel seeds
  - ¼ tsp red pepper flakes
  - 14 oz crushed tomatoes
  - ½ cup water
  - 1 lemon, halved
  - sea salt, to taste
steps:
  - Clean the mussels first. Rinse under cold water and pull off any beards. Cracked, or still open after a tap? Throw it out.
  - Warm the butter in an 8-quart pot over medium heat until it {foams|shimmers}. Add the fennel bulb, cover and cook for 6 minutes, stirring now and then, until soft.
  - Stir the garlic, fennel seeds and red pepper flakes into the pot for 1 minute. Add the tomatoes and water and simmer, uncovered, for 4 minutes.
  - Turn the heat to high, add the mussels and cover. Steam for 5 to 7 minutes, stirring from the bottom once, until the shells gape and the meat is plump. Discard any that stay shut.
  - Scoop the mussels into wide bowls. Sharpen the broth with a squeeze of lemon, and taste it before adding salt, as it may need none.
  - Ladle the broth over the mussels and tear the saved fronds on top.
leftBehind: nothing
serveWith: [rosemary-olive-flatbread, sweet-potato-fries, green-salad]
