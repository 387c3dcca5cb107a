title: Creamy Tomato Soup
author: small-forks
description: A smooth, mellow soup with no bits to pick out. Carrots take the sharp edge off the tomatoes, and coconut milk makes it velvety enough to sip from a mug.
courses: [soup]
seasons: [autumn, winter]
tags: cream of tomato, tomato bisque, vegetable soup, lunch, comfort food, one pot, kids, kid-friendly, children, family, easy, picky eaters, fussy eaters
prep: 8
cook: 22
serves: 4
sizes: [2, 4, 6, 8]
freezable: true
portable: true
ingredients:
  - 3 tbsp butter -> 2 tbsp olive oil -> 2 tbsp coconut oil -> 2 tbsp ghee
  - 1 yellow onion, thinly sliced
  - 2 carrots, coarsely grated
  - ½ tsp sea salt
  - 28 oz crushed tomatoes
  - 2 cups chicken bone broth
  - 2 sprigs fresh basil
  - ½ cup coconut milk
steps:
  - "{Melt|liquid=Warm} the butter in a 4-quart pot over medium heat. Add the onion, carrots and salt, cover and cook for 5 minutes, stirring once or twice, until soft but not brown."
  - Add the tomatoes, broth and basil and bring to a boil over high heat.
  - Lower the heat and simmer, partly covered, for 10 minutes, until a shred of carrot mashes easily against the side of the pot.
  - Off the heat, take out the basil and pour in the coconut milk. Blend with an immersion blender for a full 2 minutes, until perfectly smooth, thinning with water if you like.
  - Ladle into mugs or bowls. Stir a child's portion and try it yourself first, as thick soup holds its heat.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer. For school, bring it to a simmer and pour it into an insulated jar warmed with boiling water.
